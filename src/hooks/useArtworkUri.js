import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { memoizeByIdentity } from '../utils/collections';
import { useServices } from './useServices';

// A few fixed sizes let screens share the native thumbnail cache.
const PIXEL_SIZES = [192, 512, 1280];

const getUriCache = memoizeByIdentity(() => new Map());

/** Returns the image URI for `size` points: undefined while loading, null without artwork. */
export function useArtworkUri(artworkUri, size) {
  const { mediaLibrary } = useServices();
  // A failure is not cached, so the next mount retries.
  const [result, setResult] = useState(null);
  const uriCache = getUriCache(mediaLibrary);
  const pixelSize =
    PIXEL_SIZES.find(candidate => candidate >= size * PixelRatio.get()) ??
    PIXEL_SIZES.at(-1);
  const cacheKey = `${pixelSize} ${artworkUri}`;
  const cachedUri = artworkUri ? uriCache.get(cacheKey) : null;
  const imageUri = result?.cacheKey === cacheKey ? result.imageUri : cachedUri;

  useEffect(() => {
    if (imageUri === undefined) {
      mediaLibrary
        .getArtworkUri(artworkUri, pixelSize)
        .then(resolvedUri => {
          uriCache.set(cacheKey, resolvedUri);
          setResult({ cacheKey, imageUri: resolvedUri });
        })
        .catch(() => setResult({ cacheKey, imageUri: null }));
    }
  }, [artworkUri, cacheKey, imageUri, mediaLibrary, pixelSize, uriCache]);

  return imageUri;
}
