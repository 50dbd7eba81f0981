// Decides whether a playable album, or some of its tracks, may replace missing tracks.
import { isAlbumMissing } from '../library/albumStatus';
import { getAlbumTracks, getTrackArtist } from '../library/overrides';
import { getRow } from '../tables/table';
import { hasNearDuration, hasSameDuration } from '../tags/durations';
import { isGenericTitleKey } from '../tags/names';
import { proposePairs } from './proposePairs';
import { getEditionKey } from './similarAlbums';
import { hasSamePath, hasSamePosition, hasSimilarTitle } from './similarity';

// Without titles or a shared name, this many durations and this share of them must agree.
const MIN_DURATION_COUNT = 3;
const MIN_DURATION_SHARE = 0.8;

const describePair = (tables, track, newTrack) => ({
  trackId: track.id,
  newTrackId: newTrack.id,
  isManualTrack: track.manualTrack,
  hasSimilarTitle: hasSimilarTitle(track, newTrack),
  hasGenericTitle: [track.sortKey, newTrack.sortKey].some(isGenericTitleKey),
  hasSameDuration: hasSameDuration(track, newTrack),
  hasNearDuration: hasNearDuration(track, newTrack),
  hasSamePosition: hasSamePosition(track, newTrack),
  hasSamePath: hasSamePath(track, newTrack),
  hasSameArtist:
    getTrackArtist(tables, track) === getTrackArtist(tables, newTrack),
});

function isLikelySameAlbum(album, newAlbum, pairs, isEdition) {
  const countPairs = predicate => pairs.filter(predicate).length;
  const songCount = countPairs(pair =>
    isEdition
      ? pair.hasSimilarTitle || pair.hasSameDuration
      : pair.hasSimilarTitle && pair.hasNearDuration,
  );
  const trackCount = Math.max(album.trackIds.length, newAlbum.trackIds.length);
  return (
    (songCount > 1 && songCount * 2 >= album.trackIds.length) ||
    countPairs(pair => pair.hasSameDuration) >=
      Math.max(MIN_DURATION_COUNT, MIN_DURATION_SHARE * trackCount)
  );
}

/** If at least half of `pairs` have similar titles, drops those with different non-generic titles. */
const omitRetitledSongs = pairs =>
  pairs.filter(pair => pair.hasSimilarTitle).length * 2 >= pairs.length
    ? pairs.filter(pair => pair.hasSimilarTitle || pair.hasGenericTitle)
    : pairs;

const isLikelySameSong = (pair, isEdition) =>
  pair.hasSimilarTitle
    ? pair.hasSameDuration ||
      (pair.hasSameArtist && (pair.hasNearDuration || pair.hasSamePath)) ||
      (isEdition && (pair.hasSamePosition || pair.isManualTrack))
    : pair.hasSameDuration &&
      (pair.hasSamePath || (isEdition && pair.hasSamePosition));

/** Equal for a suggestion and for the row of `rejectedLinks` that rejects it. */
export const getSuggestionId = ({
  albumId,
  newAlbumId,
  trackId = null,
  newTrackId,
}) =>
  trackId === null
    ? `albums ${albumId} ${newAlbumId}`
    : `tracks ${trackId} ${newTrackId}`;

/**
 * Returns suggestions, `{ id, isAlbum, albumId, newAlbumId, pairs }`: one for the
 * whole of `album`, or one for each likely song. `pairs` hold the match flags.
 */
export function compareAlbums(tables, album, missingTracks, newAlbum) {
  const newIdsByTrackId = proposePairs(
    missingTracks,
    getAlbumTracks(tables, newAlbum).filter(track => !track.missing),
  );
  const pairs = missingTracks
    .filter(track => track.id in newIdsByTrackId)
    .map(track =>
      describePair(
        tables,
        track,
        getRow(tables.tracks, newIdsByTrackId[track.id]),
      ),
    );
  const editionKey = getEditionKey(tables, album);
  const isEdition =
    editionKey !== null && editionKey === getEditionKey(tables, newAlbum);
  const albumIds = { albumId: album.id, newAlbumId: newAlbum.id };

  return isAlbumMissing(album) &&
    isLikelySameAlbum(album, newAlbum, pairs, isEdition)
    ? [
        {
          id: getSuggestionId(albumIds),
          isAlbum: true,
          ...albumIds,
          pairs: omitRetitledSongs(pairs),
        },
      ]
    : pairs
        .filter(pair => isLikelySameSong(pair, isEdition))
        .map(pair => ({
          id: getSuggestionId(pair),
          isAlbum: false,
          ...albumIds,
          pairs: [pair],
        }));
}
