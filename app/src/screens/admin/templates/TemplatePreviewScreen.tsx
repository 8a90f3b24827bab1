export function TemplatePreviewScreen() {
  return null;
}
