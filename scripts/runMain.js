const { constants } = require('node:os');

/** Runs the async `main` of a command, and prints a rejection as one line. */
function runMain(main) {
  // Child processes are stopped in 'exit' listeners, which the default signal
  // handlers skip.
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  main().catch(error => {
    console.error(error.message);
    process.exit(1);
  });
}

module.exports = { runMain };
