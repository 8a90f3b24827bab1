export function ClientReportScreen() {
  return null;
}
