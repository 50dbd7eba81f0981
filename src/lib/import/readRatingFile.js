import { runInSlices } from '../../utils/tasks';
import { UserError } from '../errors';
import { parseTextFile } from '../files/parseTextFile';
import { EncodingError, observeBlocks } from '../files/readFile';
import { parseItunesLibrary } from './itunesLibrary';
import { detectSheetSource } from './sheets/createSheetSource';
import { ENCODING_MESSAGE, parseCsvSheet } from './sheets/parseCsvSheet';

const LEADING_LENGTH = 2 ** 14;
const SIGNATURE_LENGTH = 200;
const WORKBOOK_NAME_PATTERN = /\.xls[xm]$/i;

// A ZIP archive, and the compound file of an .xls workbook.
const BINARY_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

function assertNotBinary(bytes, endOffset) {
  const hasSignature = signature =>
    signature.every((byte, index) => byte === bytes[index]);
  if (endOffset === bytes.length && BINARY_SIGNATURES.some(hasSignature)) {
    throw new UserError(
      'Verso can’t read this kind of Excel, Numbers or ZIP file. Save the sheet as .xlsx or “CSV UTF-8” and choose that.',
    );
  }
}

function assertSupportedText(start) {
  if (start === '') {
    throw new UserError('The file is empty.');
  }
  if (start.startsWith('{') && start.includes('"verso-backup"')) {
    throw new UserError(
      'This is a Verso backup. Open it with “Restore from file” in Settings.',
    );
  }
}

function* parseText(input) {
  yield* input.fill(LEADING_LENGTH);
  // Decoding removes one byte order mark, and some tools write a second.
  input.index = /^\ufeff*/.exec(input.text)[0].length;
  const startIndex = /^\s*/.exec(input.text)[0].length;
  const start = input.text.slice(startIndex, startIndex + SIGNATURE_LENGTH);
  assertSupportedText(start);
  if (start.startsWith('<')) {
    input.index = startIndex;
    return yield* parseItunesLibrary(input);
  }
  return yield* detectSheetSource([yield* parseCsvSheet(input)]);
}

const readTextSource = (file, onProgress) =>
  parseTextFile(
    observeBlocks(file, assertNotBinary),
    parseText,
    onProgress,
  ).catch(cause => {
    throw cause instanceof EncodingError
      ? new UserError(ENCODING_MESSAGE, { cause })
      : cause;
  });

async function readWorkbookSource(file, onProgress) {
  // The library is evaluated on first use.
  const { readWorkbook } = require('./sheets/readWorkbook');
  const sheets = await readWorkbook(file, onProgress);
  return runInSlices(detectSheetSource(sheets), onProgress);
}

/**
 * Resolves to the source in a file of the `fileSystem` service, or rejects with a UserError
 * that names the fault. A source is `{ formatName, entries, skippedEntries, scale }`, and
 * for a spreadsheet has the further fields of `createSheetSource`.
 */
export async function readRatingFile(file, onProgress) {
  const readSource = WORKBOOK_NAME_PATTERN.test(file.name)
    ? readWorkbookSource
    : readTextSource;
  const source = await readSource(file, onProgress);
  if (source.entries.length === 0 && !source.columnQuestion) {
    throw new UserError('The file holds no ratings or notes.');
  }
  return source;
}
