import { UserError } from '../errors';
import { parseCsvRatings } from './csvRatings';
import { inferDateOrder } from './dates';
import { parseItunesLibrary } from './itunesLibrary';

const LEADING_LENGTH = 2 ** 14;
const SIGNATURE_LENGTH = 200;

function assertSupportedFile(start) {
  if (start === '') {
    throw new UserError('The file is empty.');
  }
  if (start.startsWith('{') && start.includes('"verso-backup"')) {
    throw new UserError(
      'This is a Verso backup. Open it with “Restore from file” in Settings.',
    );
  }
}

/**
 * A task that returns the source in the text window `input`, or throws a UserError that
 * names the fault. A source is `{ formatName, entries, scale, dateOrder, hasAmbiguousDates }`, with the optional
 * flags `isScaleAdjustable` and `isOwnExport`.
 */
export function* parseRatingFile(input) {
  yield* input.fill(LEADING_LENGTH);
  // Decoding removes one byte order mark, and some tools write a second.
  input.index = /^\ufeff*/.exec(input.text)[0].length;
  const startIndex = /^\s*/.exec(input.text)[0].length;
  const start = input.text.slice(startIndex, startIndex + SIGNATURE_LENGTH);
  assertSupportedFile(start);
  const isXml = start.startsWith('<');
  if (isXml) {
    input.index = startIndex;
  }
  const source = yield* isXml
    ? parseItunesLibrary(input)
    : parseCsvRatings(input);
  if (source.entries.length === 0) {
    throw new UserError('The file holds no ratings or notes.');
  }
  return {
    ...source,
    ...(yield* inferDateOrder(source.entries, source.dateOrder)),
  };
}
