const fs = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { runMain } = require('../../scripts/runMain');
const { startDevBackend } = require('../firebase/startDevBackend');
const { createDevBundleRoute } = require('./bundler');
const { startAppServer } = require('./startAppServer');

const DEFAULT_PORT = 8090;

function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new RangeError(
      `PORT must be an integer in [0, 65535], received '${text}'`,
    );
  }
  return Number(text);
}

function resolveMusicDirectory(argument) {
  // npm runs scripts in the project root; INIT_CWD is where the user ran npm.
  const directory = path.resolve(process.env.INIT_CWD ?? '', argument);
  if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`--music must name a directory, received '${directory}'`);
  }
  return fs.realpathSync.native(directory);
}

function parseOptions() {
  const { values } = parseArgs({
    options: { music: { type: 'string' }, 'no-emulators': { type: 'boolean' } },
  });
  return {
    port: process.env.PORT ? parsePort(process.env.PORT) : DEFAULT_PORT,
    musicDirectory: values.music ? resolveMusicDirectory(values.music) : null,
    shouldStartEmulators: !values['no-emulators'],
  };
}

async function main() {
  const { port, musicDirectory, shouldStartEmulators } = parseOptions();
  const { url } = await startAppServer({
    port,
    musicDirectory,
    bundleRoute: await createDevBundleRoute(),
  }).catch(error => {
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${port} is in use. Set PORT to another port.`)
      : error;
  });
  if (shouldStartEmulators) {
    startDevBackend();
  }

  console.log('Building Verso. The first build takes a minute or two.');
  const response = await fetch(`${url}/app.js`, { method: 'HEAD' });
  console.log(
    response.ok
      ? `Verso is ready at ${url}`
      : `The build failed. Fix the error, then open ${url}`,
  );
}

runMain(main);
