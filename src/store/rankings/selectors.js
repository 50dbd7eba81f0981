// `entity` is 'album' or 'track'. A ranking is an array of table rows, best first.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareDescending,
  compareTracksByRank,
} from '../../lib/library/order';
import { getAlbumYear } from '../../lib/library/overrides';
import {
  filterAlbums,
  filterTracks,
  NO_FILTERS,
} from '../../lib/rankings/filters';
import { createSortedIndex } from '../../lib/tables/indexes';
import { getRows } from '../../lib/tables/table';
import { protectSelector } from '../lock/guards';

export const getRankedAlbums = createSortedIndex(
  isAlbumRanked,
  compareAlbumsByRank,
);

export const getRankedTracks = createSortedIndex(
  track => track.rating !== null,
  compareTracksByRank,
);

const memoizeFilter = filterRows =>
  lruMemoize((artists, albums, rows, filters) =>
    filterRows({ artists, albums }, rows, filters),
  );

const FILTERS = {
  album: memoizeFilter(filterAlbums),
  track: memoizeFilter(filterTracks),
};

const PAST_FILTERS = {
  album: memoizeFilter(filterAlbums),
  track: memoizeFilter(filterTracks),
};

export const selectRanking = protectSelector(
  ({ tables }, entity, filters = NO_FILTERS) => {
    const rows =
      entity === 'album'
        ? getRankedAlbums(tables.albums)
        : getRankedTracks(tables.tracks);
    return FILTERS[entity](tables.artists, tables.albums, rows, filters);
  },
);

/** Filters `pastRows`, the result of `replayRanking`. */
export const selectPastRanking = protectSelector(
  ({ tables }, entity, pastRows, filters) =>
    PAST_FILTERS[entity](tables.artists, tables.albums, pastRows, filters),
);

/** The release years of albums with a score or a rated track, latest first. */
export const selectRatedYears = createSelector(
  [state => state.tables.albums],
  albums => {
    const years = getRows(
      albums,
      album => isAlbumRanked(album) || album.ratedTrackCount > 0,
    ).map(getAlbumYear);
    return Array.from(new Set(years))
      .filter(year => year !== null)
      .sort(compareDescending);
  },
);
