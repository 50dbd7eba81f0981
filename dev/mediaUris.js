// The URIs that dev/server/ answers. CommonJS, because the server loads this
// module without a transform.

function encodePath(relativePath) {
  return relativePath.split('/').map(encodeURIComponent).join('/');
}

function getCoverUri(coverIndex) {
  return `/media/covers/${coverIndex}.svg`;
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
};
