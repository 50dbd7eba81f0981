// Tasks that walk a JSON document in a text window. They only find where values
// end; `JSON.parse` reads them, many times faster on Hermes than a parser in
// JavaScript. Each throws a SyntaxError for invalid or truncated text.

const MAX_KEY_LENGTH = 2 ** 10;
const MAX_VALUE_LENGTH = 2 ** 22;
const MIN_BATCH_LENGTH = 2 ** 12;

/** A task that skips white space, and returns the next character or '' at the end. */
export function* peekCharacter(input) {
  const pattern = /[^ \t\r\n]/g;
  do {
    yield* input.fill(1);
    pattern.lastIndex = input.index;
    input.index = pattern.exec(input.text)?.index ?? input.text.length;
  } while (input.index === input.text.length && !input.isFinal);
  return input.text.charAt(input.index);
}

function* skipCharacter(input, character) {
  const isNext = (yield* peekCharacter(input)) === character;
  input.index += isNext ? 1 : 0;
  return isNext;
}

function* requireCharacter(input, character) {
  if (!(yield* skipCharacter(input, character))) {
    throw new SyntaxError(
      `expected '${character}' in JSON, received '${input.text.charAt(input.index)}'`,
    );
  }
}

/** Returns the index of the delimiter after the value at `index`, or -1 if `text` lacks it. */
function findValueEnd({ text, index }) {
  const pattern = /"[^"\\]*(?:\\[^][^"\\]*)*"|["[\]{},:]/g;
  pattern.lastIndex = index;
  let depth = 0;
  for (let match; (match = pattern.exec(text)) !== null && match[0] !== '"';) {
    const token = match[0];
    if (token === '[' || token === '{') {
      depth += 1;
    } else if (token.length === 1 && depth === 0) {
      return match.index;
    } else if (token === ']' || token === '}') {
      depth -= 1;
    }
  }
  return -1;
}

/** A task that returns the next key, member value or array item. */
export function* readValue(input, maxLength = MAX_VALUE_LENGTH) {
  let endIndex = findValueEnd(input);
  while (endIndex < 0) {
    if (input.isFinal || input.getRemainingLength() > maxLength) {
      throw new SyntaxError(
        `a JSON value must end within ${maxLength} characters`,
      );
    }
    yield* input.fill(input.getRemainingLength() + 1);
    endIndex = findValueEnd(input);
  }
  const json = input.text.slice(input.index, endIndex);
  input.index = endIndex;
  return JSON.parse(json);
}

/** A task over an object. The task `readMember(key)` must read that member's value. */
export function* readMembers(input, readMember) {
  yield* requireCharacter(input, '{');
  if ((yield* peekCharacter(input)) !== '}') {
    do {
      const key = yield* readValue(input, MAX_KEY_LENGTH);
      if (typeof key !== 'string') {
        throw new SyntaxError(
          `a JSON key must be a string, received ${typeof key}`,
        );
      }
      yield* requireCharacter(input, ':');
      yield* readMember(key);
    } while (yield* skipCharacter(input, ','));
  }
  yield* requireCharacter(input, '}');
}

/**
 * Returns the array items up to the window's last `},`. If that lies in a string,
 * in an item or past the array, the text before it cannot parse, and none are read.
 */
function readItemBatch(input) {
  const endIndex = input.text.lastIndexOf('},') + 1;
  try {
    const items = JSON.parse(`[${input.text.slice(input.index, endIndex)}]`);
    input.index = Math.max(input.index, endIndex);
    return items;
  } catch {
    return [];
  }
}

/** A task over an array, which runs the task `visitItems(items)` for each batch of it. */
export function* readItems(input, visitItems) {
  yield* requireCharacter(input, '[');
  if ((yield* peekCharacter(input)) !== ']') {
    let unbatchedText = null;
    do {
      yield;
      yield* input.fill(MIN_BATCH_LENGTH);
      let items = input.text === unbatchedText ? [] : readItemBatch(input);
      if (items.length === 0) {
        unbatchedText = input.text;
        items = [yield* readValue(input)];
      }
      yield* visitItems(items);
    } while (yield* skipCharacter(input, ','));
  }
  yield* requireCharacter(input, ']');
}
