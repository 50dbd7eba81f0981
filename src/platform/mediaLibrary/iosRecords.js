import { formatArtworkUri } from './artwork';

function getReleaseYear(row) {
  return row.releaseTime === undefined
    ? undefined
    : new Date(row.releaseTime * 1000).getUTCFullYear();
}

// MPMediaItem reports an absent number or album id as 0.
function convertRow(row) {
  return {
    sourceId: row.sourceId,
    title: row.title,
    artist: row.artist,
    album: row.album,
    albumArtist: row.albumArtist,
    discNumber: row.discNumber || undefined,
    trackNumber: row.trackNumber || undefined,
    year: row.year || getReleaseYear(row),
    duration: row.duration || undefined,
    compilation: row.compilation,
    genre: row.genre,
    dateAdded: row.addedTime * 1000 || undefined,
    artworkUri: row.albumId === '0' ? undefined : formatArtworkUri(row.albumId),
    fileUri: row.fileUri,
  };
}

/**
 * Converts MPMediaItem rows to source records. Cloud items have no asset URL
 * and AVPlayer cannot open protected ones, so both are omitted.
 */
export function convertIosPage(rows) {
  return rows.filter(row => row.fileUri && !row.isProtected).map(convertRow);
}
