import Papa from 'papaparse';
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';

const CHUNK_LENGTH = 8192;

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

/** A task that calls `visitRow(cells, rowNumber)`, numbering rows as a spreadsheet does. */
export function* readRows(text, delimiter, visitRow) {
  let rowCount = 0;
  let index = 0;
  const visitNextRow = cells => visitRow(cells, ++rowCount);
  while (index < text.length) {
    yield index / text.length;
    const { rows, errors, endIndex } = parseChunk(text, index, delimiter);
    if (errors.length > 0) {
      throw new UserError(
        `The file is damaged at row ${formatInteger(rowCount + errors[0].row + 1)}: a quotation mark is missing or out of place.`,
      );
    }
    rows.forEach(visitNextRow);
    index = endIndex;
  }
}
