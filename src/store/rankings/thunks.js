import {
  replayAlbumRanking,
  replayTrackRanking,
} from '../../lib/history/pastRankings';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { waitForHydration } from '../storage/thunks';
import { getRankedTracks } from './selectors';

/** Sorts the rated tracks in time slices, so that `selectRanking` only has to follow changes. */
export const loadTrackRanking = () => async (dispatch, getState) => {
  await dispatch(waitForHydration());
  await runInSlices(getRankedTracks.load(getState().tables.tracks));
};

/** Resolves to the ranking of `entity` as it stood at `time`, under today's weights. */
export const replayRanking =
  ({ entity, time }, onProgress) =>
  async (dispatch, getState) => {
    await dispatch(waitForHydration());
    const state = getState();
    assertUnlocked(state);
    return runInSlices(
      entity === 'album'
        ? replayAlbumRanking(state.tables, time)
        : replayTrackRanking(
            state.tables,
            time,
            await runInSlices(getRankedTracks.load(state.tables.tracks)),
          ),
      onProgress,
    );
  };
