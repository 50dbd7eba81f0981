// What the CSV export writes and the import must recognise.

export const RATING_HEADINGS = [
  'Artist',
  'Album',
  'Track',
  'Rating',
  'Date',
  'Note',
  'Note Date',
  'Year',
  'Disc',
  'Track Number',
  'Seconds',
  'File',
];

/**
 * Text that a spreadsheet would evaluate. The export prefixes it with an apostrophe.
 * Text that already looks escaped matches too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export const unescapeFormula = cell =>
  cell[0] === "'" && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;

/** Distinguishes tracks whose tags are equal. A track has no path on iOS. */
export const getFileId = track => track.path ?? track.sourceId;

/** Spreadsheets save headings without the quotes that the export writes. */
export const isUneditedExport = text =>
  text.startsWith(`"${RATING_HEADINGS.join('","')}"`);
