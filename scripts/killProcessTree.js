const { spawnSync } = require('node:child_process');

function sendSignal(pid, signal) {
  try {
    process.kill(pid, signal);
  } catch (error) {
    if (error.code !== 'ESRCH') {
      throw error;
    }
  }
}

function listChildPids(parentPid) {
  const { stdout } = spawnSync('pgrep', ['-P', String(parentPid)], {
    encoding: 'utf8',
  });
  return (stdout?.match(/\d+/g) ?? []).map(Number);
}

/**
 * Kills a process and its descendants, synchronously. A process group signal
 * would miss the Java emulators, which the Firebase CLI starts detached.
 */
function killProcessTree(pid) {
  // A stopped process cannot start a child after its children are listed.
  sendSignal(pid, 'SIGSTOP');
  listChildPids(pid).forEach(killProcessTree);
  sendSignal(pid, 'SIGKILL');
}

module.exports = { killProcessTree };
