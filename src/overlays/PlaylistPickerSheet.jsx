export function PlaylistPickerSheet() {
  return null;
}
