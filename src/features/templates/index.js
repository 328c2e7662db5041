export function LibraryScreen() {
  return null;
}
export function TemplateEditorScreen() {
  return null;
}
