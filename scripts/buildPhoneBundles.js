const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_DIRECTORY, runCommand } = require('./runCommand');
const { runMain } = require('./runMain');

const PLATFORMS = ['android', 'ios'];
const ENTRY_PATH = path.join(PROJECT_DIRECTORY, 'index.js');
const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', path.sep);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/phone');
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

async function runBuildStep(command, commandArguments) {
  if (!(await runCommand(command, commandArguments))) {
    throw new Error(`Failed: ${command} ${commandArguments.join(' ')}`);
  }
}

function assertNoDevModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  // Without absolute paths in `sources`, the check below would always pass.
  if (!sources.includes(ENTRY_PATH)) {
    throw new Error(`${sourceMapPath} does not list ${ENTRY_PATH}`);
  }
  const devPaths = sources.filter(source => source.startsWith(DEV_DIRECTORY));
  if (devPaths.length > 0) {
    throw new Error(
      `The release bundle holds modules from dev/:\n${devPaths.join('\n')}`,
    );
  }
}

async function buildPhoneBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await runBuildStep('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_PATH}`,
    '--dev=false',
    // The Gradle and Xcode builds also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  assertNoDevModules(sourceMapPath);
  await runBuildStep(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const megabyteCount = fs.statSync(bytecodePath).size / 1e6;
  console.log(
    `${platform}: ${megabyteCount.toFixed(1)} MB of Hermes bytecode, no module from dev/`,
  );
}

async function main() {
  fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of PLATFORMS) {
    await buildPhoneBundle(platform);
  }
}

runMain(main);
