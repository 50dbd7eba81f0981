import { mapValues } from '../../utils/collections';
import { deriveFields } from '../library/deriveFields';
import { getReferencesFrom, isDangling } from './references';
import {
  createEmptyTables,
  ROW_FACTORIES,
  TABLE_DEFINITIONS,
  TABLE_NAMES,
} from './schema';
import { getNextId, getRow, getRows, PAGE_SIZE } from './table';
import { createTransaction } from './transaction';

// Rows of these tables keep a placeholder for a lost target. A placeholder refers
// only to the tables after its own.
const PRESERVED_TABLE_NAMES = ['notes', 'tracks', 'albums', 'artists'];

const findDanglingRows = (tables, reference) =>
  getRows(tables[reference.tableName], row =>
    isDangling(tables, reference, row),
  );

function createPlaceholderWriter({ tables, insertRow, deleteRow, restoreRow }) {
  const sharedIds = {};
  const getSharedId = tableName =>
    (sharedIds[tableName] ??= insertRow(tableName, getFields(tableName)).id);

  function getFields(tableName) {
    switch (tableName) {
      case 'tracks':
        return {
          title: 'Unknown song',
          albumId: getSharedId('albums'),
          missing: true,
        };
      case 'albums':
        return { title: 'Unknown album', artistId: getSharedId('artists') };
      default:
        return { name: 'Unknown artist' };
    }
  }

  return {
    /** Keeps a new row from taking an `id` that lies beyond the readable pages. */
    reserveId(tableName, id) {
      while (getNextId(tables[tableName]) <= id) {
        deleteRow(tableName, insertRow(tableName, {}).id);
      }
    },
    writePlaceholder(tableName, id) {
      if (getRow(tables[tableName], id) === null) {
        const row = ROW_FACTORIES[tableName]();
        restoreRow(tableName, Object.assign(row, getFields(tableName), { id }));
      }
    },
  };
}

/**
 * A task that returns consistent tables from `damagedTables`, whose unreadable pages
 * are null. Every row keeps its id, so no note or rating moves to another track.
 */
export function* salvageTables(damagedTables) {
  const emptyTables = createEmptyTables();
  const transaction = createTransaction(emptyTables);
  const { tables } = transaction;
  Object.assign(
    tables,
    mapValues(TABLE_DEFINITIONS, ({ hasUndeclaredIds }, tableName) =>
      (hasUndeclaredIds ? [] : damagedTables[tableName]).map(
        (page, pageIndex) =>
          // The transaction edits these pages in place, and a commit skips a page object that it has read.
          page?.slice() ??
          emptyTables[tableName][pageIndex] ??
          new Array(PAGE_SIZE).fill(null),
      ),
    ),
  );

  const { reserveId, writePlaceholder } = createPlaceholderWriter(transaction);
  const lostTargets = PRESERVED_TABLE_NAMES.flatMap(getReferencesFrom).flatMap(
    reference =>
      findDanglingRows(tables, reference).map(row => [
        reference.targetName,
        row[reference.field],
      ]),
  );
  lostTargets.forEach(target => reserveId(...target));
  lostTargets.forEach(target => writePlaceholder(...target));

  for (const reference of TABLE_NAMES.flatMap(getReferencesFrom)) {
    yield;
    findDanglingRows(tables, reference).forEach(row =>
      transaction.deleteRow(reference.tableName, row.id),
    );
  }
  yield* deriveFields(transaction, null);
  return tables;
}
