import { createSelector } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import { createCatalog } from '../../lib/library/artistSummary';
import {
  compareAlbumsByRank,
  compareAlphabetically,
} from '../../lib/library/order';
import { getArtistName, resolveArtist } from '../../lib/library/overrides';
import { countTrackRatings } from '../../lib/rankings/ratingSpread';
import { foldText } from '../../lib/text';
import {
  selectAppearances,
  selectCatalogs,
  sortByYear,
} from '../library/artistSelectors';
import { protectSelector } from '../lock/guards';

const selectArtistTable = state => state.tables.artists;

const getCatalogName = (artists, catalog) =>
  getArtistName(resolveArtist({ artists }, catalog.id));

const createOptions = (catalogs, artists) =>
  catalogs
    .map(catalog => {
      const name = getCatalogName(artists, catalog);
      return { ...catalog, name, foldedName: foldText(name) };
    })
    .sort(compareAlphabetically);

/** Every catalog from A to Z, with the artist's `name` and `foldedName`. */
export const selectArtistOptions = createSelector(
  [selectCatalogs, selectArtistTable],
  (catalogs, artists) => createOptions(Array.from(catalogs.values()), artists),
);

/** Like `selectArtistOptions`, with an empty catalog for each artist who is only a guest. */
export const selectPerformerOptions = createSelector(
  [selectCatalogs, selectAppearances, selectArtistTable],
  (catalogs, appearances, artists) => {
    const guestCatalogs = Array.from(appearances.keys())
      .filter(artistId => !catalogs.has(artistId))
      .map(artistId => createCatalog(resolveArtist({ artists }, artistId), []));
    return createOptions([...catalogs.values(), ...guestCatalogs], artists);
  },
);

/**
 * The catalogs of `artistIds`, each with its `name`, `albums` by year, `ratingCounts` and
 * `bestAlbum`. Joined artists appear once; those without albums are left out.
 */
export const selectComparison = protectSelector(
  createSelector(
    [
      selectCatalogs,
      selectArtistTable,
      state => state.tables.tracks,
      (_state, artistIds) => artistIds,
    ],
    (catalogs, artists, tracks, artistIds) =>
      Array.from(
        new Set(
          artistIds.map(artistId =>
            catalogs.get(resolveArtist({ artists }, artistId)?.id),
          ),
        ),
      )
        .filter(Boolean)
        .map(catalog => ({
          ...catalog,
          name: getCatalogName(artists, catalog),
          albums: sortByYear(catalog.albums),
          ratingCounts: countTrackRatings(tracks, catalog.albums),
          bestAlbum:
            catalog.albums.filter(isAlbumRanked).sort(compareAlbumsByRank)[0] ??
            null,
        })),
  ),
);
