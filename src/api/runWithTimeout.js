import { CloudError, CloudErrorCode } from './CloudError';

/**
 * Runs `operation({ signal, restartTimeout })`. After `timeoutMs` without a
 * restart it rejects and aborts `signal`, whether or not `operation` stops.
 */
export async function runWithTimeout(timeoutMs, operation) {
  const controller = new AbortController();
  let timer;
  let isSettled = false;

  try {
    return await new Promise((resolve, reject) => {
      function handleTimeout() {
        const message = `no response within ${timeoutMs} ms`;
        reject(new CloudError(CloudErrorCode.TIMEOUT, message));
        controller.abort();
      }
      function restartTimeout() {
        clearTimeout(timer);
        if (!isSettled) {
          timer = setTimeout(handleTimeout, timeoutMs);
        }
      }
      restartTimeout();
      const { signal } = controller;
      operation({ signal, restartTimeout }).then(resolve, reject);
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
