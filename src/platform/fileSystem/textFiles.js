// react-native-fs converts UTF-8 and Base64 in JavaScript loops, which takes
// Hermes about 0.5 s per megabyte, so it is given Base64.

import { toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';

// Generating and encoding one block fits a frame.
const WRITE_BLOCK_BYTE_COUNT = 64 * 1024;

async function appendText(path, text) {
  const bytes = new TextEncoder().encode(text);
  for (let start = 0; start < bytes.length; start += WRITE_BLOCK_BYTE_COUNT) {
    const block = bytes.subarray(start, start + WRITE_BLOCK_BYTE_COUNT);
    await RNFS.appendFile(path, toBase64(block), 'base64');
  }
}

export async function writeTextFile(path, chunks) {
  await RNFS.writeFile(path, '', 'base64');
  // Joining small chunks saves a native call for each.
  let pendingText = '';
  for (const chunk of chunks) {
    pendingText += chunk;
    if (pendingText.length >= WRITE_BLOCK_BYTE_COUNT) {
      await appendText(path, pendingText);
      pendingText = '';
    }
  }
  await appendText(path, pendingText);
}
