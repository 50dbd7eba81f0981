const { Readable } = require('node:stream');
const { sendByteRange } = require('../http');
const { renderCover } = require('./renderCover');
const { synthesizeWav } = require('./synthesizeWav');

function sendCover(request, response, coverIndex) {
  const svg = renderCover(Number(coverIndex));
  response.writeHead(200, {
    'cache-control': 'max-age=3600',
    'content-type': 'image/svg+xml',
  });
  response.end(svg);
}

function sendAudio(request, response, seed, durationMs) {
  const wav = synthesizeWav({
    seed: Number(seed),
    duration: Number(durationMs) / 1000,
  });
  sendByteRange(request, response, {
    contentType: 'audio/wav',
    byteCount: wav.length,
    createStream: ({ start, end }) =>
      Readable.from(wav.subarray(start, end + 1)),
  });
}

// These answer the URIs of dev/mediaUris.js.
const MEDIA_ROUTES = [
  { pattern: /^\/media\/covers\/(\d{1,10})\.svg$/, handle: sendCover },
  { pattern: /^\/media\/audio\/(\d{1,10})-(\d+)\.wav$/, handle: sendAudio },
];

module.exports = { MEDIA_ROUTES };
