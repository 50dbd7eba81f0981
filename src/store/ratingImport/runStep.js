import { nanoid } from '@reduxjs/toolkit';
import { getUserMessage, UserError } from '../../lib/errors';
import { throttleProgress, yieldToEventLoop } from '../../utils/tasks';
import {
  selectImportStep,
  stepFailed,
  stepProgressed,
  stepStarted,
} from './ratingImportSlice';

/**
 * Stores `name` and the progress of `startStep(onProgress)`, then dispatches the action
 * that it resolves to, or stores its failure. Closing the import, replacing the tables
 * or starting another step cancels it: `onProgress` throws, and its result is dropped.
 */
export const runStep = (name, startStep) => async (dispatch, getState) => {
  const id = nanoid();
  const isActive = () => selectImportStep(getState())?.id === id;
  const storeProgress = throttleProgress(progress =>
    dispatch(stepProgressed(progress)),
  );

  function reportProgress(progress) {
    if (!isActive()) {
      throw new UserError('The import was cancelled.');
    }
    storeProgress(progress);
  }

  dispatch(stepStarted({ id, name }));
  // Lets the progress bar render before a step that starts with a long native call.
  await yieldToEventLoop();
  const action =
    isActive() &&
    (await startStep(reportProgress).catch(error =>
      stepFailed(getUserMessage(error)),
    ));
  if (isActive()) {
    dispatch(action);
  }
};
