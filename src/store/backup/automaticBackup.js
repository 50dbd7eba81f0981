import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit';
import { countUtf8Bytes } from '../../lib/backup/jsonChunks';
import {
  DeferralCause,
  isRetryDue,
  MAX_METERED_BYTE_COUNT,
  needsOverwriteConfirmation,
} from '../../lib/backupPolicy';
import { assertUnlocked } from '../lock/guards';
import { selectIsHydrated } from '../storage/storageSlice';
import { tablesChanged } from '../tables/tablesSlice';
import { compareWithCloud, serializeSource, uploadSource } from './backupCore';
import {
  automaticBackupDeferred,
  automaticBackupToggled,
  operationEnded,
  selectAccount,
  selectCloudStatus,
} from './backupSlice';
import { createOperationContext } from './createOperationContext';
import { describeFailure } from './describeFailure';
import { cancelBackgroundOperations, enqueueOperation } from './operationQueue';
import { recordFailure, refreshAccount } from './session';
import { selectIsAutomaticBackupDue } from './statusSelectors';

// Defers the check past a launch and past consecutive ratings.
const CHECK_DEBOUNCE_MS = 5000;

export const backupCheckRequested = createAction('backup/checkRequested');

const isBackupDue = ({ clock, getState }) =>
  selectIsHydrated(getState()) &&
  selectIsAutomaticBackupDue(getState(), clock.getTime());

const exceedsMeteredLimit = (byteCount, connectionType) =>
  byteCount > MAX_METERED_BYTE_COUNT && connectionType !== 'unmetered';

/** Resolves to a DeferralCause, or to null when no backup is due any more. */
async function attemptUpload(context, connectionType) {
  const { dispatch, network, runTask } = context;
  if (connectionType === 'none') {
    return DeferralCause.OFFLINE;
  }
  const comparison = await compareWithCloud(context);
  if (needsOverwriteConfirmation(comparison)) {
    return comparison.isKnown
      ? DeferralCause.LARGER_BACKUP
      : DeferralCause.UNKNOWN_BACKUP;
  }
  // The comparison can reveal that an unconfirmed upload was stored.
  if (!isBackupDue(context)) {
    return null;
  }
  // The last backup's size predicts this one's, which saves serialising it.
  if (exceedsMeteredLimit(comparison.info?.byteCount ?? 0, connectionType)) {
    return DeferralCause.METERED;
  }
  const chunks = await serializeSource(context, comparison.source);
  const byteCount = await runTask('Preparing backup', countUtf8Bytes(chunks));
  if (exceedsMeteredLimit(byteCount, await network.getConnectionType())) {
    return DeferralCause.METERED;
  }
  const removeListener = network.addChangeListener(newType => {
    if (exceedsMeteredLimit(byteCount, newType)) {
      dispatch(cancelBackgroundOperations());
    }
  });
  await uploadSource(context, comparison, chunks).finally(removeListener);
  return null;
}

async function backUpIfDue(context) {
  const { clock, dispatch, getState, network, signal } = context;
  const { deferral } = selectCloudStatus(getState());
  const uid = selectAccount(getState())?.uid;
  const time = clock.getTime();
  try {
    const connectionType = await network.getConnectionType();
    if (isBackupDue(context) && isRetryDue(deferral, connectionType, time)) {
      const cause = await attemptUpload(context, connectionType);
      if (cause !== null) {
        dispatch(automaticBackupDeferred({ uid, time, cause }));
      }
    }
  } catch (error) {
    if (!signal.aborted) {
      const { detail } = describeFailure(error);
      const cause = DeferralCause.ERROR;
      dispatch(automaticBackupDeferred({ uid, time, cause, detail }));
      dispatch(recordFailure(error));
    }
  }
}

/** Backs up to the cloud if that is due and needs no confirmation, also while locked. Never rejects. */
export const runAutomaticBackup =
  () => async (dispatch, getState, services) => {
    await services.hydration;
    dispatch(refreshAccount());
    if (isBackupDue({ ...services, getState })) {
      await dispatch(
        enqueueOperation(
          { name: 'automaticBackup', isBackground: true },
          signal =>
            backUpIfDue(
              createOperationContext({ dispatch, getState, services, signal }),
            ),
        ),
      );
    }
  };

export const setAutomaticBackupEnabled = isEnabled => (dispatch, getState) => {
  assertUnlocked(getState());
  dispatch(cancelBackgroundOperations());
  dispatch(automaticBackupToggled(isEnabled));
};

const isCheckTrigger = isAnyOf(
  automaticBackupToggled,
  backupCheckRequested,
  operationEnded,
  tablesChanged,
);

/** Runs `runAutomaticBackup` after each event that can make it due. Returns a function that stops it. */
export const startAutomaticBackup =
  () =>
  (dispatch, _getState, { network }) => {
    let timeoutId;
    function scheduleCheck() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => dispatch(runAutomaticBackup()),
        CHECK_DEBOUNCE_MS,
      );
    }

    const removeNetworkListener = network.addChangeListener(scheduleCheck);
    const removeStoreListener = dispatch(
      addListener({
        predicate: (action, state, previousState) =>
          isCheckTrigger(action) ||
          selectAccount(state) !== selectAccount(previousState),
        effect: scheduleCheck,
      }),
    );
    scheduleCheck();
    return () => {
      removeNetworkListener();
      removeStoreListener();
      clearTimeout(timeoutId);
    };
  };
