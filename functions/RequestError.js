const { inspect } = require('node:util');

const STATUS_BY_CODE = {
  'invalid-request': 400,
  unauthenticated: 401,
  'recent-sign-in-required': 403,
  'no-backup': 404,
  'method-not-allowed': 405,
  conflict: 409,
  'too-large': 413,
  'quota-exceeded': 429,
  internal: 500,
};

/** A refusal whose code and message are sent to the caller. */
class RequestError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

function createFieldError(name, requirement, value) {
  const received = inspect(value, { depth: -1, maxStringLength: 64 });
  return new RequestError(
    'invalid-request',
    `${name} must be ${requirement}, received ${received}`,
  );
}

module.exports = { createFieldError, RequestError };
