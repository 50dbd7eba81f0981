import { getActiveFields, NO_ALBUM_FILTER } from '../albumFilter/criteria';
import { isAlbumFullyRated } from '../library/albumStatus';
import { getCreditedArtists, isAlbumRecredited } from '../library/appearances';
import {
  getAlbumArtist,
  getTrackArtist,
  resolveAlbum,
  resolveArtist,
} from '../library/overrides';
import { forEachRow } from '../tables/table';

/**
 * `isFullyRated` applies to albums only. The other fields test a song by its album.
 * `firstHeardYear` takes effect through `firstHeardIds`, the result of `loadFirstHeardIds`.
 */
export const NO_FILTERS = Object.freeze({
  ...NO_ALBUM_FILTER,
  artistId: null,
  isFullyRated: false,
  firstHeardYear: null,
  firstHeardIds: null,
});

export const hasActiveFilter = (entity, filters) =>
  filters.artistId !== null ||
  filters.firstHeardYear !== null ||
  (entity === 'album' && filters.isFullyRated) ||
  getActiveFields(filters).length > 0;

/** Returns an array that holds `predicate(row)` at each row's id. */
function evaluateRows(table, predicate) {
  const resultsById = [];
  forEachRow(table, row => {
    resultsById[row.id] = predicate(row);
  });
  return resultsById;
}

const addFirstHeardTest = (testAlbum, { firstHeardIds }) =>
  firstHeardIds === null
    ? testAlbum
    : album => firstHeardIds.has(album.id) && (testAlbum?.(album) ?? true);

/** `testCriteria` is the result of `createAlbumTest` for `filters`. */
export function filterAlbums(tables, albums, filters, testCriteria) {
  const testAlbum = addFirstHeardTest(testCriteria, filters);
  const { artistId, isFullyRated } = filters;
  if (!hasActiveFilter('album', filters)) {
    return albums;
  }
  const artist = resolveArtist(tables, artistId);
  return albums.filter(
    album =>
      (testAlbum === null || testAlbum(album)) &&
      (!isFullyRated || isAlbumFullyRated(album)) &&
      (artistId === null || getAlbumArtist(tables, album) === artist),
  );
}

/** An artist's tracks are those on their albums and those credited to them elsewhere. */
export function filterTracks(tables, tracks, filters, testCriteria) {
  const testAlbum = addFirstHeardTest(testCriteria, filters);
  const { artistId } = filters;
  // Each album and artist is evaluated once, rather than once for each track.
  const evaluateAlbums = predicate =>
    evaluateRows(tables.albums, ({ id }) =>
      predicate(resolveAlbum(tables, id)),
    );
  let matchingTracks = tracks;
  if (artistId !== null) {
    const artist = resolveArtist(tables, artistId);
    const albumMatches = evaluateAlbums(
      album => getAlbumArtist(tables, album) === artist,
    );
    const isCredited = track =>
      getCreditedArtists(tables, getTrackArtist(tables, track)).includes(
        artist,
      );
    const recreditedFlags = evaluateRows(tables.albums, isAlbumRecredited);
    matchingTracks = matchingTracks.filter(track => {
      const albumId = track.overrideAlbumId ?? track.albumId;
      const hasOwnCredit =
        (track.overrideArtistId ?? track.artistId ?? track.overrideAlbumId) !==
          null || recreditedFlags[track.albumId];
      return albumMatches[albumId] || (hasOwnCredit && isCredited(track));
    });
  }
  if (testAlbum !== null) {
    const albumMatches = evaluateAlbums(testAlbum);
    matchingTracks = matchingTracks.filter(
      track => albumMatches[track.overrideAlbumId ?? track.albumId],
    );
  }
  return matchingTracks;
}
