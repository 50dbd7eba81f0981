import { assertUnlocked } from '../lock/guards';
import {
  failureDismissed,
  operationEnded,
  operationProgressed,
  operationStarted,
} from './backupSlice';
import { createOperationContext } from './createOperationContext';
import { describeFailure } from './describeFailure';
import { enqueueOperation } from './operationQueue';
import { recordFailure, refreshAccount } from './session';

/**
 * Creates a protected thunk that queues `runOperation(context, argument)`, with the
 * `context` of `createOperationContext`. The thunk never rejects: it resolves to null
 * after a cancellation, and after a failure, which it stores in the slice.
 */
export function createOperationThunk({ name, failureTitle }, runOperation) {
  return argument => (dispatch, getState, services) => {
    async function runReportedOperation(signal) {
      let failure = null;
      dispatch(operationStarted(name));
      try {
        await services.hydration;
        assertUnlocked(getState());
        dispatch(refreshAccount());
        const context = createOperationContext({
          dispatch,
          getState,
          services,
          signal,
          reportProgress: (stepLabel, progress) =>
            dispatch(operationProgressed({ stepLabel, progress })),
        });
        return await runOperation(context, argument);
      } catch (error) {
        if (!signal.aborted) {
          failure = describeFailure(error, failureTitle);
          dispatch(recordFailure(error));
        }
        return null;
      } finally {
        dispatch(operationEnded(failure));
      }
    }

    dispatch(failureDismissed());
    return dispatch(enqueueOperation({ name }, runReportedOperation));
  };
}
