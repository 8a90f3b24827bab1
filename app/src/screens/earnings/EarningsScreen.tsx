export function EarningsScreen() {
  return null;
}
