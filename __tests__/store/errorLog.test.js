import { UserError } from '../../src/lib/errors';
import {
  getErrorLog,
  logError,
  MAX_ENTRY_COUNT,
} from '../../src/store/errorLog/errorLog';
import { saveErrorLog } from '../../src/store/errorLog/saveErrorLog';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { scanLibrary } from '../../src/store/scan/thunks';
import { createTestStore, openStore } from '../support/createTestStore';
import { injectFailures } from '../support/failures';
import { createAlbumRecords } from '../support/library';
import { mockWarnings } from '../support/warnings';
import { runTransaction } from '../support/writes';

const NOTE_BODY = 'secret thoughts about the second verse '.repeat(20);

let store;
let services;

mockWarnings();

beforeEach(async () => {
  ({ store, services } = await createTestStore({
    records: createAlbumRecords(),
  }));
});

async function readSavedLog() {
  const saveFile = jest.spyOn(services.fileSystem, 'saveFile');
  await store.dispatch(saveErrorLog('Verso'));
  return saveFile.mock.lastCall[0].chunks.join('');
}

it('saves a failed scan with its causes after a restart', async () => {
  const cause = Object.assign(new Error('cursor closed'), { code: 'E_QUERY' });
  jest
    .spyOn(services.mediaLibrary, 'scan')
    .mockRejectedValue(new TypeError('provider failure', { cause }));
  await expect(store.dispatch(scanLibrary())).rejects.toThrow();

  store = await openStore(services);

  expect(await readSavedLog()).toMatch(
    /scan ×1\nTypeError: provider failure\n {4}at .*errorLog\.test\.js:\d+[^]*Caused by Error E_QUERY: cursor closed/,
  );
});

it.each([
  ['open /storage/0/My secret/a.flac: ENOENT (No such file)', 'ENOENT: open'],
  ['PUT https://host/a?X-Goog-Signature=secret failed', 'PUT'],
  ['Unexpected end, "a secret" is not valid JSON', 'Unexpected end'],
  ['The file “secret” couldn’t be opened', 'The file'],
  ['no user secret@example.com found', 'no user … found'],
  ['rejected Bearer secret', 'rejected'],
  ['expired eyJhbGciOiJSUzI1NiJ9.secret.c2ln', 'expired'],
  ['cannot decode First Frost secret', 'cannot decode'],
  ['no artist Mara Venn secret', 'no artist'],
  [`cannot write ${NOTE_BODY}`, 'cannot write'],
  ["Cannot read property 'rating' of null", "property 'rating' of null"],
])('removes private text from message %#', async (message, expectedText) => {
  await store.dispatch(
    runTransaction(({ insertRow }) =>
      insertRow('notes', { trackId: 0, body: NOTE_BODY }),
    ),
  );
  const cause = new Error(message);
  logError(services, 'save', new UserError('secret', { cause }));

  const text = await readSavedLog();

  expect(text).toContain(expectedText);
  expect(text).not.toMatch(/secret|Frost|Venn/);
});

it('keeps the newest entries and counts repeats', () => {
  for (let index = 0; index < 200; index++) {
    logError(services, 'save', `failure ${Math.min(index, 99)}`);
  }

  const entries = getErrorLog(services.keyValueStorage);

  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(entries.at(-1).count).toBe(101);
});

it('reports an error that the full disk kept out of storage', async () => {
  injectFailures([[services.keyValueStorage, 'set']]);

  logError(services, 'save', new Error('No space left on device'));

  expect(await readSavedLog()).toContain('No space left on device');
});

it('is erased by a wipe', async () => {
  logError(services, 'uncaught', undefined);
  expect(getErrorLog(services.keyValueStorage)).toHaveLength(1);

  await store.dispatch(wipeProtectedData());

  expect(getErrorLog(services.keyValueStorage)).toEqual([]);
});
