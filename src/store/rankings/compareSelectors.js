import { createSelector } from '@reduxjs/toolkit';
import { isAlbumRanked } from '../../lib/library/albumStatus';
import {
  compareAlbumsByRank,
  compareAlphabetically,
} from '../../lib/library/order';
import { getArtistName, resolveArtist } from '../../lib/library/overrides';
import { foldText } from '../../lib/text';
import { selectCatalogues, sortByYear } from '../library/artistSelectors';
import { protectSelector } from '../lock/guards';

const selectArtistTable = state => state.tables.artists;

const getCatalogueName = (artists, catalogue) =>
  getArtistName(resolveArtist({ artists }, catalogue.id));

/** Every catalogue from A to Z, with the artist's `name` and `foldedName`. */
export const selectArtistOptions = createSelector(
  [selectCatalogues, selectArtistTable],
  (catalogues, artists) =>
    Array.from(catalogues.values(), catalogue => {
      const name = getCatalogueName(artists, catalogue);
      return { ...catalogue, name, foldedName: foldText(name) };
    }).sort(compareAlphabetically),
);

/**
 * The catalogues of `artistIds`, each with its `name`, its `albums` by year and its
 * `bestAlbum`. Joined artists appear once; those without albums are left out.
 */
export const selectComparison = protectSelector(
  createSelector(
    [selectCatalogues, selectArtistTable, (_state, artistIds) => artistIds],
    (catalogues, artists, artistIds) =>
      Array.from(
        new Set(
          artistIds.map(artistId =>
            catalogues.get(resolveArtist({ artists }, artistId)?.id),
          ),
        ),
      )
        .filter(Boolean)
        .map(catalogue => ({
          ...catalogue,
          name: getCatalogueName(artists, catalogue),
          albums: sortByYear(catalogue.albums),
          bestAlbum:
            catalogue.albums
              .filter(isAlbumRanked)
              .sort(compareAlbumsByRank)[0] ?? null,
        })),
  ),
);
