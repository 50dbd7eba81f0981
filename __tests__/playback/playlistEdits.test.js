import { selectTrack } from '../../src/store/library/entitySelectors';
import {
  selectQueueName,
  selectQueueTrackIds,
} from '../../src/store/playback/selectors';
import { playPlaylist } from '../../src/store/playback/thunks';
import {
  addPlaylistTracks,
  createPlaylist,
  deletePlaylist,
  movePlaylistItem,
  removePlaylistItems,
  renamePlaylist,
} from '../../src/store/playlists/thunks';
import { findTrack } from '../support/library';
import { relaunchPlayback, setUpPlayback } from '../support/playback';

const TITLES = ['Slip', 'Hallway', 'Bisque', 'Glass Road'];

let player;
let playlistId;
let itemIds;

function getQueueTitles() {
  const state = player.store.getState();
  return selectQueueTrackIds(state).map(id => selectTrack(state, id).title);
}

beforeEach(async () => {
  player = await setUpPlayback();
  const { store } = player;
  const trackIds = TITLES.map(title => findTrack(store, title).id);
  playlistId = await store.dispatch(createPlaylist('Mix'));
  itemIds = await store.dispatch(addPlaylistTracks({ playlistId, trackIds }));
  await player.dispatch(
    playPlaylist({ playlistId, name: 'Mix', trackIds, startIndex: 1 }),
  );
  await player.advanceTime(20);
});

it('follows a rename, a removal and a move without interrupting the track', async () => {
  await player.dispatch(renamePlaylist({ playlistId, name: 'Night' }));
  await player.dispatch(removePlaylistItems([itemIds[2]]));
  await player.dispatch(movePlaylistItem({ itemId: itemIds[1], toIndex: 0 }));

  expect(selectQueueName(player.store.getState())).toBe('Night');
  expect(getQueueTitles()).toEqual(['Hallway', 'Slip', 'Glass Road']);
  expect(player.trackPlayer.getSnapshot().position).toBe(20);
  await player.finishTrack();
  player.expectPlayback('Slip', 'playing');
});

it('finishes a removed current track, also after a relaunch, and then drops it', async () => {
  await player.dispatch(removePlaylistItems([itemIds[1]]));
  player.expectPlayback('Hallway', 'playing');

  player = await relaunchPlayback(player);
  await player.emitEvent('RemotePlay');
  await player.finishTrack();

  player.expectPlayback('Bisque', 'playing');
  expect(getQueueTitles()).toEqual(['Slip', 'Bisque', 'Glass Road']);
});

it('keeps the queue of a deleted playlist', async () => {
  await player.dispatch(deletePlaylist(playlistId));

  expect(getQueueTitles()).toEqual(TITLES);
});
