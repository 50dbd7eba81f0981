import {
  runInSlices,
  throttleProgress,
  yieldToEventLoop,
} from '../../utils/tasks';
import {
  assertTablesGeneration,
  selectTablesGeneration,
} from '../storage/storageSlice';

/**
 * Returns the thunk `services` with `dispatch`, `getState`, `signal` and the functions
 * that run an operation's steps. `reportProgress(stepLabel, progress)` is optional.
 */
export function createOperationContext({
  dispatch,
  getState,
  services,
  signal,
  reportProgress = () => {},
}) {
  const generation = selectTablesGeneration(getState());

  /** Throws after a cancellation, which a wipe starts with, so that no earlier data outlives it. */
  function assertActive() {
    if (signal.aborted) {
      throw new Error('signal was aborted');
    }
    assertTablesGeneration(getState(), generation);
  }

  /** Reports `stepLabel` and the progress of `startStep(onProgress)` until it resolves. */
  async function runStep(stepLabel, startStep) {
    reportProgress(stepLabel, 0);
    // Lets the label render before a step that starts with a long native call.
    await yieldToEventLoop();
    assertActive();
    const result = await startStep(
      throttleProgress(progress => reportProgress(stepLabel, progress)),
    );
    reportProgress(null, 0);
    assertActive();
    return result;
  }

  const runTask = (stepLabel, task) =>
    runStep(stepLabel, onProgress =>
      runInSlices(task, progress => {
        assertActive();
        onProgress(progress);
      }),
    );

  return {
    ...services,
    assertActive,
    dispatch,
    getState,
    reportProgress,
    runStep,
    runTask,
    signal,
  };
}
