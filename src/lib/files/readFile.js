// A `file` is the `{ name, byteCount, readBlocks }` of the `fileSystem` service.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { UserError } from '../errors';

export class EncodingError extends UserError {}

/**
 * Awaits `onText(text)` for each block of `file`, without a byte order mark. A
 * block can end anywhere but inside a character. Rejects with an EncodingError
 * for invalid UTF-8.
 */
export async function readTextBlocks(file, onText) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeBlock(bytes) {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch (cause) {
      throw new EncodingError('This file isn’t UTF-8 text.', { cause });
    }
  }
  await file.readBlocks(bytes => onText(decodeBlock(bytes)));
  // Fails if the file ends inside a character.
  decodeBlock();
}

/** Resolves to the whole text, so the caller must bound the size of `file`. */
export async function readText(file) {
  const texts = [];
  await readTextBlocks(file, text => texts.push(text));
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
