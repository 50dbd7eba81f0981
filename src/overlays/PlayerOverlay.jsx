export function PlayerOverlay() {
  return null;
}
