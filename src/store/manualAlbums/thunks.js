import dayjs from 'dayjs';
import { UserError } from '../../lib/errors';
import { deleteLoggedPlay, insertLoggedPlay } from '../../lib/library/plays';
import { applyTexts } from '../../lib/manualAlbums/form';
import { deleteManualAlbums } from '../../lib/manualAlbums/rows';
import { TABLE_NAMES } from '../../lib/tables/schema';
import { diffTables } from '../../lib/tables/table';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { selectLoggedPlays } from './selectors';

/** Takes `{ albumId, texts }`, without `albumId` for a new album. Resolves to the album's id. */
export const saveManualAlbum = createWriteThunk('saveManualAlbum', applyTexts, {
  isProtected: true,
});

/** Resolves to the argument of `restoreManualAlbum`. */
export const deleteManualAlbum = createSlicedWriteThunk(
  'deleteManualAlbum',
  function* (transaction, albumId) {
    const { baseTables, tables } = transaction;
    if (!transaction.requireRow('albums', albumId).manualAlbum) {
      throw new UserError(
        'This album is on your device now, so it wasn’t deleted.',
      );
    }
    yield* deleteManualAlbums(transaction, [albumId]);
    return TABLE_NAMES.flatMap(tableName =>
      diffTables(baseTables[tableName], tables[tableName]).map(
        ({ oldRow }) => ({ tableName, row: oldRow }),
      ),
    );
  },
  { isProtected: true },
);

export const restoreManualAlbum = createWriteThunk(
  'restoreManualAlbum',
  (transaction, deletedRows) =>
    deletedRows.forEach(({ tableName, row }) =>
      transaction.restoreRow(tableName, row),
    ),
);

/** Logs a listen on the local day of `dayTime`. Resolves to the row of `loggedPlays`. */
export const logListen = createWriteThunk(
  'logListen',
  (transaction, { albumId, dayTime }, { timestamp: currentTime, state }) => {
    const day = dayjs(dayTime);
    if (
      selectLoggedPlays(state, albumId).some(play => day.isSame(play.at, 'day'))
    ) {
      throw new UserError('You already logged a listen on that day.');
    }
    return insertLoggedPlay(transaction, {
      albumId,
      // Local noon keeps the date stable across time zone changes.
      timestamp: day.isSame(currentTime, 'day')
        ? currentTime
        : day.startOf('day').hour(12).valueOf(),
    });
  },
);

/** Resolves to the argument of `restoreListen`. */
export const removeListen = createWriteThunk('removeListen', deleteLoggedPlay);

export const restoreListen = createWriteThunk(
  'restoreListen',
  (transaction, play) =>
    insertLoggedPlay(transaction, {
      albumId: play.albumId,
      timestamp: play.at,
    }),
);
