export function AlbumHistory() {
  return null;
}
