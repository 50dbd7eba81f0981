import { NativeModules } from 'react-native';
import { createTaskLimiter } from './createTaskLimiter';

// The id becomes part of a file name, and a restored backup can hold any text.
const ARTWORK_URI_PATTERN = /^artwork:([\d-]+)$/;

// Rounding sizes up lets similar views share one cached file.
const PIXEL_SIZE_STEP = 64;
const MAX_CONCURRENT_DECODES = 3;

export function formatArtworkUri(artworkId) {
  return `artwork:${artworkId}`;
}

/** Returns the `getArtworkUri` member of the `mediaLibrary` service. */
export function createArtworkResolver() {
  const runTask = createTaskLimiter(MAX_CONCURRENT_DECODES);
  const pendingRequests = new Map();

  return async function getArtworkUri(artworkUri, pixelSize) {
    const artworkId = artworkUri?.match(ARTWORK_URI_PATTERN)?.[1];
    if (!artworkId) {
      return null;
    }
    const roundedSize =
      Math.max(1, Math.ceil(pixelSize / PIXEL_SIZE_STEP)) * PIXEL_SIZE_STEP;
    const requestKey = `${artworkId}/${roundedSize}`;
    if (!pendingRequests.has(requestKey)) {
      const request = runTask(() =>
        NativeModules.VersoMediaLibrary.getArtworkFileUri(
          artworkId,
          roundedSize,
        ),
      ).finally(() => pendingRequests.delete(requestKey));
      pendingRequests.set(requestKey, request);
    }
    // iOS resolves nil as undefined.
    return (await pendingRequests.get(requestKey)) ?? null;
  };
}
