export function EditWorkAreaScreen() {
  return null;
}
