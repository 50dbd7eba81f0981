// Inserts and deletes albums and tracks that never had files.
import { collectRemovedRows, removeRows } from '../library/removal';
import { assertTrackCount, MAX_TRACK_COUNT } from '../limits';
import { getNextId, getRows } from '../tables/table';
import { cleanText, UNKNOWN_ALBUM, UNKNOWN_TITLE } from '../tags/names';
import { upsertAlbumArtist, upsertArtist } from './artists';

/** `artist` is a name. Returns the new row. */
export const insertManualAlbum = (
  transaction,
  { artist, title, year = null },
) =>
  transaction.insertRow('albums', {
    manualAlbum: true,
    artistId: upsertAlbumArtist(transaction, artist),
    title: cleanText(title) || UNKNOWN_ALBUM,
    year,
  });

/** `artist` is a name, and defaults to the album's. Returns the new row. */
export function insertManualTrack(
  transaction,
  albumId,
  { title, artist, disc, number, durationSec },
) {
  const { tracks } = transaction.tables;
  if (getNextId(tracks) >= MAX_TRACK_COUNT) {
    assertTrackCount(getRows(tracks).length + 1);
  }
  const album = transaction.requireRow('albums', albumId);
  const artistId = artist ? upsertArtist(transaction, artist) : null;
  return transaction.insertRow('tracks', {
    manualTrack: true,
    missing: true,
    albumId,
    artistId: artistId === album.artistId ? null : artistId,
    title: cleanText(title) || UNKNOWN_TITLE,
    disc: disc ?? 1,
    number: number ?? 0,
    durationSec: durationSec ?? 0,
  });
}

/** A task that deletes the albums with their committed tracks, and every row that refers to either. */
export function* deleteManualAlbums(transaction, albumIds) {
  const albums = albumIds.map(id => transaction.requireRow('albums', id));
  const scannedAlbum = albums.find(album => !album.manualAlbum);
  if (scannedAlbum !== undefined) {
    throw new RangeError(`album ${scannedAlbum.id} is not a manualAlbum`);
  }
  const trackIds = albums.flatMap(album => album.trackIds);
  yield* removeRows(
    transaction,
    yield* collectRemovedRows(transaction.tables, trackIds, albums),
  );
}

/** A task that deletes every manual album, and the manual tracks of albums that have files. */
export function* deleteAllManualRows(transaction) {
  const { tables } = transaction;
  const trackIds = getRows(tables.tracks, track => track.manualTrack).map(
    track => track.id,
  );
  const albums = getRows(tables.albums, album => album.manualAlbum);
  yield* removeRows(
    transaction,
    yield* collectRemovedRows(tables, trackIds, albums),
  );
}
