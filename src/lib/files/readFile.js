// A `file` is the `{ name, byteCount, readBlocks }` of the `fileSystem` service.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { UserError } from '../errors';

export class EncodingError extends UserError {}

/**
 * Awaits `onText(text)` for each block of `file`, without a byte order mark. A
 * block can end anywhere but inside a character. Rejects with an EncodingError
 * for text that is not UTF-8, or the encoding that its byte order mark names.
 * With `fatal` false, each invalid sequence becomes U+FFFD instead.
 */
export async function readTextBlocks(file, onText, { fatal = true } = {}) {
  let decoder = null;
  function decodeBlock(bytes, stream) {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal });
    try {
      return decoder.decode(bytes, { stream });
    } catch (cause) {
      throw new EncodingError('This file isn’t UTF-8 text.', { cause });
    }
  }
  await file.readBlocks(bytes => onText(decodeBlock(bytes, true)));
  // Fails if the file ends inside a character.
  decodeBlock(new Uint8Array(0), false);
}

/** Resolves to the whole text, so the caller must bound the size of `file`. */
export async function readText(file, options) {
  const texts = [];
  await readTextBlocks(file, text => texts.push(text), options);
  return texts.join('');
}

/** Resolves to one Uint8Array, so the caller must bound the size of `file`. */
export async function readBytes(file) {
  const blocks = [];
  await file.readBlocks(bytes => blocks.push(bytes));
  return concatBytes(...blocks);
}

/**
 * Returns a file that calls `onBlock(bytes, endOffset)` before it passes each
 * block on. `onBlock` can throw to stop the reading.
 */
export const observeBlocks = (file, onBlock) => ({
  ...file,
  readBlocks(consumeBlock) {
    let endOffset = 0;
    return file.readBlocks(bytes => {
      endOffset += bytes.length;
      onBlock(bytes, endOffset);
      return consumeBlock(bytes);
    });
  },
});
