import { fromBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import { READ_BLOCK_BYTE_COUNT } from '../../lib/limits';

export const getByteCount = async path => Number((await RNFS.stat(path)).size);

/** Awaits `onBlock(bytes)` for each block of the file at `path`. */
export async function readBlocks(path, onBlock) {
  // Android rejects a read at the end of a file, so the size bounds the loop.
  const byteCount = await getByteCount(path);
  for (let offset = 0; offset < byteCount;) {
    const bytes = fromBase64(
      await RNFS.read(path, READ_BLOCK_BYTE_COUNT, offset, 'base64'),
    );
    if (bytes.length === 0) {
      throw new Error(`'${path}' ends at ${offset} of ${byteCount} bytes`);
    }
    offset += bytes.length;
    await onBlock(bytes);
  }
}
