export function PendingScreen() {
  return null;
}
