import { rethrowWithMessage } from '../../lib/errors';
import { computePastRanking } from '../../lib/history/pastRankings';
import { runInSlices } from '../../utils/tasks';
import { createAlbumList } from '../albumLists/thunks';
import { selectHistoryReader } from '../history/selectors';
import { loadYear } from '../history/thunks';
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

/** Takes the argument of `loadYear`. Resolves to the Set of its first listens and discoveries. */
export const loadFirstHeardIds = request => async dispatch => {
  const { lists } = await dispatch(loadYear(request));
  return new Set(
    [...lists.firstListens, ...lists.discoveries].map(item => item.id),
  );
};

/** Resolves to the id of a numbered list of the album `rows`. */
export const saveRankingAsList =
  ({ name, rows }) =>
  async (dispatch, getState) => {
    assertUnlocked(getState());
    const albumIds = rows.map(row => row.id);
    return dispatch(
      createAlbumList({ name, albumIds, numbered: true, fromRanking: true }),
    );
  };

/** Takes the argument of `sharing.shareImage`. */
export const shareImage =
  image =>
  async (_dispatch, getState, { sharing }) => {
    assertUnlocked(getState());
    await sharing
      .shareImage(image)
      .catch(
        rethrowWithMessage(
          'The image couldn’t be shared. Try again, or choose fewer albums.',
        ),
      );
  };
