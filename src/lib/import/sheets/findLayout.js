// A sheet is `{ name, rows }`, and each of its non-blank rows is `{ rowNumber, cells }`.
import { findMostFrequent } from '../../../utils/collections';
import { createMatchKey } from '../../tags/names';
import { FORMATS } from './formats';
import {
  getMissingRoleMessage,
  hasAnyRole,
  isRepeatableRole,
  narrowRoles,
  RATING_ROLES,
} from './roles';

const LEADING_ROW_COUNT = 200;
const MAX_COLUMN_COUNT = 200;

// "Rating (out of 10)", "Score /100", "Rating 1-5"
const SCALE_SUFFIX_PATTERN = /(?:out of|\/|\b[01] ?-|\() ?(5|10|100)\W*$/i;

// Each heads either titles, or track numbers or counts.
const AMBIGUOUS_KEYS = ['track', 'tracks', 'songs'];
const POSITION_PATTERN = /^(?:\d{1,3}(?:\/\d+)?|[A-H]\d)$/;
const NUMBER_PATTERN = /^\s*[\d★][\d★☆½.,/%-]*\s*$/;
const HEADER_WORD_PATTERN = /artist|band|album|rating|score|title/i;

const createHeadingKey = heading =>
  createMatchKey(heading)
    .replace(SCALE_SUFFIX_PATTERN, '')
    .replace(/[^a-z\d#]/g, '');

/** The scale that `heading` states, or undefined. */
export function getHeadingScale(heading) {
  const suffix = SCALE_SUFFIX_PATTERN.exec(createMatchKey(heading));
  return suffix ? Number(suffix[1]) : undefined;
}

export const isFilledCell = cell => /\S/.test(cell ?? '');

const countFilledCells = row => row.cells.filter(isFilledCell).length;

function isNumericColumn(rows, index) {
  const texts = rows.map(row => row.cells[index]?.trim()).filter(Boolean);
  const numbers = texts.filter(text => POSITION_PATTERN.test(text));
  return numbers.length > texts.length / 2;
}

function describeHeader(rows, headerIndex) {
  const { cells } = rows[headerIndex];
  const keys = cells
    .map(createHeadingKey)
    .map((key, index) =>
      AMBIGUOUS_KEYS.includes(key) &&
      isNumericColumn(rows.slice(headerIndex + 1), index)
        ? `numeric${key}`
        : key,
    );
  const findIndexes = heading => {
    const headingKey = heading.replace(/ /g, '');
    return keys.flatMap((key, index) => (key === headingKey ? index : []));
  };
  const format = FORMATS.find(({ signature }) =>
    signature.every(heading => findIndexes(heading).length > 0),
  );
  const roles = keys.map(() => null);
  Object.entries(format.headings).forEach(([role, headings]) => {
    if (role !== 'albumOrTitle' || !roles.includes('album')) {
      headings
        .flatMap(findIndexes)
        .filter(index => roles[index] === null)
        .slice(0, isRepeatableRole(role) ? undefined : 1)
        .forEach(index => (roles[index] = role));
    }
  });
  const isComplete =
    getMissingRoleMessage(roles) === null && hasAnyRole(roles, RATING_ROLES);
  return {
    headerIndex,
    hasHeader: true,
    format,
    roles: narrowRoles(roles),
    isComplete,
    roleCount: roles.filter(Boolean).length,
    repeatedHeading: cells.find(
      (_cell, index) =>
        roles[index] === null && roles[keys.indexOf(keys[index])] !== null,
    ),
  };
}

function findHeader(rows, columnCount) {
  let bestHeader = { roleCount: 1 };
  for (let index = 0; index < rows.length; index++) {
    if (HEADER_WORD_PATTERN.test(rows[index].cells)) {
      const header = describeHeader(rows, index);
      if (header.isComplete) {
        return header;
      }
      bestHeader =
        header.roleCount > bestHeader.roleCount ? header : bestHeader;
    }
  }
  if (bestHeader.roleCount > 1) {
    return bestHeader;
  }
  // The table starts at its first full row, which is data if it holds a number.
  const startIndex = rows.findIndex(
    row => countFilledCells(row) >= Math.min(columnCount, 3),
  );
  const header = describeHeader(rows, startIndex);
  return rows[startIndex].cells.some(cell => NUMBER_PATTERN.test(cell))
    ? { ...header, hasHeader: false, roles: [], roleCount: 0 }
    : header;
}

function findSheetLayout(sheet, sheetIndex) {
  const rows = sheet.rows.slice(0, LEADING_ROW_COUNT);
  const tableRows = rows.filter(row => countFilledCells(row) > 1);
  const columnCount =
    tableRows.length > 0 ? findMostFrequent(tableRows, countFilledCells) : 0;
  if (columnCount === 0 || columnCount > MAX_COLUMN_COUNT) {
    return null;
  }
  const header = findHeader(rows, columnCount);
  const length = Math.max(...rows.map(row => row.cells.length));
  return {
    ...header,
    roles: Array.from(
      { length },
      (_role, index) => header.roles[index] ?? null,
    ),
    sheetIndex,
    cellCount: tableRows.length * columnCount,
  };
}

/**
 * Returns the layout `{ sheetIndex, headerIndex, hasHeader, format, roles }` of each of
 * `sheets` that holds a table. The table starts at the row `headerIndex`.
 */
export const findLayouts = sheets =>
  sheets.map(findSheetLayout).filter(Boolean);

/** The first of `layouts` with every required heading, or else the closest match. */
export const chooseLayout = layouts =>
  layouts.find(layout => layout.isComplete) ??
  Array.from(layouts).sort(
    (left, right) =>
      right.roleCount - left.roleCount ||
      right.cellCount - left.cellCount ||
      left.sheetIndex - right.sheetIndex,
  )[0];
