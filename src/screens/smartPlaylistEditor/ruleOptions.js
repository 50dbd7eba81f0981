// The words of a rule's sentence: subject, operator, value and unit.
import { MAX_RULE_VALUE } from '../../lib/limits';
import { RULE_FIELDS } from '../../lib/playlists/smartRules';
import { MAX_RATING, RATING_STEP } from '../../lib/scoring';
import { formatInteger, formatRating } from '../../utils/format';

const RATING_OPTIONS = Array.from(
  { length: MAX_RATING / RATING_STEP + 1 },
  (_item, index) => MAX_RATING - index * RATING_STEP,
).map(rating => ({ value: String(rating), label: formatRating(rating) }));

/** A field has `valueOptions` to choose from, or takes a typed number. */
export const FIELD_EDITORS = {
  rating: {
    label: 'Rating',
    subject: 'its rating',
    valueOptions: RATING_OPTIONS,
  },
  hasNote: {
    label: 'Note',
    subject: 'it has',
    valueOptions: [
      { value: 'true', label: 'a note' },
      { value: 'false', label: 'no note' },
    ],
  },
  playCount: {
    label: 'Play count',
    subject: 'its play count',
    inputMode: 'numeric',
    error: `Enter a whole number from 0 to ${formatInteger(MAX_RULE_VALUE)}.`,
  },
  lastPlayedAt: {
    label: 'Last played',
    subject: 'it was',
    inputMode: 'numeric',
    unit: 'day',
    error: `Enter a number of days from 1 to ${formatInteger(MAX_RULE_VALUE)}.`,
  },
  albumScore: {
    label: 'Album score',
    subject: 'its album’s score',
    inputMode: 'decimal',
    error: `Enter a score from 0 to ${MAX_RATING}.`,
  },
};

export const FIELD_OPTIONS = Object.entries(FIELD_EDITORS).map(
  ([value, { label }]) => ({ value, label }),
);

const OPERATOR_LABELS = {
  gte: 'is at least',
  lte: 'is at most',
  eq: 'is exactly',
  within_days: 'played in the last',
  not_within_days: 'not played in the last',
};

export const getOperatorOptions = field =>
  RULE_FIELDS.get(field).operators.map(value => ({
    value,
    label: OPERATOR_LABELS[value],
  }));
