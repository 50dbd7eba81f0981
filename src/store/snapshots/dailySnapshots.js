import { addListener, createAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { convertUndoCopies } from '../../storage/migrations/convertUndoCopies';
import { isDailySnapshot } from '../../storage/snapshots/retention';
import { SnapshotKind } from '../../storage/snapshots/snapshotNames';
import { HOUR_MS } from '../../utils/times';
import { recordError } from '../errorLog/errorLog';
import {
  selectIsHydrated,
  selectTablesGeneration,
} from '../storage/storageSlice';
import {
  pruneSnapshots,
  refreshSnapshots,
  runSnapshotTask,
  saveSnapshot,
} from './snapshotFiles';
import {
  dailySnapshotSaved,
  dailySnapshotSuperseded,
  selectSnapshots,
  version1CopiesConverted,
} from './snapshotsSlice';

// Defers the snapshot past the interaction that made it due.
export const SNAPSHOT_DELAY_MS = 5000;
const RETRY_DELAY_MS = HOUR_MS;

/** Payload: whether the app is in the foreground. */
export const appStateChanged = createAction('snapshots/appStateChanged');

function selectIsSnapshotDue(state, time) {
  const { hasNewChanges, isSuperseded } = state.snapshots.persisted;
  const lastTime = selectSnapshots(state).find(isDailySnapshot)?.createdAt;
  const isNewDay =
    lastTime === undefined || !dayjs(lastTime).isSame(time, 'day');
  return (
    selectIsHydrated(state) && (isSuperseded || (hasNewChanges && isNewDay))
  );
}

const writeDailySnapshot =
  () =>
  async (dispatch, getState, { fileSystem }) => {
    const savedState = getState();
    const fileName = await dispatch(saveSnapshot(SnapshotKind.DAILY));
    await fileSystem
      .setSystemBackupFile(fileName)
      .finally(() => dispatch(pruneSnapshots()));
    const state = getState();
    dispatch(
      dailySnapshotSaved({
        hasNewChanges: state.tables !== savedState.tables,
        isSuperseded:
          state.lock.persisted !== savedState.lock.persisted ||
          selectTablesGeneration(state) !== selectTablesGeneration(savedState),
      }),
    );
  };

/** Writes today's snapshot if one is due. */
export const saveDueSnapshot =
  () =>
  (dispatch, getState, { clock }) =>
    dispatch(
      runSnapshotTask(async () => {
        if (selectIsSnapshotDue(getState(), clock.getTime())) {
          await dispatch(writeDailySnapshot());
        }
      }),
    );

export const convertVersion1Copies =
  () =>
  (dispatch, getState, { fileSystem, hydration }) =>
    dispatch(
      runSnapshotTask(async () => {
        await hydration;
        const { version1Copies } = getState().snapshots.persisted;
        if (version1Copies.length > 0) {
          await convertUndoCopies(fileSystem, version1Copies);
          await dispatch(refreshSnapshots());
          dispatch(version1CopiesConverted());
        }
      }),
    );

/** Keeps the daily snapshots current. Returns a function that stops it. */
export const startDailySnapshots =
  () =>
  (dispatch, getState, { clock }) => {
    const logError = error => dispatch(recordError('snapshot', error));
    let isAppActive = true;
    let isRunning = false;
    let timeoutId = null;
    let retryTime = -Infinity;

    async function runAttempt() {
      clearTimeout(timeoutId);
      timeoutId = null;
      isRunning = true;
      await dispatch(saveDueSnapshot()).catch(error => {
        retryTime = clock.getMonotonicTime() + RETRY_DELAY_MS;
        logError(error);
      });
      isRunning = false;
      scheduleAttempt();
    }

    function scheduleAttempt() {
      if (
        isRunning ||
        clock.getMonotonicTime() < retryTime ||
        !selectIsSnapshotDue(getState(), clock.getTime())
      ) {
        return;
      }
      if (isAppActive) {
        timeoutId ??= setTimeout(runAttempt, SNAPSHOT_DELAY_MS);
      } else {
        // Android runs no timer in the background.
        runAttempt();
      }
    }

    const listenerRemovers = [
      addListener({
        actionCreator: appStateChanged,
        effect({ payload: isActive }) {
          isAppActive = isActive;
          scheduleAttempt();
        },
      }),
      addListener({
        predicate: (_action, state, previousState) =>
          state.lock.persisted !== previousState.lock.persisted,
        effect: () => dispatch(dailySnapshotSuperseded()),
      }),
      addListener({
        predicate: (_action, state, previousState) =>
          ['snapshots', 'storage', 'tables'].some(
            name => state[name] !== previousState[name],
          ),
        effect: scheduleAttempt,
      }),
    ].map(dispatch);
    dispatch(convertVersion1Copies()).catch(logError);
    scheduleAttempt();
    return () => {
      retryTime = Infinity;
      clearTimeout(timeoutId);
      listenerRemovers.forEach(removeListener => removeListener());
    };
  };
