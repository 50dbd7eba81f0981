// A field type is `{ schema, decode?, stringify?, isText? }`. `schema` validates a decoded
// value of the file, and its messages complete "It must be …". `stringify` returns
// the JSON of a stored value that differs from the file's; its result must be valid.
import * as v from 'valibot';
import { formatInteger } from '../../utils/format';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_RULE_COUNT } from '../limits';
import { isValidRule } from '../playlists/smartRules';
import {
  isValidOverride,
  isValidRating,
  isValidShortThreshold,
  isValidWeight,
  MAX_RATING,
  MAX_SHORT_THRESHOLD_SEC,
} from '../scoring';
import { stringifyTime } from './stringifyTime';

// Date.parse also accepts ambiguous forms such as "1/2/2027".
const ISO_DATE_PATTERN = /^(?:\d\d\d\d|[+-]\d{6})-\d\d-\d\d/;

const defineType = (isValid, requirement) => ({
  schema: v.custom(isValid, requirement),
});

const defineText = maxLength => ({
  ...defineType(
    value => typeof value === 'string' && value.length <= maxLength,
    `text of at most ${formatInteger(maxLength)} characters`,
  ),
  isText: true,
});

export const defineEnum = values => ({
  schema: v.picklist(values, `one of ${values.join(', ')}`),
});

export const TEXT = { schema: v.string('text'), isText: true };
export const NAME = defineText(MAX_NAME_LENGTH);
export const NOTE_BODY = defineText(MAX_NOTE_LENGTH);
export const BOOLEAN = { schema: v.boolean('true or false') };
export const INTEGER = defineType(Number.isInteger, 'a whole number');
export const RATING = defineType(isValidRating, 'from 0 to 10 in half points');
export const WEIGHT = defineType(isValidWeight, 'from 0 to 1 in steps of 0.1');

export const OVERRIDE = defineType(
  isValidOverride,
  'from 0 to 10 in steps of 0.1',
);

export const SHORT_THRESHOLD = defineType(
  isValidShortThreshold,
  `a whole number from 0 to ${MAX_SHORT_THRESHOLD_SEC}`,
);

export const SCORE = defineType(
  value => typeof value === 'number' && value >= 0 && value <= MAX_RATING,
  'from 0 to 10',
);

export const COUNT = defineType(
  value => Number.isInteger(value) && value >= 0,
  'a whole number, 0 or more',
);

export const TIME = {
  schema: v.number('a date such as 2027-01-07T21:14:00Z'),
  decode: value =>
    typeof value === 'string' && ISO_DATE_PATTERN.test(value)
      ? Date.parse(value)
      : NaN,
  stringify: stringifyTime,
};

export const RULES = {
  schema: v.pipe(
    v.array(
      v.custom(isValidRule, 'rules whose operator and value fit their field'),
      'a list of rules',
    ),
    v.maxLength(MAX_RULE_COUNT, `at most ${MAX_RULE_COUNT} rules`),
  ),
};

const TIE_REQUIREMENT = 'a score with a low and a high position';
const TIE_NUMBER = v.custom(
  value => Number.isFinite(value) && value >= 0,
  TIE_REQUIREMENT,
);

export const TIE = {
  schema: v.strictObject(
    { score: TIE_NUMBER, low: TIE_NUMBER, high: v.nullable(TIE_NUMBER) },
    TIE_REQUIREMENT,
  ),
};

/** A row's own id, or one of the `references` of its table definition. */
export const ID = {
  schema: TEXT.schema,
  stringify: id => '"' + id + '"',
};
