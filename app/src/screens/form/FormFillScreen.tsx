export function FormFillScreen() {
  return null;
}
