import { groupItems, memoizeByIdentity } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { getLatestTime } from '../../utils/times';
import { diffTables, getRow, getRows } from '../tables/table';
import { resolveAlbum } from './overrides';
import { findLastPlayTime } from './plays';

/** A task that returns the ids of the albums that gained or lost a track or a joined album. */
function* collectRegroupedAlbumIds({ baseTables, tables }) {
  const albumIds = new Set();
  yield* forEachInBatches(
    diffTables(baseTables.albums, tables.albums),
    ({ oldRow, newRow }) => {
      // Version 1 did not move the time, so its albums count at their next scan.
      if (
        newRow !== null &&
        (oldRow?.trackIds !== newRow.trackIds ||
          oldRow.scanVersion !== newRow.scanVersion)
      ) {
        albumIds.add(newRow.id);
      }
      if (oldRow && newRow && oldRow.joinedAlbumId !== newRow.joinedAlbumId) {
        albumIds.add(resolveAlbum(baseTables, oldRow.id).id);
        albumIds.add(resolveAlbum(tables, newRow.id).id);
      }
    },
  );
  return albumIds;
}

/** A task that makes `lastPlayedAt` follow the plays that moved between albums. */
export function* deriveLastPlayTimes(transaction) {
  const { baseTables, tables } = transaction;
  // A first scan and a restore move nothing.
  if (baseTables.albums.length === 0) {
    return;
  }
  const groupLoggedPlays = memoizeByIdentity(someTables =>
    groupItems(
      getRows(someTables.loggedPlays),
      play => resolveAlbum(someTables, play.albumId).id,
    ),
  );
  const findTime = (someTables, album) =>
    findLastPlayTime(
      someTables,
      album,
      groupLoggedPlays(someTables).get(album.id) ?? [],
    );

  const albumIds = yield* collectRegroupedAlbumIds(transaction);
  yield* forEachInBatches(Array.from(albumIds), albumId => {
    const album = getRow(tables.albums, albumId);
    if (album?.joinedAlbumId !== null) {
      return;
    }
    const oldAlbum = getRow(baseTables.albums, albumId);
    // A restored album can have a time that none of its tracks has.
    const isDerived =
      oldAlbum !== null &&
      album.lastPlayedAt === findTime(baseTables, oldAlbum);
    transaction.updateRow('albums', albumId, {
      lastPlayedAt: getLatestTime(
        isDerived ? null : album.lastPlayedAt,
        findTime(tables, album),
      ),
    });
  });
}
