export function EditIbanScreen() {
  return null;
}
