import {
  replayAlbumRanking,
  replayTrackRanking,
} from '../../lib/history/pastRankings';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { waitForHydration } from '../storage/thunks';
import { selectTrackRanking } from './selectors';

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
        : replayTrackRanking(state.tables, time, selectTrackRanking(state)),
      onProgress,
    );
  };
