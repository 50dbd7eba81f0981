const fs = require('node:fs/promises');
const path = require('node:path');
const Metro = require('metro');

const CONFIG_PATH = path.join(__dirname, '../metro.config.js');
const ENTRY_NAME = 'dev/browser/index';
const PROGRESS_INTERVAL_MS = 3000;

function createProgressReporter() {
  let lastReportTime = Date.now();

  return {
    update(event) {
      if (
        event.type === 'bundle_transform_progressed' &&
        Date.now() - lastReportTime >= PROGRESS_INTERVAL_MS
      ) {
        lastReportTime = Date.now();
        console.log(
          `Building: ${event.transformedFileCount} of ${event.totalFileCount} modules`,
        );
      } else if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  };
}

async function loadMetroConfig() {
  const config = await Metro.loadConfig({ config: CONFIG_PATH });
  return { ...config, reporter: createProgressReporter() };
}

/** Starts Metro in watch mode and returns the route of the development bundle. */
async function createDevBundleRoute() {
  const { middleware } = await Metro.createConnectMiddleware(
    await loadMetroConfig(),
    { watch: true },
  );

  return {
    // Metro receives these two paths only, since it can serve any project file.
    pattern: new RegExp(`^/(app\\.js|${ENTRY_NAME}\\.map)$`),
    handle(request, response, fileName) {
      if (fileName === 'app.js') {
        request.url = `/${ENTRY_NAME}.bundle?platform=web&dev=true`;
      }
      middleware(request, response, error => response.destroy(error));
    },
  };
}

/** Writes the production bundle to `outputDirectory` as app.js. */
async function buildProductionBundle(outputDirectory) {
  await fs.mkdir(outputDirectory, { recursive: true });
  await Metro.runBuild(await loadMetroConfig(), {
    entry: `${ENTRY_NAME}.jsx`,
    platform: 'web',
    dev: false,
    // Test failures then have readable stack traces.
    minify: false,
    bundleOut: path.join(outputDirectory, 'app.js'),
  });
}

module.exports = { buildProductionBundle, createDevBundleRoute };
