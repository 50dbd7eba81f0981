// The rules of the editable fields, for the forms and the store. Each takes text.
import * as v from 'valibot';
import { UserError } from '../errors';
import { getNameError, MAX_NAME_LENGTH } from '../limits';
import { TRACK_KINDS } from '../tables/schema';
import { normalizeGenreText } from '../tags/genres';
import { cleanText } from '../tags/names';

export class FieldError extends UserError {
  name = 'FieldError';

  constructor(fieldName, message) {
    super(message);
    this.fieldName = fieldName;
  }
}

const checkName = v.check(
  text => getNameError(text) === null,
  issue => getNameError(issue.input),
);

// `cleanText` truncates a long name and can empty one of control characters.
const NAME = {
  schema: v.pipe(v.string(), checkName, v.transform(cleanText), checkName),
};

const defineInteger = (pattern, message) => ({
  isOptional: true,
  schema: v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.trim(),
    v.regex(pattern, message),
    v.transform(Number),
  ),
});

const POSITION = defineInteger(
  /^0*[1-9]\d{0,2}$/,
  'Enter a number from 1 to 999.',
);

const GENRE = {
  schema: v.pipe(
    v.string(),
    v.maxLength(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
    v.transform(normalizeGenreText),
  ),
};

const FIELDS = {
  title: NAME,
  artist: NAME,
  album: NAME,
  year: defineInteger(/^[12]\d{3}$/, 'Enter a year from 1000 to 2999.'),
  genre: GENRE,
  disc: POSITION,
  number: POSITION,
  kind: { schema: v.picklist(TRACK_KINDS, 'Choose a kind.') },
};

function parseField(fieldName, text, originalText) {
  const { schema, isOptional } = FIELDS[fieldName];
  // A null override means the file's value, so an edit cannot remove that value.
  return isOptional && originalText === '' && text.trim() === ''
    ? { output: null }
    : v.safeParse(schema, text);
}

/** Returns the user-facing message for an invalid `text`, or null. */
export const getFieldError = (fieldName, text, originalText) =>
  parseField(fieldName, text, originalText).issues?.[0].message ?? null;

/**
 * Returns the parsed value of each of `texts` that differs from its entry in
 * `values`. Throws a `FieldError` for an invalid one.
 */
export function parseChanges(texts, { values, originals }) {
  const changes = {};
  Object.keys(values).forEach(fieldName => {
    const text = texts[fieldName] ?? values[fieldName];
    if (text === values[fieldName]) {
      return;
    }
    const { output, issues } = parseField(
      fieldName,
      text,
      originals[fieldName],
    );
    if (issues !== undefined) {
      throw new FieldError(fieldName, issues[0].message);
    }
    if (output !== values[fieldName]) {
      changes[fieldName] = output;
    }
  });
  return changes;
}

/** The text of a year or track number, which is null or 0 when absent. */
export const formatIntegerField = value => (value ? String(value) : '');

/** Stores `value` in an override field: null if it is the original, nothing if undefined. */
export function writeOverride(
  transaction,
  tableName,
  id,
  field,
  value,
  originalValue,
) {
  if (value !== undefined) {
    transaction.updateRow(tableName, id, {
      [field]: value === originalValue ? null : value,
    });
  }
}
