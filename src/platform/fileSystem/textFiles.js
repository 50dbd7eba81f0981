/* global btoa */

// react-native-fs converts UTF-8 and Base64 in JavaScript loops, which takes
// Hermes about 0.5 s per megabyte. These functions use native conversions.

import RNFS from 'react-native-fs';

// Encoding one block fits a frame.
const WRITE_BLOCK_BYTE_COUNT = 256 * 1024;
const MAX_ARGUMENT_COUNT = 8192;

function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    binaryText += String.fromCharCode.apply(
      null,
      bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT),
    );
  }
  return btoa(binaryText);
}

async function appendText(path, text) {
  const bytes = new TextEncoder().encode(text);
  for (let start = 0; start < bytes.length; start += WRITE_BLOCK_BYTE_COUNT) {
    const block = bytes.subarray(start, start + WRITE_BLOCK_BYTE_COUNT);
    await RNFS.appendFile(path, encodeBase64(block), 'base64');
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

/** Reads a file: or content: URI and omits a byte order mark. */
export async function readTextFile(uri) {
  const response = await fetch(uri);
  const text = await response.text();
  // For invalid bytes, Android substitutes U+FFFD and iOS returns no string.
  if (typeof text !== 'string') {
    throw new Error(`the content of '${uri}' is not valid UTF-8`);
  }
  return text.startsWith('\ufeff') ? text.slice(1) : text;
}
