export function SubmittedAnswersScreen() {
  return null;
}
