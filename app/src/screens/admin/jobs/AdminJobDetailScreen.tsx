export function AdminJobDetailScreen() {
  return null;
}
