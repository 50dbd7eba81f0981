import { UserError } from '../../src/lib/errors';
import { MAX_TRACK_COUNT } from '../../src/lib/limits';
import { rateTrack } from '../../src/store/ratings/thunks';
import {
  selectAreSourceIdsUntrusted,
  selectScanError,
  selectScanProgress,
  selectSkippedCount,
} from '../../src/store/scan/scanSlice';
import { scanLibrary } from '../../src/store/scan/thunks';
import { openStore } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';
import { mockWarnings } from '../support/warnings';
import {
  createScanHarness,
  NO_CHANGES,
  updateRecords,
} from './support/scanHarness';

mockWarnings();

const RECORDS = createAlbumRecords();
const RETAGGED_RECORDS = updateRecords(RECORDS, { album: 'Zinc' });

/** Ends every time slice at once, and calls `callback` when progress reaches `threshold`. */
function interruptScan(store, threshold, callback) {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(() => {
      if (selectScanProgress(store.getState()) >= threshold) {
        unsubscribe();
        resolve(callback());
      }
    });
  });
}

afterEach(() => jest.restoreAllMocks());

it('counts added, missing, returned and skipped tracks', async () => {
  const { store, scanRecords } = await createScanHarness(RECORDS);
  await scanRecords(RECORDS.slice(1));
  const result = await scanRecords(async ({ onProgress }) => {
    onProgress({ completedCount: 0, totalCount: 8, skippedCount: 4 });
    return [RECORDS[0], ...createAlbumRecords({ album: 'Zinc' })];
  });
  expect(result).toEqual({
    addedCount: 3,
    missingCount: 2,
    returnedCount: 1,
    skippedCount: 4,
  });
  expect(selectSkippedCount(store.getState())).toBe(4);
});

it('reports increasing progress, then null', async () => {
  const { store, services, scanRecords } = await createScanHarness(RECORDS);
  const values = [];
  store.subscribe(() => values.push(selectScanProgress(store.getState())));
  services.mediaLibrary.setScanDelay(1);
  await scanRecords(RETAGGED_RECORDS);
  expect(values.pop()).toBeNull();
  expect(values[0]).toBe(0);
  expect(values.at(-1)).toBeLessThanOrEqual(1);
  expect(new Set(values).size).toBeGreaterThan(3);
  expect(values).toEqual([...values].sort((left, right) => left - right));
});

it('coalesces calls made during a scan into one later scan', async () => {
  const { services, scanRecords } = await createScanHarness([]);
  const scanSpy = jest.spyOn(services.mediaLibrary, 'scan');
  let laterScans;
  await scanRecords(async () => {
    laterScans = Promise.all([scanRecords(RECORDS), scanRecords(RECORDS)]);
    throw new Error('cursor closed');
  }).catch(() => {});
  expect(await laterScans).toMatchObject([
    { addedCount: 3 },
    { addedCount: 3 },
  ]);
  expect(scanSpy).toHaveBeenCalledTimes(2);
});

// The thresholds fall in reading, grouping, matching and writing.
describe.each([0.5, 0.6, 0.72, 0.85])('at progress %d', threshold => {
  it('keeps a rating given during the scan', async () => {
    const { store, getTracks, scanRecords, describeAlbums } =
      await createScanHarness(RECORDS);
    await Promise.all([
      interruptScan(store, threshold, () =>
        store.dispatch(rateTrack({ trackId: getTracks()[0].id, rating: 7.5 })),
      ),
      scanRecords(RETAGGED_RECORDS),
    ]);
    expect(describeAlbums()).toMatchObject([
      { title: 'Zinc', tracks: [{ rating: 7.5 }, {}, {}] },
    ]);
  });

  it('stops without writing when the tables are replaced', async () => {
    const { store, getTables, restoreTables, scanRecords } =
      await createScanHarness(RECORDS);
    const tables = getTables();
    interruptScan(store, threshold, restoreTables);
    await expect(scanRecords(RETAGGED_RECORDS)).rejects.toThrow(/replaced/);
    expect(getTables()).toBe(tables);
    expect(selectScanProgress(store.getState())).toBeNull();
    expect(selectScanError(store.getState())).toBeNull();
    expect(selectAreSourceIdsUntrusted(store.getState())).toBe(true);
  });
});

it('treats restored ids as untrusted across a restart, until a scan has matched them', async () => {
  const { services, restoreTables } = await createScanHarness(RECORDS);
  await restoreTables();
  services.mediaLibrary.setRecords([
    { ...RECORDS[0], title: 'Pylons', album: 'Brine', path: 'Pylons.mp3' },
  ]);
  const store = await openStore(services);
  expect(await store.dispatch(scanLibrary())).toEqual({
    ...NO_CHANGES,
    addedCount: 1,
    missingCount: 3,
  });
  expect(selectAreSourceIdsUntrusted(store.getState())).toBe(false);
});

it.each([
  [
    'fails',
    library =>
      library.setRecords(() => Promise.reject(new Error('cursor closed'))),
    /couldn’t be read/,
  ],
  [
    'returns no list',
    library => library.setRecords(async () => null),
    /couldn’t be read/,
  ],
  ['is denied', library => library.setPermission('denied'), /music access/],
  [
    'is over the limit',
    library => library.setRecords(Array(MAX_TRACK_COUNT + 1).fill(RECORDS[0])),
    /150,000\. Missing tracks count too/,
  ],
])(
  'changes nothing when a scan %s',
  async (_caseName, prepareLibrary, expectedMessage) => {
    const { store, services, getTables, scanRecords } =
      await createScanHarness(RECORDS);
    const tables = getTables();
    prepareLibrary(services.mediaLibrary);

    await expect(store.dispatch(scanLibrary())).rejects.toThrow(UserError);
    expect(getTables()).toBe(tables);
    expect(selectScanError(store.getState())).toMatch(expectedMessage);
    expect(selectScanProgress(store.getState())).toBeNull();

    services.mediaLibrary.setPermission('granted');
    expect(await scanRecords(RECORDS)).toEqual(NO_CHANGES);
    expect(selectScanError(store.getState())).toBeNull();
  },
);

it('counts missing tracks towards the limit', async () => {
  const { getTables, scanRecords } = await createScanHarness(RECORDS);
  const tables = getTables();
  const records = Array.from({ length: MAX_TRACK_COUNT }, (_value, index) => ({
    sourceId: String(1e6 + index),
  }));
  await expect(scanRecords(records)).rejects.toThrow(/150,003 tracks/);
  expect(getTables()).toBe(tables);
  expect(await scanRecords(RECORDS)).toEqual(NO_CHANGES);
});
