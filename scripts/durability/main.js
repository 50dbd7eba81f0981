const assert = require('node:assert/strict');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const readline = require('node:readline');
const { isDeepStrictEqual, parseArgs } = require('node:util');
const { createIntegerGenerator } = require('../../dev/createIntegerGenerator');
const { runMain } = require('../runMain');
const { buildPrograms } = require('./buildPrograms');

const MAX_KILL_DELAY_MS = { launched: 80, opened: 40 };
const KILLS_PER_CHANGED_BYTE = 5;
// MMKV reads no more of a .crc file than this.
const CRC_FILE_BYTE_COUNT = 112;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      kills: { type: 'string', default: '1000' },
    },
  });
  Object.entries(values).forEach(([name, text]) => {
    if (!/^\d+$/.test(text)) {
      throw new RangeError(
        `--${name} must be a whole number, received '${text}'`,
      );
    }
  });
  return { seed: Number(values.seed), killCount: Number(values.kills) };
}

/** Tracks what the app reported as saved, and throws when a launch finds anything else. */
function createOracle() {
  const counts = { savedActionCount: 0, emptyReplicaCount: 0 };
  let savedValues = {};
  let pendingValues = {};

  function handleMessage({ type, values, hasEmptyReplica }) {
    if (type === 'opened') {
      if (!isDeepStrictEqual(values, { ...savedValues, ...pendingValues })) {
        assert.deepEqual(values, savedValues);
      }
      savedValues = values;
      pendingValues = {};
      counts.emptyReplicaCount += hasEmptyReplica ? 1 : 0;
    } else if (type === 'started') {
      pendingValues = values;
    } else if (type === 'saved') {
      Object.assign(savedValues, pendingValues);
      counts.savedActionCount += 1;
    }
  }
  return { counts, handleMessage };
}

/** Runs one launch, until it ends or until `kill.delayMs` after the message `kill.messageType`. */
async function runLaunch({ appPath, ...options }, oracle, kill = null) {
  const app = spawn(process.execPath, [appPath, JSON.stringify(options)]);
  let errorText = '';
  app.stderr.on('data', text => (errorText += text));
  const closed = once(app, 'close');
  try {
    for await (const line of readline.createInterface(app.stdout)) {
      // A kill can cut the last line short.
      const message = line.endsWith('}') ? JSON.parse(line) : {};
      oracle.handleMessage(message);
      if (kill !== null && message.type === kill.messageType) {
        setTimeout(() => app.kill('SIGKILL'), kill.delayMs);
      }
    }
  } catch (error) {
    app.kill('SIGKILL');
    throw error;
  }
  const [exitCode, signal] = await closed;
  if (exitCode !== 0 && signal !== 'SIGKILL') {
    throw new Error(`the app ended with ${signal ?? exitCode}:\n${errorText}`);
  }
}

function changeByte(filePath, getInteger) {
  const bytes = fs.readFileSync(filePath);
  const usedByteCount = filePath.endsWith('.crc')
    ? CRC_FILE_BYTE_COUNT
    : Math.min(bytes.readUInt32LE(0) + 4, bytes.length);
  const index = getInteger(0, usedByteCount - 1);
  bytes[index] += getInteger(1, 255);
  fs.writeFileSync(filePath, bytes);
}

async function main() {
  const { seed, killCount } = parseOptions();
  const getInteger = createIntegerGenerator(seed);
  const programs = buildPrograms();
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'verso-mmkv-'));
  const oracle = createOracle();
  const launchApp = (actionCount, kill) =>
    runLaunch(
      { ...programs, directory, actionCount, seed: getInteger(0, 2 ** 30) },
      oracle,
      kill,
    );

  async function runPhase(label, faultCount, injectFault) {
    Object.assign(oracle.counts, { savedActionCount: 0, emptyReplicaCount: 0 });
    for (let index = 0; index < faultCount; index++) {
      await injectFault(index);
    }
    await launchApp(0);
    const { savedActionCount, emptyReplicaCount } = oracle.counts;
    console.log(
      `${faultCount} ${label}: ${emptyReplicaCount} emptied a replica; all ${savedActionCount} saved actions are intact`,
    );
  }

  await launchApp(100);
  const filePaths = fs
    .readdirSync(directory)
    .map(name => path.join(directory, name));
  await runPhase('kills', killCount, () => {
    // A kill during a launch interrupts the repair of the previous one.
    const messageType = getInteger(0, 3) === 0 ? 'launched' : 'opened';
    const delayMs = getInteger(0, MAX_KILL_DELAY_MS[messageType]);
    return launchApp(Number.MAX_SAFE_INTEGER, { messageType, delayMs });
  });
  await runPhase(
    'changed bytes',
    Math.ceil(killCount / KILLS_PER_CHANGED_BYTE),
    () => {
      changeByte(filePaths[getInteger(0, filePaths.length - 1)], getInteger);
      return launchApp(3);
    },
  );
  await runPhase('lost files', filePaths.length, index => {
    fs.rmSync(filePaths[index]);
    return launchApp(3);
  });
  fs.rmSync(directory, { recursive: true });
}

runMain(main);
