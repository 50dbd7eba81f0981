// A rule is `{ field, op, value }`, where `value` is a string.
import { MAX_RULE_VALUE } from '../limits';
import { isValidRating, MAX_RATING } from '../scoring';

const COMPARISON_OPERATORS = ['gte', 'lte', 'eq'];

const isDecimal = value => /^\d+(\.\d+)?$/.test(value);

const COUNT_PATTERN = new RegExp(`^\\d{1,${String(MAX_RULE_VALUE).length}}$`);

const isCount = value =>
  COUNT_PATTERN.test(value) && Number(value) <= MAX_RULE_VALUE;

/** The operators and values that fit each field. */
export const RULE_FIELDS = new Map([
  [
    'rating',
    {
      operators: COMPARISON_OPERATORS,
      defaultValue: '8',
      isValidValue: value => isDecimal(value) && isValidRating(Number(value)),
      isProtected: true,
    },
  ],
  [
    'hasNote',
    {
      operators: ['eq'],
      defaultValue: 'true',
      isValidValue: value => value === 'true' || value === 'false',
      isProtected: true,
    },
  ],
  [
    'playCount',
    {
      operators: COMPARISON_OPERATORS,
      defaultValue: '5',
      isValidValue: isCount,
      isProtected: false,
    },
  ],
  [
    'lastPlayedAt',
    {
      operators: ['within_days', 'not_within_days'],
      defaultValue: '30',
      isValidValue: value => isCount(value) && Number(value) > 0,
      isProtected: false,
    },
  ],
  [
    'albumScore',
    {
      operators: COMPARISON_OPERATORS,
      defaultValue: '8',
      isValidValue: value => isDecimal(value) && Number(value) <= MAX_RATING,
      isProtected: true,
    },
  ],
]);

export const SMART_ORDERS = ['album', 'rating', 'lastPlayed'];

export function isValidRule(rule) {
  const definition = RULE_FIELDS.get(rule?.field);
  return (
    definition !== undefined &&
    definition.operators.includes(rule.op) &&
    typeof rule.value === 'string' &&
    definition.isValidValue(rule.value)
  );
}

export function createRule(field) {
  const { operators, defaultValue } = RULE_FIELDS.get(field);
  return { field, op: operators[0], value: defaultValue };
}

/** Whether the rules or the order reveal ratings, scores or notes. */
export const hasProtectedCriteria = ({ rules, order }) =>
  order === 'rating' ||
  rules.some(rule => RULE_FIELDS.get(rule.field).isProtected);
