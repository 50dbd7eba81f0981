// Decides which stored album or artist row each scanned one, a group, continues.
import { incrementCount, memoizeByValue } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { compareStrings } from '../text';

/** Counts, for each row id, its tracks in each group. The null group holds the missing ones. */
export function createVoteCounter() {
  const getVotes = memoizeByValue(() => new Map());
  return {
    getVotes,
    addVotes: (rowId, group, count) =>
      incrementCount(getVotes(rowId), group, count),
  };
}

// Only albums can share a key.
const compareGroups = (left, right) =>
  compareStrings(left.key, right.key) ||
  compareStrings(left.files[0].sourceId, right.files[0].sourceId);

/** The groups that `row` may follow, preferred first. */
function listClaims(row, votes, getKey, isContinuedBy) {
  const missingCount = votes.get(null) ?? 0;
  const claims = [];
  votes.forEach((count, group) => {
    if (group === null) {
      return;
    }
    const hasMissingVotes = missingCount > 0 && isContinuedBy(row, group);
    if (hasMissingVotes || count >= missingCount) {
      claims.push({
        row,
        group,
        count: hasMissingVotes ? count + missingCount : count,
        isSameKey: getKey(row) === group.key,
        isUnanimous: votes.size === 1,
      });
    }
  });
  return claims.sort(
    (left, right) =>
      right.count - left.count ||
      right.isSameKey - left.isSameKey ||
      compareGroups(left.group, right.group),
  );
}

// A row whose tags did not change keeps its group, so that a merge can be undone.
const compareConflictingClaims = (left, right) =>
  right.isSameKey - left.isSameKey ||
  right.count - left.count ||
  left.row.id - right.row.id;

/**
 * A task that returns a Map from group to row id; a group without an entry needs
 * a new row.
 *
 * The missing tracks of a row vote for a group that it `isContinuedBy(row, group)`.
 * A group takes an unused row of its key if it `canReuse(row, group)`. Artists are
 * `isNameUnique`: they prefer that row to a renamed one.
 * A row that `isOriginOf(row, otherRow)` takes precedence over that other row.
 */
export function* assignRows({
  rows,
  groups,
  getVotes,
  getKey,
  isContinuedBy,
  isNameUnique,
  canReuse = () => true,
  isOriginOf = () => false,
}) {
  const rowIdsByGroup = new Map();
  if (rows.length === 0) {
    return rowIdsByGroup;
  }
  const assignedRowIds = new Set();
  function assignRow({ row, group }) {
    if (!assignedRowIds.has(row.id) && !rowIdsByGroup.has(group)) {
      assignedRowIds.add(row.id);
      rowIdsByGroup.set(group, row.id);
    }
  }

  const getClaims = memoizeByValue(() => ({ majority: [], minority: [] }));
  const unusedRows = [];
  yield* forEachInBatches(rows, row => {
    const votes = getVotes(row.id);
    const claims = listClaims(row, votes, getKey, isContinuedBy);
    claims.forEach((claim, index) =>
      getClaims(claim.group)[index === 0 ? 'majority' : 'minority'].push(claim),
    );
    if (claims.length === 0) {
      unusedRows.push(row);
    }
  });

  const unusedRowsByKey = yield* groupInBatches(unusedRows, getKey);
  const assignUnusedRow = group =>
    unusedRowsByKey
      .get(group.key)
      ?.filter(row => canReuse(row, group))
      .forEach(row => assignRow({ row, group }));

  yield* forEachInBatches(groups, group => {
    const claims = getClaims(group).majority.sort(compareConflictingClaims);
    const claim =
      claims.find(({ row }) => isOriginOf(row, claims[0].row)) ?? claims[0];
    if (claim !== undefined) {
      if (!claim.isSameKey && (isNameUnique || !claim.isUnanimous)) {
        assignUnusedRow(group);
      }
      assignRow(claim);
    }
  });
  // A row that lost its majority group follows another, its own name first.
  const unassignedGroups = groups.filter(group => !rowIdsByGroup.has(group));
  const minorityClaims = unassignedGroups
    .flatMap(group => getClaims(group).minority)
    .sort(
      (left, right) =>
        compareConflictingClaims(left, right) ||
        compareGroups(left.group, right.group),
    );
  minorityClaims.filter(claim => claim.isSameKey).forEach(assignRow);
  unassignedGroups
    .filter(group => unusedRowsByKey.has(group.key))
    .sort(compareGroups)
    .forEach(assignUnusedRow);
  minorityClaims.forEach(assignRow);
  return rowIdsByGroup;
}
