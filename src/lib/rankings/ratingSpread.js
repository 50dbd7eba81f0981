import { getAlbumTracks } from '../library/overrides';
import { MAX_RATING, RATING_STEP } from '../scoring';

/** The number of tracks on `albums` at each rating step, from 0 up. Excluded tracks do not count. */
export function countTrackRatings(tracks, albums) {
  const counts = new Array(MAX_RATING / RATING_STEP + 1).fill(0);
  albums.forEach(album =>
    getAlbumTracks({ tracks }, album).forEach(track => {
      // A track is null until its table has loaded.
      if (track !== null && track.rating !== null && !track.excluded) {
        counts[track.rating / RATING_STEP] += 1;
      }
    }),
  );
  return counts;
}
