import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { applyOverride } from '../../src/lib/library/ratings';
import { createAppStore } from '../../src/store/createAppStore';
import { selectIsLockEnabled } from '../../src/store/lock/lockSlice';
import { setPin, unlockWithPin } from '../../src/store/lock/thunks';
import {
  loadProtectedCounts,
  wipeProtectedData,
} from '../../src/store/lock/wipe';
import { createTestStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import {
  createAlbumRecords,
  findAlbum,
  findArtist,
  findTrack,
  getTableRows,
} from '../support/library';
import {
  deleteManifests,
  getReplicaMethods,
  injectSaveFailures,
  readStoredText,
} from '../support/storage';
import { runTransaction } from '../support/writes';
import {
  createLockedStore,
  isLocked,
  NOTE_TEXT,
  PIN,
  restartApp,
  WRONG_PIN,
} from './support/lockedStore';

const SNAPSHOT_NAME = 'undo.json';

const records = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Afterglaze',
    tracks: ['Slip', 'Bisque'],
  }),
];

const writeRows = (store, applyChanges) =>
  store.dispatch(runTransaction(applyChanges));

function applyEdits(store, transaction) {
  const { insertRow, updateRow } = transaction;
  const albumId = findAlbum(store, 'Tin Orchard').id;
  const artistId = insertRow('artists', { name: 'Typed artist' }).id;
  const overrideAlbumId = insertRow('albums', {
    artistId,
    title: 'Typed album',
  }).id;
  updateRow('tracks', findTrack(store, 'Hallway').id, {
    overrideAlbumId,
    overrideTitle: 'Typed title',
  });
  updateRow('tracks', findTrack(store, 'Glass Road').id, { kind: 'interlude' });
  updateRow('artists', findArtist(store, 'Mara Venn').id, {
    overrideName: 'Typed name',
  });
  updateRow('albums', findAlbum(store, 'Afterglaze').id, {
    joinedAlbumId: albumId,
  });
  applyOverride(transaction, { albumId, manualScore: 0, timestamp: 1 });
}

async function createSignedInStore() {
  const cloud = { sessionStorage: createFakeKeyValueStorage() };
  const app = await createLockedStore({ cloud });
  cloud.sessionStorage.set('firebase:authUser', '{}');
  await app.services.fileSystem.writePrivateFile(SNAPSHOT_NAME, [NOTE_TEXT]);
  return app;
}

async function expectErased(services) {
  expect(readStoredText(services)).not.toContain(NOTE_TEXT);
  expect(services.cloud.sessionStorage.getAllKeys()).toEqual([]);
  expect(await services.fileSystem.listPrivateFiles()).toEqual([]);
  expect(await services.secureStorage.getItem('pin')).toBeNull();
}

/** Makes each write throw for which `shouldFail(writeIndex)` is true. */
const injectWriteFailures = (services, shouldFail) =>
  injectFailures(
    [
      ...getReplicaMethods(services, 'set', 'delete', 'trim'),
      [services.cloud.sessionStorage, 'delete'],
      [services.fileSystem, 'deleteAllPrivateFiles'],
      [services.secureStorage, 'removeItem'],
    ],
    shouldFail,
  );

it('counts the protected data, and returns the library to its scanned state', async () => {
  const { store: expectedStore } = await createTestStore({ records });
  const { store, services } = await createLockedStore({ records });
  await writeRows(store, transaction => applyEdits(store, transaction));
  expect(await store.dispatch(loadProtectedCounts())).toEqual({
    noteCount: 1,
    ratingCount: 1,
    overrideCount: 1,
    manualAlbumCount: 0,
    timelineEventCount: 4,
    metadataEditCount: 4,
  });

  await store.dispatch(wipeProtectedData());

  const restartedStore = await restartApp(services);
  Object.keys(store.getState().tables).forEach(tableName =>
    expect(getTableRows(restartedStore, tableName)).toEqual(
      getTableRows(expectedStore, tableName),
    ),
  );
  expect(selectIsLockEnabled(restartedStore.getState())).toBe(false);
  expect(readStoredText(services)).not.toMatch(/typed/i);
});

it('keeps plays and playlists', async () => {
  const { store } = await createLockedStore();
  const trackId = findTrack(store, 'First Frost').id;
  await writeRows(store, ({ insertRow, updateRow }) => {
    const playlistId = insertRow('playlists', { name: 'Night drive' }).id;
    insertRow('playlistItems', { playlistId, trackId });
    insertRow('playEvents', { trackId, completed: true });
    updateRow('tracks', trackId, { playCount: 1 });
  });

  await store.dispatch(wipeProtectedData());

  expect(findTrack(store, 'First Frost')).toMatchObject({
    id: trackId,
    playCount: 1,
    rating: null,
  });
  expect(getTableRows(store, 'playlists')).toMatchObject([
    { name: 'Night drive' },
  ]);
  expect(getTableRows(store, 'playlistItems')).toMatchObject([{ trackId }]);
  expect(getTableRows(store, 'playEvents')).toMatchObject([{ trackId }]);
});

it('signs out, deletes snapshots and the keychain entry, and trims storage', async () => {
  const { store, services } = await createSignedInStore();
  const trimSpies = services.replicaStorages.map(storage =>
    jest.spyOn(storage, 'trim'),
  );

  await store.dispatch(wipeProtectedData());

  await expectErased(services);
  trimSpies.forEach(spy => expect(spy).toHaveBeenCalled());
});

it('erases unreadable data without keeping a quarantined copy', async () => {
  const { services } = await createSignedInStore();
  deleteManifests(services);

  await createAppStore(services).dispatch(wipeProtectedData());

  await expectErased(services);
});

it.each([
  ['a failure of', (writeIndex, failureIndex) => writeIndex === failureIndex],
  ['a crash at', (writeIndex, failureIndex) => writeIndex >= failureIndex],
])(
  'leaves the data either locked or erased after %s any write',
  async (_name, shouldFail) => {
    const lockStates = new Set();
    for (let failureIndex = 0, hasFailed = true; hasFailed; failureIndex++) {
      const { store, services } = await createSignedInStore();
      const failures = injectWriteFailures(services, writeIndex =>
        shouldFail(writeIndex, failureIndex),
      );
      await store.dispatch(wipeProtectedData()).catch(() => {});
      hasFailed = failures.hasFailed();
      failures.restoreMethods();

      const restartedStore = await restartApp(services);
      lockStates.add(isLocked(restartedStore));
      if (isLocked(restartedStore)) {
        expect(await restartedStore.dispatch(unlockWithPin(PIN))).toBe(true);
        expect(getTableRows(restartedStore, 'notes')).toHaveLength(1);
      } else {
        await expectErased(services);
      }
    }
    expect(lockStates).toEqual(new Set([true, false]));
  },
);

it('rejects a new PIN while storage still holds the data of a wipe', async () => {
  const { store, services } = await createLockedStore();
  const failures = injectSaveFailures(services);

  await expect(store.dispatch(wipeProtectedData())).rejects.toThrow(
    'isn’t finished',
  );
  await expect(store.dispatch(setPin(WRONG_PIN))).rejects.toThrow(
    'Free up some space',
  );

  failures.restoreMethods();
  const restartedStore = await restartApp(services);
  expect(await restartedStore.dispatch(unlockWithPin(WRONG_PIN))).toBe(false);
  expect(isLocked(restartedStore)).toBe(true);
});
