// The steps of a backup, shared by the user's operations and the automatic one. They
// check no lock and request no confirmation. `context` comes from `createOperationContext`.
import { bytesToHex } from '@noble/hashes/utils.js';
import { createCloudClients } from '../../api/cloudClients';
import { countUserData } from '../../lib/backup/countUserData';
import { waitForHydration } from '../storage/thunks';
import {
  cloudBackupChecked,
  cloudBackupFinished,
  selectAccount,
  selectCloudStatus,
  uploadStarted,
} from './backupSlice';
import { loadBackupFormat } from './loadBackupFormat';
import { selectIsKnownCloudBackup } from './statusSelectors';

const UPLOAD_ID_BYTE_COUNT = 16;

/** Resolves to the `source` of a backup: `{ tables, createdAt }`. */
export async function readSource({ dispatch, getState, clock }) {
  await dispatch(waitForHydration());
  return { tables: getState().tables, createdAt: clock.getTime() };
}

export const serializeSource = ({ runTask }, { tables, createdAt }) =>
  runTask(
    'Preparing backup',
    loadBackupFormat().serializeBackup(tables, createdAt),
  );

/** Returns `{ createdAt, firstChangeAt }` for a finished backup of `source`. */
export const describeBackup = ({ getState }, { tables, createdAt }) => ({
  createdAt,
  firstChangeAt: getState().tables === tables ? null : createdAt,
});

/** Resolves to the server's description of the account's backup, or null, and records it. */
export async function checkCloudBackup({
  dispatch,
  getInstance,
  getState,
  signal,
}) {
  const { backupClient } = getInstance(createCloudClients);
  const account = selectAccount(getState());
  const { generation } = selectCloudStatus(getState());
  const info = await backupClient.readBackupInfo({ signal });
  dispatch(
    cloudBackupChecked({ uid: account.uid, info, baseGeneration: generation }),
  );
  return info;
}

/** Resolves to `{ uid, source, info, counts, isKnown }`: this device's data and the account's backup. */
export async function compareWithCloud(context) {
  const account = selectAccount(context.getState());
  const info = await context.runStep('Connecting', () =>
    checkCloudBackup(context),
  );
  const source = await readSource(context);
  return {
    uid: account.uid,
    source,
    info,
    counts: countUserData(source.tables),
    isKnown:
      info !== null && selectIsKnownCloudBackup(context.getState(), info),
  };
}

/** Replaces the backup of a `compareWithCloud` result with `chunks`, the text of its `source`. */
export async function uploadSource(
  context,
  { uid, source, info, counts },
  chunks,
) {
  const { dispatch, getInstance, random, runStep, signal } = context;
  const { accountClient, backupClient } = getInstance(createCloudClients);
  // The comparison is valid only for the account `uid`.
  accountClient.requireAccount(uid);
  const uploadId = bytesToHex(random.getRandomBytes(UPLOAD_ID_BYTE_COUNT));
  // Stored first, so that the upload is recognised if its response never arrives.
  dispatch(uploadStarted({ uid, uploadId, createdAt: source.createdAt }));
  const generation = await runStep('Uploading backup', onProgress =>
    backupClient.uploadBackup({
      chunks,
      expectedGeneration: info?.generation ?? null,
      ratingCount: counts.ratingCount,
      noteCount: counts.noteCount,
      uploadId,
      onProgress,
      signal,
    }),
  );
  dispatch(
    cloudBackupFinished({
      uid,
      generation,
      ...describeBackup(context, source),
    }),
  );
}
