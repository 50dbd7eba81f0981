import { isSessionEndingError } from '../../api/CloudError';
import { readStoredAccount } from '../../api/storedAccount';
import { UserError } from '../../lib/errors';
import { recordError } from '../errorLog/errorLog';
import { accountRead, sessionEnded } from './backupSlice';

/** Copies the stored session's account to the state, without loading Firebase. */
export const refreshAccount =
  () =>
  (dispatch, _getState, { cloud }) => {
    dispatch(accountRead(readStoredAccount(cloud)));
  };

/** Logs the `error` of a backup or account call, which may have ended the session. */
export const recordFailure = error => dispatch => {
  // A UserError has no details beyond its displayed message.
  if (!(error instanceof UserError)) {
    dispatch(recordError('backup', error));
  }
  if (isSessionEndingError(error)) {
    dispatch(sessionEnded());
  }
  dispatch(refreshAccount());
};
