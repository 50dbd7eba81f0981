import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { getAlbumScore } from '../../lib/library/overrides';
import { MAX_ALBUM_COUNT } from '../../lib/shareImage/imageLayout';
import { useRequestUnlock } from '../lock/useRequestUnlock';

/**
 * Returns a function that opens the image editor on the album rows of `selectAlbums(state)`.
 * It reads them after the PIN, because the lock changes their order. Without `isNumbered`,
 * the albums that have a score are numbered. `isPast` marks rows that hold earlier scores.
 */
export function useShareImage() {
  const store = useStore();
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();

  return async ({ heading, selectAlbums, isNumbered, isPast = false }) => {
    if (!(await requestUnlock())) {
      return;
    }
    const albums = selectAlbums(store.getState());
    navigation.navigate('ShareImage', {
      heading,
      isPast,
      albumCount: albums.length,
      entries: albums.slice(0, MAX_ALBUM_COUNT).map((album, index) => {
        const score = getAlbumScore(album);
        return {
          albumId: album.id,
          rank: (isNumbered ?? score !== null) ? index + 1 : null,
          score,
          isOverridden: album.manualScore !== null,
        };
      }),
    });
  };
}
