// Operations that follow the `references` of the table definitions.
import { forEachInBatches } from '../../utils/tasks';
import { TABLE_DEFINITIONS } from './schema';
import { getRow } from './table';

const REFERENCES = Object.entries(TABLE_DEFINITIONS).flatMap(
  ([tableName, { references = [] }]) =>
    references.map(reference => ({ ...reference, tableName })),
);

export const getReferencesFrom = tableName =>
  REFERENCES.filter(reference => reference.tableName === tableName);

const getReferencesTo = targetName =>
  REFERENCES.filter(reference => reference.targetName === targetName);

const getDependentReferences = targetName =>
  getReferencesTo(targetName).filter(({ onMerge }) => onMerge === 'move');

/** Returns null where `reference` is unset in `row` or does not apply to it. */
export const getTargetId = ({ field, appliesTo }, row) =>
  appliesTo === undefined || appliesTo(row) ? row[field] : null;

export function isDangling(tables, reference, row) {
  const targetId = getTargetId(reference, row);
  return (
    targetId !== null && getRow(tables[reference.targetName], targetId) === null
  );
}

/** Restores deleted `rows`, except those whose target was deleted or merged since. */
export function restoreReferringRows(transaction, tableName, rows) {
  let validRows = rows;
  getReferencesFrom(tableName)
    .filter(({ isWeak }) => !isWeak)
    .forEach(reference => {
      validRows = validRows.filter(
        row => !isDangling(transaction.tables, reference, row),
      );
    });
  validRows.forEach(row => transaction.restoreRow(tableName, row));
}

/** A task that calls `visitRow(row, targetId)` for each row whose `reference` is in [minId, maxId]. */
function forEachReferringRow(tables, reference, [minId, maxId], visitRow) {
  const { tableName, field, appliesTo } = reference;
  // Calls are slow on Hermes, so a row outside the range makes none.
  return forEachInBatches(tables[tableName], page => {
    for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
      const row = page[rowIndex];
      const targetId = row && row[field];
      if (
        targetId !== null &&
        targetId >= minId &&
        targetId <= maxId &&
        (appliesTo === undefined || appliesTo(row))
      ) {
        visitRow(row, targetId);
      }
    }
  });
}

/** A task that returns the rows whose `reference` is in the Set `targetIds`. */
export function* collectReferringRows(tables, reference, targetIds) {
  const rows = [];
  if (targetIds.size > 0) {
    let minId = Infinity;
    let maxId = 0;
    targetIds.forEach(id => {
      minId = Math.min(minId, id);
      maxId = Math.max(maxId, id);
    });
    yield* forEachReferringRow(
      tables,
      reference,
      [minId, maxId],
      (row, targetId) => targetIds.has(targetId) && rows.push(row),
    );
  }
  return rows;
}

/** A task that returns the Set of the ids of `targetName` that any row refers to. */
export function* collectReferencedIds(tables, targetName) {
  const ids = new Set();
  const addId = (_row, targetId) => ids.add(targetId);
  for (const reference of getReferencesTo(targetName)) {
    yield* forEachReferringRow(tables, reference, [0, Infinity], addId);
  }
  return ids;
}

function* moveRows(transaction, reference, newIdsByOldId, firstId = 0) {
  const { tables, updateRow, deleteRow } = transaction;
  const { tableName, field, uniqueWithin } = reference;
  const getKey = (row, targetId) => `${row[uniqueWithin]} ${targetId}`;
  const collectRows = targetIds =>
    collectReferringRows(tables, reference, new Set(targetIds));
  const existingRows = uniqueWithin
    ? yield* collectRows(newIdsByOldId.values())
    : [];
  const existingKeys = new Set(
    existingRows.map(row => getKey(row, row[field])),
  );
  const rows = yield* collectRows(newIdsByOldId.keys());
  yield* forEachInBatches(
    rows.filter(row => row.id >= firstId),
    row => {
      const targetId = newIdsByOldId.get(row[field]);
      if (existingKeys.has(getKey(row, targetId))) {
        deleteRow(tableName, row.id);
      } else {
        updateRow(tableName, row.id, { [field]: targetId });
      }
    },
  );
}

/**
 * A task that moves the rows that depend on each key of `newIdsByOldId` to its value,
 * both ids of `targetName`. Rows with an id below `firstIds[tableName]` stay.
 */
export function* moveDependentRows(
  transaction,
  targetName,
  newIdsByOldId,
  firstIds = {},
) {
  for (const reference of getDependentReferences(targetName)) {
    const firstId = firstIds[reference.tableName];
    yield* moveRows(transaction, reference, newIdsByOldId, firstId);
  }
}
