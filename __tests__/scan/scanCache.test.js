import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { groupSourceRecords } from '../../src/lib/scan/groupSourceRecords';
import { serializeRecords } from '../../src/lib/scan/serializeRecords';
import { scanLibrary } from '../../src/store/scan/thunks';
import { runToCompletion } from '../../src/utils/tasks';
import { openStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { createAlbumRecords, getTableRows } from '../support/library';
import {
  createScanHarness,
  NO_CHANGES,
  updateRecords,
} from './support/scanHarness';

const RECORDS = createAlbumRecords();

afterEach(() => jest.restoreAllMocks());

it('detects an unchanged scan after a restart, without clean-up or writes', async () => {
  const { services } = await createScanHarness(
    generateSourceRecords({ trackCount: 600 }),
  );
  const store = await openStore(services);
  const setSpy = jest.spyOn(services.keyValueStorage, 'set');
  const normalizeSpy = jest.spyOn(String.prototype, 'normalize');
  expect(await store.dispatch(scanLibrary())).toEqual(NO_CHANGES);
  expect(setSpy).not.toHaveBeenCalled();
  expect(normalizeSpy).not.toHaveBeenCalled();
});

it('serialises every field that grouping reads', () => {
  const readFields = new Set();
  const recordProxy = new Proxy(RECORDS[0], {
    get: (record, field) => readFields.add(field) && record[field],
  });
  runToCompletion(groupSourceRecords([recordProxy]));

  const isIgnored = field =>
    serializeRecords(RECORDS.with(1, { ...RECORDS[1], [field]: 'changed' })) ===
    serializeRecords(RECORDS);
  expect(readFields.size).toBe(15);
  expect(Array.from(readFields).filter(isIgnored)).toEqual(['dateAdded']);
});

it('detects one changed character in the last record', async () => {
  const records = generateSourceRecords({ trackCount: 600 });
  const { scanRecords, getTrack } = await createScanHarness(records);
  const title = `#${records.at(-1).title.slice(1)}`;
  await scanRecords(records.with(-1, { ...records.at(-1), title }));
  expect(getTrack('600').title).toBe(title);
});

it('deletes the chunks of a library that shrank', async () => {
  const { services, scanRecords } = await createScanHarness(
    generateSourceRecords({ trackCount: 600 }),
  );
  await scanRecords(RECORDS);
  expect(
    services.keyValueStorage
      .getAllKeys()
      .filter(key => /^scanCache\/\d/.test(key)),
  ).toHaveLength(1);
});

it.each(['between scans', 'during a scan'])(
  'matches again after files are linked %s',
  async timing => {
    const { writeRows, scanRecords, getTracks } =
      await createScanHarness(RECORDS);
    const linkFiles = () =>
      writeRows(({ updateRow }) => {
        updateRow('tracks', 0, { missing: true });
        return new Map();
      }, 'linkFiles');
    await (timing === 'between scans'
      ? linkFiles()
      : scanRecords(() => linkFiles().then(() => RECORDS)));
    await scanRecords(RECORDS);
    expect(getTracks()[0].missing).toBe(false);
  },
);

it('detects a change after storage fails at any write', async () => {
  const retaggedRecords = updateRecords(RECORDS, { album: 'Zinc' });
  for (let writeLimit = 0; writeLimit < 12; writeLimit++) {
    for (const finalRecords of [RECORDS, retaggedRecords]) {
      const { services, scanRecords } = await createScanHarness(RECORDS);
      const { keyValueStorage, mediaLibrary } = services;
      const failures = injectFailures(
        [[keyValueStorage, 'set']],
        writeIndex => writeIndex >= writeLimit,
      );
      await scanRecords(retaggedRecords);

      failures.restoreMethods();
      mediaLibrary.setRecords(finalRecords);
      const store = await openStore(services);
      await store.dispatch(scanLibrary());
      expect(getTableRows(store, 'albums')).toMatchObject([
        { title: finalRecords[0].album },
      ]);
    }
  }
});

it('detects a change when the cache was saved and the tables were not', async () => {
  const { services, scanRecords } = await createScanHarness(RECORDS);
  const failures = injectFailures(
    [[services.keyValueStorage, 'set']],
    (_writeIndex, key) => !key.startsWith('scanCache/'),
  );
  await scanRecords(updateRecords(RECORDS, { album: 'Zinc' }));
  failures.restoreMethods();

  const store = await openStore(services);
  await store.dispatch(scanLibrary());
  expect(getTableRows(store, 'albums')).toMatchObject([{ title: 'Zinc' }]);
});
