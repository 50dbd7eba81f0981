const { execFile, spawn } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const { promisify, stripVTControlCharacters } = require('node:util');
const { killProcessTree } = require('../../scripts/killProcessTree');
const { PROJECT_DIRECTORY } = require('../../scripts/runCommand');
const { PROJECT_ID } = require('./backendConfig');

const LOG_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/firebase');

/** Whether `firebase setup:emulators:storage` has run on this machine. */
function isStorageEmulatorInstalled() {
  const cacheDirectory =
    process.env.FIREBASE_EMULATORS_PATH ??
    path.join(os.homedir(), '.cache/firebase/emulators');
  return (
    fs.existsSync(cacheDirectory) &&
    fs
      .readdirSync(cacheDirectory)
      .some(name => name.startsWith('cloud-storage-rules-runtime'))
  );
}

async function assertJavaInstalled() {
  try {
    await promisify(execFile)('java', ['-version']);
  } catch (cause) {
    throw new Error('Java is not installed', { cause });
  }
}

// Keeps the CLI on loopback and away from the developer's own Firebase login.
function createCliEnvironment(temporaryDirectory) {
  const configDirectory = path.join(temporaryDirectory, 'configstore');
  fs.mkdirSync(configDirectory);
  fs.writeFileSync(
    path.join(configDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...process.env,
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

function waitUntilReady(cliProcess) {
  return new Promise((resolve, reject) => {
    let lastError = 'no error output';
    readline.createInterface(cliProcess.stdout).on('line', line => {
      if (line.includes('All emulators ready')) {
        resolve();
      } else if (line.includes('Error:')) {
        lastError = stripVTControlCharacters(line);
      }
    });
    cliProcess.on('error', error =>
      reject(
        error.code === 'ENOENT'
          ? new Error('the Firebase CLI is not installed')
          : error,
      ),
    );
    cliProcess.on('close', () =>
      reject(
        new Error(
          `the Firebase CLI exited (${lastError}); see ${LOG_DIRECTORY}`,
        ),
      ),
    );
  });
}

/** Starts the Firebase emulators. `stop` is synchronous. */
function startEmulators({ privateKey }) {
  const emulatorNames = ['auth', 'firestore', 'functions'];
  if (isStorageEmulatorInstalled()) {
    emulatorNames.push('storage');
  }
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'verso-'));
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });

  const cliProcess = spawn(
    'firebase',
    [
      'emulators:start',
      `--config=${path.join(PROJECT_DIRECTORY, 'firebase.dev.json')}`,
      `--project=${PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
    ],
    {
      cwd: LOG_DIRECTORY,
      env: {
        ...createCliEnvironment(temporaryDirectory),
        VERSO_SIGNING_KEY: privateKey,
      },
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );

  // The emulators hold no data to save, so they need no graceful shutdown.
  function stopEmulators() {
    process.off('exit', stopEmulators);
    const { pid, exitCode, signalCode } = cliProcess;
    if (pid && exitCode === null && signalCode === null) {
      killProcessTree(pid);
    }
    fs.rmSync(temporaryDirectory, { recursive: true, force: true });
  }
  process.on('exit', stopEmulators);

  return { ready: waitUntilReady(cliProcess), stop: stopEmulators };
}

module.exports = {
  assertJavaInstalled,
  isStorageEmulatorInstalled,
  startEmulators,
};
