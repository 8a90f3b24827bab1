export function SubmissionReviewScreen() {
  return null;
}
