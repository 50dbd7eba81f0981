import {
  isValidOverride,
  isValidRating,
  isValidShortThreshold,
  isValidWeight,
  MAX_SHORT_THRESHOLD_SEC,
} from '../scoring';
import { SCORING_CONFIG_ID, TRACK_KINDS } from '../tables/schema';
import { getRatingEventKind, updateAlbumSummary } from './albumSummary';
import { getTrackAlbum } from './overrides';

const WEIGHT_RULE = {
  isValid: isValidWeight,
  expected: 'a multiple of 0.1 in [0, 1]',
};

const FIELD_RULES = {
  rating: {
    isValid: value => value === null || isValidRating(value),
    expected: 'null or a multiple of 0.5 in [0, 10]',
  },
  manualScore: {
    isValid: value => value === null || isValidOverride(value),
    expected: 'null or a multiple of 0.1 in [0, 10]',
  },
  excluded: {
    isValid: value => typeof value === 'boolean',
    expected: 'a boolean',
  },
  kind: {
    isValid: value => TRACK_KINDS.includes(value),
    expected: `one of ${TRACK_KINDS.join(', ')}`,
  },
  hiddenWeight: WEIGHT_RULE,
  interludeWeight: WEIGHT_RULE,
  shortWeight: WEIGHT_RULE,
  shortThresholdSec: {
    isValid: isValidShortThreshold,
    expected: `an integer in [0, ${MAX_SHORT_THRESHOLD_SEC}]`,
  },
};

function assertValidField(field, value) {
  const { isValid, expected } = FIELD_RULES[field];
  if (!isValid(value)) {
    const received = typeof value === 'string' ? `"${value}"` : String(value);
    throw new RangeError(`${field} must be ${expected}, received ${received}`);
  }
}

function updateValidatedRow(transaction, tableName, id, changes) {
  Object.keys(changes).forEach(field =>
    assertValidField(field, changes[field]),
  );
  transaction.updateRow(tableName, id, changes);
}

export function insertRatingEvent(
  transaction,
  { trackId, oldValue, newValue, timestamp, undated = false },
) {
  transaction.insertRow('timelineEvents', {
    entity: 'track',
    entityId: trackId,
    kind: getRatingEventKind(oldValue),
    oldValue,
    newValue,
    at: timestamp,
    undated,
  });
}

/**
 * Sets or clears a track's rating and writes the track's event. Its album's score
 * and event are left to `updateAlbumSummary`.
 */
export function writeTrackRating(
  transaction,
  { trackId, rating, timestamp, undated = false },
) {
  assertValidField('rating', rating);
  const track = transaction.requireRow('tracks', trackId);
  if (rating === track.rating) {
    return;
  }
  transaction.updateRow('tracks', trackId, {
    rating,
    ratedAt: rating === null || undated ? null : timestamp,
  });
  insertRatingEvent(transaction, {
    trackId,
    oldValue: track.rating,
    newValue: rating,
    timestamp,
    undated,
  });
}

/** Sets or clears a track's rating and writes the track and album events. */
export function applyRating(
  transaction,
  { trackId, rating, timestamp, undated = false },
) {
  const track = transaction.requireRow('tracks', trackId);
  writeTrackRating(transaction, { trackId, rating, timestamp, undated });
  updateAlbumSummary(transaction, getTrackAlbum(transaction.tables, track).id, {
    timestamp,
    undated,
    cause: null,
  });
}

/** Records that a rated track was given the same rating again. */
export function confirmRating(transaction, { trackId, timestamp }) {
  const { rating } = transaction.requireRow('tracks', trackId);
  if (rating !== null) {
    transaction.updateRow('tracks', trackId, { ratedAt: timestamp });
    insertRatingEvent(transaction, {
      trackId,
      oldValue: rating,
      newValue: rating,
      timestamp,
    });
  }
}

/** Sets or clears an album's override. Its event holds the old and new override. */
export function applyOverride(
  transaction,
  { albumId, manualScore, timestamp, undated = false, imported = false },
) {
  assertValidField('manualScore', manualScore);
  const album = transaction.requireRow('albums', albumId);
  if (manualScore === album.manualScore) {
    return;
  }
  transaction.updateRow('albums', albumId, {
    manualScore,
    manualScoreImported: imported,
  });
  transaction.insertRow('timelineEvents', {
    entity: 'album',
    entityId: albumId,
    kind: 'overridden',
    oldValue: album.manualScore,
    newValue: manualScore,
    at: timestamp,
    undated,
  });
}

export function applyTrackScoring(transaction, { trackId, ...changes }) {
  updateValidatedRow(transaction, 'tracks', trackId, changes);
}

export function applyScoringConfig(transaction, changes) {
  updateValidatedRow(transaction, 'scoringConfig', SCORING_CONFIG_ID, changes);
}
