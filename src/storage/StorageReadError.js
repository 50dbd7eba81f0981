/** Stored data that must not be overwritten. `code` is 'corrupt', 'lost' or 'newer-version'. */
export class StorageReadError extends Error {
  name = 'StorageReadError';

  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}

/** Throws a StorageReadError that names `description` unless `text` is a JSON object. */
export function parseJsonObject(text, description) {
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    // The parser's message can quote a note, and this error is logged.
    value = null;
  }
  if (typeof value !== 'object' || value === null) {
    throw new StorageReadError(
      'corrupt',
      `${description} must be a JSON object, received ${text?.length ?? 0} other characters`,
    );
  }
  return value;
}
