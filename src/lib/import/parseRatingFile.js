import { scaleProgress } from '../../utils/tasks';
import { UserError } from '../errors';
import { parseCsvRatings } from './csvRatings';
import { inferDateOrder } from './dates';
import { parseItunesLibrary } from './itunesLibrary';

const SIGNATURE_LENGTH = 200;

// On Hermes, `replace` and `trimStart` copy the whole file even when they remove nothing.
function removePrefix(text, optionalPrefixPattern) {
  const [prefix] = optionalPrefixPattern.exec(text);
  return prefix === '' ? text : text.slice(prefix.length);
}

function assertSupportedFile(start) {
  if (start === '') {
    throw new UserError('The file is empty.');
  }
  if (start.startsWith('PK\u0003\u0004')) {
    throw new UserError(
      'This is an Excel, Numbers or ZIP file. Save the sheet as “CSV UTF-8” and choose that.',
    );
  }
  if (start.startsWith('{') && start.includes('"verso-backup"')) {
    throw new UserError(
      'This is a Verso backup. Open it with “Restore from file” in Settings.',
    );
  }
}

/**
 * A task that returns a source, or throws a UserError that names the fault. A source
 * is `{ formatName, entries, scale, dateOrder, hasAmbiguousDates }`, with the optional
 * flags `isScaleAdjustable` and `isOwnExport`.
 */
export function* parseRatingFile(fileText) {
  const text = removePrefix(fileText, /\ufeff*/);
  const trimmedText = removePrefix(text, /\s*/);
  assertSupportedFile(trimmedText.slice(0, SIGNATURE_LENGTH));
  const source = yield* scaleProgress(
    trimmedText.startsWith('<')
      ? parseItunesLibrary(trimmedText)
      : parseCsvRatings(text),
    0,
    0.98,
  );
  if (source.entries.length === 0) {
    throw new UserError('The file holds no ratings or notes.');
  }
  const dates = yield* scaleProgress(
    inferDateOrder(source.entries, source.dateOrder),
    0.98,
    1,
  );
  return { ...source, ...dates };
}
