import { createSlice } from '@reduxjs/toolkit';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

const REMINDER_DELAY_MS = 30 * 24 * 60 * 60 * 1000;

export const backupSlice = createSlice({
  name: 'backup',
  initialState: {
    // A copy of the session's `{ uid, email }`; `refreshAccount` updates it.
    account: null,
    // `{ name, stepLabel, progress, isCanceled }` of the running backup or restore.
    operation: null,
    // `{ operationName, title, detail }` of the last operation, if it failed.
    failure: null,
    persisted: {
      lastCloudBackupAt: null,
      lastFileBackupAt: null,
      // `{ uid, generation }` of the cloud backup that this install wrote or restored.
      knownCloudBackup: null,
      // The time of the oldest change that no backup holds.
      firstChangeAt: null,
      isReminderDismissed: false,
      // `{ fileName, createdAt, ratingCount, noteCount, isRedo }`, newest first.
      snapshots: [],
    },
  },
  reducers: {
    accountRead(state, { payload: account }) {
      if (state.account?.uid !== account?.uid) {
        state.account = account;
      }
    },
    accountDeleted({ persisted }) {
      persisted.lastCloudBackupAt = null;
      persisted.knownCloudBackup = null;
    },
    operationStarted(state, { payload: name }) {
      state.operation = {
        name,
        stepLabel: null,
        progress: 0,
        isCanceled: false,
      };
      state.failure = null;
    },
    operationProgressed(state, { payload: { stepLabel, progress } }) {
      Object.assign(state.operation, { stepLabel, progress });
    },
    operationEnded(state, { payload: failure }) {
      state.failure = failure && {
        ...failure,
        operationName: state.operation.name,
      };
      state.operation = null;
    },
    failureDismissed(state) {
      state.failure = null;
    },
    backupFinished({ persisted }, { payload: changes }) {
      Object.assign(persisted, changes, { isReminderDismissed: false });
    },
    reminderDismissed({ persisted }) {
      persisted.isReminderDismissed = true;
    },
    backupAccessDiscarded(state) {
      state.account = null;
      state.persisted.snapshots = [];
      if (state.operation !== null) {
        state.operation.isCanceled = true;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, ({ persisted }, { payload: { cause, at } }) => {
        if (cause !== WriteCause.SCAN) {
          persisted.firstChangeAt ??= at;
        }
      })
      // A restore passes `backupChanges`, so they are saved atomically with its tables.
      .addCase(tablesReplaced, ({ persisted }, { payload }) => {
        persisted.knownCloudBackup = null;
        persisted.isReminderDismissed = false;
        Object.assign(persisted, payload.backupChanges);
      }),
  selectors: {
    selectAccount: state => state.account,
    selectBackupOperation: state => state.operation,
    selectIsOperationRunning: state => state.operation !== null,
    selectBackupFailure: state => state.failure,
    selectBackupRecord: state => state.persisted,
    selectUndoSnapshots: state => state.persisted.snapshots,
    /** The time of the last backup, to the cloud or to a file, or null. */
    selectLastBackupAt: ({ persisted }) =>
      Math.max(persisted.lastCloudBackupAt, persisted.lastFileBackupAt) || null,
    selectIsReminderDue: ({ persisted }, time) =>
      !persisted.isReminderDismissed &&
      persisted.firstChangeAt !== null &&
      time - persisted.firstChangeAt >= REMINDER_DELAY_MS,
  },
});

export const {
  accountRead,
  accountDeleted,
  operationStarted,
  operationProgressed,
  operationEnded,
  failureDismissed,
  backupFinished,
  reminderDismissed,
  backupAccessDiscarded,
} = backupSlice.actions;

export const {
  selectAccount,
  selectBackupOperation,
  selectIsOperationRunning,
  selectBackupFailure,
  selectBackupRecord,
  selectUndoSnapshots,
  selectLastBackupAt,
  selectIsReminderDue,
} = backupSlice.selectors;

/** Whether this install wrote or restored the cloud backup that `info` describes. */
export function selectIsKnownCloudBackup(state, info) {
  const { knownCloudBackup } = selectBackupRecord(state);
  return (
    knownCloudBackup?.generation === info.generation &&
    knownCloudBackup.uid === selectAccount(state)?.uid
  );
}
