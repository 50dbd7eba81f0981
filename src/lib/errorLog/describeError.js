import { UserError } from '../errors';

const MAX_CAUSE_COUNT = 4;
const MAX_FRAME_COUNT = 8;
const MAX_MESSAGE_LENGTH = 240;

export const REDACTED = '…';

// Native and parser messages quote their input: paths, URLs, addresses and text.
const PRIVATE_PATTERNS = [
  /\n[^]*/,
  /["“«{][^]*/,
  /(?:^|\s)['‘`](?![\w$.]+['’`]).*/,
  /\S*(?:\w:\/|\/\S*\/|\/.*\.\w{2,4}\b).*/,
  /\S+@\S+/g,
  /\b(?:bearer|token|key|password|signature)[\s:=]+\S+/gi,
  /(?=\S*\d)[\w.+/=-]{20,}/g,
];

// A path is cut to the end of the line, where Android appends the errno name.
const ERRNO_PATTERN = /\bE[A-Z]{2,11}(?= \()/;
const FRAME_PATTERN = /^\s+at (?:([\w$.<> ]+) \()?.*?([\w.-]+:\d+:\d+)\)?$/gm;

function redactMessage(message) {
  const text = PRIVATE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, REDACTED),
    message.slice(0, MAX_MESSAGE_LENGTH),
  );
  return message.length > MAX_MESSAGE_LENGTH
    ? text.replace(/\S*$/, REDACTED)
    : text;
}

function describeCause(error) {
  const message = String(error.message ?? error);
  const code = error.code ?? message.match(ERRNO_PATTERN)?.[0];
  return {
    type: [error.name ?? 'Error', code].filter(Boolean).join(' '),
    // Text for the user can name a song.
    message: error instanceof UserError ? '' : redactMessage(message),
    frames: Array.from(String(error.stack).matchAll(FRAME_PATTERN))
      .slice(0, MAX_FRAME_COUNT)
      .map(([, name = 'anonymous', location]) => `${name} (${location})`),
  };
}

/** Returns `{ type, message, frames }` for any thrown value and each of its causes. */
export function describeError(error) {
  const causes = [];
  for (
    let cause = error || String(error);
    cause && causes.length < MAX_CAUSE_COUNT;
    cause = cause.cause
  ) {
    causes.push(describeCause(cause));
  }
  return causes;
}
