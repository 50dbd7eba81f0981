import { loadCreditIndex } from '../../lib/library/appearances';
import { loadTimelineBounds } from '../../lib/timeline/createTimelineReader';
import { runInSlices } from '../../utils/tasks';
import { createHistoryReader, selectHistoryReader } from '../history/selectors';
import { selectTrackHasNote } from '../notes/selectors';
import { loadSmartPlaylistIndexes } from '../playlists/selectors';
import { getRankedAlbums } from '../rankings/selectors';
import { selectIsHydrated } from '../storage/storageSlice';
import { loadListIndexes } from './listSelectors';

function* loadIndexes(state, currentTime) {
  yield* loadListIndexes(state);
  yield;
  selectTrackHasNote(state, 0);
  yield* getRankedAlbums.load(state.tables.albums);
  yield* loadSmartPlaylistIndexes(state.tables);
  yield* createHistoryReader.load(state.tables);
  const historyReader = selectHistoryReader(state, currentTime);
  yield* historyReader.loadIndexes();
  yield* loadTimelineBounds(historyReader.tables.timelineEvents);
  yield* loadCreditIndex(state.tables);
}

/** Builds, in time slices, the indexes that would otherwise delay the first use of a screen. */
export const preloadIndexes =
  () =>
  async (_dispatch, getState, { clock, hydration }) => {
    await hydration;
    if (selectIsHydrated(getState())) {
      await runInSlices(loadIndexes(getState(), clock.getTime()));
    }
  };
