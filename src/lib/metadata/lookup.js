// Finds artists and albums by the names that the user sees, ignoring case and accents.
import { hasTracks, isAlbumListed } from '../library/albumStatus';
import {
  getAlbumArtist,
  getAlbumArtistName,
  getAlbumTitle,
  getAlbumTracks,
  getArtistName,
  getTrackArtist,
  isCompilationArtist,
  resolveArtist,
} from '../library/overrides';
import { getRows } from '../tables/table';
import { createMatchKey } from '../tags/names';
import { createSortKey } from '../text';

export const isSameName = (left, right) =>
  createMatchKey(left) === createMatchKey(right);

function findRowsByName(table, getName, name) {
  // The stored sort key rules out most rows without folding their names.
  const sortKey = createSortKey(name);
  return getRows(
    table,
    row => row.sortKey === sortKey && isSameName(getName(row), name),
  );
}

/** Omits manual albums, which can be linked but are no target of a join or a move. */
export const findAlbumsByTitle = (tables, title) =>
  findRowsByName(tables.albums, getAlbumTitle, title).filter(
    album => hasTracks(album) && !album.manualAlbum,
  );

export const findAlbums = (tables, artistName, title) =>
  findAlbumsByTitle(tables, title).filter(album =>
    isSameName(getAlbumArtistName(tables, album), artistName),
  );

function isArtistCredited(tables, artist) {
  const isCredited = row =>
    resolveArtist(tables, row.overrideArtistId ?? row.artistId) === artist;
  const hasPerformer = album =>
    isCompilationArtist(getAlbumArtist(tables, album)) &&
    getAlbumTracks(tables, album).some(
      track => getTrackArtist(tables, track) === artist,
    );
  return (
    getRows(tables.albums, isAlbumListed).some(
      album => isCredited(album) || hasPerformer(album),
    ) || getRows(tables.tracks, isCredited).length > 0
  );
}

export const findArtists = (tables, name) =>
  findRowsByName(tables.artists, getArtistName, name).filter(artist =>
    isArtistCredited(tables, artist),
  );

/**
 * Returns the artist that a changed artist field names. Another spelling of
 * `currentArtist` is a new artist, or the edit would have no effect.
 */
export function findOrInsertArtist(
  transaction,
  name,
  currentArtist,
  originalArtist,
) {
  const artists = findArtists(transaction.tables, name);
  return (
    [originalArtist, ...artists].find(
      artist => getArtistName(artist) === name,
    ) ??
    artists.find(artist => artist.id !== currentArtist.id) ??
    transaction.insertRow('artists', { name })
  );
}
