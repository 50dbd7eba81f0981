// Operations that follow the `references` of the table definitions.
import { forEachInBatches } from '../../utils/tasks';
import { TABLE_DEFINITIONS } from './schema';
import { forEachRow, getRow, getRows, getRowsInBatches } from './table';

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
  const references = getReferencesFrom(tableName).filter(
    ({ isWeak }) => !isWeak,
  );
  rows
    .filter(
      row =>
        !references.some(reference =>
          isDangling(transaction.tables, reference, row),
        ),
    )
    .forEach(row => transaction.restoreRow(tableName, row));
}

const createReferenceTest = (reference, targetIds) => row =>
  targetIds.has(getTargetId(reference, row));

export const getReferringRows = (tables, reference, targetIds) =>
  getRows(
    tables[reference.tableName],
    createReferenceTest(reference, targetIds),
  );

/** Returns the Set of the ids of `targetName` that any row refers to. */
export function collectReferencedIds(tables, targetName) {
  const ids = new Set();
  getReferencesTo(targetName).forEach(reference =>
    forEachRow(tables[reference.tableName], row =>
      ids.add(getTargetId(reference, row)),
    ),
  );
  ids.delete(null);
  return ids;
}

function* moveRows(transaction, reference, newIdsByOldId, firstId = 0) {
  const { tables, updateRow, deleteRow } = transaction;
  const { tableName, field, uniqueWithin } = reference;
  const getKey = (row, targetId) => `${row[uniqueWithin]} ${targetId}`;
  const existingKeys = new Set(
    uniqueWithin &&
      getReferringRows(tables, reference, new Set(newIdsByOldId.values())).map(
        row => getKey(row, row[field]),
      ),
  );
  const rows = yield* getRowsInBatches(
    tables[tableName],
    createReferenceTest(reference, newIdsByOldId),
  );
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
