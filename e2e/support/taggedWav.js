import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { PNG } from 'pngjs';
import {
  encodeRiffChunk,
  synthesizeWav,
} from '../../dev/server/media/synthesizeWav';

const COVER_SIZE = 64;
const UTF8_ENCODING = '\x03';
const FRONT_COVER_TYPE = '\x03';

const FRAME_IDS_BY_FIELD = {
  title: 'TIT2',
  artist: 'TPE1',
  album: 'TALB',
  albumArtist: 'TPE2',
  discNumber: 'TPOS',
  trackNumber: 'TRCK',
  year: 'TDRC',
};

// ID3v2.4 stores a size as four bytes of seven bits.
function encodeSize(byteCount) {
  return Buffer.from(
    [3, 2, 1, 0].map(exponent => Math.floor(byteCount / 128 ** exponent) % 128),
  );
}

function encodeFrame(frameId, body) {
  return Buffer.concat([
    Buffer.from(frameId),
    encodeSize(body.length),
    Buffer.alloc(2),
    body,
  ]);
}

function encodeCoverFrame(artworkUri) {
  const [red, green, blue] = createHash('sha256').update(artworkUri).digest();
  const image = new PNG({ width: COVER_SIZE, height: COVER_SIZE });
  image.data.fill(Buffer.from([red, green, blue, 255]));
  const header = Buffer.from(
    `${UTF8_ENCODING}image/png\0${FRONT_COVER_TYPE}\0`,
  );
  return encodeFrame('APIC', Buffer.concat([header, PNG.sync.write(image)]));
}

function encodeId3Tag(record) {
  const frames = Object.entries(FRAME_IDS_BY_FIELD)
    .filter(([field]) => record[field] !== undefined)
    .map(([field, frameId]) =>
      encodeFrame(frameId, Buffer.from(UTF8_ENCODING + record[field])),
    );
  if (record.artworkUri) {
    frames.push(encodeCoverFrame(record.artworkUri));
  }
  const body = Buffer.concat(frames);
  return Buffer.concat([
    Buffer.from('ID3\x04\0\0'),
    encodeSize(body.length),
    body,
  ]);
}

function encodeWav({ path, duration }, tagChunk) {
  return synthesizeWav({ seed: crc32(path), duration, tagChunks: [tagChunk] });
}

/** Returns a WAV file with the duration, ID3 tags and a cover of a source record. */
export function encodeTaggedWav(record) {
  return encodeWav(record, encodeRiffChunk('id3 ', [encodeId3Tag(record)]));
}

/** Returns a WAV file whose title and artist are RIFF INFO tags in `encoding`. */
export function encodeInfoTaggedWav(record, encoding) {
  const encodeTag = (tagId, text) =>
    encodeRiffChunk(tagId, [Buffer.from(`${text}\0`, encoding)]);
  return encodeWav(
    record,
    encodeRiffChunk('LIST', [
      Buffer.from('INFO'),
      encodeTag('INAM', record.title),
      encodeTag('IART', record.artist),
    ]),
  );
}
