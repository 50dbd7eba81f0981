// One launch of the app's store over MMKV's core. It reports what it finds, then
// rates and writes notes, reporting each action before it starts and once it is saved.
import { writeSync } from 'node:fs';
import { createIntegerGenerator } from '../../dev/createIntegerGenerator';
import { createFakeBackgroundTasks } from '../../dev/fakeBackgroundTasks';
import { createFakeFileSystem } from '../../dev/fakeFileSystem';
import { createFakeMediaLibrary } from '../../dev/fakeMediaLibrary';
import { createFakeSecureStorage } from '../../dev/fakeSecureStorage';
import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { getRows } from '../../src/lib/tables/table';
import { MANIFEST_KEY, openStorageFiles } from '../../src/storage/keys';
import { createAppStore } from '../../src/store/createAppStore';
import { saveNote } from '../../src/store/notes/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { selectHasWriteError } from '../../src/store/storage/storageSlice';
import { purgeStorage, waitForHydration } from '../../src/store/storage/thunks';

const TRACK_COUNT = 3000;
// Far above the natural rate, so that many kills interrupt a compaction.
const COMPACTION_PERCENT = 50;

const { addonPath, directory, seed, actionCount } = JSON.parse(process.argv[2]);
const addon = require(addonPath);
const getInteger = createIntegerGenerator(seed);

const sendMessage = message => writeSync(1, `${JSON.stringify(message)}\n`);

const openMmkvFile = id => ({
  getString: key => addon.getString(id, key),
  set: (key, value) => addon.setString(id, key, value),
  delete: key => addon.deleteKey(id, key),
  getAllKeys: () => addon.getAllKeys(id),
  trim: () => addon.trimFile(id),
});

const describeUserData = ({ tracks, notes }) =>
  Object.fromEntries([
    ...getRows(tracks, track => track.rating !== null).map(track => [
      `rating ${track.id}`,
      track.rating,
    ]),
    ...getRows(notes).map(note => [`note ${note.trackId}`, note.body]),
  ]);

function generateAction({ notes }) {
  const trackId = getInteger(0, TRACK_COUNT - 1);
  if (getInteger(0, 2) > 0) {
    const rating = getInteger(0, 20) / 2;
    return [{ [`rating ${trackId}`]: rating }, rateTrack({ trackId, rating })];
  }
  const body = `Très bien 🎸 ${getInteger(0, 999999)}`;
  const [note] = getRows(notes, row => row.trackId === trackId);
  return [
    { [`note ${trackId}`]: body },
    saveNote({ noteId: note?.id, trackId, body }),
  ];
}

async function runApp() {
  addon.setDirectory(directory);
  sendMessage({ type: 'launched' });
  const storageFiles = openStorageFiles(openMmkvFile);
  const hasEmptyReplica = storageFiles.replicaStorages.some(
    storage => storage.getString(MANIFEST_KEY) === undefined,
  );
  const { dispatch, getState } = createAppStore({
    ...storageFiles,
    backgroundTasks: createFakeBackgroundTasks(),
    clock: { getTime: Date.now, getMonotonicTime: () => performance.now() },
    cloud: null,
    // Snapshots end with the process, so only the replicas can pass the test.
    fileSystem: createFakeFileSystem(),
    mediaLibrary: createFakeMediaLibrary({
      records: generateSourceRecords({ trackCount: TRACK_COUNT, seed: 1 }),
      permission: 'granted',
    }),
    secureStorage: createFakeSecureStorage(),
  });
  await dispatch(waitForHydration());
  if (getState().tables.tracks.length === 0) {
    await dispatch(scanLibrary());
  }
  const values = describeUserData(getState().tables);
  sendMessage({ type: 'opened', values, hasEmptyReplica });

  for (let index = 0; index < actionCount; index++) {
    const [changedValues, thunk] = generateAction(getState().tables);
    sendMessage({ type: 'started', values: changedValues });
    await dispatch(thunk);
    if (selectHasWriteError(getState())) {
      throw new Error(`action ${index} was not saved`);
    }
    sendMessage({ type: 'saved' });
    if (getInteger(1, 100) <= COMPACTION_PERCENT) {
      dispatch(purgeStorage());
    }
  }
}

runApp();
