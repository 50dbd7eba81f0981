// The part of undoing an import that follows its values through later links, undone
// links and scans that merged a copy.
import { groupItems, pickFields } from '../../utils/collections';
import { compareChronologically } from '../history/replay';
import { expandRow } from '../link/linkRecords';
import { closeRatingHistories } from '../link/mergeTracks';
import { hasSameValue, rebaseEvent, VALUE_FIELDS } from '../link/valueEvents';
import { diffTables, getNextId, getRow, getRows } from '../tables/table';
import { BLANK_ROWS, getEventTargetKey, getTargetKey } from './targets';

/** Reverts the import in the rows that `link` recorded, and its plays in the merged tracks. */
function revertLinkRecord(transaction, link, { oldTables, newTables }) {
  function revertRow(entity, recordedRow) {
    const [oldRow, newRow] = [oldTables, newTables].map(
      tables =>
        getRow(tables[`${entity}s`], recordedRow.id) ?? BLANK_ROWS[entity],
    );
    const row = expandRow(`${entity}s`, recordedRow);
    if (oldRow !== newRow && hasSameValue(entity, row, newRow)) {
      Object.assign(row, pickFields(oldRow, VALUE_FIELDS[entity]));
    }
    if (oldRow !== newRow && entity === 'track') {
      row.playCount -= newRow.playCount - oldRow.playCount;
    }
    return row;
  }

  const pairs = link.pairs.map(pair => {
    const newTrack = revertRow('track', pair.newTrack);
    const mergedTrack = getRow(transaction.tables.tracks, pair.track.id);
    const importedCount = (pair.newTrack.playCount ?? 0) - newTrack.playCount;
    if (mergedTrack !== null) {
      transaction.updateRow('tracks', mergedTrack.id, {
        playCount: Math.max(0, mergedTrack.playCount - importedCount),
      });
    }
    return { track: revertRow('track', pair.track), newTrack };
  });
  transaction.updateRow('links', link.id, {
    album: revertRow('album', link.album),
    newAlbum: revertRow('album', link.newAlbum),
    pairs,
  });
}

/** `row` holds the value of one of `importedEvents`. Restores the value that it replaced. */
function restoreValue(transaction, row, importedEvents, otherEvents, isLater) {
  const { entity } = importedEvents[0];
  const importedValue = row[VALUE_FIELDS[entity][0]];
  const lastEvent = otherEvents.at(-1);
  // A link ends the merged history with an event for the value that it keeps.
  const linkEvent =
    lastEvent?.newValue === importedValue && isLater(lastEvent)
      ? lastEvent
      : null;
  const ownEvents = otherEvents.filter(event => event !== linkEvent);
  const value =
    importedEvents[0].oldValue ?? ownEvents.at(-1)?.newValue ?? null;
  const origin = ownEvents.filter(event => event.newValue === value).at(-1);
  const isDated = value !== null && origin?.undated === false;
  transaction.updateRow(
    `${entity}s`,
    row.id,
    entity === 'track'
      ? { rating: value, ratedAt: isDated ? origin.at : null }
      : { manualScore: value, manualScoreImported: false },
  );
  if (linkEvent !== null) {
    transaction.updateRow('timelineEvents', linkEvent.id, { newValue: value });
  }
}

/** `events` are all the events of the value of `row`, oldest first. */
function revertValue(transaction, row, events, { oldTables, newTables }) {
  const isLater = ({ id }) => id >= getNextId(newTables.timelineEvents);
  const isImported = event =>
    event.id >= getNextId(oldTables.timelineEvents) && !isLater(event);
  const importedEvents = events.filter(isImported);
  if (importedEvents.length === 0) {
    return;
  }
  const otherEvents = events.filter(event => !isImported(event));
  const currentEvents = importedEvents.filter(({ id, entity }) => {
    const { entityId } = getRow(newTables.timelineEvents, id);
    return hasSameValue(entity, row, getRow(newTables[`${entity}s`], entityId));
  });
  if (currentEvents.length > 0) {
    restoreValue(transaction, row, currentEvents, otherEvents, isLater);
  }
  importedEvents.forEach(({ id }) =>
    transaction.deleteRow('timelineEvents', id),
  );
  otherEvents
    .filter(event => event.entityId === row.id)
    .map(({ id }) => transaction.requireRow('timelineEvents', id))
    .forEach((event, index, history) => {
      if (isLater(event)) {
        rebaseEvent(transaction, event, history[index - 1]?.newValue ?? null);
      }
    });
}

/** A task that reverts the imported values of merged and split rows, and deletes their events. */
export function* revertLinkedValues(transaction, undoData, timestamp) {
  const { tables } = transaction;
  const { newTables } = undoData;
  const links = getRows(
    tables.links,
    ({ id }) => id >= getNextId(newTables.links),
  );
  const targetKeys = new Set();
  const mergedIdsByAlbumId = new Map();
  links.forEach(({ album, newAlbum, pairs, changes: { joinedAlbumId } }) => {
    pairs.forEach(({ track }) =>
      targetKeys.add(getTargetKey('track', track.id)),
    );
    if (joinedAlbumId !== null) {
      const albumIds = [album.id, newAlbum.id];
      albumIds.forEach(id => targetKeys.add(getTargetKey('album', id)));
      const mergedId = albumIds.find(id => id !== joinedAlbumId);
      mergedIdsByAlbumId.delete(mergedId);
      mergedIdsByAlbumId.set(joinedAlbumId, mergedId);
    }
  });
  diffTables(newTables.timelineEvents, tables.timelineEvents)
    .filter(({ oldRow, newRow }) => oldRow !== null && newRow !== null)
    .flatMap(({ oldRow, newRow }) => [oldRow, newRow])
    .forEach(event => targetKeys.add(getEventTargetKey(event)));
  targetKeys.delete(null);
  if (targetKeys.size === 0) {
    return;
  }

  const getMergedAlbumId = id =>
    mergedIdsByAlbumId.has(id)
      ? getMergedAlbumId(mergedIdsByAlbumId.get(id))
      : id;
  links.forEach(link => revertLinkRecord(transaction, link, undoData));
  const eventsByRow = groupItems(
    getRows(tables.timelineEvents, event =>
      targetKeys.has(getEventTargetKey(event)),
    ).sort(compareChronologically),
    ({ entity, entityId }) =>
      entity === 'track'
        ? getRow(tables.tracks, entityId)
        : getRow(tables.albums, getMergedAlbumId(entityId)),
  );
  const trackIds = new Set();
  eventsByRow.forEach((events, row) => {
    revertValue(transaction, row, events, undoData);
    if (events[0].entity === 'track') {
      trackIds.add(row.id);
    }
  });
  yield* closeRatingHistories(transaction, trackIds, timestamp);
}
