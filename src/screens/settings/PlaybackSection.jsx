export function PlaybackSection() {
  return null;
}
