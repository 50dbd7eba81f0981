import {
  selectBackupFailure,
  selectUndoSnapshots,
} from '../../../src/store/backup/backupSlice';
import { saveBackupFile } from '../../../src/store/backup/backupThunks';
import {
  restoreFromFile,
  undoRestore,
} from '../../../src/store/backup/restoreThunks';
import { saveNote } from '../../../src/store/notes/thunks';
import { rateTrack } from '../../../src/store/ratings/thunks';
import { createTestStore } from '../../support/createTestStore';
import { createAlbumRecords, findTrack } from '../../support/library';

const acceptConfirmation = async () => true;

export const getTables = store => store.getState().tables;

export const getFailure = store => selectBackupFailure(store.getState());

/** Returns `{ store, services }` with one unrated album of three tracks. */
export const createUnratedApp = options =>
  createTestStore({ records: createAlbumRecords(), ...options });

/** Like `createUnratedApp`, with a rating of 8 and a note on "First Frost". */
export async function createRatedApp(options) {
  const app = await createUnratedApp(options);
  const trackId = findTrack(app.store, 'First Frost').id;
  await app.store.dispatch(rateTrack({ trackId, rating: 8 }));
  await app.store.dispatch(saveNote({ trackId, body: 'Slow to open.' }));
  return app;
}

/** Runs "Save backup file" and returns the text of the file. */
export async function exportText({ store, services }) {
  await store.dispatch(saveBackupFile());
  expect(getFailure(store)).toBeNull();
  return services.fileSystem.getSavedFiles().at(-1).text;
}

/** Runs "Restore from file" on `text`. */
export function restoreText(
  { store, services },
  text,
  { byteCount, confirmRestore = acceptConfirmation } = {},
) {
  services.fileSystem.queuePickedFile({ name: 'backup.json', text, byteCount });
  return store.dispatch(restoreFromFile({ confirmRestore }));
}

export function restoreSnapshot(
  store,
  { index = 0, confirmRestore = acceptConfirmation } = {},
) {
  const { fileName } = selectUndoSnapshots(store.getState())[index];
  return store.dispatch(undoRestore({ fileName, confirmRestore }));
}
