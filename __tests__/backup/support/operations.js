import { selectBackupFailure } from '../../../src/store/backup/backupSlice';
import { saveBackupFile } from '../../../src/store/backup/backupThunks';
import { restoreFromFile } from '../../../src/store/backup/restoreThunks';
import { restoreSnapshot } from '../../../src/store/backup/snapshotRestoreThunks';
import { selectSnapshots } from '../../../src/store/snapshots/snapshotsSlice';

const acceptConfirmation = async () => true;

export const getFailure = store => selectBackupFailure(store.getState());

/** Runs "Save backup file" and returns the text of the file. */
export async function saveBackupText({ store, services }) {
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

export function restoreSnapshotAt(
  store,
  { index = 0, confirmRestore = acceptConfirmation } = {},
) {
  const { fileName } = selectSnapshots(store.getState())[index];
  return store.dispatch(restoreSnapshot({ fileName, confirmRestore }));
}
