const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { startDevBackend } = require('../dev/firebase/startDevBackend');
const { findChromium, findExecutable } = require('./findExecutable');
const { PROJECT_DIRECTORY, runCommand } = require('./runCommand');
const { runMain } = require('./runMain');

const REPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/test-reports');
// Jest and the browser tests run at the same time, and both wait on timers.
const CORE_COUNT = Math.min(os.availableParallelism(), 8);
const WORKER_COUNT = Math.floor(CORE_COUNT / 2) + 1;

// With an empty Jest cache, the first test that renders the app also transforms
// every lazily loaded module.
const COLD_CACHE_TEST_TIMEOUT_MS = 240000;

// Stands for a suite that could not run or wrote no report.
const ABORTED_SUITE_COUNTS = { passed: 0, failed: 1, skipped: 0 };

function assertPrerequisites() {
  const missingNames = [
    [findChromium(), 'Chromium (on PATH, or named by CHROMIUM_PATH)'],
    [findExecutable('java'), 'Java (`java` on PATH)'],
    [findExecutable('firebase'), 'the Firebase CLI (`firebase` on PATH)'],
  ]
    .filter(([executablePath]) => !executablePath)
    .map(([, name]) => `  - ${name}`);

  if (missingNames.length > 0) {
    throw new Error(
      [
        'npm test could not find:',
        ...missingNames,
        'See the prerequisites in README.md. `npm run test:unit` needs only Node.',
      ].join('\n'),
    );
  }
}

function readCounts({ reportPath, isSuccess, countTests }) {
  if (!fs.existsSync(reportPath)) {
    return ABORTED_SUITE_COUNTS;
  }
  const counts = countTests(JSON.parse(fs.readFileSync(reportPath, 'utf8')));
  // A test file that fails to load fails the run without failing a test.
  return { ...counts, failed: Math.max(counts.failed, isSuccess ? 0 : 1) };
}

async function runJest(configName, extraArguments = []) {
  const reportPath = path.join(REPORT_DIRECTORY, `${configName}.json`);
  const isSuccess = await runCommand('jest', [
    `--config=${configName}.config.js`,
    `--maxWorkers=${WORKER_COUNT}`,
    '--json',
    `--outputFile=${reportPath}`,
    ...extraArguments,
  ]);
  return readCounts({
    reportPath,
    isSuccess,
    countTests: report => ({
      passed: report.numPassedTests,
      failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
      skipped: report.numPendingTests + report.numTodoTests,
    }),
  });
}

async function runPlaywright() {
  const reportPath = path.join(REPORT_DIRECTORY, 'playwright.json');
  const isSuccess = await runCommand(
    'playwright',
    ['test', '--reporter=list,json', `--workers=${WORKER_COUNT}`],
    { PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  );
  return readCounts({
    reportPath,
    isSuccess,
    countTests: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected,
      skipped: stats.skipped,
    }),
  });
}

// The emulators start while the first suite, which needs none, runs.
async function runJestSuites(backend) {
  const unitCounts = await runJest('jest', [
    `--testTimeout=${COLD_CACHE_TEST_TIMEOUT_MS}`,
  ]);
  const firebaseCounts = (await backend.ready)
    ? await runJest('jest.firebase')
    : ABORTED_SUITE_COUNTS;
  return [unitCounts, firebaseCounts];
}

async function main() {
  assertPrerequisites();
  fs.rmSync(REPORT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(REPORT_DIRECTORY, { recursive: true });

  const backend = startDevBackend();
  const suiteCounts = (
    await Promise.all([runJestSuites(backend), runPlaywright()])
  ).flat();
  const isBackendReady = await backend.ready;
  await backend.stop();

  const sumCounts = key =>
    suiteCounts.reduce((total, counts) => total + counts[key], 0);
  if (!isBackendReady) {
    console.log(
      '\nThe Firebase tests did not run: the emulators did not start.',
    );
  }
  console.log(
    `\n${sumCounts('passed')} passed, ${sumCounts('failed')} failed, ${sumCounts('skipped')} skipped`,
  );
  process.exitCode = sumCounts('failed') === 0 ? 0 : 1;
}

runMain(main);
