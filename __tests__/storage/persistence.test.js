import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { createEmptyTables } from '../../src/lib/tables/schema';
import { createAppStore } from '../../src/store/createAppStore';
import { selectTrack } from '../../src/store/library/entitySelectors';
import { selectAlbumList } from '../../src/store/library/listSelectors';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import {
  selectHasWriteError,
  selectReadErrorCode,
} from '../../src/store/storage/storageSlice';
import {
  purgeStorage,
  replaceTables,
  waitForHydration,
} from '../../src/store/storage/thunks';
import {
  createTestServices,
  createTestStore,
  openStore,
} from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { mockWarnings } from '../support/warnings';

mockWarnings();

const records = generateSourceRecords({ trackCount: 200, seed: 1 });
const storedRecords = records.slice(0, 130);

/** Returns the key-value entries of a scanned library with one rating. */
async function createStoredEntries() {
  const entries = new Map();
  const { store } = await createTestStore({
    records: storedRecords,
    keyValueStorage: createFakeKeyValueStorage(entries),
  });
  await store.dispatch(rateTrack({ trackId: 3, rating: 6 }));
  return entries;
}

const createServices = entries =>
  createTestServices({
    records,
    keyValueStorage: createFakeKeyValueStorage(entries),
  });

const readStoredTables = async entries =>
  (await openStore(createServices(new Map(entries)))).getState().tables;

/** Makes every `set` and `delete` throw after the first `allowedCount`. */
const injectWriteFailures = (keyValueStorage, allowedCount) =>
  injectFailures(
    [
      [keyValueStorage, 'set'],
      [keyValueStorage, 'delete'],
    ],
    writeIndex => writeIndex >= allowedCount,
  );

describe.each([
  ['a rating', () => rateTrack({ trackId: 70, rating: 7.5 })],
  ['a scan', scanLibrary],
])('failing each write of %s in turn', (_name, createAction) => {
  it('reopens as the old or the new state, and the next change saves everything', async () => {
    const initialEntries = await createStoredEntries();
    const outcomes = new Set();

    for (let allowedCount = 0, hasFailed = true; hasFailed; allowedCount++) {
      const entries = new Map(initialEntries);
      const services = createServices(entries);
      const store = await openStore(services);
      const oldTables = store.getState().tables;
      const failures = injectWriteFailures(
        services.keyValueStorage,
        allowedCount,
      );

      await store.dispatch(createAction());
      const hasWriteError = selectHasWriteError(store.getState());
      expect(store.getState().tables).not.toBe(oldTables);
      expect(await readStoredTables(entries)).toEqual(
        hasWriteError ? oldTables : store.getState().tables,
      );

      failures.restoreMethods();
      await store.dispatch(rateTrack({ trackId: 1, rating: 2 }));
      expect(selectHasWriteError(store.getState())).toBe(false);
      expect(await readStoredTables(entries)).toEqual(store.getState().tables);
      outcomes.add(hasWriteError);
      hasFailed = failures.hasFailed();
    }
    expect(outcomes).toEqual(new Set([true, false]));
  });
});

it('opens empty when the first commit of an install was interrupted', async () => {
  const entries = new Map();
  const services = createServices(entries);
  injectWriteFailures(services.keyValueStorage, 2);
  await (await openStore(services)).dispatch(scanLibrary());

  expect(await readStoredTables(entries)).toEqual(createEmptyTables());
});

it('lists albums before hydration, and applies an early rating after it', async () => {
  const store = createAppStore(createServices(await createStoredEntries()));
  expect(selectAlbumList(store.getState(), 'score')[0].computedScore).toBe(6);
  expect(selectTrack(store.getState(), 3)).toBeNull();

  await store.dispatch(rateTrack({ trackId: 4, rating: 8 }));

  expect([3, 4].map(id => selectTrack(store.getState(), id).rating)).toEqual([
    6, 8,
  ]);
});

it('keeps unloaded tables when a preference is saved before hydration', async () => {
  const entries = await createStoredEntries();
  const expectedTables = await readStoredTables(entries);

  createAppStore(createServices(entries)).dispatch(
    preferencesChanged({ appearance: 'dark' }),
  );

  expect(await readStoredTables(entries)).toEqual(expectedTables);
});

const findKey = (entries, prefix) =>
  Array.from(entries.keys()).find(key => key.startsWith(prefix));

describe.each([
  ['a missing manifest', 'corrupt', entries => entries.delete('manifest')],
  [
    'a corrupt manifest',
    'corrupt',
    entries => entries.set('manifest', '{"version":1}'),
  ],
  [
    'a newer version',
    'newer-version',
    entries => entries.set('manifest', '{"version":2}'),
  ],
  [
    'a missing album page',
    'corrupt',
    entries => entries.delete(findKey(entries, 'albums/')),
  ],
  [
    'a truncated track page',
    'corrupt',
    entries => entries.set(findKey(entries, 'tracks/'), '[{"id'),
  ],
])('stored data with %s', (_name, expectedCode, corruptEntries) => {
  async function openCorruptedStore() {
    const entries = await createStoredEntries();
    corruptEntries(entries);
    const corruptedEntries = new Map(entries);
    const store = createAppStore(createServices(entries));
    await expect(store.dispatch(waitForHydration())).rejects.toThrow(
      'can’t be read',
    );
    return { store, entries, corruptedEntries };
  }

  it('is reported and never overwritten', async () => {
    const { store, entries, corruptedEntries } = await openCorruptedStore();

    await expect(store.dispatch(scanLibrary())).rejects.toThrow();
    store.dispatch(preferencesChanged({ appearance: 'dark' }));

    expect(selectReadErrorCode(store.getState())).toBe(expectedCode);
    expect(entries).toEqual(corruptedEntries);
  });

  it('is quarantined by a restore until storage is purged', async () => {
    const { store, entries, corruptedEntries } = await openCorruptedStore();
    const eventPage = corruptedEntries.get(
      findKey(corruptedEntries, 'timelineEvents/'),
    );

    await store.dispatch(replaceTables({ tables: createEmptyTables() }));
    expect(await readStoredTables(entries)).toEqual(createEmptyTables());
    expect(Array.from(entries.values())).toContain(eventPage);

    store.dispatch(purgeStorage());
    expect(Array.from(entries.values())).not.toContain(eventPage);
  });
});
