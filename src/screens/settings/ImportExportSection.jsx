export function ImportExportSection() {
  return null;
}
