export function EditPersonalDetailsScreen() {
  return null;
}
