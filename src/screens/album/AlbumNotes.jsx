export function AlbumNotes() {
  return null;
}
