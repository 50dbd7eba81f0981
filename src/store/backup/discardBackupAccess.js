import { createCloudClients } from '../../api/cloudClients';
import { backupAccessDiscarded } from './backupSlice';
import { cancelAllOperations } from './operationQueue';

/**
 * Signs out and deletes the Undo snapshots and every cached backup, so that none
 * bypasses a forgotten PIN. It works while locked, and rejects when a file
 * cannot be deleted.
 */
export const discardBackupAccess =
  () =>
  async (dispatch, _getState, { fileSystem, getInstance }) => {
    dispatch(cancelAllOperations());
    getInstance(createCloudClients).accountClient.signOut();
    dispatch(backupAccessDiscarded());
    await fileSystem.deleteAllPrivateFiles();
  };
