import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareTracksByRank,
} from '../../lib/library/order';
import {
  filterAlbums,
  filterTracks,
  NO_FILTERS,
} from '../../lib/rankings/filters';
import { createSortedIndex } from '../../lib/tables/indexes';
import { protectSelector } from '../lock/guards';

function createRankingSelector(tableName, isRanked, compareRows, filterRows) {
  const getRankedRows = createSortedIndex(isRanked, compareRows);
  return protectSelector(
    createSelector(
      [
        state => getRankedRows(state.tables[tableName]),
        state => state.tables.artists,
        state => state.tables.albums,
        (_state, filters = NO_FILTERS) => filters,
      ],
      (rows, artists, albums, filters) =>
        filterRows({ artists, albums }, rows, filters),
      {
        memoize: lruMemoize,
        devModeChecks: { identityFunctionCheck: 'never' },
      },
    ),
  );
}

export const selectAlbumRanking = createRankingSelector(
  'albums',
  isAlbumRanked,
  compareAlbumsByRank,
  filterAlbums,
);

export const selectTrackRanking = createRankingSelector(
  'tracks',
  track => track.rating !== null,
  compareTracksByRank,
  filterTracks,
);
