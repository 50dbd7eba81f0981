import { useEffect, useReducer, useState } from 'react';
import { PixelRatio } from 'react-native';
import { memoizeByIdentity } from '../utils/collections';
import { useServices } from './useServices';

// A few fixed sizes let screens share the native thumbnail cache.
const PIXEL_SIZES = [192, 512, 1280];

const getUriCache = memoizeByIdentity(() => new Map());

/** Returns the image URI for `size` points: undefined while loading, null without artwork. */
export function useArtworkUri(artworkUri, size) {
  const { mediaLibrary } = useServices();
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  // A failure is not cached, so the next mount retries.
  const [failedKey, setFailedKey] = useState(null);
  const uriCache = getUriCache(mediaLibrary);
  const pixelSize =
    PIXEL_SIZES.find(candidate => candidate >= size * PixelRatio.get()) ??
    PIXEL_SIZES.at(-1);
  const cacheKey = `${pixelSize} ${artworkUri}`;
  const imageUri = artworkUri ? uriCache.get(cacheKey) : null;

  useEffect(() => {
    if (imageUri === undefined) {
      mediaLibrary
        .getArtworkUri(artworkUri, pixelSize)
        .then(resolvedUri => {
          uriCache.set(cacheKey, resolvedUri);
          forceRender();
        })
        .catch(() => setFailedKey(cacheKey));
    }
  }, [artworkUri, cacheKey, imageUri, mediaLibrary, pixelSize, uriCache]);

  return imageUri === undefined && failedKey === cacheKey ? null : imageUri;
}
