export function JobEditScreen() {
  return null;
}
