import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { hasEqualDuration } from '../tags/durations';
import { compareStrings } from '../text';
import { countCommonSegments, getExtension } from './paths';
import { isUnmatched, setMatch } from './songs';

// A larger bucket is partitioned by these keys, which avoids quadratic work.
const MAX_CANDIDATE_COUNT = 400;
const PARTITION_KEY_GETTERS = [
  song => song.path,
  song => song.path?.split('/').slice(-2).join('/') ?? null,
  song => (song.path && song.directory?.totalDurationSec) ?? null,
  song => song.position,
  song => song.durationSec,
  song => song.sourceId,
];

export const hasUnmatchedPair = ({ storedSongs, scannedSongs }) =>
  storedSongs.some(isUnmatched) && scannedSongs.some(isUnmatched);

/** The scores that rank duplicate candidates, most significant first. */
function computeMatchScores(stored, scanned) {
  const hasPaths = stored.path !== null && scanned.path !== null;
  const isDurationEqual = hasEqualDuration(stored, scanned);
  return [
    // A whole number of seconds may have been rounded.
    isDurationEqual && stored.durationMs % 1000 > 0,
    stored.position === scanned.position,
    hasPaths && stored.path === scanned.path,
    hasPaths && countCommonSegments(stored.path, scanned.path),
    hasPaths && getExtension(stored.path) === getExtension(scanned.path),
    stored.year === scanned.year,
    stored.albumKey === scanned.albumKey,
    isDurationEqual,
    stored.sourceId === scanned.sourceId,
    !stored.source.missing,
  ].map(Number);
}

function compareScores(left, right) {
  const index = left.scores.findIndex(
    (score, scoreIndex) => score !== right.scores[scoreIndex],
  );
  return index < 0 ? 0 : right.scores[index] - left.scores[index];
}

const compareCandidates = (left, right) =>
  compareScores(left, right) ||
  left.stored.source.id - right.stored.source.id ||
  compareStrings(left.scanned.path ?? '', right.scanned.path ?? '') ||
  compareStrings(left.scanned.sourceId, right.scanned.sourceId);

/** Pairs the best candidates. Tied candidates stay unpaired if one has a rating or note. */
function pairDuplicates(candidates, hasRatingOrNote) {
  const tiedSongs = new Set();
  const isOpen = ({ stored, scanned }) =>
    [stored, scanned].every(song => isUnmatched(song) && !tiedSongs.has(song));
  candidates.forEach(candidate => {
    candidate.scores = computeMatchScores(candidate.stored, candidate.scanned);
  });
  candidates.sort(compareCandidates).forEach(candidate => {
    if (!isOpen(candidate)) {
      return;
    }
    const ties = candidates.filter(
      other =>
        (other.stored === candidate.stored ||
          other.scanned === candidate.scanned) &&
        compareScores(other, candidate) === 0 &&
        isOpen(other),
    );
    if (
      ties.length > 1 &&
      ties.some(({ stored }) => hasRatingOrNote(stored.source))
    ) {
      ties.forEach(({ stored, scanned }) => tiedSongs.add(stored).add(scanned));
    } else {
      setMatch(candidate.stored, candidate.scanned);
    }
  });
}

function pairBucket(
  storedSongs,
  scannedSongs,
  canPair,
  { storedLibrary, isSwapped },
) {
  const candidates = [];
  storedSongs.forEach(stored =>
    scannedSongs.forEach(scanned => {
      if (canPair(stored, scanned) && !isSwapped(stored, scanned)) {
        candidates.push({ stored, scanned, scores: null });
      }
    }),
  );
  if (candidates.length === 1) {
    setMatch(candidates[0].stored, candidates[0].scanned);
  } else if (candidates.length > 1) {
    pairDuplicates(candidates, storedLibrary.hasRatingOrNote);
  }
}

const groupUnmatched = (songs, getKey) =>
  groupInBatches(songs, song => (song.match === null ? getKey(song) : null));

/**
 * A task that pairs the unmatched songs of `matching` one to one by setting their
 * `match`. A pair needs the same non-null `getKey(song)` and `canPair(stored, scanned)`.
 */
export function* pairSongs(
  matching,
  { getKey, canPair },
  partitionKeyGetters = PARTITION_KEY_GETTERS,
) {
  yield;
  if (!hasUnmatchedPair(matching)) {
    return;
  }
  const storedByKey = yield* groupUnmatched(matching.storedSongs, getKey);
  // The stored group serves as the key, so the heap holds each key string once.
  const scannedByStored = yield* groupUnmatched(
    matching.scannedSongs,
    song => storedByKey.get(getKey(song)) ?? null,
  );
  const largeBuckets = [];
  yield* forEachInBatches(Array.from(scannedByStored.keys()), storedSongs => {
    const scannedSongs = scannedByStored.get(storedSongs);
    if (storedSongs.length * scannedSongs.length > MAX_CANDIDATE_COUNT) {
      largeBuckets.push({ ...matching, storedSongs, scannedSongs });
    } else {
      pairBucket(storedSongs, scannedSongs, canPair, matching);
    }
  });

  for (const bucket of largeBuckets) {
    for (const [index, getPartitionKey] of partitionKeyGetters.entries()) {
      yield* pairSongs(
        bucket,
        { getKey: getPartitionKey, canPair },
        partitionKeyGetters.slice(index + 1),
      );
    }
  }
}
