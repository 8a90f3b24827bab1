export function JobImportScreen() {
  return null;
}
