export function JobCreateScreen() {
  return null;
}
