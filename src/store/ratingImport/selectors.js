import {
  isAlbumRanked,
  isComputedScoreOffered,
} from '../../lib/library/albumStatus';
import { resolveAlbum } from '../../lib/library/overrides';
import { memoizeByIdentity } from '../../utils/collections';

const hasRankedAlbum = memoizeByIdentity(page =>
  page.some(album => album !== null && isAlbumRanked(album)),
);

export const selectHasAnyScore = state =>
  state.tables.albums.some(hasRankedAlbum);

export function selectIsComputedScoreOffered(state, albumId) {
  const album = resolveAlbum(state.tables, albumId);
  return album !== null && isComputedScoreOffered(album);
}
