const timers = require('node:timers/promises');
const {
  FUNCTIONS_URL,
  OBJECT_STORE_PORT,
  OBJECT_STORE_URL,
} = require('./backendConfig');
const { requestIdToken } = require('./requestIdToken');
const { assertJavaInstalled, startEmulators } = require('./startEmulators');
const { isObjectStore, startObjectStore } = require('./startObjectStore');
const { TEST_LOGIN } = require('./testLogin');

const STARTUP_TIMEOUT_MS = 240000;
const POLL_INTERVAL_MS = 500;

// Exercises Auth, the function and the object store, and so also takes the
// function's cold start.
async function checkBackendHealth(signal) {
  const { idToken } = await requestIdToken(
    'signInWithPassword',
    TEST_LOGIN,
    signal,
  );
  const response = await fetch(`${FUNCTIONS_URL}/createBackupUpload`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${idToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify({ action: 'info' }),
    signal,
  });
  if (!response.ok) {
    throw new Error(`createBackupUpload returned status ${response.status}`);
  }
}

// The process that owns the backend may still be starting its emulators.
async function waitForRunningBackend(signal) {
  while (await isObjectStore(OBJECT_STORE_URL)) {
    try {
      return await checkBackendHealth(signal);
    } catch {
      await timers.setTimeout(POLL_INTERVAL_MS, undefined, { signal });
    }
  }
  throw new Error(`port ${OBJECT_STORE_PORT} is used by another program`);
}

// Ties the lifetime of a started server to `signal`.
function stopOnAbort(server, signal) {
  if (signal.aborted) {
    server.stop();
    throw signal.reason;
  }
  signal.addEventListener('abort', server.stop);
}

async function launchBackend(signal) {
  const objectStore = await startObjectStore({ port: OBJECT_STORE_PORT });
  stopOnAbort(objectStore, signal);
  const emulators = startEmulators({ privateKey: objectStore.privateKey });
  stopOnAbort(emulators, signal);
  await emulators.ready;
  await requestIdToken('signUp', TEST_LOGIN, signal);
  await checkBackendHealth(signal);
}

async function launchOrReuseBackend(signal) {
  await assertJavaInstalled();
  try {
    await launchBackend(signal);
  } catch (error) {
    // The process that holds the object store's port owns the backend.
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    await waitForRunningBackend(signal);
  }
}

/**
 * Starts the Firebase emulators and the dev object store, or reuses those that
 * another process of this project started, and returns at once.
 *
 * `ready` resolves to true when the test login works, or to false after one
 * line that says why not; it never rejects. `stop` ends only what this call
 * started.
 */
function startDevBackend({ log = console.log } = {}) {
  const controller = new AbortController();
  const { signal } = controller;

  function abortStartup(reason) {
    if (!signal.aborted) {
      log(`Cloud backup is unavailable: ${reason}.`);
      controller.abort();
    }
    return false;
  }

  const startupTimer = setTimeout(
    abortStartup,
    STARTUP_TIMEOUT_MS,
    `the emulators did not start within ${STARTUP_TIMEOUT_MS / 1000} s`,
  );
  const ready = launchOrReuseBackend(signal)
    .then(() => {
      const { email, password } = TEST_LOGIN;
      log(`Cloud backup is ready. Test login: ${email} / ${password}`);
      return true;
    })
    .catch(error => abortStartup(error.message))
    .finally(() => clearTimeout(startupTimer));

  async function stopBackend() {
    controller.abort();
    await ready;
  }

  return { ready, stop: stopBackend };
}

module.exports = { startDevBackend };
