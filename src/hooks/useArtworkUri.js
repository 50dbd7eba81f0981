import { startTransition, useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { memoizeByIdentity } from '../utils/collections';
import { useServices } from './useServices';

// A few fixed sizes let screens share the native thumbnail cache.
const PIXEL_SIZES = [192, 512, 1280];

const getUriCache = memoizeByIdentity(() => new Map());

/** Returns the image URI for `size` points: undefined while loading, null without artwork. */
export function useArtworkUri(artworkUri, size) {
  // Each render must read the mutable cache.
  'use no memo';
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
    if (imageUri !== undefined) {
      return undefined;
    }
    // A recycled row can request another cover before this one resolves.
    let isCurrent = true;
    // Transitions batch the covers of one list into one commit.
    const publishUri = uri =>
      isCurrent &&
      startTransition(() => setResult({ cacheKey, imageUri: uri }));
    mediaLibrary.getArtworkUri(artworkUri, pixelSize).then(
      resolvedUri => {
        uriCache.set(cacheKey, resolvedUri);
        publishUri(resolvedUri);
      },
      () => publishUri(null),
    );
    return () => {
      isCurrent = false;
    };
  }, [artworkUri, cacheKey, imageUri, mediaLibrary, pixelSize, uriCache]);

  return imageUri;
}
