import { useState } from 'react';
import { useSelector } from 'react-redux';
import { hasScoreConflict } from '../../lib/link/applyLinks';
import { hasRatingConflict } from '../../lib/link/mergeTracks';
import { proposePairs } from '../../lib/link/proposePairs';
import { selectLinkSides } from '../../store/link/selectors';

const isRatingUnresolved = ({ track, newTrack, rating }) =>
  rating !== track.rating && rating !== newTrack.rating;

/**
 * The pairs under review. Each of `rows` is `{ id, track, newTrack, rating, hasConflict }`
 * for one missing track; `newTrack` is null while it has no pair.
 */
export function useLinkDraft(isAlbum, id, newId) {
  const { missing, replacement } = useSelector(state =>
    selectLinkSides(state, isAlbum, id, newId),
  );
  const [proposedIds] = useState(() =>
    isAlbum
      ? proposePairs(missing.tracks, replacement.tracks)
      : { [id]: newId },
  );
  const [newIdsByTrackId, setNewIdsByTrackId] = useState(proposedIds);
  const [ratingsByTrackId, setRatingsByTrackId] = useState({});
  const [manualScore, setManualScore] = useState();

  const newTracksById = new Map(
    replacement.tracks.map(track => [track.id, track]),
  );
  const rows = missing.tracks.map(track => {
    const newTrack = newTracksById.get(newIdsByTrackId[track.id]) ?? null;
    const rating = ratingsByTrackId[track.id];
    const hasConflict = newTrack !== null && hasRatingConflict(track, newTrack);
    return { id: track.id, track, newTrack, rating, hasConflict };
  });
  const pairs = rows
    .filter(row => row.newTrack !== null)
    .map(row => ({
      trackId: row.id,
      newTrackId: row.newTrack.id,
      rating: row.rating,
    }));
  const isManualAlbum = isAlbum && missing.album.manualAlbum;
  const canLink =
    pairs.length > 0 || (isManualAlbum && replacement.tracks.length > 0);
  const hasScoreChoice =
    canLink &&
    hasScoreConflict(missing.album, replacement.album, pairs.length, isAlbum);

  const conflictRows = rows.filter(row => row.hasConflict);

  return {
    missing,
    replacement,
    rows,
    pairs,
    isManualAlbum,
    canLink,
    hasScoreChoice,
    manualScore,
    setManualScore,
    hasChoices: hasScoreChoice || conflictRows.length > 0,
    unresolvedChoiceCount:
      conflictRows.filter(isRatingUnresolved).length +
      (hasScoreChoice && manualScore === undefined ? 1 : 0),
    hasChangedPairs: newIdsByTrackId !== proposedIds,
    chooseRating: (trackId, rating) =>
      setRatingsByTrackId(ratings => ({ ...ratings, [trackId]: rating })),
    /** Any other track that had `newTrackId` loses its pair. */
    chooseNewTrack: (trackId, newTrackId) =>
      setNewIdsByTrackId(newIds => ({
        ...Object.fromEntries(
          Object.entries(newIds).filter(
            ([, pairedId]) => pairedId !== newTrackId,
          ),
        ),
        [trackId]: newTrackId,
      })),
  };
}
