// Undoes a link. The missing rows are restored to their recorded values. User data
// written after the link stays on the rows of the new files.
import { mapValues, pickFields } from '../../utils/collections';
import { UserError } from '../errors';
import { isOverrideEvent, isRatingEvent } from '../history/replay';
import {
  clearAlbumJoin,
  joinAlbum,
  joinRetaggedAlbum,
} from '../library/albumJoins';
import { deriveFields } from '../library/deriveFields';
import {
  getReferencesFrom,
  isDangling,
  moveDependentRows,
} from '../tables/references';
import {
  ALBUM_SOURCE_FIELDS,
  ROW_DEFAULTS,
  TRACK_SOURCE_FIELDS,
} from '../tables/schema';
import { getRow, getRowsInBatches } from '../tables/table';
import { expandRow, hasMergedAlbums, listUndoableLinks } from './linkRecords';
import { hasSameValue, rebaseEvent, VALUE_FIELDS } from './valueEvents';

const FILE_FIELDS = {
  track: [...TRACK_SOURCE_FIELDS, 'overrideAlbumId'],
  album: ALBUM_SOURCE_FIELDS,
};

/** Returns the recorded row, with the value of `mergedRow` for a target that was deleted since. */
function readRecordedRow(tables, tableName, recordedRow, mergedRow) {
  const row = expandRow(tableName, recordedRow);
  getReferencesFrom(tableName)
    .filter(reference => isDangling(tables, reference, row))
    .forEach(({ field }) => {
      row[field] = mergedRow[field];
    });
  return row;
}

/** Returns the missing row and the new row that `mergedRow` becomes. */
function splitRow(transaction, entity, mergedRow, recordedRows, laterEvents) {
  const tableName = `${entity}s`;
  const [row, newRow] = recordedRows.map(recordedRow =>
    readRecordedRow(transaction.tables, tableName, recordedRow, mergedRow),
  );
  const hasLaterValue = ![row, newRow].some(side =>
    hasSameValue(entity, mergedRow, side),
  );
  laterEvents
    .filter(entity === 'track' ? isRatingEvent : isOverrideEvent)
    .filter(event => event.entityId === mergedRow.id)
    .forEach((event, index) => {
      transaction.updateRow('timelineEvents', event.id, {
        entityId: newRow.id,
      });
      if (!hasLaterValue) {
        transaction.deleteRow('timelineEvents', event.id);
      } else if (index === 0) {
        rebaseEvent(transaction, event, newRow[VALUE_FIELDS[entity][0]]);
      }
    });
  return [
    row,
    {
      ...mapValues(ROW_DEFAULTS[tableName], (_value, field) =>
        mergedRow[field] === row[field] ? newRow[field] : mergedRow[field],
      ),
      ...pickFields(mergedRow, FILE_FIELDS[entity]),
      ...pickFields(hasLaterValue ? mergedRow : newRow, VALUE_FIELDS[entity]),
      id: newRow.id,
    },
  ];
}

function splitTrack(transaction, pair, laterEvents) {
  const mergedTrack = transaction.requireRow('tracks', pair.track.id);
  const [track, newTrack] = splitRow(
    transaction,
    'track',
    mergedTrack,
    [pair.track, pair.newTrack],
    laterEvents,
  );
  transaction.updateRow('tracks', track.id, track);
  transaction.restoreRow('tracks', {
    ...mergedTrack,
    ...newTrack,
    playCount: Math.max(0, mergedTrack.playCount - track.playCount),
  });
}

/** Moves the tracks and albums that came to `album` with or after the link. */
function* moveLaterMembers(transaction, { album, newAlbum, changes }) {
  const references = Object.keys(changes.memberIds)
    .flatMap(getReferencesFrom)
    .filter(({ targetName }) => targetName === 'albums');
  for (const { tableName, field } of references) {
    const rows = yield* getRowsInBatches(
      transaction.tables[tableName],
      row => row[field] === album.id,
    );
    rows
      .filter(({ id }) => !changes.memberIds[tableName].includes(id))
      .forEach(({ id }) =>
        transaction.updateRow(tableName, id, { [field]: newAlbum.id }),
      );
  }
}

function* splitAlbums(transaction, link, laterEvents, timestamp) {
  const { album, newAlbum, changes } = link;
  const mergedId = changes.joinedAlbumId === album.id ? newAlbum.id : album.id;
  const laterJoin = transaction.requireRow('albums', mergedId);
  clearAlbumJoin(transaction, mergedId, timestamp);
  splitRow(
    transaction,
    'album',
    transaction.requireRow('albums', mergedId),
    [album, newAlbum],
    laterEvents,
  ).forEach(row => transaction.updateRow('albums', row.id, row));

  if (mergedId === album.id) {
    yield* moveLaterMembers(transaction, link);
    const newIds = new Map([[album.id, newAlbum.id]]);
    yield* moveDependentRows(transaction, 'albums', newIds, changes.nextIds);
  }
  if (laterJoin.joinedAlbumId !== null) {
    const applyJoin = laterJoin.joinedByScan ? joinRetaggedAlbum : joinAlbum;
    applyJoin(transaction, newAlbum.id, laterJoin.joinedAlbumId);
  }
}

function restoreDependentRows(transaction, { movedRows, deletedRows }) {
  deletedRows.forEach(([tableName, row]) =>
    transaction.restoreRow(tableName, row),
  );
  movedRows
    .filter(([tableName, id]) => getRow(transaction.tables[tableName], id))
    .forEach(([tableName, id, fields]) =>
      transaction.updateRow(tableName, id, fields),
    );
}

/** A task that returns `{ replacedTrackIds }`, a Map from each missing track's id to its file's. */
export function* revertLink(transaction, linkId, { timestamp }) {
  const link = listUndoableLinks(transaction.tables).find(
    ({ id }) => id === linkId,
  );
  if (link === undefined) {
    throw new UserError('This link can no longer be undone.');
  }
  const { album, newAlbum, pairs, changes } = link;
  const events = yield* getRowsInBatches(
    transaction.tables.timelineEvents,
    ({ id }) => id >= changes.firstEventId,
  );
  const isLater = ({ id }) => id >= changes.nextIds.timelineEvents;
  const laterEvents = events.filter(isLater);
  events
    .filter(event => !isLater(event))
    .forEach(({ id }) => transaction.deleteRow('timelineEvents', id));
  transaction.deleteRow('links', linkId);

  const replacedTrackIds = new Map(
    pairs.map(({ track, newTrack }) => [track.id, newTrack.id]),
  );
  restoreDependentRows(transaction, changes);
  pairs.forEach(pair => splitTrack(transaction, pair, laterEvents));
  yield* moveDependentRows(
    transaction,
    'tracks',
    replacedTrackIds,
    changes.nextIds,
  );
  if (hasMergedAlbums(link)) {
    yield* splitAlbums(transaction, link, laterEvents, timestamp);
  }

  // Without later events, both timelines already end at the restored scores.
  const isOnAlbums = ({ entity, entityId }) =>
    entity === 'album' && [album.id, newAlbum.id].includes(entityId);
  if (!laterEvents.some(isOnAlbums)) {
    yield* deriveFields(transaction, null);
  }
  return { replacedTrackIds };
}
