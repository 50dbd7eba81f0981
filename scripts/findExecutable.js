// .ci/run loads this module before `npm ci`, so it can require no package.
const fs = require('node:fs');
const path = require('node:path');

// The headless shell has no browser UI, so a test takes a quarter less CPU time.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function isExecutableFile(filePath) {
  try {
    fs.accessSync(filePath, fs.constants.X_OK);
    return fs.statSync(filePath).isFile();
  } catch {
    return false;
  }
}

/** Returns the path of the program `name` on PATH, or undefined. */
function findExecutable(name) {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.resolve(directory, name))
    .find(isExecutableFile);
}

/** Returns CHROMIUM_PATH if it is set, else the first Chromium on PATH. */
function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  return CHROMIUM_PATH
    ? [CHROMIUM_PATH].find(isExecutableFile)
    : CHROMIUM_NAMES.map(findExecutable).find(Boolean);
}

module.exports = { findChromium, findExecutable };
