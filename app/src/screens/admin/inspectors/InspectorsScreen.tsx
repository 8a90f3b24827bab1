export function InspectorsScreen() {
  return null;
}
