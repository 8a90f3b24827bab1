export function MyJobsScreen() {
  return null;
}
