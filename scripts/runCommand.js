const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { killProcessTree } = require('./killProcessTree');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const BINARY_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/.bin');

/**
 * Runs `command` in the project root and resolves to whether it succeeded. The
 * command and its descendants are killed if this process exits first.
 */
async function runCommand(command, commandArguments, environment = {}) {
  const child = spawn(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      ...environment,
      PATH: [BINARY_DIRECTORY, process.env.PATH].join(path.delimiter),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = () => killProcessTree(child.pid);
  process.on('exit', killChild);
  try {
    const [exitCode] = await once(child, 'exit');
    return exitCode === 0;
  } finally {
    process.off('exit', killChild);
  }
}

module.exports = { PROJECT_DIRECTORY, runCommand };
