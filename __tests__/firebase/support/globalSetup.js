const { startDevBackend } = require('../../../dev/firebase/startDevBackend');

module.exports = async function startBackend() {
  let statusLine;
  globalThis.devBackend = startDevBackend({
    log: line => {
      statusLine = line;
    },
  });
  if (!(await globalThis.devBackend.ready)) {
    throw new Error(statusLine);
  }
};
