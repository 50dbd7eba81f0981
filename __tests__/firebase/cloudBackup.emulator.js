import { createDevCloud } from '../../dev/firebase/createDevCloud';
import {
  createAccount,
  deleteAccount,
  readCloudBackupInfo,
  signIn,
  signOut,
} from '../../src/store/account/thunks';
import {
  selectAccount,
  selectLastBackupAt,
} from '../../src/store/backup/backupSlice';
import { backUpToCloud } from '../../src/store/backup/backupThunks';
import { restoreFromCloud } from '../../src/store/backup/restoreThunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { deleteNote } from '../../src/store/notes/thunks';
import {
  getFailure,
  restoreSnapshot,
  restoreText,
  saveBackupText,
} from '../backup/support/operations';
import { createRatedApp, createUnratedApp } from '../support/apps';
import { openStore, START_TIME } from '../support/createTestStore';
import { getTables } from '../support/library';
import { rateByTitle } from '../support/writes';
import { createLogin } from './support/devices';
import { disconnectNetwork, mockNextResponse } from './support/interceptFetch';

const UNAVAILABLE_TITLE = 'Backup unavailable: signed out of cloud storage';

afterEach(() => jest.restoreAllMocks());

/** Returns the argument of `confirmOverwrite`, or undefined when it was not called. */
async function runBackup(store, isConfirmed = false) {
  const confirmOverwrite = jest.fn(async () => isConfirmed);
  await store.dispatch(backUpToCloud({ confirmOverwrite }));
  return confirmOverwrite.mock.lastCall?.[0];
}

const runRestore = store =>
  store.dispatch(restoreFromCloud({ confirmRestore: async () => true }));

async function createBackedUpApp() {
  const app = await createRatedApp({ cloud: createDevCloud() });
  const login = createLogin();
  await app.store.dispatch(createAccount(login));
  expect(await runBackup(app.store)).toBeUndefined();
  expect(selectLastBackupAt(app.store.getState())).toBe(START_TIME);
  return { ...app, login };
}

async function createSecondStore(login) {
  const { store } = await createUnratedApp({ cloud: createDevCloud() });
  await store.dispatch(signIn(login));
  return store;
}

const readRatingCount = async store =>
  (await store.dispatch(readCloudBackupInfo())).ratingCount;

describe('overwrite confirmation', () => {
  it('is skipped for the backup that this install wrote, also after a restart', async () => {
    const store = await openStore((await createBackedUpApp()).services);
    await rateByTitle(store, 'Hallway', 5);

    expect(await runBackup(store)).toBeUndefined();
    expect(await readRatingCount(store)).toBe(2);
  });

  it.each([
    ['ratingCount', store => rateByTitle(store, 'First Frost', null)],
    ['noteCount', store => store.dispatch(deleteNote(0))],
  ])('is required when %s would decrease', async (countName, removeData) => {
    const { store } = await createBackedUpApp();
    await removeData(store);

    for (const isConfirmed of [false, true]) {
      expect(await runBackup(store, isConfirmed)).toMatchObject({
        isKnown: true,
        info: { [countName]: 1 },
        counts: { [countName]: 0 },
      });
    }
    expect(await store.dispatch(readCloudBackupInfo())).toMatchObject({
      [countName]: 0,
    });
  });

  it('is required on a new phone until it restores, and then on the old one', async () => {
    const { store: oldStore, login } = await createBackedUpApp();
    const newStore = await createSecondStore(login);
    expect(await runBackup(newStore)).toMatchObject({ isKnown: false });

    await runRestore(newStore);

    expect(getTables(newStore)).toEqual(getTables(oldStore));
    expect(await runBackup(newStore)).toBeUndefined();
    expect(await runBackup(oldStore)).toMatchObject({ isKnown: false });
  });

  it.each([
    [
      'a file restore',
      async app => restoreText(app, await saveBackupText(app)),
    ],
    [
      'Undo restore',
      ({ store }) => runRestore(store).then(() => restoreSnapshot(store)),
    ],
    [
      'a wipe',
      async ({ store, login }) => {
        await store.dispatch(wipeProtectedData());
        await store.dispatch(signIn(login));
      },
    ],
  ])('is required after %s', async (_name, replaceData) => {
    const app = await createBackedUpApp();
    await replaceData(app);
    expect(await runBackup(app.store)).toMatchObject({ isKnown: false });
  });

  it('does not cover a backup that another phone uploads meanwhile', async () => {
    const { store: oldStore, login } = await createBackedUpApp();
    const newStore = await createSecondStore(login);
    const confirmOverwrite = () => runBackup(oldStore).then(() => true);

    await newStore.dispatch(backUpToCloud({ confirmOverwrite }));

    expect(getFailure(newStore).detail).toContain('Another phone');
    expect(await readRatingCount(newStore)).toBe(1);
  });
});

it.each([
  ['aren’t signed in', store => store.dispatch(signOut())],
  ['no connection', disconnectNetwork],
  ['refused the request', () => mockNextResponse(403, '')],
])('reports "%s" and changes nothing', async (expectedDetail, causeFailure) => {
  const { store, services } = await createBackedUpApp();
  const tables = getTables(store);
  services.clock.advanceTime(1000);

  for (const runOperation of [runBackup, runRestore]) {
    await causeFailure(store);
    await runOperation(store);
    expect(getFailure(store)).toMatchObject({
      title: UNAVAILABLE_TITLE,
      detail: expect.stringContaining(expectedDetail),
    });
  }
  expect(getTables(store)).toBe(tables);
  expect(selectLastBackupAt(store.getState())).toBe(START_TIME);
});

it('clears the last backup time when the account is deleted', async () => {
  const { store, login } = await createBackedUpApp();

  await store.dispatch(deleteAccount(login.password));

  expect(selectAccount(store.getState())).toBeNull();
  expect(selectLastBackupAt(store.getState())).toBeNull();
});
