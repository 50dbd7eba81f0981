import { computePastRanking } from '../../lib/history/pastRankings';
import { runInSlices } from '../../utils/tasks';
import { selectHistoryReader } from '../history/selectors';
import { assertUnlocked } from '../lock/guards';
import { waitForHydration } from '../storage/thunks';
import { getRankedAlbums, getRankedTracks } from './selectors';

/** Sorts the rated tracks in time slices, so that `selectRanking` only has to follow changes. */
export const loadTrackRanking = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  await runInSlices(getRankedTracks.load(getState().tables.tracks));
};

/** Resolves to the ranking of `entity` as it stood at `time`, under today's weights. */
export const replayRanking =
  ({ entity, time }, onProgress) =>
  async (dispatch, getState, { clock }) => {
    await dispatch(waitForHydration());
    const state = getState();
    assertUnlocked(state);
    const rankedRows = await runInSlices(
      entity === 'album'
        ? getRankedAlbums.load(state.tables.albums)
        : getRankedTracks.load(state.tables.tracks),
    );
    const reader = selectHistoryReader(state, clock.getTime());
    return runInSlices(
      computePastRanking(reader, entity, time, rankedRows),
      onProgress,
    );
  };
