import { createSelector } from '@reduxjs/toolkit';
import { hasTracks } from '../../lib/library/albumStatus';
import { createCatalog } from '../../lib/library/artistSummary';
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

const catalogsByArtist = new WeakMap();

function getCatalog(artist, albums) {
  const catalog = catalogsByArtist.get(artist);
  if (catalog === undefined || !isShallowEqual(catalog.albums, albums)) {
    catalogsByArtist.set(artist, createCatalog(artist, albums));
  }
  return catalogsByArtist.get(artist);
}

/** A Map from the id of each artist with albums to the album rows and their summary. */
export const selectCatalogs = createSelector(
  [state => state.tables.artists, state => state.tables.albums],
  (artists, albums) => {
    const catalogsById = new Map();
    const tables = { artists };
    groupItems(getRows(albums, hasTracks), album =>
      getAlbumArtist(tables, album),
    ).forEach((artistAlbums, artist) =>
      catalogsById.set(artist.id, getCatalog(artist, artistAlbums)),
    );
    return catalogsById;
  },
);

export const selectCatalog = (state, artistId) =>
  selectCatalogs(state).get(resolveArtist(state.tables, artistId)?.id) ?? null;

const sortByRank = memoizeByIdentity(albums =>
  albums.slice().sort(compareAlbumsByRank),
);

export const sortByYear = memoizeByIdentity(albums =>
  albums.slice().sort(compareAlbumsByYear),
);

/** The artist's album rows in ranked order, or by year while the app is locked. */
export function selectArtistAlbums(state, artistId) {
  const albums = selectCatalog(state, artistId)?.albums ?? NO_ALBUMS;
  return selectIsLocked(state) ? sortByYear(albums) : sortByRank(albums);
}
