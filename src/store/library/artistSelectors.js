import { createSelector } from '@reduxjs/toolkit';
import { hasTracks } from '../../lib/library/albumStatus';
import { createCatalogue } from '../../lib/library/artistSummary';
import {
  compareAlbumsByRank,
  compareAlbumsByYear,
} from '../../lib/library/order';
import { getAlbumArtist, resolveArtist } from '../../lib/library/overrides';
import { getRows } from '../../lib/tables/table';
import {
  groupItems,
  isShallowEqual,
  memoizeByIdentity,
} from '../../utils/collections';
import { selectIsLocked } from '../lock/lockSlice';

const NO_ALBUMS = Object.freeze([]);

const cataloguesByArtist = new WeakMap();

function getCatalogue(artist, albums) {
  const catalogue = cataloguesByArtist.get(artist);
  if (catalogue === undefined || !isShallowEqual(catalogue.albums, albums)) {
    cataloguesByArtist.set(artist, createCatalogue(artist, albums));
  }
  return cataloguesByArtist.get(artist);
}

/** A Map from the id of each artist with albums to the album rows and their summary. */
export const selectCatalogues = createSelector(
  [state => state.tables.artists, state => state.tables.albums],
  (artists, albums) => {
    const cataloguesById = new Map();
    const tables = { artists };
    groupItems(getRows(albums, hasTracks), album =>
      getAlbumArtist(tables, album),
    ).forEach((artistAlbums, artist) =>
      cataloguesById.set(artist.id, getCatalogue(artist, artistAlbums)),
    );
    return cataloguesById;
  },
);

export const selectCatalogue = (state, artistId) =>
  selectCatalogues(state).get(resolveArtist(state.tables, artistId)?.id) ??
  null;

const sortByRank = memoizeByIdentity(albums =>
  albums.slice().sort(compareAlbumsByRank),
);

export const sortByYear = memoizeByIdentity(albums =>
  albums.slice().sort(compareAlbumsByYear),
);

/** The artist's album rows in ranked order, or by year while the app is locked. */
export function selectArtistAlbums(state, artistId) {
  const albums = selectCatalogue(state, artistId)?.albums ?? NO_ALBUMS;
  return selectIsLocked(state) ? sortByYear(albums) : sortByRank(albums);
}
