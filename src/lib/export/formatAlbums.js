import { groupInBatches } from '../../utils/tasks';
import { compareAlbumsByYear, compareAlphabetically } from '../library/order';
import {
  getAlbumArtist,
  getAlbumTracks,
  getArtistName,
  resolveAlbum,
} from '../library/overrides';
import { getRows } from '../tables/table';

const sortOldestFirst = (notes = []) =>
  notes.sort(
    (left, right) => left.createdAt - right.createdAt || left.id - right.id,
  );

/**
 * A task that returns the non-empty results of `formatAlbum({ artist, artistName,
 * album, notes, tracks })` for every album, by artist and year. `tracks` holds
 * `{ track, notes }` in play order, and notes are oldest first.
 */
export function* formatAlbums(tables, formatAlbum) {
  const notes = getRows(tables.notes);
  const notesByTrackId = yield* groupInBatches(notes, note => note.trackId);
  const notesByAlbum = yield* groupInBatches(notes, note =>
    resolveAlbum(tables, note.albumId),
  );
  const albumsByArtist = yield* groupInBatches(
    getRows(tables.albums, album => album.joinedAlbumId === null),
    album => getAlbumArtist(tables, album),
  );

  const describeAlbum = (artist, album) => ({
    artist,
    artistName: getArtistName(artist),
    album,
    notes: sortOldestFirst(notesByAlbum.get(album)),
    tracks: getAlbumTracks(tables, album).map(track => ({
      track,
      notes: sortOldestFirst(notesByTrackId.get(track.id)),
    })),
  });

  const artists = Array.from(albumsByArtist.keys()).sort(compareAlphabetically);
  const chunks = [];
  for (const [index, artist] of artists.entries()) {
    for (const album of albumsByArtist.get(artist).sort(compareAlbumsByYear)) {
      yield index / artists.length;
      chunks.push(formatAlbum(describeAlbum(artist, album)));
    }
  }
  return chunks.filter(Boolean);
}
