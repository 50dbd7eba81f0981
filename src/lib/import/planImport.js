import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { getRow } from '../tables/table';
import { countNewTargets } from './changes';
import { createChange, resolveRatings } from './createChange';
import { getEntryEntity } from './entries';
import { createValueReader } from './entryValues';
import { groupNewTargets, hasAlbumName, NEW_TARGET_ID } from './newTargets';
import { createStoredDataReader } from './storedData';
import { getTargetKey } from './targets';

function getListName({
  newTarget,
  isConflict,
  oldValue,
  newValue,
  notes,
  plays,
}) {
  if (newTarget !== null) {
    return 'insertions';
  }
  if (isConflict) {
    return 'conflicts';
  }
  const hasNewValue = newValue !== null && newValue !== oldValue;
  return hasNewValue || notes.length > 0 || plays !== null
    ? 'additions'
    : 'unchanged';
}

const hasRatingOrNote = ({ rating, entry }) =>
  rating !== null || entry.notes.length > 0;

/** A task that returns the record of each entry, grouped by outcome. */
function* createRecords(tables, { source, matches, options }, currentTime) {
  const readValues = createValueReader(source, options, currentTime);
  const records = {
    matched: [],
    insertable: [],
    unmatched: [],
    ambiguous: [],
    invalid: [],
  };

  function getGroupName({ entry, entity, entityId, ambiguityReason, error }) {
    if (error !== null) {
      return 'invalid';
    }
    if (entityId !== null && entityId !== NEW_TARGET_ID) {
      return getRow(tables[`${entity}s`], entityId) ? 'matched' : 'unmatched';
    }
    if (entityId === null && ambiguityReason !== null) {
      return 'ambiguous';
    }
    return hasAlbumName(entry) ? 'insertable' : 'unmatched';
  }

  yield* forEachInBatches(source.entries, entry => {
    const match = matches[entry.id];
    const { rating, ratedAt, notedAt, playedAt, error } = readValues(entry);
    const record = {
      id: entry.id,
      entry,
      entity: getEntryEntity(entry),
      entityId: options.chosenIds[entry.id] ?? match.entityId,
      albumId: match.albumId,
      candidateIds: match.candidateIds,
      ambiguityReason: match.ambiguityReason,
      rating,
      ratedAt,
      notedAt,
      playedAt,
      error,
    };
    records[getGroupName(record)].push(record);
  });
  return records;
}

/**
 * A task that puts each entry of `source` in exactly one list, without writing.
 *
 * - `additions`, `insertions`, `conflicts` and `unchanged` hold a change (see
 *   `createChange`) for each track or album. Those of `insertions` have no row yet.
 * - `unmatched`, `ambiguous`, `invalid` and `skipped` hold a record for each entry.
 * - `absentCounts` counts the rows that `keepsUnmatched` adds when it is set.
 *
 * `options.chosenIds` maps an entry's id to the candidate that the user chose, or to
 * `NEW_TARGET_ID`.
 */
export function* planImport(tables, preview, currentTime) {
  const { source, options } = preview;
  const { matched, insertable, ...recordLists } = yield* createRecords(
    tables,
    preview,
    currentTime,
  );
  const plan = {
    ...recordLists,
    additions: [],
    insertions: [],
    conflicts: [],
    unchanged: [],
    skipped: source.skippedEntries.map(entry => ({
      id: entry.id,
      entry,
      error: entry.error,
    })),
  };

  const readStoredData = yield* createStoredDataReader(tables);
  function addChange(targetRecords, newTarget) {
    const { entity, entityId } = targetRecords[0];
    let records = targetRecords;
    let ratings = resolveRatings(records, options.chosenIds);
    if (ratings === null) {
      records
        .filter(record => record.rating !== null)
        .forEach(record =>
          plan.ambiguous.push({ ...record, ambiguityReason: 'contradiction' }),
        );
      records = records.filter(record => record.rating === null);
      ratings = [];
    }
    if (records.length > 0) {
      const change = createChange(
        { records, ratings, newTarget },
        readStoredData(entity, newTarget ? null : entityId),
        source.isOwnExport,
      );
      plan[getListName(change)].push(change);
    }
  }

  const recordsByTarget = yield* groupInBatches(
    matched,
    ({ entity, entityId }) => getTargetKey(entity, entityId),
  );
  yield* forEachInBatches(Array.from(recordsByTarget.values()), records =>
    addChange(records, null),
  );

  const absentTargets = [];
  const targets = yield* groupNewTargets(insertable, source);
  yield* forEachInBatches(targets, ({ records, newTarget }) => {
    const hasUserData = records.some(hasRatingOrNote);
    if (hasUserData) {
      absentTargets.push(newTarget);
    }
    if (hasUserData && options.keepsUnmatched) {
      addChange(records, newTarget);
    } else {
      records.forEach(record => plan.unmatched.push(record));
    }
  });
  return { ...plan, absentCounts: countNewTargets(absentTargets) };
}
