// Writes the `tie` field that ties.js describes. Each change returns the argument of `revertTies`.
import { diffTables, getRow, getRows } from '../tables/table';
import { getBounds, getRowsBetween, isSettled, RANKED_ENTITIES } from './ties';

// A position is the midpoint of its bounds, so an answer usually writes one row.
// Bounds closer than this are renumbered before floating point runs out of precision.
const MIN_POSITION_GAP = 2 ** -20;

const describeChanges = ({ baseTables, tables }, tableName) => ({
  tableName,
  oldTies: diffTables(baseTables[tableName], tables[tableName]).map(
    ({ oldRow: { id, tie } }) => ({ id, tie }),
  ),
});

const getTiedRows = (table, score) =>
  getRows(table, row => row.tie !== null && row.tie.score === score);

function renumberPositions(transaction, tableName, score) {
  const rows = getTiedRows(transaction.tables[tableName], score);
  const positions = Array.from(
    new Set([0, ...rows.flatMap(({ tie }) => [tie.low, tie.high ?? 0])]),
  ).sort((left, right) => left - right);
  rows.forEach(({ id, tie: { low, high } }) =>
    transaction.updateRow(tableName, id, {
      tie: {
        score,
        low: positions.indexOf(low),
        high: high === null ? null : positions.indexOf(high),
      },
    }),
  );
}

/** Stores the answer to a result of `findTieQuestion`. It ignores an outdated question. */
export function applyTieAnswer(transaction, { entity, question, winnerId }) {
  const { tableName, getScore } = RANKED_ENTITIES[entity];
  const { score, candidateId, pivotId } = question;
  const readRow = id => getRow(transaction.tables[tableName], id);
  const hasScore = row => row !== null && getScore(row) === score;
  const writeBounds = (id, low, high) =>
    transaction.updateRow(tableName, id, { tie: { score, low, high } });

  const candidate = readRow(candidateId);
  const tiedRows = getTiedRows(transaction.tables[tableName], score);
  const settledRows = tiedRows.filter(
    row => hasScore(row) && isSettled(row, score),
  );
  if (
    ![candidate, readRow(pivotId)].every(hasScore) ||
    isSettled(candidate, score)
  ) {
    return describeChanges(transaction, tableName);
  }
  const oldBounds = getBounds(candidate, score, settledRows);
  if (settledRows.length === 0) {
    settledRows.push(writeBounds(pivotId, 1, 1));
  }
  const pivot = getRowsBetween(settledRows, oldBounds).find(
    row => row.id === pivotId,
  );
  if (pivot === undefined) {
    return describeChanges(transaction, tableName);
  }

  // Rows that no longer have `score` were not compared, so their `tie` is cleared.
  tiedRows
    .filter(row => !hasScore(row))
    .forEach(({ id }) => transaction.updateRow(tableName, id, { tie: null }));

  const { low, high } =
    winnerId === candidateId
      ? { low: oldBounds.low, high: pivot.tie.low }
      : { low: pivot.tie.low, high: oldBounds.high };
  if (getRowsBetween(settledRows, { low, high }).length > 0) {
    writeBounds(candidateId, low, high);
  } else {
    const position = high === null ? low + 1 : (low + high) / 2;
    writeBounds(candidateId, position, position);
    if (position - low < MIN_POSITION_GAP) {
      renumberPositions(transaction, tableName, score);
    }
  }
  return describeChanges(transaction, tableName);
}

/** Clears the order of the rows in the Set `scopeIds`, or of all rows. */
export function clearTies(transaction, { entity, scopeIds }) {
  const { tableName } = RANKED_ENTITIES[entity];
  getRows(
    transaction.tables[tableName],
    row => row.tie !== null && (scopeIds?.has(row.id) ?? true),
  ).forEach(({ id }) => transaction.updateRow(tableName, id, { tie: null }));
  return describeChanges(transaction, tableName);
}

/**
 * Clears a stale `tie` if the row has regained its score since `oldRow`. Until then it
 * stays stored, for past rankings and for an undo of the change that made it stale.
 */
export function clearRegainedTie(transaction, entity, oldRow) {
  const { tableName, getScore } = RANKED_ENTITIES[entity];
  const { id, tie } = oldRow;
  const isRegained =
    tie !== null &&
    getScore(oldRow) !== tie.score &&
    getScore(transaction.requireRow(tableName, id)) === tie.score;
  if (isRegained) {
    transaction.updateRow(tableName, id, { tie: null });
  }
  return { tableName, oldTies: isRegained ? [{ id, tie }] : [] };
}

export function revertTies(transaction, { tableName, oldTies }) {
  oldTies
    .filter(({ id }) => getRow(transaction.tables[tableName], id) !== null)
    .forEach(({ id, tie }) => transaction.updateRow(tableName, id, { tie }));
}
