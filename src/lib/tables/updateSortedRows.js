import { sortIfUnordered } from '../../utils/collections';

export function findInsertionIndex(sortedRows, row, compareRows) {
  let lowIndex = 0;
  let highIndex = sortedRows.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareRows(sortedRows[middleIndex], row) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Returns a copy of `sortedRows` without `removedRows` and with `addedRows`, and takes
 * ownership of those two. It copies in one pass, because on Hermes each `splice` costs
 * as much as that.
 */
export function updateSortedRows(
  sortedRows,
  { removedRows, addedRows },
  compareRows,
) {
  sortIfUnordered(addedRows, compareRows);
  if (removedRows.length === sortedRows.length) {
    return addedRows;
  }
  sortIfUnordered(removedRows, compareRows);
  const rows = new Array(
    sortedRows.length - removedRows.length + addedRows.length,
  );
  let rowCount = 0;
  let sourceIndex = 0;
  let removedCount = 0;
  let nextRemovedRow = removedRows[0];
  for (let addedIndex = 0; addedIndex <= addedRows.length; addedIndex++) {
    const addedRow = addedRows[addedIndex];
    const endIndex =
      addedRow === undefined
        ? sortedRows.length
        : findInsertionIndex(sortedRows, addedRow, compareRows);
    for (; sourceIndex < endIndex; sourceIndex++) {
      const row = sortedRows[sourceIndex];
      if (row === nextRemovedRow) {
        nextRemovedRow = removedRows[++removedCount];
      } else {
        rows[rowCount++] = row;
      }
    }
    if (addedRow !== undefined) {
      rows[rowCount++] = addedRow;
    }
  }
  return rows;
}
