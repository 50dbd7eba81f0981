const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const { include_dir: NODE_HEADER_DIRECTORY } = require('node-api-headers');
const { PROJECT_DIRECTORY } = require('../runCommand');

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/durability');
const CORE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native-mmkv/MMKV/Core',
);

const getModifiedTime = filePath =>
  fs.statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;

function compileAddon() {
  const addonPath = path.join(OUTPUT_DIRECTORY, 'mmkv.node');
  const sourcePaths = fs
    .readdirSync(CORE_DIRECTORY, { recursive: true })
    .filter(name => /\.(cpp|S)$/.test(name))
    .map(name => path.join(CORE_DIRECTORY, name))
    .concat(path.join(__dirname, 'mmkvAddon.cpp'));
  if (
    Math.max(...sourcePaths.map(getModifiedTime)) > getModifiedTime(addonPath)
  ) {
    execFileSync(
      'g++',
      [
        ...[
          '-O1',
          '-std=c++20',
          '-shared',
          '-fPIC',
          '-w',
          '-Wl,-z,noexecstack',
        ],
        ...[CORE_DIRECTORY, NODE_HEADER_DIRECTORY].map(name => `-I${name}`),
        ...sourcePaths,
        ...['-lpthread', '-lz', '-o', addonPath],
      ],
      { stdio: 'inherit' },
    );
  }
  return addonPath;
}

/** Builds MMKV's core as a Node addon and the app's store as one script, and returns their paths. */
function buildPrograms() {
  const appPath = path.join(OUTPUT_DIRECTORY, 'app.js');
  esbuild.buildSync({
    entryPoints: [path.join(__dirname, 'app.js')],
    bundle: true,
    platform: 'node',
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    external: ['firebase'],
    outfile: appPath,
  });
  return { appPath, addonPath: compileAddon() };
}

module.exports = { buildPrograms };
