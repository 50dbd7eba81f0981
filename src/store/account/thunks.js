import { createCloudClients } from '../../api/cloudClients';
import { CloudError } from '../../api/CloudError';
import { UserError } from '../../lib/errors';
import { checkCloudBackup } from '../backup/backupCore';
import { accountDeleted, failureDismissed } from '../backup/backupSlice';
import {
  cancelBackgroundOperations,
  enqueueOperation,
} from '../backup/operationQueue';
import { recordFailure, refreshAccount } from '../backup/session';
import { assertUnlocked } from '../lock/guards';
import { CLOUD_ERROR_MESSAGES } from './cloudErrorMessages';

/** The thunk rejects with a UserError whose `code` is a CloudErrorCode. */
const createAccountThunk =
  (callClient, { isProtected = true } = {}) =>
  argument =>
  async (dispatch, getState, { getInstance }) => {
    if (isProtected) {
      assertUnlocked(getState());
    }
    dispatch(refreshAccount());
    try {
      const { accountClient } = getInstance(createCloudClients);
      const result = await callClient(
        { accountClient, dispatch, getInstance, getState },
        argument,
      );
      dispatch(refreshAccount());
      return result;
    } catch (error) {
      dispatch(recordFailure(error));
      if (!(error instanceof CloudError)) {
        throw error;
      }
      const { code } = error;
      throw Object.assign(
        new UserError(CLOUD_ERROR_MESSAGES[code], { cause: error }),
        { code },
      );
    }
  };

const createSignInThunk = methodName =>
  createAccountThunk(async ({ accountClient, dispatch }, login) => {
    await accountClient[methodName](login);
    dispatch(failureDismissed());
  });

// Both take `{ email, password }`.
export const createAccount = createSignInThunk('createAccount');
export const signIn = createSignInThunk('signIn');

export const signOut = createAccountThunk(({ accountClient, dispatch }) => {
  dispatch(cancelBackgroundOperations());
  accountClient.signOut();
});

export const sendPasswordReset = createAccountThunk(
  ({ accountClient }, email) => accountClient.sendPasswordReset(email),
);

// Queued, so that no upload runs meanwhile and outlives the account.
export const deleteAccount = createAccountThunk(
  ({ accountClient, dispatch }, password) =>
    dispatch(
      enqueueOperation({ name: 'deleteAccount' }, async () => {
        const { uid } = accountClient.requireAccount();
        await accountClient.deleteAccount(password);
        dispatch(accountDeleted(uid));
      }),
    ),
);

/** Resolves to the date and counts of the account's backup, or null. "Forgot PIN" needs it while locked. */
export const readCloudBackupInfo = createAccountThunk(checkCloudBackup, {
  isProtected: false,
});
