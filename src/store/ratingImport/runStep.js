import { nanoid } from '@reduxjs/toolkit';
import { UserError } from '../../lib/errors';
import { yieldToEventLoop } from '../../utils/tasks';
import {
  selectImportStep,
  stepFailed,
  stepProgressed,
  stepStarted,
} from './ratingImportSlice';

const MIN_PROGRESS_STEP = 0.02;

/**
 * Stores `name` and the progress of `startStep(onProgress)`, then dispatches the action
 * that it resolves to, or stores its failure. Closing the import, replacing the tables
 * or starting another step cancels it: `onProgress` throws, and its result is dropped.
 */
export const runStep = (name, startStep) => async (dispatch, getState) => {
  const id = nanoid();
  const isActive = () => selectImportStep(getState())?.id === id;

  function reportProgress(progress) {
    if (!isActive()) {
      throw new UserError('The import was cancelled.');
    }
    if (progress >= selectImportStep(getState()).progress + MIN_PROGRESS_STEP) {
      dispatch(stepProgressed(progress));
    }
  }

  function createFailureAction(error) {
    if (error instanceof UserError) {
      return stepFailed(error.message);
    }
    console.error(error);
    return stepFailed('Something went wrong. Please try again.');
  }

  dispatch(stepStarted({ id, name }));
  // Lets the progress bar render before a step that starts with a long native call.
  await yieldToEventLoop();
  const action =
    isActive() && (await startStep(reportProgress).catch(createFailureAction));
  if (isActive()) {
    dispatch(action);
  }
};
