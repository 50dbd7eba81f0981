import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { READ_BLOCK_BYTE_COUNT } from '../src/lib/limits';
import { yieldToEventLoop } from '../src/utils/tasks';

/**
 * Returns a file of the `fileSystem` service over `text` or `bytes`. As on a
 * phone, a block can end inside a character, and other work runs between blocks.
 */
export function createFakeFile({
  name,
  text,
  bytes = utf8fromStringLoose(text),
  byteCount = bytes.length,
  blockByteCount = READ_BLOCK_BYTE_COUNT,
}) {
  let isRead = false;
  return {
    name,
    byteCount,
    async readBlocks(onBlock) {
      if (isRead) {
        throw new Error(`readBlocks was already called for '${name}'`);
      }
      isRead = true;
      for (let offset = 0; offset < bytes.length; offset += blockByteCount) {
        if (offset >= READ_BLOCK_BYTE_COUNT) {
          await yieldToEventLoop();
        }
        await onBlock(bytes.subarray(offset, offset + blockByteCount));
      }
    },
  };
}
