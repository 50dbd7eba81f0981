// Thousands of untagged files can share their names.
const MAX_CANDIDATE_COUNT = 20;

export const createMatch = (
  rows,
  ambiguityReason = null,
  isConsistent = true,
) => ({
  entityId: ambiguityReason === null && rows.length === 1 ? rows[0].id : null,
  candidateIds: rows.slice(0, MAX_CANDIDATE_COUNT).map(row => row.id),
  ambiguityReason: rows.length > 0 ? ambiguityReason : null,
  albumId: null,
  isConsistent,
  isLoose: false,
});

function chooseRow(entry, rows, rules) {
  const { isConsistent, findAmbiguityReason, tieBreakers } = rules;
  const consistentRows = tieBreakers.reduce(
    (tiedRows, isPossible) =>
      tiedRows.length > 1
        ? tiedRows.filter(row => isPossible(entry, row))
        : tiedRows,
    rows.filter(row => isConsistent(entry, row)),
  );
  const isUnique = consistentRows.length === 1;
  if (!isUnique && rows.length !== 1) {
    return createMatch(rows, 'several');
  }
  const row = consistentRows[0] ?? rows[0];
  return createMatch([row], findAmbiguityReason(entry, row), isUnique);
}

/** Matches one entry by its file, its exact names or its loose names, in that order. */
export function matchEntry(entry, rules) {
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
  if (rows.length > 0) {
    return chooseRow(entry, rows, rules);
  }
  return fileRows.length > 0
    ? createMatch(fileRows, 'renamed')
    : { ...chooseRow(entry, rules.findLooseRows(entry), rules), isLoose: true };
}
