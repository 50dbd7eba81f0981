import { forEachInBatches } from '../../utils/tasks';
import { updateExcludedAlbums } from '../library/excludedDirectories';
import { assertTrackCount } from '../limits';
import { mergeTracks } from '../link/mergeTracks';
import { assignManualTracks } from '../manualAlbums/arrivingFiles';
import { updateEmptiedAlbums } from '../metadata/membership';
import { matchFiles } from './matchFiles';
import { upsertRow, writeGroups } from './writeGroups';

/**
 * A task that synchronises the source fields of `transaction` with `library`, a
 * result of `groupSourceRecords`, which it does not modify. It returns
 * `counts`, this scan's `{ addedCount, missingCount, returnedCount }`, and
 * `replacedTrackIds`, the result of `mergeTracks`.
 */
export function* applyScan(
  transaction,
  library,
  areSourceIdsUntrusted,
  timestamp,
) {
  const matches = yield* matchFiles(
    transaction.baseTables,
    library,
    areSourceIdsUntrusted,
  );
  const { storedLibrary, tracksByFile, unmatchedTracks, merges } = matches;
  // Missing tracks count too: a backup of more rows could not be restored.
  assertTrackCount(library.files.length + unmatchedTracks.length);
  const { artistIdsByKey, rowIdsByAlbum, remapArtistId } = yield* writeGroups(
    transaction,
    library,
    matches,
    timestamp,
  );
  const counts = {
    addedCount: library.files.length - tracksByFile.size,
    missingCount: 0,
    returnedCount: merges.filter(({ newTrack }) => newTrack.missing).length,
  };
  yield* assignManualTracks(
    transaction.baseTables,
    rowIdsByAlbum,
    tracksByFile,
  );
  const replacedTrackIds = yield* mergeTracks(transaction, merges, timestamp);
  const scannedAlbumIds = new Set(rowIdsByAlbum.values());

  function getFormerAlbumId({ formerAlbumId, albumId }) {
    if (formerAlbumId !== null && !scannedAlbumIds.has(formerAlbumId)) {
      return formerAlbumId;
    }
    return scannedAlbumIds.has(albumId) ? null : albumId;
  }

  function writeFile(file) {
    const track = tracksByFile.get(file);
    counts.returnedCount += track?.missing && !track.manualTrack ? 1 : 0;
    upsertRow(transaction, 'tracks', track?.id, {
      sourceId: file.sourceId,
      albumId: rowIdsByAlbum.get(file.album),
      artistId:
        file.artist === file.album.artist
          ? null
          : artistIdsByKey.get(file.artist.key),
      disc: file.disc,
      number: file.number,
      numberedZero: file.numberedZero,
      title: file.title,
      durationSec: file.durationSec,
      durationMs: file.durationMs,
      path: file.path,
      missing: false,
      manualTrack: false,
      lastSeenKey: null,
      formerAlbumId: track === undefined ? null : getFormerAlbumId(track),
    });
  }

  function markMissing(track) {
    // The track keeps its artist when its album gets another one.
    const artistId = remapArtistId(storedLibrary.getTrackArtistId(track));
    const album = transaction.requireRow('albums', track.albumId);
    counts.missingCount += track.missing ? 0 : 1;
    transaction.updateRow('tracks', track.id, {
      artistId: artistId === album.artistId ? null : artistId,
      missing: true,
      lastSeenKey: track.lastSeenKey ?? storedLibrary.getReleaseKey(track),
    });
  }

  yield* forEachInBatches(library.files, writeFile);
  yield* forEachInBatches(unmatchedTracks, markMissing);
  yield* updateEmptiedAlbums(transaction, timestamp);
  yield* updateExcludedAlbums(transaction, timestamp);
  return { counts, replacedTrackIds };
}
