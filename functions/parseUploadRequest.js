const { createFieldError, RequestError } = require('./RequestError');

const MAX_BACKUP_BYTE_COUNT = 256 * 1024 * 1024;

// A generation is an int64, so it is encoded as a decimal string.
const GENERATION_PATTERN = /^[1-9]\d{0,18}$/;

const UPLOAD_ID_PATTERN = /^[0-9a-f]{32}$/;

function parseInteger(body, name, minimum) {
  if (!Number.isSafeInteger(body[name]) || body[name] < minimum) {
    throw createFieldError(name, `an integer >= ${minimum}`, body[name]);
  }
  return body[name];
}

function parseExpectedGeneration({ expectedGeneration: value }) {
  if (
    value === null ||
    (typeof value === 'string' && GENERATION_PATTERN.test(value))
  ) {
    return value;
  }
  throw createFieldError(
    'expectedGeneration',
    'null or a positive decimal string',
    value,
  );
}

function parseUploadId({ uploadId: value }) {
  if (
    value === undefined ||
    (typeof value === 'string' && UPLOAD_ID_PATTERN.test(value))
  ) {
    return value;
  }
  throw createFieldError(
    'uploadId',
    'absent or 32 lower-case hexadecimal digits',
    value,
  );
}

/** Validates every value that becomes a signed header. */
function parseUploadRequest(body) {
  const byteCount = parseInteger(body, 'byteCount', 1);
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new RequestError(
      'too-large',
      `byteCount must be <= ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`,
    );
  }
  return {
    byteCount,
    expectedGeneration: parseExpectedGeneration(body),
    ratingCount: parseInteger(body, 'ratingCount', 0),
    noteCount: parseInteger(body, 'noteCount', 0),
    uploadId: parseUploadId(body),
  };
}

module.exports = { parseUploadRequest };
