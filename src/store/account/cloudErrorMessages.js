import { CloudErrorCode } from '../../api/CloudError';
import { MAX_FILE_SIZE_MB } from '../../lib/limits';

/** The text that the user sees for each CloudErrorCode. */
export const CLOUD_ERROR_MESSAGES = {
  [CloudErrorCode.NOT_CONFIGURED]:
    'Cloud backup isn’t set up in this version of Verso. Save a backup file instead.',
  [CloudErrorCode.SIGNED_OUT]: 'You aren’t signed in to an account.',
  [CloudErrorCode.SESSION_ENDED]:
    'You were signed out, perhaps because the password was changed or the account was deleted. Sign in again.',
  [CloudErrorCode.CANCELED]: 'This was cancelled.',
  [CloudErrorCode.OFFLINE]:
    'There’s no connection. Check that you’re online and try again.',
  [CloudErrorCode.TIMEOUT]: 'The server took too long to answer. Try again.',
  [CloudErrorCode.REFUSED]: 'The server refused the request.',
  [CloudErrorCode.SERVER_ERROR]: 'The server had a problem. Try again later.',

  [CloudErrorCode.INVALID_EMAIL]:
    'Enter an email address, like name@example.com.',
  [CloudErrorCode.EMAIL_IN_USE]:
    'This email already has an account. Sign in instead.',
  [CloudErrorCode.WEAK_PASSWORD]:
    'That password is too easy to guess. Choose a longer one.',
  [CloudErrorCode.WRONG_CREDENTIALS]: 'The email or password is wrong.',
  [CloudErrorCode.TOO_MANY_ATTEMPTS]:
    'Too many attempts. Wait a few minutes and try again.',
  [CloudErrorCode.ACCOUNT_DISABLED]: 'This account has been disabled.',

  [CloudErrorCode.QUOTA_EXCEEDED]:
    'You’ve reached today’s limit of cloud backups. Try again tomorrow, or save a backup file.',
  [CloudErrorCode.CONFLICT]:
    'Another phone has just backed up to this account. Try again to compare the two.',
  [CloudErrorCode.NO_BACKUP]: 'This account has no backup yet.',
  [CloudErrorCode.TOO_LARGE]: `The backup is over the ${MAX_FILE_SIZE_MB} MB limit.`,
  [CloudErrorCode.FILE_ERROR]:
    'This device’s storage may be full. Free some space and try again.',
};
