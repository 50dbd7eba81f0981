import { createSlice } from '@reduxjs/toolkit';
import { getEarliestTime } from '../../utils/times';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';
import {
  addPendingUpload,
  applyBackupInfo,
  applyDeferral,
  createSyncedStatus,
  INITIAL_CLOUD_STATUS,
} from './cloudStatus';

const getCurrentCloudStatus = ({ account, persisted }) =>
  persisted.cloudStatusByUid[account?.uid] ?? INITIAL_CLOUD_STATUS;

function getDraftCloudStatus({ persisted }, uid) {
  persisted.cloudStatusByUid[uid] ??= { ...INITIAL_CLOUD_STATUS };
  return persisted.cloudStatusByUid[uid];
}

export const backupSlice = createSlice({
  name: 'backup',
  initialState: {
    // A copy of the session's `{ uid, email }`; `refreshAccount` updates it.
    account: null,
    // `{ name, stepLabel, progress, isCancelable }` of the user's running backup or restore.
    operation: null,
    waitingOperationNames: [],
    // `{ operationName, title, detail }` of the last operation, if it failed.
    failure: null,
    persisted: {
      isAutomaticBackupEnabled: true,
      // The server ended the session, and the user has not signed in since.
      isSessionEnded: false,
      cloudStatusByUid: {},
      lastFileBackupAt: null,
      // The time of the oldest change that no backup file holds.
      firstChangeAt: null,
      reminderDismissedAt: null,
    },
  },
  reducers: {
    accountRead(state, { payload: account }) {
      if (state.account?.uid !== account?.uid) {
        state.account = account;
      }
      state.persisted.isSessionEnded &&= account === null;
    },
    accountDeleted({ persisted }, { payload: uid }) {
      delete persisted.cloudStatusByUid[uid];
    },
    sessionEnded({ account, persisted }) {
      persisted.isSessionEnded ||= account !== null;
    },
    sessionEndDismissed({ persisted }) {
      persisted.isSessionEnded = false;
    },
    operationStarted(state, { payload: name }) {
      state.operation = {
        name,
        stepLabel: null,
        progress: 0,
        isCancelable: true,
      };
    },
    waitingOperationsChanged(state, { payload: names }) {
      state.waitingOperationNames = names;
    },
    operationProgressed(state, { payload: { stepLabel, progress } }) {
      Object.assign(state.operation, { stepLabel, progress });
    },
    operationEnded(state, { payload: failure }) {
      if (failure !== null) {
        state.failure = { ...failure, operationName: state.operation.name };
      }
      state.operation = null;
    },
    failureDismissed(state) {
      state.failure = null;
    },
    fileBackupFinished({ persisted }, { payload }) {
      persisted.lastFileBackupAt = payload.createdAt;
      persisted.firstChangeAt = payload.firstChangeAt;
    },
    uploadStarted(state, { payload: { uid, ...upload } }) {
      addPendingUpload(getDraftCloudStatus(state, uid), upload);
    },
    cloudBackupFinished({ persisted }, { payload }) {
      persisted.cloudStatusByUid[payload.uid] = createSyncedStatus(payload);
    },
    cloudBackupChecked(state, { payload: { uid, info, baseGeneration } }) {
      const status = getDraftCloudStatus(state, uid);
      // A backup or restore that finished during the request makes `info` stale.
      if (status.generation === baseGeneration) {
        applyBackupInfo(status, info);
      }
    },
    automaticBackupDeferred(state, { payload }) {
      applyDeferral(getDraftCloudStatus(state, payload.uid), payload);
    },
    automaticBackupToggled({ persisted }, { payload: isEnabled }) {
      persisted.isAutomaticBackupEnabled = isEnabled;
      Object.values(persisted.cloudStatusByUid).forEach(status => {
        status.deferral = null;
      });
    },
    reminderDismissed({ persisted }, { payload: time }) {
      persisted.reminderDismissedAt = time;
    },
    backupAccessDiscarded(state) {
      state.account = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(
        tablesChanged,
        ({ persisted }, { payload: { cause, timestamp } }) => {
          if (cause !== WriteCause.SCAN) {
            [persisted, ...Object.values(persisted.cloudStatusByUid)].forEach(
              status => {
                status.firstChangeAt = getEarliestTime(
                  status.firstChangeAt,
                  timestamp,
                );
              },
            );
          }
        },
      )
      // A restore passes `backupChanges`, so they are saved atomically with its tables.
      .addCase(tablesReplaced, ({ operation, persisted }, { payload }) => {
        if (operation !== null) {
          operation.isCancelable = false;
        }
        const { cloudStatusByUid, ...changes } = payload.backupChanges ?? {};
        Object.values(persisted.cloudStatusByUid).forEach(status =>
          Object.assign(status, { generation: null, pendingUploads: [] }),
        );
        Object.assign(persisted.cloudStatusByUid, cloudStatusByUid);
        Object.assign(persisted, { reminderDismissedAt: null }, changes);
      }),
  selectors: {
    selectAccount: state => state.account,
    /** The signed-in account's status, as in `INITIAL_CLOUD_STATUS`. */
    selectCloudStatus: getCurrentCloudStatus,
    selectBackupOperation: state => state.operation,
    selectIsOperationWaiting: (state, name) =>
      state.waitingOperationNames.includes(name),
    selectIsOperationRunning: state => state.operation !== null,
    selectBackupFailure: state => state.failure,
    selectBackupRecord: state => state.persisted,
    /** The time of the signed-in account's backup or of the last file, or null. */
    selectLastBackupAt: state =>
      Math.max(
        getCurrentCloudStatus(state).backupAt,
        state.persisted.lastFileBackupAt,
      ) || null,
  },
});

export const {
  accountRead,
  accountDeleted,
  sessionEnded,
  sessionEndDismissed,
  operationStarted,
  operationProgressed,
  operationEnded,
  failureDismissed,
  waitingOperationsChanged,
  fileBackupFinished,
  uploadStarted,
  cloudBackupFinished,
  cloudBackupChecked,
  automaticBackupDeferred,
  automaticBackupToggled,
  reminderDismissed,
  backupAccessDiscarded,
} = backupSlice.actions;

export const {
  selectAccount,
  selectCloudStatus,
  selectIsOperationWaiting,
  selectBackupOperation,
  selectIsOperationRunning,
  selectBackupFailure,
  selectBackupRecord,
  selectLastBackupAt,
} = backupSlice.selectors;
