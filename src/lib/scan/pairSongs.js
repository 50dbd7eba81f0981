import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { compareStrings } from '../text';
import { countCommonSegments, getExtension } from './paths';

// A larger bucket is partitioned by these keys, which avoids quadratic work.
const MAX_CANDIDATE_COUNT = 400;
const PARTITION_KEY_GETTERS = [
  song => song.path,
  song => song.path?.split('/').slice(-2).join('/') ?? null,
  song => song.context?.signature ?? null,
  song => song.position,
  song => song.durationSec,
  song => song.sourceId,
];

export const isUnmatched = song => song.match === null;

export const hasUnmatchedPair = (storedSongs, scannedSongs) =>
  storedSongs.some(isUnmatched) && scannedSongs.some(isUnmatched);

/** Evidence that two duplicates are one file, strongest first. */
function listEvidence(stored, scanned) {
  const hasPaths = stored.path !== null && scanned.path !== null;
  return [
    stored.position === scanned.position,
    hasPaths && stored.path === scanned.path,
    hasPaths && countCommonSegments(stored.path, scanned.path),
    hasPaths && getExtension(stored.path) === getExtension(scanned.path),
    stored.year === scanned.year,
    stored.albumKey === scanned.albumKey,
    stored.durationSec === scanned.durationSec,
    stored.sourceId === scanned.sourceId,
    !stored.source.missing,
    -Math.abs(stored.durationSec - scanned.durationSec),
  ].map(Number);
}

function compareCandidates(left, right) {
  const index = left.evidence.findIndex(
    (value, valueIndex) => value !== right.evidence[valueIndex],
  );
  return index >= 0
    ? right.evidence[index] - left.evidence[index]
    : left.stored.source.id - right.stored.source.id ||
        compareStrings(left.scanned.path ?? '', right.scanned.path ?? '') ||
        compareStrings(left.scanned.sourceId, right.scanned.sourceId);
}

function pairBucket(storedSongs, scannedSongs, canPair) {
  const candidates = [];
  storedSongs.forEach(stored =>
    scannedSongs.forEach(scanned => {
      if (canPair(stored, scanned)) {
        candidates.push({ stored, scanned, evidence: null });
      }
    }),
  );
  if (candidates.length > 1) {
    candidates.forEach(candidate => {
      candidate.evidence = listEvidence(candidate.stored, candidate.scanned);
    });
    candidates.sort(compareCandidates);
  }
  candidates.forEach(({ stored, scanned }) => {
    if (isUnmatched(stored) && isUnmatched(scanned)) {
      stored.match = scanned;
      scanned.match = stored;
    }
  });
}

const groupUnmatched = (songs, getKey) =>
  groupInBatches(songs, song => (song.match === null ? getKey(song) : null));

/**
 * A task that pairs unmatched songs one to one by setting their `match`. A pair
 * needs the same non-null `getKey(song)` and `canPair(stored, scanned)`.
 */
export function* pairSongs(
  storedSongs,
  scannedSongs,
  { getKey, canPair },
  partitionKeyGetters = PARTITION_KEY_GETTERS,
) {
  if (!hasUnmatchedPair(storedSongs, scannedSongs)) {
    return;
  }
  const storedByKey = yield* groupUnmatched(storedSongs, getKey);
  const scannedByKey = yield* groupUnmatched(scannedSongs, getKey);
  const largeBucketKeys = [];
  yield* forEachInBatches(Array.from(scannedByKey.keys()), key => {
    const storedBucket = storedByKey.get(key) ?? [];
    const scannedBucket = scannedByKey.get(key);
    if (storedBucket.length * scannedBucket.length > MAX_CANDIDATE_COUNT) {
      largeBucketKeys.push(key);
    } else {
      pairBucket(storedBucket, scannedBucket, canPair);
    }
  });

  for (const key of largeBucketKeys) {
    for (const [index, getPartitionKey] of partitionKeyGetters.entries()) {
      yield* pairSongs(
        storedByKey.get(key),
        scannedByKey.get(key),
        { getKey: getPartitionKey, canPair },
        partitionKeyGetters.slice(index + 1),
      );
    }
  }
}
