import { groupItems } from '../../utils/collections';
import { hasNearDuration, hasSameDuration } from '../tags/durations';
import { getPosition } from '../tags/numbers';
import { areOtherVersions, getBaseTitle } from '../tags/titles';
import {
  createTitleScorer,
  getTitleKeys,
  hasSamePath,
  hasSamePosition,
  hasSimilarTitle,
} from './similarity';

// A title that more tracks of one album have, such as "Allegro", is not matched on.
const MAX_NAMESAKE_COUNT = 40;

/** Returns `track => tracks`: those that share its position, path or base title. */
function createNeighborFinder(tracks) {
  const tracksByPosition = groupItems(tracks, getPosition);
  const tracksByPath = groupItems(tracks, track => track.path);
  const tracksByTitle = groupItems(tracks, track =>
    getBaseTitle(track.sortKey),
  );
  return track =>
    [
      track.number > 0 && tracksByPosition.get(getPosition(track)),
      track.path && tracksByPath.get(track.path),
      ...getTitleKeys(track).map(key => tracksByTitle.get(getBaseTitle(key))),
      tracks.length <= MAX_NAMESAKE_COUNT &&
        tracks.filter(other => hasNearDuration(track, other)),
    ].flatMap(neighbors =>
      neighbors?.length <= MAX_NAMESAKE_COUNT ? neighbors : [],
    );
}

/** Returns 0 for no pair. A similar title suffices; a position or a duration alone does not. */
function scorePair(track, newTrack, hasSameIndex) {
  const isSimilar = hasSimilarTitle(track, newTrack);
  const isSameDuration = hasSameDuration(track, newTrack);
  const isNear = hasNearDuration(track, newTrack);
  const isAligned = hasSameIndex || hasSamePath(track, newTrack);
  const isPair = areOtherVersions(track.sortKey, newTrack.sortKey)
    ? isSimilar || (isSameDuration && hasSamePosition(track, newTrack))
    : isSimilar ||
      (isAligned && isNear) ||
      (isSameDuration && createTitleScorer(track)(newTrack) > 0.75);
  return isPair
    ? 3 * isSimilar + 1.25 * (isSameDuration + isNear) + 1.75 * isAligned
    : 0;
}

/** Returns an object from the id of each missing track to the id of its likely new track. */
export function proposePairs(missingTracks, newTracks) {
  const findNeighbors = createNeighborFinder(newTracks);
  // A vinyl rip and a CD rip have the same order under different numbers.
  const hasEqualLength =
    missingTracks.length > 1 && missingTracks.length === newTracks.length;
  const candidates = missingTracks.flatMap((track, index) =>
    Array.from(
      new Set(
        findNeighbors(track).concat(hasEqualLength ? newTracks[index] : []),
      ),
      newTrack => ({
        trackId: track.id,
        newTrackId: newTrack.id,
        score: scorePair(
          track,
          newTrack,
          hasSamePosition(track, newTrack) ||
            (hasEqualLength && newTrack === newTracks[index]),
        ),
      }),
    ),
  );

  const newIdsByTrackId = {};
  const pairedNewIds = new Set();
  candidates
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .forEach(({ trackId, newTrackId }) => {
      if (!(trackId in newIdsByTrackId) && !pairedNewIds.has(newTrackId)) {
        newIdsByTrackId[trackId] = newTrackId;
        pairedNewIds.add(newTrackId);
      }
    });
  return newIdsByTrackId;
}
