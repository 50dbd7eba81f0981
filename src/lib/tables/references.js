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

const getReferringRows = (tables, reference, targetIds) =>
  getRows(tables[reference.tableName], row =>
    targetIds.has(getTargetId(reference, row)),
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

function deleteDuplicateRows({ tables, deleteRow }, reference, newIdsByOldId) {
  const { tableName, field, uniqueWithin } = reference;
  const getKey = (row, targetId) => `${row[uniqueWithin]} ${targetId}`;
  const existingKeys = new Set(
    getReferringRows(tables, reference, new Set(newIdsByOldId.values())).map(
      row => getKey(row, row[field]),
    ),
  );
  getReferringRows(tables, reference, newIdsByOldId)
    .filter(row => existingKeys.has(getKey(row, newIdsByOldId.get(row[field]))))
    .forEach(row => deleteRow(tableName, row.id));
}

/** Moves the rows that depend on each key of `newIdsByOldId` to its value, both ids of `targetName`. */
export function moveDependentRows(transaction, targetName, newIdsByOldId) {
  getDependentReferences(targetName).forEach(reference => {
    const { tableName, field, uniqueWithin } = reference;
    if (uniqueWithin !== undefined) {
      deleteDuplicateRows(transaction, reference, newIdsByOldId);
    }
    getReferringRows(transaction.tables, reference, newIdsByOldId).forEach(
      row =>
        transaction.updateRow(tableName, row.id, {
          [field]: newIdsByOldId.get(row[field]),
        }),
    );
  });
}
