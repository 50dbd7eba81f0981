import { groupItems } from '../../utils/collections';
import { compareTracksByPlayOrder } from './order';
import { getTrackDisc, getTrackNumber } from './overrides';

const getPartId = track => track.overrideAlbumId ?? track.albumId;

const getPositionKey = track =>
  `${getTrackDisc(track)} ${getTrackNumber(track)}`;

/** Whether most of `tracks` have the disc and number of one of `otherTracks`. */
export function hasRepeatedPositions(tracks, otherTracks) {
  const positionKeys = new Set(otherTracks.map(getPositionKey));
  const repeatedTracks = tracks.filter(track =>
    positionKeys.has(getPositionKey(track)),
  );
  return repeatedTracks.length * 2 > tracks.length;
}

/**
 * Sorts an album's `tracks` into play order, in place. A joined album whose numbers
 * repeat the others' follows them on each disc, instead of alternating with them.
 */
export function sortAlbumTracks(albumId, tracks) {
  if (tracks.every(track => getPartId(track) === albumId)) {
    return tracks.sort(compareTracksByPlayOrder);
  }
  const tracksByPartId = groupItems(tracks, getPartId);
  const leadingTracks = tracksByPartId.get(albumId) ?? [];
  const appendedPartIds = [];
  tracksByPartId.delete(albumId);
  Array.from(tracksByPartId)
    .sort(([leftId], [rightId]) => leftId - rightId)
    .forEach(([partId, partTracks]) => {
      if (hasRepeatedPositions(partTracks, leadingTracks)) {
        appendedPartIds.push(partId);
      } else {
        leadingTracks.push(...partTracks);
      }
    });

  const getPartIndex = track => appendedPartIds.indexOf(getPartId(track));
  return tracks.sort(
    (left, right) =>
      getTrackDisc(left) - getTrackDisc(right) ||
      getPartIndex(left) - getPartIndex(right) ||
      compareTracksByPlayOrder(left, right),
  );
}
