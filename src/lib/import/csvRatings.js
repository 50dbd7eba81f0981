import { decodeHTMLStrict } from 'entities/decode';
import { UserError } from '../errors';
import { isUneditedExport, unescapeFormula } from '../export/csvFormat';
import {
  parseDiscNumber,
  parseDuration,
  parseTrackNumber,
  parseYear,
} from '../tags/numbers';
import { findHeader } from './csvHeader';
import { LOOKAHEAD_LENGTH, readRows } from './csvRows';
import { appendEntry } from './entries';
import { inferScales } from './ratingValues';

export const ENCODING_MESSAGE =
  'The file isn’t UTF-8 text. If it is a spreadsheet, save it as “CSV UTF-8”.';

const UNRATED_PATTERN =
  /^(?:[-–—?]+|#?n\/?a|nan|nr|none|null|unrated|not rated)$/i;
const INTEGER_PATTERN = /^\d+$/;
// A year formatted as a number: "2,014".
const GROUPED_YEAR_PATTERN = /^(\d)\D(\d{3})$/;

/** Whether an unquoted delimiter, as in 7,5, split a cell of the row. */
function hasSplitCell(cells, header) {
  const extraCells = cells.slice(header.cells.length);
  return (
    extraCells.some(cell => cell.trim() !== '') ||
    (extraCells.length > 0 &&
      INTEGER_PATTERN.test(cells[header.indexes.rating + 1]))
  );
}

function appendRow(entries, header, cells, rowNumber) {
  const { format, indexes } = header;
  const decodeCell = format.isHtmlEncoded ? decodeHTMLStrict : unescapeFormula;
  const getCell = column =>
    cells[indexes[column]] ? decodeCell(cells[indexes[column]]) : '';
  const getText = column => getCell(column).trim();
  const getName = (prefixColumn, column) =>
    `${getText(prefixColumn)} ${getText(column)}`.trim();

  const ratingText = getText('rating');
  const isUnrated =
    ratingText === '' ||
    UNRATED_PATTERN.test(ratingText) ||
    (format.isZeroUnrated === true && Number(ratingText) === 0);
  const note = getText('note').replace(/\r\n?/g, '\n');
  const isSplit = hasSplitCell(cells, header);
  const isRepeatedHeader =
    cells[indexes.rating] === header.cells[indexes.rating];
  if (isRepeatedHeader || (isUnrated && note === '' && !isSplit)) {
    return;
  }
  const position = parseTrackNumber(getText('number'));
  appendEntry(entries, {
    rowNumber,
    artists: [
      getText('albumArtist'),
      getName('artistPrefix', 'artist'),
      getName('localizedPrefix', 'localizedArtist'),
    ],
    album: getText('album'),
    year: parseYear(getText('year').replace(GROUPED_YEAR_PATTERN, '$1$2')),
    title: getText('title'),
    disc: parseDiscNumber(getText('disc')) || position.disc || position.side,
    number: position.number,
    durationSec: parseDuration(getText('duration')),
    fileId: getCell('fileId'),
    ratingText: isUnrated ? '' : ratingText,
    dateText: getText('date'),
    note: note !== '' && format.isOwnExport ? getCell('note') : note,
    noteDateText: getText('noteDate'),
    error: isSplit
      ? 'This row has more cells than the header. Put quotation marks around a value that contains the separator.'
      : null,
  });
}

/** A task that returns the source for the text window of a delimited file. */
export function* parseCsvRatings(input) {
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
  const header = findHeader(leadingText);
  const entries = [];
  yield* readRows(
    input,
    { delimiter: header.delimiter, checkText },
    (cells, rowNumber) => {
      if (rowNumber > header.rowNumber) {
        appendRow(entries, header, cells, rowNumber);
      }
    },
  );
  const { name, isOwnExport, isScaleAdjustable, dateOrder } = header.format;
  const { scale, starScale } =
    header.scale === undefined
      ? yield* inferScales(entries)
      : { scale: header.scale, starScale: null };
  return {
    formatName: name,
    isOwnExport,
    isScaleAdjustable,
    dateOrder,
    scale,
    starScale,
    entries,
  };
}
