import { forEachInBatches, scaleProgress } from '../../utils/tasks';

/**
 * A task that maps each array of `rowsByTable` with the function that
 * `createMapper(tableName)` returns. Progress is in proportion to row counts.
 */
export function* mapTables(rowsByTable, createMapper) {
  const totalCount = Object.values(rowsByTable).reduce(
    (sum, rows) => sum + rows.length,
    0,
  );
  const resultsByTable = {};
  let completedCount = 0;
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    const mapRow = createMapper(tableName);
    const results = [];
    yield* scaleProgress(
      forEachInBatches(rows, (row, index) => results.push(mapRow(row, index))),
      completedCount / totalCount,
      (completedCount + rows.length) / totalCount,
    );
    completedCount += rows.length;
    resultsByTable[tableName] = results;
  }
  return resultsByTable;
}
