import { CloudError, CloudErrorCode } from '../../api/CloudError';
import { getUserMessage, UserError } from '../../lib/errors';
import {
  runInSlices,
  throttleProgress,
  yieldToEventLoop,
} from '../../utils/tasks';
import { CLOUD_ERROR_MESSAGES } from '../account/cloudErrorMessages';
import { refreshAccount } from '../account/thunks';
import { assertUnlocked } from '../lock/guards';
import {
  assertTablesGeneration,
  selectTablesGeneration,
} from '../storage/storageSlice';
import {
  operationEnded,
  operationProgressed,
  operationStarted,
  selectIsOperationRunning,
  selectBackupOperation,
} from './backupSlice';

const UNAVAILABLE_TITLE = 'Backup unavailable: signed out of cloud storage';

// With these codes the cloud was available, and the fault lies elsewhere.
const DATA_ERROR_CODES = [
  CloudErrorCode.CONFLICT,
  CloudErrorCode.FILE_ERROR,
  CloudErrorCode.NO_BACKUP,
  CloudErrorCode.TOO_LARGE,
];

function describeFailure(error, title) {
  if (error instanceof CloudError) {
    return {
      title: DATA_ERROR_CODES.includes(error.code) ? title : UNAVAILABLE_TITLE,
      detail: CLOUD_ERROR_MESSAGES[error.code],
    };
  }
  return { title, detail: getUserMessage(error) };
}

function createStepRunner(dispatch, getState) {
  const generation = selectTablesGeneration(getState());

  const reportProgress = (stepLabel, progress) =>
    dispatch(operationProgressed({ stepLabel, progress }));

  /** Throws once a wipe has started, so that no earlier data outlives it. */
  function assertActive() {
    assertTablesGeneration(getState(), generation);
    if (selectBackupOperation(getState()).isCanceled) {
      throw new UserError('Your data was erased meanwhile.');
    }
  }

  /** Shows `stepLabel` and the progress of `startStep(onProgress)` until it resolves. */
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
    runStep(stepLabel, onProgress => runInSlices(task, onProgress));

  return { assertActive, reportProgress, runStep, runTask };
}

/**
 * Creates a protected thunk that runs `runOperation(context, argument)`, unless an
 * operation is already running. `context` holds `dispatch`, `getState`, the thunk
 * services and the step runner. The thunk never rejects: it stores a failure in
 * the slice and resolves to null.
 */
export function createOperationThunk({ name, failureTitle }, runOperation) {
  return argument => async (dispatch, getState, services) => {
    if (selectIsOperationRunning(getState())) {
      return null;
    }
    let failure = null;
    dispatch(operationStarted(name));
    try {
      await services.hydration;
      assertUnlocked(getState());
      dispatch(refreshAccount());
      const stepRunner = createStepRunner(dispatch, getState);
      return await runOperation(
        { ...services, ...stepRunner, dispatch, getState },
        argument,
      );
    } catch (error) {
      failure = describeFailure(error, failureTitle);
      dispatch(refreshAccount());
      return null;
    } finally {
      dispatch(operationEnded(failure));
    }
  };
}
