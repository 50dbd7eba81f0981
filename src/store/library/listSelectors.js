// The Library grids. Each list holds objects with `id` and `sortKey`.
import { createSelector } from '@reduxjs/toolkit';
import {
  isAlbumMissing,
  isAlbumUnrated,
  isAlbumVisible,
  isManualAlbum,
} from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareAlphabetically,
  compareByLastPlayed,
  compareDescending,
  shuffleRows,
} from '../../lib/library/order';
import { createSortedIndex } from '../../lib/tables/indexes';
import { memoizeByIdentity } from '../../utils/collections';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';
import { selectPreference } from '../preferences/preferencesSlice';
import { selectCatalogs, sortByYear } from './artistSelectors';

const isScannedAlbum = album => isAlbumVisible(album) && !isManualAlbum(album);

const ALBUM_INDEXES = {
  alphabetical: createSortedIndex(isScannedAlbum, compareAlphabetically),
  score: createSortedIndex(isScannedAlbum, compareAlbumsByRank),
  lastPlayed: createSortedIndex(isScannedAlbum, compareByLastPlayed),
};

const ARTIST_COMPARATORS = {
  alphabetical: compareAlphabetically,
  score: (left, right) =>
    compareDescending(left.averageScore, right.averageScore) ||
    right.ratedAlbumCount - left.ratedAlbumCount ||
    compareAlphabetically(left, right),
  lastPlayed: compareByLastPlayed,
};

const selectHidesMissing = state =>
  selectPreference(state, 'hideMissingAlbums');

const protectScoreSort = selectList => (state, sort) =>
  sort === 'score' && selectIsLocked(state) ? LOCKED : selectList(state, sort);

const omitMissingAlbums = memoizeByIdentity(albums =>
  albums.filter(album => !isAlbumMissing(album)),
);

export const selectHasAlbums = state =>
  state.tables.albums.some(page =>
    page.some(album => album?.manualAlbum === false),
  );

/** `sort` is 'alphabetical', 'score' or 'lastPlayed'. */
export const selectAlbumList = protectScoreSort((state, sort) => {
  const albums = ALBUM_INDEXES[sort](state.tables.albums);
  return selectHidesMissing(state) ? omitMissingAlbums(albums) : albums;
});

/** `sort` is 'alphabetical', 'score' or 'lastPlayed'. */
export const selectArtistList = protectScoreSort(
  createSelector(
    [selectCatalogs, selectHidesMissing, (_state, sort) => sort],
    (catalogs, hidesMissing, sort) =>
      Array.from(catalogs.values())
        .filter(
          catalog =>
            catalog.albums.some(isScannedAlbum) &&
            !(hidesMissing && catalog.missing),
        )
        .sort(ARTIST_COMPARATORS[sort]),
  ),
);

const selectUnratedAlphabetically = createSelector(
  [state => selectAlbumList(state, 'alphabetical')],
  albums => albums.filter(isAlbumUnrated),
);

const UNRATED_SELECTORS = {
  alphabetical: selectUnratedAlphabetically,
  artist: createSelector(
    [state => selectArtistList(state, 'alphabetical'), selectHidesMissing],
    (catalogs, hidesMissing) =>
      catalogs.flatMap(({ albums, sortKey }) =>
        sortByYear(albums)
          .filter(
            album =>
              isScannedAlbum(album) &&
              isAlbumUnrated(album) &&
              !(hidesMissing && isAlbumMissing(album)),
          )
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
export const selectUnratedAlbumList = (state, sort) =>
  UNRATED_SELECTORS[sort](state);

/** A task that builds what the lists share, so that none starts with a sort of all albums. */
export function* loadListIndexes(state) {
  for (const index of Object.values(ALBUM_INDEXES)) {
    yield* index.load(state.tables.albums);
  }
  yield;
  selectCatalogs(state);
  yield;
  selectArtistList(state, 'alphabetical');
}
