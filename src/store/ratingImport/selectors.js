import { isAlbumFullyRated } from '../../lib/library/albumStatus';
import { resolveAlbum } from '../../lib/library/overrides';

/** Whether an imported override hides the computed score of a fully rated album. */
export function selectIsComputedScoreOffered(state, albumId) {
  const album = resolveAlbum(state.tables, albumId);
  return (
    album !== null &&
    album.manualScoreImported &&
    album.manualScore !== null &&
    album.computedScore !== null &&
    isAlbumFullyRated(album)
  );
}
