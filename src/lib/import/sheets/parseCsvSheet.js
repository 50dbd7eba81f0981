import { UserError } from '../../errors';
import { isUneditedExport } from '../../export/csvFormat';
import { MAX_FILE_TEXT_LENGTH } from '../../limits';
import { assertRowCount, assertTextLength } from '../entries';
import { LOOKAHEAD_LENGTH, readLeadingRows, readRows } from './csvRows';
import { chooseLayout, findLayouts, isFilledCell } from './findLayout';

export const ENCODING_MESSAGE =
  'The file isn’t UTF-8 text. If it is a spreadsheet, save it as “CSV UTF-8”.';
export const NO_COLUMNS_MESSAGE =
  'Verso can’t find columns in this file. A spreadsheet needs one each for the artist, the album and the rating.';

const DELIMITERS = [',', ';', '\t', '|'];

const TEXT_ROLES = [
  'artist',
  'album',
  'albumOrTitle',
  'title',
  'note',
  'albumNote',
];
// The memory that a string takes beside its characters.
const CELL_OVERHEAD_LENGTH = 16;

function findDelimitedLayout(text) {
  const sheets = DELIMITERS.map(delimiter => ({
    rows: readLeadingRows(text, delimiter)
      .filter(cells => cells.some(isFilledCell))
      .map(cells => ({ cells })),
  }));
  const layout = chooseLayout(findLayouts(sheets));
  if (layout === undefined) {
    throw new UserError(NO_COLUMNS_MESSAGE);
  }
  return { ...layout, delimiter: DELIMITERS[layout.sheetIndex] };
}

/**
 * Returns the visitor that appends rows to `sheet`. Columns without one of `roles` are
 * kept while memory allows, so that the user can give them one; then they are truncated.
 */
function createRowCollector(sheet, roles) {
  const listIndexes = isIncluded =>
    Array.from(roles.keys()).filter(index => isIncluded(roles[index]));
  const textIndexes = listIndexes(role => TEXT_ROLES.includes(role));
  const unreadIndexes = listIndexes(role => role === null);
  const sumLengths = (cells, indexes, overhead) =>
    indexes.reduce(
      (sum, index) =>
        cells[index] ? sum + cells[index].length + overhead : sum,
      0,
    );
  let textLength = 0;
  let unreadLength = 0;

  return (cells, rowNumber) => {
    if (!cells.some(isFilledCell)) {
      return;
    }
    textLength += sumLengths(cells, textIndexes, 0);
    unreadLength += sumLengths(cells, unreadIndexes, CELL_OVERHEAD_LENGTH);
    assertRowCount(sheet.rows.length);
    assertTextLength(textLength);
    if (unreadLength > MAX_FILE_TEXT_LENGTH) {
      sheet.truncatedIndexes = unreadIndexes;
      unreadIndexes.forEach(index => (cells[index] &&= cells[index][0]));
    }
    sheet.rows.push({ rowNumber, cells });
  };
}

/** A task that returns the sheet in the text window of a delimited file. */
export function* parseCsvSheet(input) {
  yield* input.fill(LOOKAHEAD_LENGTH);
  const leadingText = input.text.slice(input.index);
  // UTF-16 without a byte order mark is valid UTF-8, but a damaged tag can hold NUL too.
  const allowsNul = isUneditedExport(leadingText);
  function checkText(text) {
    if (!allowsNul && /\0/.test(text)) {
      throw new UserError(ENCODING_MESSAGE);
    }
  }
  checkText(leadingText);
  const { delimiter, roles } = findDelimitedLayout(leadingText);
  const sheet = { name: '', rows: [] };
  yield* readRows(
    input,
    { delimiter, checkText },
    createRowCollector(sheet, roles),
  );
  return sheet;
}
