import Papa from 'papaparse';
import { formatInteger } from '../../../utils/format';
import { UserError } from '../../errors';

const CHUNK_LENGTH = 8192;

// A quoted cell that does not end within this many characters counts as unclosed.
export const LOOKAHEAD_LENGTH = 2 ** 19;

// Tab-separated text often has no quoting, so `"Heroes" (Live)` is a literal field.
const LITERAL_FIELD_SOURCE = '"[^"\\t\\r\\n]*" *[^\\s"][^\\t\\r\\n]*';
const QUOTED_FIELD_SOURCE = '"[^"]*(?:""[^"]*)*"';
const NO_MATCH_SOURCE = '(?!)';

/**
 * Returns the whole rows from `startIndex` to about `CHUNK_LENGTH` further, with LF
 * between rows and without spaces before an opening quote. RateYourMusic writes such
 * spaces, and Papa Parse would read the field as unquoted.
 */
function readChunk(text, startIndex, delimiter) {
  const literalSource =
    delimiter === '\t' ? LITERAL_FIELD_SOURCE : NO_MATCH_SOURCE;
  const tokenPattern = new RegExp(
    `(?<=^|[${delimiter}\\r\\n]) *(?:(${literalSource})|(${QUOTED_FIELD_SOURCE}))|\\r\\n?|\\n`,
    'g',
  );
  const parts = [];
  let index = startIndex;
  tokenPattern.lastIndex = startIndex;
  for (let token; (token = tokenPattern.exec(text)) !== null;) {
    const literalField = token[1];
    const quotedField = literalField
      ? Papa.unparse([[literalField]])
      : token[2];
    parts.push(text.slice(index, token.index));
    index = tokenPattern.lastIndex;
    if (quotedField === undefined && index - startIndex >= CHUNK_LENGTH) {
      return { chunk: parts.join(''), endIndex: index };
    }
    parts.push(quotedField ?? '\n');
  }
  return { chunk: parts.join('') + text.slice(index), endIndex: text.length };
}

function parseChunk(text, startIndex, delimiter) {
  const { chunk, endIndex } = readChunk(text, startIndex, delimiter);
  const { data, errors } = Papa.parse(chunk, { delimiter, newline: '\n' });
  return { rows: data, errors, endIndex };
}

/** Returns the rows at the start of `text`, ignoring syntax errors. */
export const readLeadingRows = (text, delimiter) =>
  parseChunk(text.slice(0, CHUNK_LENGTH), 0, delimiter).rows;

/**
 * A task that calls `visitRow(cells, rowNumber)` for the rows of the text window `input`,
 * numbering them as a spreadsheet does. `checkText` sees their text first.
 */
export function* readRows(input, { delimiter, checkText }, visitRow) {
  let rowCount = 0;
  const visitNextRow = cells => visitRow(cells, ++rowCount);
  while (input.getRemainingLength() > 0 || !input.isFinal) {
    yield;
    yield* input.fill(LOOKAHEAD_LENGTH);
    const { text, index } = input;
    const { rows, errors, endIndex } = parseChunk(text, index, delimiter);
    checkText(text.slice(index, endIndex));
    if (endIndex === text.length && !input.isFinal) {
      throw new UserError(
        `The file is damaged at row ${formatInteger(rowCount + rows.length)}: the row is too long.`,
      );
    }
    if (errors.length > 0) {
      throw new UserError(
        `The file is damaged at row ${formatInteger(rowCount + errors[0].row + 1)}: a quotation mark is missing or out of place.`,
      );
    }
    rows.forEach(visitNextRow);
    input.index = endIndex;
  }
}
