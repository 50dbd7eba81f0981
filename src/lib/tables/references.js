// Operations that follow the `references` of the table definitions.
import { TABLE_DEFINITIONS } from './schema';
import { forEachRow, getRow, getRows } from './table';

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

export const getReferringRows = (tables, reference, targetIds, firstId = 0) =>
  getRows(
    tables[reference.tableName],
    row => row.id >= firstId && targetIds.has(getTargetId(reference, row)),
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

function deleteDuplicateRows(
  { tables, deleteRow },
  reference,
  newIdsByOldId,
  firstId,
) {
  const { tableName, field, uniqueWithin } = reference;
  const getKey = (row, targetId) => `${row[uniqueWithin]} ${targetId}`;
  const existingKeys = new Set(
    getReferringRows(tables, reference, new Set(newIdsByOldId.values())).map(
      row => getKey(row, row[field]),
    ),
  );
  getReferringRows(tables, reference, newIdsByOldId, firstId)
    .filter(row => existingKeys.has(getKey(row, newIdsByOldId.get(row[field]))))
    .forEach(row => deleteRow(tableName, row.id));
}

/**
 * Moves the rows that depend on each key of `newIdsByOldId` to its value, both ids of
 * `targetName`. Rows with an id below `firstIds[tableName]` stay.
 */
export function moveDependentRows(
  transaction,
  targetName,
  newIdsByOldId,
  firstIds = {},
) {
  getDependentReferences(targetName).forEach(reference => {
    const { tableName, field, uniqueWithin } = reference;
    const firstId = firstIds[tableName];
    if (uniqueWithin !== undefined) {
      deleteDuplicateRows(transaction, reference, newIdsByOldId, firstId);
    }
    getReferringRows(
      transaction.tables,
      reference,
      newIdsByOldId,
      firstId,
    ).forEach(row =>
      transaction.updateRow(tableName, row.id, {
        [field]: newIdsByOldId.get(row[field]),
      }),
    );
  });
}
