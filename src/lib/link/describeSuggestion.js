import { resolveAlbum } from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import { hasScoreConflict, mergesAlbums } from './applyLinks';
import { hasRatingConflict } from './mergeTracks';

/** Returns the rows of a suggestion and what it would carry over, or null if it is outdated. */
export function describeSuggestion(
  tables,
  { isAlbum, albumId, newAlbumId, pairs },
) {
  const tracks = pairs.map(pair => getRow(tables.tracks, pair.trackId));
  const newTracks = pairs.map(pair => getRow(tables.tracks, pair.newTrackId));
  if (
    !tracks.every(track => track?.missing) ||
    !newTracks.every(track => track?.missing === false)
  ) {
    return null;
  }
  const album = resolveAlbum(tables, albumId);
  const newAlbum = resolveAlbum(tables, newAlbumId);
  if (pairs.length === 0 && !(album?.manualAlbum && newAlbum)) {
    return null;
  }
  const isMerge = mergesAlbums(album, newAlbum, pairs.length, isAlbum);
  const trackIds = new Set(tracks.map(track => track.id));
  return {
    album,
    newAlbum,
    track: tracks[0],
    newTrack: newTracks[0] ?? getRow(tables.tracks, newAlbum.trackIds[0]),
    ratings: tracks.map(track => track.rating).filter(value => value !== null),
    noteCount: getRows(
      tables.notes,
      note =>
        trackIds.has(note.trackId) ||
        (isMerge && resolveAlbum(tables, note.albumId) === album),
    ).length,
    manualScore: isMerge ? album.manualScore : null,
    hasConflict:
      hasScoreConflict(album, newAlbum, pairs.length, isAlbum) ||
      tracks.some((track, index) => hasRatingConflict(track, newTracks[index])),
  };
}
