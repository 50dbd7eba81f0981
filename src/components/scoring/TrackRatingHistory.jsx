export function TrackRatingHistory() {
  return null;
}
