import path from 'node:path';
import { buildProductionBundle } from '../../dev/server/bundler';
import {
  createStaticHandler,
  startAppServer,
} from '../../dev/server/startAppServer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/browser');

/** Builds and serves the production bundle, unless E2E_BASE_URL names a server. */
export default async function setUpServer() {
  if (process.env.E2E_BASE_URL) {
    return undefined;
  }
  await buildProductionBundle(OUTPUT_DIRECTORY);
  const server = await startAppServer({
    bundleRoute: {
      pattern: /^\/app\.js$/,
      handle: createStaticHandler(OUTPUT_DIRECTORY),
    },
  });
  process.env.E2E_BASE_URL = server.url;
  return server.stop;
}
