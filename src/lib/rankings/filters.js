import { isAlbumFullyRated } from '../library/albumStatus';
import { getCreditedArtists, isAlbumRecredited } from '../library/appearances';
import {
  getAlbumArtist,
  getAlbumYear,
  getTrackArtist,
  resolveAlbum,
  resolveArtist,
} from '../library/overrides';
import { forEachRow } from '../tables/table';

/** `years` is an inclusive `{ first, last }`. `isFullyRated` applies to albums only. */
export const NO_FILTERS = Object.freeze({
  artistId: null,
  years: null,
  isFullyRated: false,
});

export const hasActiveFilter = (entity, { artistId, years, isFullyRated }) =>
  artistId !== null || years !== null || (entity === 'album' && isFullyRated);

function isInYears(album, years) {
  if (years === null) {
    return true;
  }
  const year = getAlbumYear(album);
  return year !== null && year >= years.first && year <= years.last;
}

/** Returns an array that holds `predicate(row)` at each row's id. */
function evaluateRows(table, predicate) {
  const resultsById = [];
  forEachRow(table, row => {
    resultsById[row.id] = predicate(row);
  });
  return resultsById;
}

export function filterAlbums(tables, albums, filters) {
  const { artistId, years, isFullyRated } = filters;
  if (!hasActiveFilter('album', filters)) {
    return albums;
  }
  const artist = resolveArtist(tables, artistId);
  return albums.filter(
    album =>
      isInYears(album, years) &&
      (!isFullyRated || isAlbumFullyRated(album)) &&
      (artistId === null || getAlbumArtist(tables, album) === artist),
  );
}

/** An artist's tracks are those on their albums and those credited to them elsewhere. */
export function filterTracks(tables, tracks, { artistId, years }) {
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
  if (years !== null) {
    const albumMatches = evaluateAlbums(album => isInYears(album, years));
    matchingTracks = matchingTracks.filter(
      track => albumMatches[track.overrideAlbumId ?? track.albumId],
    );
  }
  return matchingTracks;
}
