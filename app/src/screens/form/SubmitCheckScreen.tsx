export function SubmitCheckScreen() {
  return null;
}
