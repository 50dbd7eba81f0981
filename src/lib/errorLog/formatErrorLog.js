import { forEachInBatches } from '../../utils/tasks';
import { getRows } from '../tables/table';
import { REDACTED } from './describeError';

const USER_TEXT_FIELD_PATTERN = /title|name|body/i;
const MIN_TEXT_LENGTH = 3;
// A truncated message holds only the start of a long text.
const PREFIX_LENGTH = 24;

/** A task that returns the start of each title, name or note that `text` contains. */
function* findUserTexts(tables, text) {
  const prefixes = new Set();
  for (const table of Object.values(tables)) {
    const rows = getRows(table);
    const fields = Object.keys(rows[0] ?? {}).filter(field =>
      USER_TEXT_FIELD_PATTERN.test(field),
    );
    yield* forEachInBatches(rows, row =>
      fields
        .map(field => row[field])
        .filter(value => typeof value === 'string')
        .map(value => value.slice(0, PREFIX_LENGTH).split('\n')[0])
        .filter(prefix => prefix.length >= MIN_TEXT_LENGTH)
        .filter(prefix => text.includes(prefix))
        .forEach(prefix => prefixes.add(prefix)),
    );
  }
  return Array.from(prefixes);
}

function truncateAtPrefix(message, prefix) {
  const index = message.indexOf(prefix);
  return index < 0 ? message : message.slice(0, index) + REDACTED;
}

/** A task that returns one text for each entry, with messages cut at any text from `tables`. */
export function* formatErrorLog(entries, tables) {
  const messages = entries.flatMap(({ causes }) =>
    causes.map(cause => cause.message),
  );
  const prefixes = yield* findUserTexts(tables, messages.join('\n'));
  const formatCause = ({ type, message, frames }) =>
    [`${type}: ${prefixes.reduce(truncateAtPrefix, message)}`, ...frames].join(
      '\n    at ',
    );
  return entries.map(({ timestamp, source, count, causes }) => {
    const heading = `${new Date(timestamp).toISOString()} ${source} ×${count}`;
    return `\n${heading}\n${causes.map(formatCause).join('\nCaused by ')}\n`;
  });
}
