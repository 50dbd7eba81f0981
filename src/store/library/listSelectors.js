// The Library grids. Each list holds objects with `id` and `sortKey`.
import { createSelector } from '@reduxjs/toolkit';
import { NO_ALBUM_FILTER } from '../../lib/albumFilter/criteria';
import {
  isAlbumMissing,
  isAlbumUnrated,
  isAlbumVisible,
} from '../../lib/library/albumStatus';
import {
  compareAlbumsByNewestYear,
  compareAlbumsByRank,
  compareAlphabetically,
  compareByLastPlayed,
  compareByLongestUnheard,
  compareByRecentlyAdded,
  compareDescending,
  shuffleRows,
  sortByCount,
} from '../../lib/library/order';
import { createSortedIndex } from '../../lib/tables/indexes';
import { mapValues } from '../../utils/collections';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';
import { selectPreference } from '../preferences/preferencesSlice';
import { selectCatalogs, sortByYear } from './artistSelectors';
import {
  getAlbumTotals,
  selectAlbumTest,
  selectPlayCountGetter,
} from './filterSelectors';

const ALBUM_INDEXES = mapValues(
  {
    alphabetical: compareAlphabetically,
    score: compareAlbumsByRank,
    lastPlayed: compareByLastPlayed,
    recentlyAdded: compareByRecentlyAdded,
    year: compareAlbumsByNewestYear,
    longestUnheard: compareByLongestUnheard,
  },
  compareAlbums => createSortedIndex(isAlbumVisible, compareAlbums),
);

const ARTIST_COMPARATORS = {
  alphabetical: compareAlphabetically,
  score: (left, right) =>
    compareDescending(left.averageScore, right.averageScore) ||
    right.ratedAlbumCount - left.ratedAlbumCount ||
    compareAlphabetically(left, right),
  lastPlayed: compareByLastPlayed,
};

const isScannedAlbum = album => !album.manualAlbum;

const hasFiles = album => !isAlbumMissing(album);

const selectHidesMissing = state =>
  selectPreference(state, 'hideMissingAlbums');

const protectScoreSort =
  selectList =>
  (state, sort, filter = NO_ALBUM_FILTER) =>
    sort === 'score' && selectIsLocked(state)
      ? LOCKED
      : selectList(state, sort, filter);

export const selectHasAlbums = state =>
  state.tables.albums.some(page =>
    page.some(album => album?.manualAlbum === false),
  );

/** Manual albums pass only with `filter.isManual`. */
const selectLibraryTest = createSelector(
  [
    (state, _sort, filter) => selectAlbumTest(state, filter),
    (_state, _sort, filter) => filter.isManual,
    selectHidesMissing,
  ],
  (testAlbum, isManual, hidesMissing) => {
    const isShown = hidesMissing ? hasFiles : isScannedAlbum;
    if (testAlbum === null) {
      return isShown;
    }
    return isManual ? testAlbum : album => testAlbum(album) && isShown(album);
  },
);

const selectMostPlayedAlbums = createSelector(
  [
    state => ALBUM_INDEXES.alphabetical(state.tables.albums),
    selectPlayCountGetter,
  ],
  sortByCount,
);

/** Every visible album row. `sort` is 'mostPlayed' or a key of `ALBUM_INDEXES`. */
export const selectSortedAlbums = (state, sort) =>
  sort === 'mostPlayed'
    ? selectMostPlayedAlbums(state)
    : ALBUM_INDEXES[sort](state.tables.albums);

const selectFilteredAlbums = createSelector(
  [selectSortedAlbums, selectLibraryTest],
  (albums, testAlbum) => albums.filter(testAlbum),
);

/** `(state, sort, filter)`: those of `selectSortedAlbums` that the Albums tab shows. */
export const selectLibraryAlbums = protectScoreSort(selectFilteredAlbums);

const selectSortedCatalogs = createSelector(
  [state => selectCatalogs(state), (_state, sort) => sort],
  (catalogs, sort) =>
    Array.from(catalogs.values()).sort(ARTIST_COMPARATORS[sort]),
);

/** `sort` is 'alphabetical', 'score' or 'lastPlayed'. */
export const selectArtistList = protectScoreSort(
  createSelector(
    [selectSortedCatalogs, selectHidesMissing],
    (catalogs, hidesMissing) =>
      catalogs.filter(catalog =>
        catalog.albums.some(hidesMissing ? hasFiles : isScannedAlbum),
      ),
  ),
);

const selectUnratedAlphabetically = createSelector(
  [
    (state, _sort, filter) =>
      selectFilteredAlbums(state, 'alphabetical', filter),
  ],
  albums => albums.filter(isAlbumUnrated),
);

const UNRATED_SELECTORS = {
  alphabetical: selectUnratedAlphabetically,
  artist: createSelector(
    [state => selectSortedCatalogs(state, 'alphabetical'), selectLibraryTest],
    (catalogs, testAlbum) =>
      catalogs.flatMap(({ albums, sortKey }) =>
        sortByYear(albums)
          .filter(album => isAlbumUnrated(album) && testAlbum(album))
          .map(({ id }) => ({ id, sortKey })),
      ),
  ),
  shuffled: createSelector(
    [
      selectUnratedAlphabetically,
      state => selectPreference(state, 'shuffleSeed'),
    ],
    shuffleRows,
  ),
};

/** `sort` is 'artist', 'alphabetical' or 'shuffled'. */
export const selectUnratedAlbumList = (state, sort, filter = NO_ALBUM_FILTER) =>
  UNRATED_SELECTORS[sort](state, sort, filter);

/** A task that builds what the lists share, so that none starts with a sort of all albums. */
export function* loadListIndexes(state) {
  for (const index of Object.values(ALBUM_INDEXES)) {
    yield* index.load(state.tables.albums);
  }
  yield* getAlbumTotals.load(state.tables);
  yield;
  selectCatalogs(state);
  yield;
  selectArtistList(state, 'alphabetical');
}
