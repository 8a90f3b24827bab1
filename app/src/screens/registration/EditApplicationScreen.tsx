export function EditApplicationScreen() {
  return null;
}
