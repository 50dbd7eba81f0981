export function NowPlayingButton() {
  return null;
}
