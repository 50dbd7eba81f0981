// Tasks that return the ids of the likeliest replacements for missing music, best first.
import { forEachInBatches } from '../../utils/tasks';
import { isAlbumMissing } from '../library/albumStatus';
import {
  getAlbumArtist,
  getAlbumTracks,
  getTrackAlbum,
  getTrackArtist,
  resolveAlbum,
} from '../library/overrides';
import { getRow, getRows } from '../tables/table';
import { getPosition } from '../tags/numbers';
import { areOtherVersions } from '../tags/titles';
import { createTitleScorer, scoreDurations } from './similarity';

const MAX_CANDIDATE_COUNT = 8;
const MIN_CANDIDATE_SCORE = 2;

function* rankRows(rows, scoreRow) {
  const candidates = [];
  yield* forEachInBatches(rows, row => {
    const score = scoreRow(row);
    if (score >= MIN_CANDIDATE_SCORE) {
      candidates.push({ id: row.id, score });
    }
  });
  // A new rip has a higher id than the rest of the library.
  return candidates
    .sort((left, right) => right.score - left.score || right.id - left.id)
    .filter(
      ({ score }, index) =>
        index < MAX_CANDIDATE_COUNT && score > candidates[0].score / 2,
    )
    .map(({ id }) => id);
}

export function rankAlbumCandidates(tables, albumId) {
  const album = resolveAlbum(tables, albumId);
  const artist = getAlbumArtist(tables, album);
  const scoreTitle = createTitleScorer(album);
  const missingTracksByPosition = new Map(
    getAlbumTracks(tables, album)
      .filter(track => track.missing)
      .map(track => [getPosition(track), track]),
  );

  function scoreTracks(candidate) {
    const scoreSum = getAlbumTracks(tables, candidate).reduce((sum, track) => {
      const missingTrack =
        !track.missing && missingTracksByPosition.get(getPosition(track));
      return missingTrack ? sum + scoreDurations(missingTrack, track) : sum;
    }, 0);
    // One or two durations can match by chance.
    return Math.min(1, scoreSum / Math.max(4, album.missingTrackCount));
  }

  return rankRows(
    getRows(tables.albums, candidate => !isAlbumMissing(candidate)),
    candidate =>
      2.5 * scoreTitle(candidate) +
      3.5 * scoreTracks(candidate) +
      1.25 * (getAlbumArtist(tables, candidate) === artist),
  );
}

export function* rankTrackCandidates(tables, trackId) {
  const track = getRow(tables.tracks, trackId);
  const artist = getTrackArtist(tables, track);
  const scoreTitle = createTitleScorer(track);
  const likelyAlbumIds = yield* rankAlbumCandidates(
    tables,
    getTrackAlbum(tables, track).id,
  );

  return yield* rankRows(
    getRows(tables.tracks, candidate => !candidate.missing),
    candidate => {
      // In a large library many titles share a word, so a partial match counts little.
      const score =
        3 * scoreTitle(candidate) ** 3 +
        1.25 * scoreDurations(track, candidate);
      return score < 0.5 || areOtherVersions(track.sortKey, candidate.sortKey)
        ? 0
        : score +
            0.5 * (getPosition(candidate) === getPosition(track)) +
            0.75 * (getTrackArtist(tables, candidate) === artist) +
            1.75 * likelyAlbumIds.includes(getTrackAlbum(tables, candidate).id);
    },
  );
}
