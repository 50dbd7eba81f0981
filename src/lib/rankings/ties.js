// Binary insertion among rows with equal scores. A row's `tie` is `{ score, low, high }`:
// its position lies between `low` and `high`, where lower is better and a null `high`
// is unbounded. Each answer narrows these bounds, and they are equal once the row is
// settled. A `tie` applies only while the row has that `score`.
import { isAlbumRanked } from '../library/albumStatus';
import { getAlbumScore } from '../library/overrides';

const UNBOUNDED = { low: 0, high: null };

/** `getScore` returns null for a row that is not in the ranking. */
export const RANKED_ENTITIES = {
  album: {
    tableName: 'albums',
    getScore: album => (isAlbumRanked(album) ? getAlbumScore(album) : null),
  },
  track: { tableName: 'tracks', getScore: track => track.rating },
};

export const isSettled = ({ tie }, score) =>
  tie?.score === score && tie.low === tie.high;

export const getRowsBetween = (settledRows, { low, high }) =>
  settledRows.filter(
    ({ tie }) => tie.low > low && tie.low < (high ?? Infinity),
  );

/** An insertion starts again if every row between its bounds has left the tie. */
export const getBounds = ({ tie }, score, settledRows) =>
  tie?.score === score && getRowsBetween(settledRows, tie).length > 0
    ? tie
    : UNBOUNDED;

export function hasEqualScores(entity, rankedRows) {
  const { getScore } = RANKED_ENTITIES[entity];
  return rankedRows.some(
    (row, index) =>
      index > 0 && getScore(row) === getScore(rankedRows[index - 1]),
  );
}

function* iterateScoreGroups(rankedRows, getScore) {
  let startIndex = 0;
  while (startIndex < rankedRows.length) {
    const score = getScore(rankedRows[startIndex]);
    let endIndex = startIndex + 1;
    while (
      endIndex < rankedRows.length &&
      getScore(rankedRows[endIndex]) === score
    ) {
      endIndex++;
    }
    yield { score, rows: rankedRows.slice(startIndex, endIndex) };
    startIndex = endIndex;
  }
}

function estimateQuestionCount(pivotCount, settledCount, candidateCount) {
  let questionCount = Math.log2(pivotCount + 1);
  for (let index = 1; index < candidateCount; index++) {
    questionCount += Math.log2(settledCount + index + 1);
  }
  return Math.round(questionCount);
}

function createQuestion({ score, rows }, scopeIds, skippedIds) {
  const scopeRows = rows.filter(row => scopeIds?.has(row.id) ?? true);
  const candidates = scopeRows.filter(
    row => !isSettled(row, score) && !skippedIds.includes(row.id),
  );
  if (scopeRows.length < 2 || candidates.length === 0) {
    return null;
  }
  const settledRows = rows.filter(row => isSettled(row, score));
  // The first question of a tie makes the second candidate its first settled row.
  const pivots =
    settledRows.length === 0
      ? candidates.splice(1, 1)
      : getRowsBetween(
          settledRows,
          getBounds(candidates[0], score, settledRows),
        );
  if (pivots.length === 0) {
    return null;
  }
  return {
    score,
    candidateId: candidates[0].id,
    pivotId: pivots[Math.floor(pivots.length / 2)].id,
    rowCount: scopeRows.length,
    progress:
      1 -
      (candidates.length + (settledRows.length === 0 ? 1 : 0)) /
        scopeRows.length,
    remainingCount: estimateQuestionCount(
      pivots.length,
      Math.max(1, settledRows.length),
      candidates.length,
    ),
  };
}

/**
 * Returns the next comparison in the unfiltered `rankedRows`, or null. Only rows in the
 * Set `scopeIds` are inserted, but among all settled rows: each score has one order.
 * Scores of at least `skippedScore` are skipped.
 */
export function findTieQuestion(
  entity,
  rankedRows,
  { scopeIds, skippedIds = [], skippedScore = Infinity } = {},
) {
  const { getScore } = RANKED_ENTITIES[entity];
  for (const group of iterateScoreGroups(rankedRows, getScore)) {
    const question =
      group.score < skippedScore && createQuestion(group, scopeIds, skippedIds);
    if (question) {
      return question;
    }
  }
  return null;
}
