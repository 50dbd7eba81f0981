// The dev server renders both kinds of URI on request: see dev/server/media/.

export function getCoverUri(coverIndex) {
  return `/media/covers/${coverIndex}.svg`;
}

export function getAudioUri({ seed, duration }) {
  return `/media/audio/${seed}-${Math.round(duration * 1000)}.wav`;
}
