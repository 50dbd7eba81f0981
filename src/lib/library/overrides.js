// The effective value of each field that the user can override.
import { memoizeByIdentity, pickFields } from '../../utils/collections';
import { ALBUM_OVERRIDE_FIELDS } from '../tables/definitions/albums';
import { TRACK_OVERRIDE_FIELDS } from '../tables/definitions/tracks';
import { ROW_DEFAULTS } from '../tables/schema';
import { getRow } from '../tables/table';
import { isVariousArtists } from '../tags/names';

// The fields that metadata edits write, with their unedited values.
export const NO_ALBUM_OVERRIDES = pickFields(
  ROW_DEFAULTS.albums,
  ALBUM_OVERRIDE_FIELDS,
);

export const NO_TRACK_OVERRIDES = pickFields(
  ROW_DEFAULTS.tracks,
  TRACK_OVERRIDE_FIELDS,
);

export const hasOverrides = (row, uneditedValues) =>
  Object.keys(uneditedValues).some(
    field => row[field] !== uneditedValues[field],
  );

export const isTrackEdited = track => hasOverrides(track, NO_TRACK_OVERRIDES);

export const isTrackMoved = track => track.overrideAlbumId !== null;

export const getArtistName = artist => artist.overrideName ?? artist.name;

export const getAlbumTitle = album => album.overrideTitle ?? album.title;

export const getAlbumYear = album => album.overrideYear ?? album.year;

export const getAlbumGenreText = album =>
  album.overrideGenre ?? album.genre ?? '';

export const getAlbumScore = album => album.manualScore ?? album.computedScore;

export const getTrackTitle = track => track.overrideTitle ?? track.title;

export const getTrackDisc = track => track.overrideDisc ?? track.disc;

export const getTrackNumber = track => track.overrideNumber ?? track.number;

/** Follows joins from `artistId` to the artist row that the user sees. */
export function resolveArtist(tables, artistId) {
  const artist = getRow(tables.artists, artistId);
  return artist === null || artist.joinedArtistId === null
    ? artist
    : resolveArtist(tables, artist.joinedArtistId);
}

/** Follows joins from `albumId` to the album row that the user sees. */
export function resolveAlbum(tables, albumId) {
  const album = getRow(tables.albums, albumId);
  return album === null || album.joinedAlbumId === null
    ? album
    : resolveAlbum(tables, album.joinedAlbumId);
}

export const getAlbumArtist = (tables, album) =>
  resolveArtist(tables, album.overrideArtistId ?? album.artistId);

export const getAlbumArtistName = (tables, album) =>
  getArtistName(getAlbumArtist(tables, album));

export const getAlbumTracks = (tables, album) =>
  album.trackIds.map(trackId => getRow(tables.tracks, trackId));

export const getTrackAlbum = (tables, track) =>
  resolveAlbum(tables, track.overrideAlbumId ?? track.albumId);

export const isCompilationArtist = memoizeByIdentity(artist =>
  isVariousArtists(getArtistName(artist)),
);

/** The effective artist of `albumId`, or its tagged artist if that is Various Artists. */
export function getPerformer(tables, albumId) {
  const album = getRow(tables.albums, albumId);
  const artist = getAlbumArtist(tables, album);
  return isCompilationArtist(artist)
    ? resolveArtist(tables, album.artistId)
    : artist;
}

export function getTrackArtist(tables, track) {
  const artistId = track.overrideArtistId ?? track.artistId;
  if (artistId !== null) {
    return resolveArtist(tables, artistId);
  }
  const artist = getAlbumArtist(tables, getTrackAlbum(tables, track));
  return isCompilationArtist(artist)
    ? getPerformer(tables, track.albumId)
    : artist;
}
