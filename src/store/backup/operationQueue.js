import { waitingOperationsChanged } from './backupSlice';

// The first entry is running, and the others wait.
const createEntryList = () => [];

const publishWaitingNames = entries =>
  waitingOperationsChanged(entries.slice(1).map(({ name }) => name));

async function runEntries(dispatch, entries, backgroundTasks) {
  while (entries.length > 0) {
    const { controller, runOperation, resolve, reject } = entries[0];
    try {
      resolve(
        await backgroundTasks.runTask(() => runOperation(controller.signal)),
      );
    } catch (error) {
      reject(error);
    }
    entries.shift();
    dispatch(publishWaitingNames(entries));
  }
}

// A running operation is aborted through its signal; a waiting one resolves to null.
const cancelMatchingOperations =
  isMatch =>
  (dispatch, _getState, { getInstance }) => {
    const entries = getInstance(createEntryList);
    entries.filter(isMatch).forEach(entry => {
      if (entry === entries[0]) {
        entry.controller.abort();
      } else {
        entries.splice(entries.indexOf(entry), 1);
        entry.resolve(null);
        dispatch(publishWaitingNames(entries));
      }
    });
  };

export const cancelOperation = name =>
  cancelMatchingOperations(entry => entry.name === name);

export const cancelBackgroundOperations = () =>
  cancelMatchingOperations(entry => entry.isBackground);

export const cancelAllOperations = () => cancelMatchingOperations(() => true);

/**
 * Runs `runOperation(signal)` after the earlier operations, and resolves to its
 * result. An operation that is not `isBackground` cancels those that are. A request
 * for a `name` that is already queued, as from a double tap, shares that result.
 */
export const enqueueOperation =
  ({ name, isBackground = false }, runOperation) =>
  (dispatch, _getState, { backgroundTasks, getInstance }) => {
    const entries = getInstance(createEntryList);
    const duplicate = entries.find(
      entry => entry.name === name && !entry.controller.signal.aborted,
    );
    if (duplicate) {
      return duplicate.result;
    }
    if (!isBackground) {
      dispatch(cancelBackgroundOperations());
    }
    const controller = new AbortController();
    const entry = { name, isBackground, controller, runOperation };
    entry.result = new Promise((resolve, reject) => {
      Object.assign(entry, { resolve, reject });
    });
    entries.push(entry);
    if (entries.length === 1) {
      runEntries(dispatch, entries, backgroundTasks);
    } else {
      dispatch(publishWaitingNames(entries));
    }
    return entry.result;
  };
