import { isComputedScoreOffered } from '../../lib/library/albumStatus';
import { resolveAlbum } from '../../lib/library/overrides';

export function selectIsComputedScoreOffered(state, albumId) {
  const album = resolveAlbum(state.tables, albumId);
  return album !== null && isComputedScoreOffered(album);
}
