// A song is a stored track or a scanned file, in the one shape that matching compares.
import {
  createMatchKey,
  isGenericTitleKey,
  joinKeys,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
} from '../tags/names';
import { getPosition } from '../tags/numbers';
import { areSimilarTitles } from '../tags/titles';
import { foldText } from '../text';

// Returning `album.key` lets the songs of an album share one string.
function getReleaseKey(artistKey, album) {
  const releaseKey = joinKeys(artistKey, album.titleKey);
  return releaseKey === album.key ? album.key : releaseKey;
}

const createSong = (source, titleKey, artistKey, album) => ({
  source,
  sourceId: source.sourceId,
  path: source.path,
  durationSec: source.durationSec,
  durationMs: source.durationMs,
  position: getPosition(source),
  titleKey,
  artistKey,
  albumTitleKey: album.titleKey,
  releaseKey: getReleaseKey(artistKey, album),
  albumKey: album.key,
  year: album.year,
  isGeneric: isGenericTitleKey(titleKey),
  // Set by `describeDirectories`.
  directory: null,
  match: null,
});

export const createStoredSong = (track, storedLibrary) =>
  createSong(
    track,
    createMatchKey(track.title),
    storedLibrary.getArtistKey(storedLibrary.getTrackArtistId(track)),
    storedLibrary.getAlbumTags(track.albumId),
  );

export const createScannedSong = file =>
  createSong(file, foldText(file.title), file.artist.key, file.album);

export const isUnmatched = song => song.match === null;

export function setMatch(stored, scanned) {
  stored.match = scanned;
  scanned.match = stored;
}

/** A missing track keeps the artist and album that its file last had. */
export const getLastSeenKey = song =>
  song.source.lastSeenKey ?? song.releaseKey;

export const hasArtist = song => song.artistKey !== UNKNOWN_ARTIST_KEY;

export const hasArtistAndAlbum = song =>
  hasArtist(song) && song.albumTitleKey !== UNKNOWN_ALBUM_KEY;

export const hasSamePath = (stored, scanned) =>
  stored.path !== null && stored.path === scanned.path;

export const hasSimilarTitle = (stored, scanned) =>
  areSimilarTitles(stored.titleKey, scanned.titleKey);
