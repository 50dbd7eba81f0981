import { forEachInBatches, scaleProgress } from '../../utils/tasks';
import { getEntryEntity } from './entries';
import { createLibraryIndex } from './libraryIndex';
import { createMatchRules } from './matchRules';

// Thousands of untagged files can share their names.
const MAX_CANDIDATE_COUNT = 20;

const createMatch = (rows, ambiguityReason = null, isExact = true) => ({
  entityId: ambiguityReason === null && rows.length === 1 ? rows[0].id : null,
  candidateIds: rows.slice(0, MAX_CANDIDATE_COUNT).map(row => row.id),
  ambiguityReason,
  isExact,
});

function matchEntry(entry, rules) {
  const { isConsistent, findAmbiguityReason, tieBreakers = [] } = rules;
  const rows = rules.findRows(entry);
  const fileRows = entry.fileId === '' ? [] : rules.findFileRows(entry);
  if (fileRows.length === 1 && rows.includes(fileRows[0])) {
    return createMatch(fileRows);
  }
  // An export has edited names, which a new install or a wipe does not.
  if (fileRows.length === 1 && rules.isRenamed(entry, fileRows[0])) {
    return createMatch(
      fileRows.concat(rows),
      rows.length > 0 ? 'several' : null,
    );
  }
  if (rows.length === 0) {
    return createMatch(fileRows, fileRows.length > 0 ? 'renamed' : null);
  }
  const consistentRows = tieBreakers.reduce(
    (tiedRows, isPossible) =>
      tiedRows.length > 1
        ? tiedRows.filter(row => isPossible(entry, row))
        : tiedRows,
    rows.filter(row => isConsistent(entry, row)),
  );
  const isExact = consistentRows.length === 1;
  if (!isExact && rows.length > 1) {
    return createMatch(rows, 'several');
  }
  const row = consistentRows[0] ?? rows[0];
  return createMatch([row], findAmbiguityReason(entry, row), isExact);
}

/**
 * A task that returns `{ entityId, candidateIds, ambiguityReason, isExact }` for each entry.
 * `entityId` is null unless exactly one row fits. `ambiguityReason` is then null without
 * candidates, or else 'several', 'duration', 'position', 'year', 'renamed' or 'untagged'.
 */
export function* matchEntries(tables, entries) {
  const index = yield* scaleProgress(createLibraryIndex(tables), 0, 0.2);
  const rules = createMatchRules(tables, index);
  const exactIds = { album: new Set(), track: new Set() };
  const matches = [];

  const addMatch = entry => {
    const entity = getEntryEntity(entry);
    const match = matchEntry(entry, rules[entity]);
    if (match.isExact && match.entityId !== null) {
      exactIds[entity].add(match.entityId);
    }
    matches.push(match);
  };
  yield* scaleProgress(forEachInBatches(entries, addMatch), 0.2, 0.98);

  // Beside an entry that fits a row exactly, one that differs names another row.
  const rejectInexactDuplicate = (match, entryIndex) => {
    const entity = getEntryEntity(entries[entryIndex]);
    if (!match.isExact && exactIds[entity].has(match.entityId)) {
      match.entityId = null;
      match.ambiguityReason = entity === 'album' ? 'year' : 'position';
    }
  };
  yield* scaleProgress(
    forEachInBatches(matches, rejectInexactDuplicate),
    0.98,
    1,
  );
  return matches;
}
