export function JobDetailScreen() {
  return null;
}
