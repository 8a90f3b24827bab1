export function InspectorDetailScreen() {
  return null;
}
