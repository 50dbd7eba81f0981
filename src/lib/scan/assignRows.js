// Decides which stored album or artist row each scanned one, a group, continues.
import {
  groupItems,
  incrementCount,
  memoizeByValue,
} from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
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
function listClaims(row, votes, getKey, hasSameName) {
  const missingCount = votes.get(null) ?? 0;
  const claims = [];
  votes.forEach((count, group) => {
    if (group === null) {
      return;
    }
    // Missing tracks vote for the name that the row has.
    const isSameName = hasSameName(row, group);
    if (isSameName || count >= missingCount) {
      claims.push({
        row,
        group,
        count: isSameName ? count + missingCount : count,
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
 * Artists are `isNameUnique`: a group takes any unused row of its name. An album
 * takes only a row without tracks, because a missing album may be another edition.
 * A row that `isOriginOf(row, otherRow)` takes precedence over that other row.
 */
export function* assignRows({
  rows,
  groups,
  getVotes,
  getKey,
  hasSameName,
  isNameUnique,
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
    const claims = listClaims(row, votes, getKey, hasSameName);
    claims.forEach((claim, index) =>
      getClaims(claim.group)[index === 0 ? 'majority' : 'minority'].push(claim),
    );
    if (isNameUnique ? claims.length === 0 : votes.size === 0) {
      unusedRows.push(row);
    }
  });

  const unusedRowsByKey = groupItems(unusedRows, getKey);
  const assignVacantRow = group =>
    unusedRowsByKey.get(group.key)?.forEach(row => assignRow({ row, group }));

  yield* forEachInBatches(groups, group => {
    const claims = getClaims(group).majority.sort(compareConflictingClaims);
    const claim =
      claims.find(({ row }) => isOriginOf(row, claims[0].row)) ?? claims[0];
    if (claim !== undefined) {
      if (!claim.isSameKey && (isNameUnique || !claim.isUnanimous)) {
        assignVacantRow(group);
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
    .forEach(assignVacantRow);
  minorityClaims.forEach(assignRow);
  return rowIdsByGroup;
}
