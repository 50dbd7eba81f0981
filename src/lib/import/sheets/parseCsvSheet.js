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
 * Returns the visitor that appends rows to `sheet`. Once they are too large to keep for a
 * change of `roles`, it sets `sheet.isOversized` and truncates the cells without a role.
 */
function createRowCollector(sheet, roles) {
  const textFlags = roles.map(role => TEXT_ROLES.includes(role));
  let textLength = 0;
  let totalLength = 0;

  function measureCell(cell, index, cells) {
    if (cell !== '') {
      textLength += textFlags[index] ? cell.length : 0;
      totalLength += cell.length + CELL_OVERHEAD_LENGTH;
      if (sheet.isOversized && !roles[index]) {
        cells[index] = cell[0];
      }
    }
  }

  return (cells, rowNumber) => {
    if (cells.some(isFilledCell)) {
      cells.forEach(measureCell);
      assertRowCount(sheet.rows.length);
      assertTextLength(textLength);
      sheet.isOversized = totalLength > MAX_FILE_TEXT_LENGTH;
      sheet.rows.push({ rowNumber, cells });
    }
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
  const sheet = { name: '', rows: [], isOversized: false };
  yield* readRows(
    input,
    { delimiter, checkText },
    createRowCollector(sheet, roles),
  );
  return sheet;
}
