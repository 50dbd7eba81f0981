import { createSelector } from '@reduxjs/toolkit';
import { isAlbumVisible } from '../../lib/library/albumStatus';
import {
  collectAppearances,
  getCreditedArtists,
  getMainArtist,
} from '../../lib/library/appearances';
import { createCatalog } from '../../lib/library/artistSummary';
import {
  compareAlbumsByRank,
  compareAlbumsByYear,
} from '../../lib/library/order';
import { getAlbumArtist, resolveArtist } from '../../lib/library/overrides';
import { getRow, getRows } from '../../lib/tables/table';
import {
  groupItems,
  isShallowEqual,
  memoizeByIdentity,
} from '../../utils/collections';
import { selectIsLocked } from '../lock/lockSlice';
import { selectAlbumTracks } from './entitySelectors';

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
    groupItems(getRows(albums, isAlbumVisible), album =>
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

/** A Map from an artist's id to the rows of other artists' albums that credit them on a track. */
export const selectAppearances = createSelector(
  [
    state => state.tables.artists,
    state => state.tables.albums,
    state => state.tables.tracks,
  ],
  (artists, albums, tracks) => collectAppearances({ artists, albums, tracks }),
);

/** The albums that an artist appears on, by year. */
export const selectArtistAppearances = (state, artistId) =>
  sortByYear(
    selectAppearances(state).get(resolveArtist(state.tables, artistId)?.id) ??
      NO_ALBUMS,
  );

/** The artist whose page a track leads to, or null for an unknown track. */
export function selectMainArtistId({ tables }, trackId) {
  const track = getRow(tables.tracks, trackId);
  return track && getMainArtist(tables, track).id;
}

/** The titles of the tracks of an album that credit an artist. */
export function selectCreditedTitles(state, albumId, artistId) {
  const { tables } = state;
  const artist = resolveArtist(tables, artistId);
  return (selectAlbumTracks(state, albumId) ?? [])
    .filter(track =>
      getCreditedArtists(
        tables,
        resolveArtist(tables, track.artistId),
      ).includes(artist),
    )
    .map(track => track.title);
}
