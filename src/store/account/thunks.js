import { createCloudClients } from '../../api/cloudClients';
import { CloudError } from '../../api/CloudError';
import { UserError } from '../../lib/errors';
import {
  accountDeleted,
  accountRead,
  failureDismissed,
} from '../backup/backupSlice';
import { assertUnlocked } from '../lock/guards';
import { CLOUD_ERROR_MESSAGES } from './cloudErrorMessages';

/** Copies the stored session's account to the state, without loading Firebase. */
export const refreshAccount =
  () =>
  (dispatch, _getState, { getInstance }) => {
    const { accountClient } = getInstance(createCloudClients);
    dispatch(accountRead(accountClient.getAccount()));
  };

/** The thunk rejects with a UserError whose `code` is a CloudErrorCode. */
const createAccountThunk =
  callClient =>
  argument =>
  async (dispatch, getState, { getInstance }) => {
    assertUnlocked(getState());
    try {
      return await callClient(
        { ...getInstance(createCloudClients), dispatch },
        argument,
      );
    } catch (error) {
      if (!(error instanceof CloudError)) {
        throw error;
      }
      const { code } = error;
      throw Object.assign(
        new UserError(CLOUD_ERROR_MESSAGES[code], { cause: error }),
        { code },
      );
    } finally {
      // A failure can end the session too.
      dispatch(refreshAccount());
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

export const signOut = createAccountThunk(({ accountClient }) =>
  accountClient.signOut(),
);

export const sendPasswordReset = createAccountThunk(
  ({ accountClient }, email) => accountClient.sendPasswordReset(email),
);

export const deleteAccount = createAccountThunk(
  async ({ accountClient, dispatch }, password) => {
    await accountClient.deleteAccount(password);
    dispatch(accountDeleted());
  },
);

/** Resolves to the date and counts of the account's backup, or null. */
export const readCloudBackupInfo = createAccountThunk(({ backupClient }) =>
  backupClient.readBackupInfo(),
);
