// The URIs that dev/server/ answers. CommonJS, because the server loads this
// module without a transform.

const MAX_GENERATED_TRACK_COUNT = 200000;

function parseTrackCount(trackCountText) {
  const trackCount = Number(trackCountText);
  if (!/^\d+$/.test(trackCountText) || trackCount > MAX_GENERATED_TRACK_COUNT) {
    throw new RangeError(
      `trackCount must be an integer in [0, ${MAX_GENERATED_TRACK_COUNT}], received '${trackCountText}'`,
    );
  }
  return trackCount;
}

function getRecordsUri(trackCount) {
  return `/media/records/${trackCount}`;
}

function encodePath(relativePath) {
  return relativePath.split('/').map(encodeURIComponent).join('/');
}

function getCoverUri(coverIndex) {
  return `/media/covers/${coverIndex}.svg`;
}

function getRasterCoverUri(coverIndex) {
  return `/media/covers/${coverIndex}.png`;
}

function getAudioUri({ seed, duration }) {
  return `/media/audio/${seed}-${Math.round(duration * 1000)}.wav`;
}

function getMusicCoverUri(relativePath) {
  return `/music/covers/${encodePath(relativePath)}`;
}

function getMusicFileUri(relativePath) {
  return `/music/files/${encodePath(relativePath)}`;
}

module.exports = {
  getAudioUri,
  getCoverUri,
  getMusicCoverUri,
  getMusicFileUri,
  getRasterCoverUri,
  getRecordsUri,
  parseTrackCount,
};
