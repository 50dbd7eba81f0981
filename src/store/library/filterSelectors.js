import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createAlbumTest } from '../../lib/albumFilter/criteria';
import { isAlbumRanked, isAlbumVisible } from '../../lib/library/albumStatus';
import { createAlbumTotalsIndex } from '../../lib/library/albumTotals';
import { listGenres } from '../../lib/library/genres';
import { listYears } from '../../lib/library/order';
import { resolveAlbum } from '../../lib/library/overrides';
import { createGroupIndex } from '../../lib/tables/indexes';
import { forEachRow, getRows } from '../../lib/tables/table';
import { incrementCount } from '../../utils/collections';
import { selectIsLocked } from '../lock/lockSlice';
import { selectBookmark, selectUnfinishedAlbumId } from '../playback/selectors';
import { selectIsHydrated } from '../storage/storageSlice';

export const getAlbumTotals = createAlbumTotalsIndex();

export const selectAlbumDuration = (state, albumId) =>
  getAlbumTotals(state.tables).durationsSec[albumId];

export function selectTotalDuration(state, albums) {
  const { durationsSec } = getAlbumTotals(state.tables);
  return albums.reduce((sum, album) => sum + durationsSec[album.id], 0);
}

const countLoggedPlays = lruMemoize((albums, loggedPlays) => {
  const countsByAlbumId = new Map();
  forEachRow(loggedPlays ?? [], ({ albumId }) =>
    incrementCount(countsByAlbumId, resolveAlbum({ albums }, albumId).id),
  );
  return countsByAlbumId;
});

const selectLoggedPlayCounts = state =>
  countLoggedPlays(
    state.tables.albums,
    selectIsHydrated(state) ? state.tables.loggedPlays : null,
  );

const getLoggedPlayGroup = createGroupIndex(play => play.albumId);
const getJoinedAlbums = createGroupIndex(album => album.joinedAlbumId);

/** One album's count, without the pass over all logged listens after each rating. */
export const selectLoggedPlayCount = (state, albumId) =>
  selectIsHydrated(state)
    ? getJoinedAlbums(state.tables.albums, albumId).reduce(
        (count, { id }) => count + selectLoggedPlayCount(state, id),
        getLoggedPlayGroup(state.tables.loggedPlays, albumId).length,
      )
    : 0;

/** Returns `albumId => playCount`, which includes the listens logged by hand. */
export const selectPlayCountGetter = createSelector(
  [state => getAlbumTotals(state.tables), selectLoggedPlayCounts],
  ({ playCounts }, loggedCounts) =>
    albumId =>
      playCounts[albumId] + (loggedCounts.get(albumId) ?? 0),
);

/** The Set of the albums that can be resumed. */
export const selectUnfinishedAlbumIds = createSelector(
  [
    state => state.tables,
    state => state.playback.persisted,
    selectUnfinishedAlbumId,
  ],
  (tables, persisted, currentAlbumId) =>
    new Set(
      Object.keys(persisted.bookmarksByAlbumId)
        .map(Number)
        .filter(id => selectBookmark({ tables, playback: { persisted } }, id))
        .concat(currentAlbumId ?? []),
    ),
);

/** `(state, filter)` to the result of `createAlbumTest`. */
export const selectAlbumTest = createSelector(
  [
    (_state, filter) => filter,
    selectIsLocked,
    (state, filter) => filter.lengthRange && getAlbumTotals(state.tables),
    (state, filter) => filter.isUnfinished && selectUnfinishedAlbumIds(state),
  ],
  (filter, isLocked, totals, unfinishedAlbumIds) =>
    createAlbumTest(filter, { isLocked, totals, unfinishedAlbumIds }),
);

/** The `{ genres, years }` that a filter can choose from. */
export const selectFilterOptions = createSelector(
  [state => state.tables.albums],
  table => {
    const albums = getRows(
      table,
      album => isAlbumVisible(album) || isAlbumRanked(album),
    );
    return { genres: listGenres(albums), years: listYears(albums) };
  },
);
