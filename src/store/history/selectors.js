// One album's or track's own history is not protected by the lock.
// `currentTime` is any time today, usually `useCurrentTime('day')`.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  computeBaseline,
  getScorePoints,
} from '../../lib/history/albumHistory';
import { createHistoryIndex } from '../../lib/history/createHistoryIndex';
import { compareListen } from '../../lib/history/listenComparison';
import { countPlayThroughs } from '../../lib/library/countPlayThroughs';
import { resolveAlbum } from '../../lib/library/overrides';
import { forEachRow, getRow } from '../../lib/tables/table';
import { memoizeByIdentity } from '../../utils/collections';
import { selectAlbumTracks } from '../library/entitySelectors';
import { selectLoggedPlayCount } from '../library/filterSelectors';
import { selectListen } from '../ratings/listenSelectors';
import { selectIsHydrated } from '../storage/storageSlice';

export const createHistoryReader = createHistoryIndex();

// A thunk passes another time of day than the screens, and must not evict their reader.
const getReaderCache = memoizeByIdentity(tables =>
  lruMemoize(currentTime => createHistoryReader(tables, currentTime), {
    maxSize: 4,
  }),
);

/** The reader of `createHistoryIndex`. It needs every table to be loaded. */
export const selectHistoryReader = (state, currentTime) =>
  getReaderCache(state.tables)(currentTime);

/** The result of `replayAlbum`, or null for an unknown album and until the tables are loaded. */
export function selectAlbumHistory(state, albumId, currentTime) {
  const album = resolveAlbum(state.tables, albumId);
  return album !== null && selectIsHydrated(state)
    ? selectHistoryReader(state, currentTime).getHistory(album)
    : null;
}

/** Returns a selector with the parameters and the null result of `selectAlbumHistory`. */
const createHistorySelector = readHistory =>
  createSelector(
    [selectAlbumHistory],
    history => history && readHistory(history),
  );

/** The album's listens, oldest first. */
export const selectAlbumPlays = createHistorySelector(
  history => history.albumPlays,
);

/** The end of the latest listen in which anything was heard, or null. */
export const selectLastHeardTime = createHistorySelector(
  history =>
    history.albumPlays.findLast(
      ({ finishedTrackCount, isLogged }) => finishedTrackCount > 0 || isLogged,
    )?.endTime ?? null,
);

/**
 * The result of `compareListen` for the album's latest listen, or null without one.
 * Ratings given before playback started count as earlier ones, and a fresh listen
 * spans any pause.
 */
export const selectLastAlbumPlayChanges = createSelector(
  [selectAlbumHistory, selectListen],
  (history, listen) => {
    const albumPlay = history?.albumPlays.at(-1);
    return albumPlay === undefined
      ? null
      : compareListen(history, {
          startTime: listen?.isFresh ? -Infinity : albumPlay.startTime,
          startEventId: listen?.startEventId ?? 0,
        });
  },
);

/** The chart's `points`, and the `baseline` that the trend compares today's score with. */
export const selectScoreHistory = createHistorySelector(history => ({
  points: getScorePoints(history),
  baseline: computeBaseline(history, -Infinity, Infinity),
}));

/** `(state, trackId, currentTime)` to the result of `replayValue`, or null like `selectAlbumHistory`. */
export const selectTrackHistory = createSelector(
  [
    (state, _trackId, currentTime) =>
      selectIsHydrated(state) ? selectHistoryReader(state, currentTime) : null,
    (state, trackId) => getRow(state.tables.tracks, trackId),
  ],
  (reader, track) => reader && track && reader.replayTrack(track),
);

/** The time of the earliest event, or Infinity without one. */
export const selectEarliestEventTime = createSelector(
  [state => state.tables.timelineEvents],
  events => {
    let earliestTime = Infinity;
    forEachRow(events, ({ at: timestamp }) => {
      earliestTime = timestamp < earliestTime ? timestamp : earliestTime;
    });
    return earliestTime;
  },
);

/** The count by which Library's "Most played" orders the album. */
export const selectPlayThroughCount = (state, albumId) =>
  countPlayThroughs(selectAlbumTracks(state, albumId) ?? []) +
  selectLoggedPlayCount(state, resolveAlbum(state.tables, albumId)?.id);
