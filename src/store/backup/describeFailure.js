import { CloudError, CloudErrorCode } from '../../api/CloudError';
import { getUserMessage } from '../../lib/errors';
import { CLOUD_ERROR_MESSAGES } from '../account/cloudErrorMessages';

export const UNAVAILABLE_TITLE =
  'Backup unavailable: signed out of cloud storage';

// With these codes the cloud was available, and the data or the device caused the failure.
const DATA_ERROR_CODES = [
  CloudErrorCode.CONFLICT,
  CloudErrorCode.FILE_ERROR,
  CloudErrorCode.NO_BACKUP,
  CloudErrorCode.TOO_LARGE,
];

/** Returns the `{ title, detail }` that the user sees for `error`. */
export function describeFailure(error, title) {
  if (error instanceof CloudError) {
    return {
      title: DATA_ERROR_CODES.includes(error.code) ? title : UNAVAILABLE_TITLE,
      detail: CLOUD_ERROR_MESSAGES[error.code],
    };
  }
  return { title, detail: getUserMessage(error) };
}
