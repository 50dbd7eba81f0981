import { computeAlbumScore, getCurrentRating } from '../scoring';
import { getScoringConfig } from '../tables/schema';
import { getRow } from '../tables/table';
import { getAlbumScore, getAlbumTracks } from './overrides';

export const getRatingEventKind = oldValue =>
  oldValue === null ? 'rated' : 'rerated';

/** Returns an album's score and counts. `getRating` substitutes past ratings. */
export function summarizeTracks(tracks, config, getRating = getCurrentRating) {
  const summary = {
    computedScore: computeAlbumScore(tracks, config, getRating),
    includedTrackCount: 0,
    ratedTrackCount: 0,
    missingTrackCount: 0,
  };
  tracks.forEach(track => {
    summary.missingTrackCount += track.missing ? 1 : 0;
    if (!track.excluded) {
      summary.includedTrackCount += 1;
      summary.ratedTrackCount += getRating(track) === null ? 0 : 1;
    }
  });
  return summary;
}

/** Returns the one of `SCORE_CAUSES` that applies since `baseTables`, or null for a rating. */
function findScoreCause(baseTables, album, tracks) {
  if (album.trackIds !== getRow(baseTables.albums, album.id)?.trackIds) {
    return 'tracks';
  }
  const findChangedTrack = field =>
    tracks.find(
      track => track[field] !== getRow(baseTables.tracks, track.id)[field],
    );
  const toggledTrack = findChangedTrack('excluded');
  if (toggledTrack !== undefined) {
    return toggledTrack.excluded ? 'excluded' : 'included';
  }
  if (findChangedTrack('kind') !== undefined) {
    return 'kind';
  }
  return findChangedTrack('durationSec') === undefined ? null : 'tracks';
}

/**
 * Recomputes the score and counts of an album. A change of its effective score
 * writes a timeline event with `eventOptions` (`{ timestamp, undated, cause }`),
 * unless that is null.
 */
export function updateAlbumSummary(transaction, albumId, eventOptions) {
  const { tables } = transaction;
  const album = transaction.requireRow('albums', albumId);
  const tracks = getAlbumTracks(tables, album);
  const summary = summarizeTracks(tracks, getScoringConfig(tables));
  const oldValue = getAlbumScore(album);
  const newValue = getAlbumScore(
    transaction.updateRow('albums', albumId, summary),
  );

  if (eventOptions !== null && newValue !== oldValue && tracks.length > 0) {
    const {
      timestamp,
      undated = false,
      cause = findScoreCause(transaction.baseTables, album, tracks),
    } = eventOptions;
    transaction.insertRow('timelineEvents', {
      entity: 'album',
      entityId: albumId,
      kind: getRatingEventKind(oldValue),
      oldValue,
      newValue,
      cause,
      at: timestamp,
      undated,
    });
  }
}
