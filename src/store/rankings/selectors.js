// `entity` is 'album' or 'track'. A ranking is an array of table rows, best first.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareTracksByRank,
  listYears,
} from '../../lib/library/order';
import { resolveAlbum } from '../../lib/library/overrides';
import {
  filterAlbums,
  filterTracks,
  NO_FILTERS,
} from '../../lib/rankings/filters';
import { createSortedIndex } from '../../lib/tables/indexes';
import { getRows } from '../../lib/tables/table';
import { findInsertionIndex } from '../../lib/tables/updateSortedRows';
import { selectAlbumTest } from '../library/filterSelectors';
import { protectSelector } from '../lock/guards';

export const getRankedAlbums = createSortedIndex(
  isAlbumRanked,
  compareAlbumsByRank,
);

export const getRankedTracks = createSortedIndex(
  track => track.rating !== null,
  compareTracksByRank,
  track => track.rating,
);

function memoizeFilter(filterRows) {
  const getMatches = lruMemoize(
    (artists, albums, ...parameters) =>
      filterRows({ artists, albums }, ...parameters),
    // The screen's filters, and the draft in the filter sheet.
    { maxSize: 2 },
  );
  return (state, rows, filters) =>
    getMatches(
      state.tables.artists,
      state.tables.albums,
      rows,
      filters,
      selectAlbumTest(state, filters),
    );
}

const FILTERS = {
  album: memoizeFilter(filterAlbums),
  track: memoizeFilter(filterTracks),
};

const PAST_FILTERS = {
  album: memoizeFilter(filterAlbums),
  track: memoizeFilter(filterTracks),
};

export const selectRanking = protectSelector(
  (state, entity, filters = NO_FILTERS) => {
    const { tables } = state;
    const rows =
      entity === 'album'
        ? getRankedAlbums(tables.albums)
        : getRankedTracks(tables.tracks);
    return FILTERS[entity](state, rows, filters);
  },
);

/** The album's `{ rank, rankedCount }` in the whole library, or null if it is not ranked. */
export const selectAlbumRank = protectSelector(({ tables }, albumId) => {
  const album = resolveAlbum(tables, albumId);
  if (album === null || !isAlbumRanked(album)) {
    return null;
  }
  const rankedAlbums = getRankedAlbums(tables.albums);
  return {
    rank: findInsertionIndex(rankedAlbums, album, compareAlbumsByRank) + 1,
    rankedCount: rankedAlbums.length,
  };
});

/** Filters `pastRows`, the result of `replayRanking`. */
export const selectPastRanking = protectSelector(
  (state, entity, pastRows, filters) =>
    PAST_FILTERS[entity](state, pastRows, filters),
);

/** The release years of albums with a score or a rated track, latest first. */
export const selectRatedYears = createSelector(
  [state => state.tables.albums],
  albums =>
    listYears(
      getRows(
        albums,
        album => isAlbumRanked(album) || album.ratedTrackCount > 0,
      ),
    ),
);
