export function EditExpertiseScreen() {
  return null;
}
