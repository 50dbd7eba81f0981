export function TrackScoringControls() {
  return null;
}
