export function SubmitConfirmationScreen() {
  return null;
}
