const { pipeline } = require('node:stream');

function sendText(response, statusCode, text) {
  response.writeHead(statusCode, {
    'content-type': 'text/plain; charset=utf-8',
  });
  response.end(text);
}

function sendJson(response, value) {
  response.writeHead(200, {
    'cache-control': 'no-store',
    'content-type': 'application/json',
  });
  response.end(JSON.stringify(value));
}

/** Writes the head of a response that has `lineCount` lines of JSON. */
function startJsonLines(response, lineCount) {
  response.writeHead(200, {
    'cache-control': 'no-store',
    'content-type': 'application/x-ndjson',
    'x-total-count': lineCount,
  });
}

/** Returns inclusive offsets, or null unless `header` is a single byte range. */
function parseByteRange(header, byteCount) {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  const lastOffset = byteCount - 1;
  if (first) {
    return {
      start: Number(first),
      end: last ? Math.min(Number(last), lastOffset) : lastOffset,
    };
  }
  return last
    ? { start: Math.max(byteCount - Number(last), 0), end: lastOffset }
    : null;
}

/** Answers with the requested byte range of `createStream({ start, end })`. */
function sendByteRange(
  request,
  response,
  { contentType, byteCount, createStream },
) {
  const range = parseByteRange(request.headers.range, byteCount);
  const { start, end } = range ?? { start: 0, end: byteCount - 1 };
  if (start > end) {
    response.writeHead(416, { 'content-range': `bytes */${byteCount}` });
    response.end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'accept-ranges': 'bytes',
    'content-length': end - start + 1,
    'content-type': contentType,
    ...(range && { 'content-range': `bytes ${start}-${end}/${byteCount}` }),
  });
  // A media element aborts its request on every seek, which is not an error.
  pipeline(createStream({ start, end }), response, () => {});
}

module.exports = { sendByteRange, sendJson, sendText, startJsonLines };
