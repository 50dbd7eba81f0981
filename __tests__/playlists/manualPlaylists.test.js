import fc from 'fast-check';
import { MAX_NAME_LENGTH } from '../../src/lib/limits';
import {
  selectPlaylist,
  selectPlaylistItems,
  selectPlaylists,
  selectPlaylistSummary,
} from '../../src/store/playlists/selectors';
import {
  addPlaylistTracks,
  createPlaylist,
  deletePlaylist,
  movePlaylistItem,
  removePlaylistItems,
  renamePlaylist,
  restorePlaylist,
  restorePlaylistItems,
} from '../../src/store/playlists/thunks';
import { createTestStore, openStore } from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';

/** A playlist of every track of `albumCount` two-track albums. */
async function setUpPlaylist(albumCount = 3) {
  const { store, services } = await createTestStore({
    records: Array.from({ length: albumCount }, (_item, index) =>
      createAlbumRecords({
        album: `Album ${index}`,
        tracks: [`Opener ${index}`, `Closer ${index}`],
      }),
    ).flat(),
  });
  const trackIds = getTableRows(store, 'tracks').map(track => track.id);
  const playlistId = await store.dispatch(createPlaylist('Night train'));
  await store.dispatch(addPlaylistTracks({ playlistId, trackIds }));
  const getItems = () => selectPlaylistItems(store.getState(), playlistId);
  return {
    store,
    services,
    playlistId,
    trackIds,
    getItems,
    getTrackIds: () => getItems().map(item => item.trackId),
    moveItem: (fromIndex, toIndex) =>
      store.dispatch(
        movePlaylistItem({ itemId: getItems()[fromIndex].id, toIndex }),
      ),
  };
}

const getNames = store =>
  selectPlaylists(store.getState()).map(playlist => playlist.name);

it('trims names and lists playlists from A to Z', async () => {
  const { store, playlistId } = await setUpPlaylist();
  await store.dispatch(createPlaylist('  Été '));
  expect(getNames(store)).toEqual(['Été', 'Night train']);
  await store.dispatch(renamePlaylist({ playlistId, name: 'dawn' }));
  expect(getNames(store)).toEqual(['dawn', 'Été']);
});

it.each([
  ['can’t be empty', ' '],
  ['at most 300 characters', 'x'.repeat(MAX_NAME_LENGTH + 1)],
])('refuses a name with "%s"', async (expectedMessage, name) => {
  const { store, playlistId } = await setUpPlaylist();
  await expect(store.dispatch(createPlaylist(name))).rejects.toThrow(
    expectedMessage,
  );
  await expect(
    store.dispatch(renamePlaylist({ playlistId, name })),
  ).rejects.toThrow(expectedMessage);
  expect(getNames(store)).toEqual(['Night train']);
});

it('summarises the count, the length and the first four albums', async () => {
  const { store, playlistId } = await setUpPlaylist(5);
  const state = store.getState();
  expect(
    selectPlaylistSummary(state, selectPlaylist(state, playlistId)),
  ).toEqual({
    trackCount: 10,
    durationSec: 5 * (180 + 187),
    albumIds: getTableRows(store, 'albums')
      .slice(0, 4)
      .map(album => album.id),
  });
});

it('appends only absent tracks, and Undo removes only those', async () => {
  const { store, playlistId, trackIds, getItems, getTrackIds } =
    await setUpPlaylist();
  const [firstTrackId, ...otherTrackIds] = trackIds;
  await store.dispatch(removePlaylistItems([getItems()[0].id]));

  const itemIds = await store.dispatch(
    addPlaylistTracks({ playlistId, trackIds }),
  );
  expect(getTrackIds()).toEqual([...otherTrackIds, firstTrackId]);
  await store.dispatch(removePlaylistItems(itemIds));
  expect(getTrackIds()).toEqual(otherTrackIds);
});

it('deletes a playlist with its items, and Undo restores their order', async () => {
  const { store, playlistId, getItems, moveItem } = await setUpPlaylist();
  await moveItem(4, 1);
  const expectedItems = getItems();

  const deletedRows = await store.dispatch(deletePlaylist(playlistId));
  expect(getNames(store)).toEqual([]);
  expect(getTableRows(store, 'playlistItems')).toEqual([]);

  await store.dispatch(restorePlaylist(deletedRows));
  expect(getNames(store)).toEqual(['Night train']);
  expect(getItems()).toEqual(expectedItems);
});

it('writes one row for a move', async () => {
  const { getItems, moveItem } = await setUpPlaylist(50);
  const oldItems = new Set(getItems());
  await moveItem(99, 1);
  expect(getItems().filter(item => !oldItems.has(item))).toHaveLength(1);
});

it('respaces only nearby items when repeated moves use up a gap', async () => {
  const { getItems, moveItem } = await setUpPlaylist(50);
  const distantItem = getItems()[60];

  for (let moveCount = 0; moveCount < 20; moveCount++) {
    await moveItem(99, 1);
  }

  expect(getItems()[80]).toBe(distantItem);
});

it('keeps the order through any moves, undone removals and a restart', async () => {
  const index = fc.nat(5);
  // Repeating a move more than 16 times exhausts the gap between two positions.
  const move = fc.tuple(index, index, fc.constantFrom(1, 20));
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 1 }), async moves => {
      const {
        store,
        services,
        playlistId,
        trackIds,
        getItems,
        getTrackIds,
        moveItem,
      } = await setUpPlaylist();
      const expectedIds = [...trackIds];
      for (const [fromIndex, toIndex, repeatCount] of moves) {
        for (let count = 0; count < repeatCount; count++) {
          await moveItem(fromIndex, toIndex);
          expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));
          expect(getTrackIds()).toEqual(expectedIds);
        }
        const removedItems = await store.dispatch(
          removePlaylistItems([getItems()[fromIndex].id]),
        );
        expect(getTrackIds()).toEqual(expectedIds.toSpliced(fromIndex, 1));
        await store.dispatch(restorePlaylistItems(removedItems));
        expect(getTrackIds()).toEqual(expectedIds);
      }
      const reopenedStore = await openStore(services);
      expect(selectPlaylistItems(reopenedStore.getState(), playlistId)).toEqual(
        getItems(),
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});
