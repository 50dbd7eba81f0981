import { incrementCount } from '../../utils/collections';
import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import { getLatestTime } from '../../utils/times';
import { resolveAlbum } from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import { getEntryEntity } from './entries';
import { createValueReader } from './entryValues';
import { compareTimes, getTargetKey, getTargetValue } from './targets';

const createNoteKey = body => body.normalize('NFC').replace(/\s+/g, ' ').trim();

const collectRatings = records =>
  records
    .filter(record => record.rating !== null)
    .map(record => ({ value: record.rating, at: record.ratedAt }))
    .sort(compareTimes);

const hasContradiction = ratings =>
  ratings.some(
    ({ at, value }, index) =>
      index > 0 &&
      at === ratings[index - 1].at &&
      value !== ratings[index - 1].value,
  );

/** Returns the ratings of one target, or null when they contradict and no choice settles it. */
function resolveRatings(records, chosenIds) {
  const ratings = collectRatings(records);
  if (!hasContradiction(ratings)) {
    return ratings;
  }
  const chosenRatings = collectRatings(
    records.filter(record => chosenIds[record.id] === record.entityId),
  );
  return chosenRatings.length === 0 || hasContradiction(chosenRatings)
    ? null
    : chosenRatings;
}

/** In an export, a repeated text is a note of its own; elsewhere it is a repeated row. */
function collectNewNotes(records, storedNotes, isOwnExport) {
  const notedRecords = records.filter(({ entry }) => entry.note !== '');
  if (notedRecords.length === 0) {
    return notedRecords;
  }
  const countsByKey = new Map();
  storedNotes.forEach(note =>
    incrementCount(countsByKey, createNoteKey(note.body)),
  );
  return notedRecords
    .filter(({ entry }) => {
      const key = createNoteKey(entry.note);
      const isKnown = countsByKey.get(key) > 0;
      incrementCount(countsByKey, key, isOwnExport ? -1 : 1);
      return !isKnown;
    })
    .map(({ entry, notedAt }) => ({ body: entry.note, at: notedAt }));
}

/** The higher count wins: a sum would grow with each import of the same file. */
function collectNewPlays(records, track) {
  let { playCount, lastPlayedAt } = track;
  records.forEach(({ entry }) => {
    playCount = Math.max(playCount, entry.playCount);
    lastPlayedAt = getLatestTime(lastPlayedAt, entry.lastPlayedAt);
  });
  return playCount === track.playCount && lastPlayedAt === track.lastPlayedAt
    ? null
    : { playCount, lastPlayedAt };
}

function getListName({ oldValue, newValue, notes, plays }) {
  const hasNewValue = newValue !== null && newValue !== oldValue;
  if (hasNewValue && oldValue !== null) {
    return 'conflicts';
  }
  return hasNewValue || notes.length > 0 || plays !== null
    ? 'additions'
    : 'unchanged';
}

/**
 * A task that sorts the entries of `source` into lists, without writing.
 *
 * - `additions`, `conflicts` and `unchanged` hold one change for each track or album:
 *   `{ id, entity, entityId, oldValue, newValue, ratings, notes, plays }`.
 * - `unmatched`, `ambiguous` and `invalid` hold one record for each entry:
 *   `{ id, entry, entity, entityId, rating, ratedAt, notedAt, error, ambiguityReason, candidateIds }`.
 *
 * `options` is `{ scale, dateOrder, chosenIds }`; `chosenIds` maps an entry's id to
 * the candidate that the user chose.
 */
export function* planImport(tables, { source, matches, options }, currentTime) {
  const readValues = createValueReader(source, options, currentTime);
  const plan = {
    additions: [],
    conflicts: [],
    unchanged: [],
    unmatched: [],
    ambiguous: [],
    invalid: [],
  };
  const getTargetRow = ({ entity, entityId }) =>
    getRow(tables[`${entity}s`], entityId);

  const matchedRecords = [];
  function addRecord(entry) {
    const { entityId, candidateIds, ambiguityReason } = matches[entry.id];
    const { rating, ratedAt, notedAt, error } = readValues(entry);
    const record = {
      id: entry.id,
      entry,
      entity: getEntryEntity(entry),
      entityId: options.chosenIds[entry.id] ?? entityId,
      candidateIds,
      ambiguityReason,
      rating,
      ratedAt,
      notedAt,
      error,
    };
    if (error !== null) {
      plan.invalid.push(record);
    } else if (getTargetRow(record) === null) {
      plan[ambiguityReason === null ? 'unmatched' : 'ambiguous'].push(record);
    } else {
      matchedRecords.push(record);
    }
  }
  yield* scaleProgress(forEachInBatches(source.entries, addRecord), 0, 0.4);

  const recordsByTarget = yield* scaleProgress(
    groupInBatches(matchedRecords, ({ entity, entityId }) =>
      getTargetKey(entity, entityId),
    ),
    0.4,
    0.5,
  );
  const notesByTarget = yield* scaleProgress(
    groupInBatches(getRows(tables.notes), note =>
      note.trackId === null
        ? getTargetKey('album', resolveAlbum(tables, note.albumId).id)
        : getTargetKey('track', note.trackId),
    ),
    0.5,
    0.55,
  );

  function addChange(targetKey) {
    let records = recordsByTarget.get(targetKey);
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
    if (records.length === 0) {
      return;
    }
    const { id, entity, entityId } = records[0];
    const row = getTargetRow(records[0]);
    const storedNotes = notesByTarget.get(targetKey) ?? [];
    const change = {
      id,
      entity,
      entityId,
      oldValue: getTargetValue(entity, row),
      newValue: ratings[ratings.length - 1]?.value ?? null,
      ratings,
      notes: collectNewNotes(records, storedNotes, source.isOwnExport),
      plays: entity === 'track' ? collectNewPlays(records, row) : null,
    };
    plan[getListName(change)].push(change);
  }
  yield* scaleProgress(
    forEachInBatches(Array.from(recordsByTarget.keys()), addChange),
    0.55,
    1,
  );
  return plan;
}
