import { mapValues } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { UserError } from '../errors';
import { getReferencesFrom, getTargetId } from '../tables/references';
import { TABLE_FORMATS } from './backupFormat';
import { createRowError, describeMissingTarget } from './createRowError';
import { createRowParser } from './createRowParser';
import { createSizeGuard } from './createSizeGuard';
import { isTableRequired } from './migrations';
import { checkTableRules } from './tableRules';

/** Validates the rows of a file as they arrive, with its tables in any order. */
export function createRowCollector() {
  const tables = {};
  // Rows that precede the file's version are buffered as JSON, which takes less memory.
  const pendingBatches = [];
  let createRowCounter = null;
  let fileVersion = null;

  /** Replaces, in place, the file's id in each of `references` with its target's index. */
  function resolveReferences(references, row) {
    for (let index = 0; index < references.length; index++) {
      const reference = references[index];
      const fileId = getTargetId(reference, row);
      if (fileId !== null) {
        const targetIndex =
          tables[reference.targetName].indexesById.get(fileId);
        if (targetIndex === undefined) {
          const problem = describeMissingTarget(reference, row);
          throw createRowError(reference.tableName, row, row.id, problem);
        }
        row[reference.field] = targetIndex;
      }
    }
  }

  function* addRows(tableName, fileRows) {
    if (fileVersion === null) {
      pendingBatches.push({ tableName, json: JSON.stringify(fileRows) });
      return;
    }
    const table = tables[tableName];
    const { rows, indexesById, earlyReferences } = table;
    table.parseRow ??= createRowParser(tableName, fileVersion, indexesById);
    table.countRow ??= createRowCounter(tableName);
    yield* forEachInBatches(fileRows, fileRow => {
      const row = table.parseRow(fileRow, rows.length);
      resolveReferences(earlyReferences, row);
      table.countRow(row);
      rows.push(row);
    });
  }

  /** Returns a function from the table's next file rows to a task that adds them. */
  function openTable(tableName) {
    if (tableName in tables) {
      throw new UserError(
        `This backup is damaged: it has two “${tableName}” tables.`,
      );
    }
    const references = getReferencesFrom(tableName);
    const isTargetRead = ({ targetName }) => targetName in tables;
    tables[tableName] = {
      rows: [],
      indexesById: new Map(),
      earlyReferences: references.filter(isTargetRead),
      lateReferences: references.filter(reference => !isTargetRead(reference)),
    };
    return fileRows => addRows(tableName, fileRows);
  }

  function* setVersion(version) {
    fileVersion = version;
    createRowCounter ??= createSizeGuard(version);
    while (pendingBatches.length > 0) {
      const { tableName, json } = pendingBatches.shift();
      yield* addRows(tableName, JSON.parse(json));
    }
  }

  function* addAbsentTable(tableName) {
    if (isTableRequired(fileVersion, tableName)) {
      throw new UserError(
        `This backup is incomplete: its “${tableName}” table is missing.`,
      );
    }
    yield* openTable(tableName)(
      TABLE_FORMATS[tableName].isSingleRow ? [{}] : [],
    );
  }

  /** A task that runs the checks that need every table, and returns the rows by table name. */
  function* finishTables() {
    for (const tableName of Object.keys(TABLE_FORMATS)) {
      if (!(tableName in tables)) {
        yield* addAbsentTable(tableName);
      }
    }
    for (const [tableName, { rows, lateReferences }] of Object.entries(
      tables,
    )) {
      if (lateReferences.length > 0) {
        yield* forEachInBatches(rows, row =>
          resolveReferences(lateReferences, row),
        );
      }
      yield* checkTableRules(tableName, rows.length, id => rows[id]);
    }
    return mapValues(tables, table => table.rows);
  }

  return { openTable, setVersion, finishTables };
}
