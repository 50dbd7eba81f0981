import { clampNumber } from '../../utils/numbers';
import { selectTrack } from '../library/entitySelectors';
import {
  selectAdjacentIndex,
  selectIsTrackPlayable,
  selectPlayableSourceId,
  selectQueueTrackIds,
  selectStopsAtTrackEnd,
} from './selectors';

// Enough for gapless playback across very short tracks.
const UPCOMING_ITEM_COUNT = 2;

const PREVIEW_DURATION_SEC = 15;
// Skips the intro.
const PREVIEW_START_FRACTION = 1 / 3;

function selectQueueItem(state, trackId) {
  const track = selectTrack(state, trackId);
  return {
    sourceId: selectPlayableSourceId(state, trackId),
    title: track.title,
    artist: track.artistName,
    album: track.albumTitle,
    artworkUri: track.artworkUri,
    duration: track.durationSec,
  };
}

function selectPreviewTarget(state, { trackId, playId }) {
  const item = selectQueueItem(state, trackId);
  const startSec = clampNumber(
    Math.floor(item.duration * PREVIEW_START_FRACTION),
    0,
    item.duration - PREVIEW_DURATION_SEC,
  );
  const range = { startSec, endSec: startSec + PREVIEW_DURATION_SEC };
  return { playId, isPlaying: true, items: [item], range };
}

/** What the track player should hold, as `createReconciler` describes it. */
export function selectPlayerTarget(state) {
  const { trackId, status, playId, preview } = state.playback;
  if (preview !== null && selectIsTrackPlayable(state, preview.trackId)) {
    return selectPreviewTarget(state, preview);
  }
  const isPlaying = status === 'playing';
  if (
    !(isPlaying || status === 'paused') ||
    !selectIsTrackPlayable(state, trackId)
  ) {
    return null;
  }
  const upcomingCount = selectStopsAtTrackEnd(state) ? 0 : UPCOMING_ITEM_COUNT;
  const items = [selectQueueItem(state, trackId)];
  let index = selectAdjacentIndex(state, 1);
  while (index !== null && items.length <= upcomingCount) {
    items.push(selectQueueItem(state, selectQueueTrackIds(state)[index]));
    index = selectAdjacentIndex(state, 1, index);
  }
  return { playId, isPlaying, items };
}
