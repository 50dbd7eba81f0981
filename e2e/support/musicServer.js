import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { startAppServer } from '../../dev/server/startAppServer';
import { encodeTaggedWav } from './taggedWav';

function createBundleProxyRoute(baseUrl) {
  return {
    pattern: /^\/app\.js$/,
    async handle(request, response) {
      const { status, body } = await fetch(new URL('/app.js', baseUrl));
      response.writeHead(status, {
        'content-type': 'text/javascript; charset=utf-8',
      });
      await pipeline(body, response);
    },
  };
}

/**
 * Serves a new temporary directory as `--music` does, with the bundle of the
 * server at `baseUrl`. `writeFiles(records)` writes a tagged WAV file at the
 * `path` of each source record.
 */
export async function startMusicServer(baseUrl) {
  const musicDirectory = await fs.realpath(
    await fs.mkdtemp(path.join(os.tmpdir(), 'verso-music-')),
  );
  const server = await startAppServer({
    musicDirectory,
    bundleRoute: createBundleProxyRoute(baseUrl),
  });

  return {
    url: server.url,
    musicDirectory,
    async writeFiles(records) {
      for (const record of records) {
        const filePath = path.join(musicDirectory, record.path);
        await fs.mkdir(path.dirname(filePath), { recursive: true });
        await fs.writeFile(filePath, encodeTaggedWav(record));
      }
    },
    async stop() {
      await server.stop();
      await fs.rm(musicDirectory, { recursive: true });
    },
  };
}
