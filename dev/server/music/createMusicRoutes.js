const { createReadStream } = require('node:fs');
const { sendByteRange, sendText, startJsonLines } = require('../http');
const {
  getAudioContentType,
  listAudioPaths,
  resolveFile,
} = require('./musicFiles');
const { readCover, readSourceRecord } = require('./readMusicFile');

const LOOPBACK_HOST_PATTERN = /^(?:127\.0\.0\.1|localhost)(?::\d+)?$/;
const RASTER_TYPE_PATTERN = /^image\/(?:gif|png|webp)$/;

// Another site could otherwise read the music through DNS rebinding.
function requireLoopbackHost(handle) {
  return (request, response, ...parameters) =>
    LOOPBACK_HOST_PATTERN.test(request.headers.host)
      ? handle(request, response, ...parameters)
      : sendText(response, 403, 'Host must be 127.0.0.1 or localhost');
}

/** Returns the read-only routes of `--music`. `musicDirectory` is a real path. */
function createMusicRoutes(musicDirectory) {
  const recordCache = new Map();

  async function resolveAudioFile(relativePath) {
    const file =
      getAudioContentType(relativePath) &&
      (await resolveFile(musicDirectory, relativePath));
    return file ? { ...file, musicDirectory, relativePath } : null;
  }

  async function getSourceRecord(relativePath) {
    const file = await resolveAudioFile(relativePath);
    if (!file) {
      return null;
    }
    const cacheKey = `${file.stats.ctimeMs}:${file.stats.size}:${relativePath}`;
    const record =
      recordCache.get(cacheKey) ??
      (await readSourceRecord(file).catch(() => null));
    recordCache.set(cacheKey, record);
    return record;
  }

  // Streams one JSON line for each file: its record, or null if unreadable.
  async function sendRecords(request, response) {
    const audioPaths = await listAudioPaths(musicDirectory);
    startJsonLines(response, audioPaths.length);
    for (const relativePath of audioPaths) {
      if (response.destroyed) {
        return;
      }
      response.write(
        `${JSON.stringify(await getSourceRecord(relativePath))}\n`,
      );
    }
    response.end();
  }

  async function sendAudio(request, response, relativePath) {
    const file = await resolveAudioFile(relativePath);
    if (!file) {
      sendText(response, 404, 'Not found');
      return;
    }
    sendByteRange(request, response, {
      contentType: getAudioContentType(relativePath),
      byteCount: file.stats.size,
      createStream: range => createReadStream(file.realPath, range),
    });
  }

  async function sendCover(request, response, relativePath) {
    const file = await resolveAudioFile(relativePath);
    const cover = file && (await readCover(file));
    if (!cover) {
      sendText(response, 404, 'Not found');
      return;
    }
    response.writeHead(200, {
      'cache-control': 'max-age=60',
      // A tag can claim any type, and text/html would run as a page.
      'content-type': RASTER_TYPE_PATTERN.test(cover.format)
        ? cover.format
        : 'image/jpeg',
    });
    response.end(cover.data);
  }

  return [
    { pattern: /^\/music\/records$/, handle: sendRecords },
    { pattern: /^\/music\/files\/(.+)$/, handle: sendAudio },
    { pattern: /^\/music\/covers\/(.+)$/, handle: sendCover },
  ].map(route => ({ ...route, handle: requireLoopbackHost(route.handle) }));
}

module.exports = { createMusicRoutes };
