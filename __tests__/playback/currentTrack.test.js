import { LOCKED } from '../../src/store/lock/guards';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import { playerMinimized } from '../../src/store/playback/playbackSlice';
import {
  selectEndedAlbumId,
  selectIsPlayerOpen,
  selectVisibleQueueTrackIds,
} from '../../src/store/playback/selectors';
import {
  jumpToIndex,
  playPlaylist,
  skipToNext,
  togglePlayback,
} from '../../src/store/playback/thunks';
import { openStore } from '../support/createTestStore';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import { setUpPlayback } from '../support/playback';
import { runTransaction } from '../support/writes';

let player;
let store;

beforeEach(async () => {
  player = await setUpPlayback();
  store = player.store;
});

const getTrackIds = titles => titles.map(title => findTrack(store, title).id);
const getTrackPositionSec = () => player.trackPlayer.getSnapshot().position;
const startPlaylist = (titles, startIndex) =>
  player.dispatch(
    playPlaylist({
      playlistId: 0,
      name: 'Mix',
      trackIds: getTrackIds(titles),
      startIndex,
    }),
  );

describe('choosing the current track', () => {
  const playInAlbum = () => player.startAlbum('Tin Orchard', 'Hallway');
  const playInPlaylist = () => startPlaylist(['Slip', 'Hallway'], 1);

  it.each([
    ['its album', playInAlbum, playInAlbum],
    ['its playlist', playInPlaylist, playInPlaylist],
    ['the track list', playInAlbum, () => player.dispatch(jumpToIndex(1))],
  ])(
    'in %s resumes it and opens the player',
    async (_name, startTrack, chooseTrack) => {
      await startTrack();
      await player.advanceTime(20);
      await chooseTrack();
      await player.dispatch(togglePlayback());
      await player.dispatch(playerMinimized());

      await chooseTrack();

      player.expectPlayback('Hallway', 'playing');
      expect(getTrackPositionSec()).toBe(20);
      expect(selectIsPlayerOpen(store.getState())).toBe(true);
      expect(getTableRows(store, 'playEvents')).toHaveLength(1);
    },
  );

  it('in another queue starts that queue', async () => {
    await playInPlaylist();
    await playInAlbum();
    await player.finishTrack();

    player.expectPlayback('Glass Road', 'playing');
  });

  it('after the queue has ended plays it again', async () => {
    await player.startAlbum('Tin Orchard', 'Glass Road');
    await player.finishTrack();

    await player.startAlbum('Tin Orchard', 'Glass Road');

    player.expectPlayback('Glass Road', 'playing');
  });
});

it('ends the album on Next from its last track, without a completed play', async () => {
  await player.startAlbum('Tin Orchard', 'Glass Road');

  await player.dispatch(skipToNext());

  player.expectPlayback('Glass Road', 'ended');
  expect(selectEndedAlbumId(store.getState())).toBe(
    findAlbum(store, 'Tin Orchard').id,
  );
  expect(findTrack(store, 'Glass Road').playCount).toBe(0);
});

it.each([
  [{ type: 'smart', rules: [], order: 'rating' }, true],
  [{ type: 'smart', rules: [], order: 'album' }, false],
  [{ type: 'manual' }, false],
])(
  'locks the queue of the deleted playlist %j: %s',
  async (fields, isProtected) => {
    const titles = ['Slip', 'Hallway'];
    await store.dispatch(
      runTransaction(({ insertRow }) => insertRow('playlists', fields)),
    );
    await startPlaylist(titles);
    await store.dispatch(
      runTransaction(({ deleteRow }) => deleteRow('playlists', 0)),
    );
    await store.dispatch(setPin('2468'));

    const { dispatch, getState } = await openStore(player.services);

    expect(selectVisibleQueueTrackIds(getState())).toEqual(
      isProtected ? LOCKED : getTrackIds(titles),
    );
    await dispatch(unlockWithPin('2468'));
    expect(selectVisibleQueueTrackIds(getState())).toEqual(getTrackIds(titles));
  },
);
