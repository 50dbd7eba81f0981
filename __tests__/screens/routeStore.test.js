import { createRouteStore } from '../../src/navigation/createRouteStore';
import {
  createPlaylist,
  deletePlaylist,
} from '../../src/store/playlists/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore } from '../support/createTestStore';
import { createAlbumRecords, findTrack } from '../support/library';

it('notifies a covered route of a deleted row, but not of a rating', async () => {
  const { store } = await createTestStore({ records: createAlbumRecords() });
  const navigation = {
    isFocused: () => false,
    getParent: jest.fn(),
    addListener: jest.fn(),
  };
  const listener = jest.fn();
  createRouteStore(store, { navigation }).subscribe(listener);

  const playlistId = await store.dispatch(createPlaylist('Night train'));
  await store.dispatch(
    rateTrack({ trackId: findTrack(store, 'Hallway').id, rating: 7 }),
  );
  expect(listener).not.toHaveBeenCalled();

  await store.dispatch(deletePlaylist(playlistId));
  expect(listener).toHaveBeenCalledTimes(1);
});
