import { isValidOverride, isValidRating } from '../scoring';
import { getRatingEventKind, updateAlbumSummary } from './albumSummary';
import { getTrackAlbum } from './overrides';

const describeValue = value =>
  typeof value === 'string' ? `"${value}"` : String(value);

/** Sets or clears a track's rating and writes the track and album events. */
export function applyRating(
  transaction,
  { trackId, rating, at, undated = false },
) {
  if (rating !== null && !isValidRating(rating)) {
    throw new RangeError(
      `rating must be null or a multiple of 0.5 in [0, 10], received ${describeValue(rating)}`,
    );
  }
  const track = transaction.requireRow('tracks', trackId);
  if (rating === track.rating) {
    return;
  }
  transaction.updateRow('tracks', trackId, {
    rating,
    ratedAt: rating === null || undated ? null : at,
  });
  transaction.insertRow('timelineEvents', {
    entity: 'track',
    entityId: trackId,
    kind: getRatingEventKind(track.rating),
    oldValue: track.rating,
    newValue: rating,
    at,
    undated,
  });
  updateAlbumSummary(transaction, getTrackAlbum(transaction.tables, track).id, {
    at,
    undated,
  });
}

/** Sets or clears an album's override. Its event holds the old and new override. */
export function applyOverride(
  transaction,
  { albumId, manualScore, at, undated = false, imported = false },
) {
  if (manualScore !== null && !isValidOverride(manualScore)) {
    throw new RangeError(
      `manualScore must be null or a multiple of 0.1 in [0, 10], received ${describeValue(manualScore)}`,
    );
  }
  const album = transaction.requireRow('albums', albumId);
  if (manualScore === album.manualScore) {
    return;
  }
  transaction.updateRow('albums', albumId, {
    manualScore,
    manualScoreImported: imported,
  });
  transaction.insertRow('timelineEvents', {
    entity: 'album',
    entityId: albumId,
    kind: 'overridden',
    oldValue: album.manualScore,
    newValue: manualScore,
    at,
    undated,
  });
}
