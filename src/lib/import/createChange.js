import dayjs from 'dayjs';
import { incrementCount } from '../../utils/collections';
import { getLatestTime } from '../../utils/times';
import { computeNoteChecksum, createNoteKey } from '../library/notes';
import { compareTimes, getTargetValue } from './targets';

const collectRatings = records =>
  records
    .filter(record => record.rating !== null)
    .map(record => ({ value: record.rating, timestamp: record.ratedAt }))
    .sort(compareTimes);

const hasContradiction = ratings =>
  ratings.some(
    ({ timestamp, value }, index) =>
      index > 0 &&
      timestamp === ratings[index - 1].timestamp &&
      value !== ratings[index - 1].value,
  );

/** Returns the ratings of one target, or null when they conflict and no choice resolves that. */
export function resolveRatings(records, chosenIds) {
  const ratings = collectRatings(records);
  if (!hasContradiction(ratings)) {
    return ratings;
  }
  const chosenRatings = collectRatings(
    records.filter(record => (chosenIds[record.id] ?? null) !== null),
  );
  return chosenRatings.length === 0 || hasContradiction(chosenRatings)
    ? null
    : chosenRatings;
}

/**
 * A text is known if a note has it, or had it before it was edited or deleted. An export
 * restores a deleted note, and its repeated text is a note of its own; elsewhere that
 * is a repeated row.
 */
function collectNewNotes(records, { storedNotes, deletedNotes }, isOwnExport) {
  const notedRecords = records.filter(({ entry }) => entry.notes.length > 0);
  if (notedRecords.length === 0) {
    return notedRecords;
  }
  const countsByKey = new Map();
  storedNotes.forEach(({ body, originalChecksum }) => {
    incrementCount(countsByKey, createNoteKey(body));
    incrementCount(countsByKey, originalChecksum);
  });
  if (!isOwnExport) {
    deletedNotes.forEach(({ originalChecksum }) =>
      incrementCount(countsByKey, originalChecksum),
    );
  }
  return notedRecords
    .flatMap(({ entry, notedAt }) =>
      entry.notes.map(body => ({ body, timestamp: notedAt })),
    )
    .filter(({ body }) => {
      const textKey = createNoteKey(body);
      const key =
        countsByKey.get(textKey) > 0 ? textKey : computeNoteChecksum(body);
      const isKnown = countsByKey.get(key) > 0;
      if (isOwnExport) {
        incrementCount(countsByKey, key, -1);
      } else {
        incrementCount(countsByKey, textKey);
      }
      return !isKnown;
    });
}

/** Takes the maximum: a sum would grow with each import of the same file. */
function collectNewPlays(records, track) {
  let { playCount, lastPlayedAt } = track;
  records.forEach(({ entry, playedAt }) => {
    playCount = Math.max(playCount, entry.playCount);
    lastPlayedAt = getLatestTime(lastPlayedAt, entry.lastPlayedAt);
    // A sheet gives only the day.
    if (playedAt !== null && !dayjs(playedAt).isSame(lastPlayedAt, 'day')) {
      lastPlayedAt = getLatestTime(lastPlayedAt, playedAt);
    }
  });
  return playCount === track.playCount && lastPlayedAt === track.lastPlayedAt
    ? null
    : { playCount, lastPlayedAt };
}

/** What `records` change in the `storedData` of their track or album. */
export function createChange(
  { records, ratings, newTarget },
  storedData,
  isOwnExport,
) {
  const { id, entity, entityId } = records[0];
  const { row, formerValues } = storedData;
  const oldValue = getTargetValue(entity, row);
  const newValue = ratings[ratings.length - 1]?.value ?? null;
  return {
    id,
    entity,
    entityId,
    newTarget,
    entries: records.map(record => record.entry),
    oldValue,
    newValue,
    // The user has set another value, or has removed this one.
    isConflict:
      oldValue === null
        ? formerValues.includes(newValue)
        : newValue !== null && newValue !== oldValue,
    ratings,
    notes: collectNewNotes(records, storedData, isOwnExport),
    plays: entity === 'track' ? collectNewPlays(records, row) : null,
  };
}
