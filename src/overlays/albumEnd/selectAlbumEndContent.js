import { MAX_RATING } from '../../lib/scoring';
import { selectLastAlbumPlayChanges } from '../../store/history/selectors';
import { selectAlbumTracks } from '../../store/library/entitySelectors';

/**
 * Returns the `{ id, type }` items of the End of album sheet. `changeItems` is empty
 * unless the listen rated an album that had a score. Their axis starts at `minRating`.
 */
export function selectAlbumEndContent(state, albumId, currentTime) {
  const tracks = selectAlbumTracks(state, albumId) ?? [];
  const changes = selectLastAlbumPlayChanges(state, albumId, currentTime);
  const hasComparison =
    changes?.trackChanges.length > 0 && changes.oldPoint.score !== null;
  const changeItems = tracks
    .filter(track => hasComparison && track.rating !== null)
    .map(({ id, rating }) => ({
      id,
      type: 'change',
      oldRating: changes.oldValues.ratingsByTrackId.get(id),
      rating,
    }));
  return {
    changeItems,
    unratedItems: tracks
      .filter(track => track.rating === null && !track.excluded)
      .map(({ id }) => ({ id, type: 'scale' })),
    minRating: changeItems.reduce(
      (minimum, { oldRating, rating }) =>
        Math.min(minimum, rating, oldRating ?? rating),
      MAX_RATING / 2,
    ),
  };
}
