import { CloudError, CloudErrorCode } from './CloudError';

/**
 * Runs `operation({ signal, restartTimeout })`. After `timeoutMs` without a
 * restart, or when the optional `cancelSignal` aborts, it rejects and aborts
 * `signal`, whether or not `operation` stops.
 */
export async function runWithTimeout({ timeoutMs, cancelSignal }, operation) {
  const controller = new AbortController();
  let timer;
  let handleCancel;
  let isSettled = false;

  try {
    return await new Promise((resolve, reject) => {
      function abortOperation(code, message) {
        reject(new CloudError(code, message));
        controller.abort();
      }
      function handleTimeout() {
        const message = `no response within ${timeoutMs} ms`;
        abortOperation(CloudErrorCode.TIMEOUT, message);
      }
      function restartTimeout() {
        clearTimeout(timer);
        if (!isSettled) {
          timer = setTimeout(handleTimeout, timeoutMs);
        }
      }
      handleCancel = () =>
        abortOperation(CloudErrorCode.CANCELED, 'cancelSignal was aborted');

      if (cancelSignal?.aborted) {
        handleCancel();
        return;
      }
      cancelSignal?.addEventListener('abort', handleCancel);
      restartTimeout();
      const { signal } = controller;
      operation({ signal, restartTimeout }).then(resolve, reject);
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', handleCancel);
  }
}
