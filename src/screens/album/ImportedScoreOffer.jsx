export function ImportedScoreOffer() {
  return null;
}
