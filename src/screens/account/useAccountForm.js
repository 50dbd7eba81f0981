import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { CloudErrorCode } from '../../api/CloudError';
import { useRunAction } from '../../hooks/useRunAction';
import { UserError } from '../../lib/errors';

const FIELD_NAME_BY_CODE = {
  [CloudErrorCode.EMAIL_IN_USE]: 'email',
  [CloudErrorCode.INVALID_EMAIL]: 'email',
  [CloudErrorCode.WEAK_PASSWORD]: 'password',
};

/**
 * A form that sends one request at a time. `sendRequest(createThunk, argument)`
 * resolves to whether it succeeded, and sets a `UserError` as the error of its field,
 * or else of `root`. `pendingThunk` is the `createThunk` in progress, or null.
 */
export function useAccountForm(defaultValues) {
  const form = useForm({ defaultValues });
  const runAction = useRunAction();
  const isPendingRef = useRef(false);
  const [pendingThunk, setPendingThunk] = useState(null);

  function setRequestError(error) {
    if (!(error instanceof UserError)) {
      throw error;
    }
    form.setError(FIELD_NAME_BY_CODE[error.code] ?? 'root', {
      message: error.message,
    });
    return false;
  }

  async function sendRequest(createThunk, argument) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setPendingThunk(() => createThunk);
    const { result } = await runAction(dispatch =>
      dispatch(createThunk(argument)).then(() => true, setRequestError),
    );
    isPendingRef.current = false;
    setPendingThunk(null);
    return result === true;
  }

  return { form, pendingThunk, sendRequest };
}
