import readXlsxFile from 'read-excel-file/universal';
import { forEachInBatches, runInSlices } from '../../../utils/tasks';
import { FILE_READ_MESSAGE, UserError } from '../../errors';
import { observeBlocks, readBytes } from '../../files/readFile';
import { assertRowCount } from '../entries';
import { isFilledCell } from './findLayout';

// A workbook is unpacked in memory, to about ten times its size.
const MAX_WORKBOOK_SIZE_MB = 16;

function assertWorkbookSize(byteCount) {
  if (byteCount > MAX_WORKBOOK_SIZE_MB * 2 ** 20) {
    throw new UserError(
      `The workbook is over the ${MAX_WORKBOOK_SIZE_MB} MB limit. Save the sheet as “CSV UTF-8” and choose that.`,
    );
  }
}

/** A cell that shows 85% holds 0.85, and the library does not report its format. */
function isPercentColumn(data, columnIndex) {
  const numbers = data
    .map(values => values[columnIndex])
    .filter(value => typeof value === 'number');
  return (
    numbers.every(number => number >= 0 && number <= 1) &&
    numbers.some(number => number % 0.5 !== 0)
  );
}

function formatValue(value, isPercent) {
  if (value instanceof Date) {
    // The library returns the cell's calendar day in UTC.
    return value.toJSON()?.slice(0, 10) ?? String(value);
  }
  return isPercent && typeof value === 'number'
    ? `${Number((value * 100).toFixed(6))}%`
    : String(value ?? '');
}

function* convertSheets(worksheets) {
  const sheets = [];
  for (const { sheet: name, data } of worksheets) {
    const percentFlags = data[0]?.map((_value, index) =>
      isPercentColumn(data, index),
    );
    const rows = [];
    yield* forEachInBatches(data, (values, rowIndex) => {
      const cells = values.map((value, index) =>
        formatValue(value, percentFlags[index]),
      );
      if (cells.some(isFilledCell)) {
        assertRowCount(rows.length);
        rows.push({ rowNumber: rowIndex + 1, cells });
      }
    });
    sheets.push({ name, rows });
  }
  return sheets;
}

/** Resolves to the sheets of an .xlsx file, with each value as the text of a CSV cell. */
export async function readWorkbook(file, onProgress) {
  assertWorkbookSize(file.byteCount);
  const bytes = await readBytes(
    observeBlocks(file, (_bytes, endOffset) => assertWorkbookSize(endOffset)),
  ).catch(cause => {
    throw cause instanceof UserError
      ? cause
      : new UserError(FILE_READ_MESSAGE, { cause });
  });
  const worksheets = await readXlsxFile(bytes).catch(cause => {
    throw new UserError(
      'The workbook is damaged or has a password. Save the sheet as “CSV UTF-8” and choose that.',
      { cause },
    );
  });
  return runInSlices(convertSheets(worksheets), onProgress);
}
