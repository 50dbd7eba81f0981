const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');
const { sendJson, sendText } = require('./http');
const { MEDIA_ROUTES } = require('./media/mediaRoutes');
const { createMusicRoutes } = require('./music/createMusicRoutes');

const HOST = '127.0.0.1';
const PUBLIC_DIRECTORY = path.join(__dirname, '../browser/public');
const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

function createStaticHandler(directory) {
  const serveFile = serveStatic(directory);
  return (request, response) =>
    serveFile(request, response, () => sendText(response, 404, 'Not found'));
}

async function dispatchRequest(routes, request, response) {
  try {
    const [pathname] = request.url.split('?');
    const route = routes.find(({ pattern }) => pattern.test(pathname));
    const parameters = route.pattern.exec(pathname).slice(1);
    await route.handle(
      request,
      response,
      ...parameters.map(decodeURIComponent),
    );
  } catch (error) {
    if (response.headersSent) {
      response.destroy();
    } else {
      const isBadRequest =
        error instanceof URIError || error instanceof RangeError;
      sendText(response, isBadRequest ? 400 : 500, error.message);
    }
  }
}

/**
 * Serves the page, its fonts and media on the loopback interface.
 *
 * A route is `{ pattern, handle(request, response, ...capturedGroups) }`.
 * `bundleRoute` must answer `/app.js`. `musicDirectory` is a real path.
 */
async function startAppServer({
  port = 0,
  bundleRoute,
  musicDirectory = null,
}) {
  const routes = [
    bundleRoute,
    {
      pattern: /^\/config\.json$/,
      handle: (request, response) => sendJson(response, { musicDirectory }),
    },
    ...MEDIA_ROUTES,
    ...(musicDirectory ? createMusicRoutes(musicDirectory) : []),
    { pattern: /^\/fonts\//, handle: createStaticHandler(ASSET_DIRECTORY) },
    { pattern: /^/, handle: createStaticHandler(PUBLIC_DIRECTORY) },
  ];
  const server = http.createServer((request, response) =>
    dispatchRequest(routes, request, response),
  );
  await once(server.listen(port, HOST), 'listening');

  return {
    url: `http://${HOST}:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

module.exports = { createStaticHandler, startAppServer };
