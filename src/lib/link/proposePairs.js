import { groupItems } from '../../utils/collections';
import { getPosition } from '../tags/numbers';
import {
  createTitleScorer,
  scoreDurations,
  SIMILAR_DURATION_SEC,
} from './similarity';

// An equal title suffices. A position or a duration needs other evidence.
const MIN_PAIR_SCORE = 3;

const getDurationBucket = track =>
  Math.floor(track.durationSec / SIMILAR_DURATION_SEC);

/** Returns `track => tracks`: those that share its position or title, or have a near duration. */
function createNeighborFinder(tracks) {
  const tracksByPosition = groupItems(tracks, getPosition);
  const tracksByTitle = groupItems(tracks, track => track.sortKey);
  const tracksByBucket = groupItems(tracks, getDurationBucket);
  return track =>
    [
      track.number > 0 && tracksByPosition.get(getPosition(track)),
      tracksByTitle.get(track.sortKey),
      ...[-1, 0, 1].map(offset =>
        tracksByBucket.get(getDurationBucket(track) + offset),
      ),
    ].flatMap(neighbors => neighbors || []);
}

/** Returns an object from the id of each missing track to the id of its likely new track. */
export function proposePairs(missingTracks, newTracks) {
  const findNeighbors = createNeighborFinder(newTracks);
  const hasEqualLength = missingTracks.length === newTracks.length;
  const candidates = [];
  missingTracks.forEach((track, index) => {
    const scoreTitle = createTitleScorer(track);
    // A vinyl rip and a CD rip have the same order under different numbers.
    const trackAtIndex = hasEqualLength ? newTracks[index] : null;
    const hasSamePosition = newTrack =>
      hasEqualLength
        ? newTrack === trackAtIndex
        : track.number > 0 && getPosition(newTrack) === getPosition(track);

    new Set(findNeighbors(track).concat(trackAtIndex ?? [])).forEach(
      newTrack => {
        const score =
          3 * scoreTitle(newTrack) +
          2.5 * scoreDurations(track, newTrack) +
          1.75 * hasSamePosition(newTrack);
        if (score >= MIN_PAIR_SCORE) {
          candidates.push({
            trackId: track.id,
            newTrackId: newTrack.id,
            score,
          });
        }
      },
    );
  });

  const newIdsByTrackId = {};
  const pairedNewIds = new Set();
  candidates
    .sort((left, right) => right.score - left.score)
    .forEach(({ trackId, newTrackId }) => {
      if (!(trackId in newIdsByTrackId) && !pairedNewIds.has(newTrackId)) {
        newIdsByTrackId[trackId] = newTrackId;
        pairedNewIds.add(newTrackId);
      }
    });
  return newIdsByTrackId;
}
