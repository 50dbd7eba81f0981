import * as v from 'valibot';
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { truncateText } from '../text';
import { TABLE_FORMATS } from './backupFormat';

const MAX_QUOTE_LENGTH = 40;

export const quoteText = text =>
  `“${truncateText(text, MAX_QUOTE_LENGTH)}${text.length > MAX_QUOTE_LENGTH ? '…' : ''}”`;

export function describeInvalidValue(fieldName, schema, value) {
  if (value === null) {
    return `has no ${fieldName}`;
  }
  const [{ message }] = v.safeParse(schema, value).issues;
  const valueSuffix = Number.isFinite(value) ? ` (${value})` : '';
  return `has an invalid ${fieldName} value${valueSuffix}. It must be ${message}`;
}

export const describeMissingTarget = ({ field, targetName }, row) =>
  `refers to ${TABLE_FORMATS[targetName].rowLabel.toLowerCase()} ${quoteText(String(row[field]))}, which is missing from the backup`;

/** Returns a UserError such as "Track 3 (“Hallway”) `problem`." `row` can be any JSON value. */
export function createRowError(tableName, row, rowIndex, problem) {
  const { rowLabel, isSingleRow } = TABLE_FORMATS[tableName];
  const title = row?.title ?? row?.name;
  const parts = [
    rowLabel,
    !isSingleRow && formatInteger(rowIndex + 1),
    typeof title === 'string' && `(${quoteText(title)})`,
    `${problem}.`,
  ];
  return new UserError(parts.filter(Boolean).join(' '));
}
