const NON_ASCII_PATTERN = /[^\0-\x7f]/;

/** A task that returns the size of `chunks` as a UTF-8 file. */
export function* countUtf8Bytes(chunks) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const chunk of chunks) {
    yield;
    byteCount += NON_ASCII_PATTERN.test(chunk)
      ? encoder.encode(chunk).length
      : chunk.length;
  }
  return byteCount;
}
