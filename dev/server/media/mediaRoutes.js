const { Readable } = require('node:stream');
const { generateSourceRecords } = require('../../generateSourceRecords');
const { parseTrackCount } = require('../../mediaUris');
const { sendByteRange, startJsonLines } = require('../http');
const { renderCover } = require('./renderCover');
const { renderRasterCover } = require('./renderRasterCover');
const { synthesizeWav } = require('./synthesizeWav');

const COVER_FORMATS = {
  png: { contentType: 'image/png', renderImage: renderRasterCover },
  svg: { contentType: 'image/svg+xml', renderImage: renderCover },
};

function sendCover(request, response, coverIndex, extension) {
  const { contentType, renderImage } = COVER_FORMATS[extension];
  const image = renderImage(Number(coverIndex));
  response.writeHead(200, {
    'cache-control': 'max-age=3600',
    'content-type': contentType,
  });
  response.end(image);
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

let lastLibrary = null;

// A phone reads its library off the JavaScript thread, so the page does not
// generate the records itself.
function sendRecords(request, response, trackCountText) {
  const trackCount = parseTrackCount(trackCountText);
  if (lastLibrary?.trackCount !== trackCount) {
    const lines = generateSourceRecords({ trackCount }).map(
      record => `${JSON.stringify(record)}\n`,
    );
    lastLibrary = { trackCount, body: Buffer.from(lines.join('')) };
  }
  startJsonLines(response, trackCount);
  response.end(lastLibrary.body);
}

// These answer the URIs of dev/mediaUris.js.
const MEDIA_ROUTES = [
  { pattern: /^\/media\/records\/(\d+)$/, handle: sendRecords },
  { pattern: /^\/media\/covers\/(\d{1,10})\.(png|svg)$/, handle: sendCover },
  { pattern: /^\/media\/audio\/(\d{1,10})-(\d+)\.wav$/, handle: sendAudio },
];

module.exports = { MEDIA_ROUTES };
