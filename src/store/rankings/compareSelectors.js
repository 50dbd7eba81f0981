import { createSelector } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareAlphabetically,
} from '../../lib/library/order';
import { getArtistName, resolveArtist } from '../../lib/library/overrides';
import { foldText } from '../../lib/text';
import { selectCatalogs, sortByYear } from '../library/artistSelectors';
import { protectSelector } from '../lock/guards';

const selectArtistTable = state => state.tables.artists;

const getCatalogName = (artists, catalog) =>
  getArtistName(resolveArtist({ artists }, catalog.id));

/** Every catalog from A to Z, with the artist's `name` and `foldedName`. */
export const selectArtistOptions = createSelector(
  [selectCatalogs, selectArtistTable],
  (catalogs, artists) =>
    Array.from(catalogs.values(), catalog => {
      const name = getCatalogName(artists, catalog);
      return { ...catalog, name, foldedName: foldText(name) };
    }).sort(compareAlphabetically),
);

/**
 * The catalogs of `artistIds`, each with its `name`, its `albums` by year and its
 * `bestAlbum`. Joined artists appear once; those without albums are left out.
 */
export const selectComparison = protectSelector(
  createSelector(
    [selectCatalogs, selectArtistTable, (_state, artistIds) => artistIds],
    (catalogs, artists, artistIds) =>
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
          bestAlbum:
            catalog.albums.filter(isAlbumRanked).sort(compareAlbumsByRank)[0] ??
            null,
        })),
  ),
);
