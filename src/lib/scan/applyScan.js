import { forEachInBatches } from '../../utils/tasks';
import { getRows } from '../tables/table';

const indexRows = (table, field) =>
  new Map(getRows(table).map(row => [row[field], row]));

/** A task that writes well-tagged source records to the tables, matched by `sourceId`. */
export function* applyScan(transaction, records) {
  const { tables } = transaction;
  const rowsByKey = {
    artists: indexRows(tables.artists, 'name'),
    albums: indexRows(tables.albums, 'sourceId'),
  };
  const unmatchedTracks = indexRows(tables.tracks, 'sourceId');
  const counts = { addedCount: 0, missingCount: 0, returnedCount: 0 };

  function getRowId(tableName, key, fields) {
    if (!rowsByKey[tableName].has(key)) {
      rowsByKey[tableName].set(key, transaction.insertRow(tableName, fields));
    }
    return rowsByKey[tableName].get(key).id;
  }

  yield* forEachInBatches(records, record => {
    const artist = record.artist || 'Unknown Artist';
    const albumArtist = record.albumArtist || artist;
    const title = record.album || 'Unknown Album';
    const sourceId = `${albumArtist}/${title}`;
    const fields = {
      sourceId: record.sourceId,
      albumId: getRowId('albums', sourceId, {
        sourceId,
        title,
        artistId: getRowId('artists', albumArtist, { name: albumArtist }),
        year: Number(record.year) || null,
        artworkUri: record.artworkUri ?? null,
      }),
      artistId:
        artist === albumArtist
          ? null
          : getRowId('artists', artist, { name: artist }),
      disc: parseInt(record.discNumber, 10) || 1,
      number: parseInt(record.trackNumber, 10) || 0,
      title: record.title || 'Untitled',
      durationSec: Math.round(record.duration) || 0,
      path: record.path ?? null,
      missing: false,
    };
    const track = unmatchedTracks.get(record.sourceId);
    if (unmatchedTracks.delete(record.sourceId)) {
      counts.returnedCount += track.missing ? 1 : 0;
      transaction.updateRow('tracks', track.id, fields);
    } else {
      counts.addedCount += 1;
      transaction.insertRow('tracks', fields);
    }
  });
  unmatchedTracks.forEach(track => {
    counts.missingCount += track.missing ? 0 : 1;
    transaction.updateRow('tracks', track.id, { missing: true });
  });
  return counts;
}
