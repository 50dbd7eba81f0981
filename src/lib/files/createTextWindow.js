/**
 * The part of a file's text that a parser is working on. The parser reads `text`,
 * advances `index`, and delegates to `fill` for more. `isFinal` is true once `text`
 * reaches the end of the file. The other members are for `parseTextFile`.
 */
export function createTextWindow() {
  let pendingTexts = [];
  let pendingLength = 0;
  let receivedLength = 0;
  let requestedLength = 0;
  let isClosed = false;

  const getRemainingLength = () => input.text.length - input.index;
  const getUnreadLength = () => getRemainingLength() + pendingLength;
  const needsText = () => !isClosed && getUnreadLength() < requestedLength;

  /**
   * A task after which `minLength` characters follow `index`, or all that the file
   * has. It can drop the text before `index`, and reads ahead so that it seldom copies.
   */
  function* fill(minLength) {
    if (getRemainingLength() >= minLength || input.isFinal) {
      return;
    }
    requestedLength = 2 * minLength;
    while (needsText()) {
      yield;
    }
    input.text = [input.text.slice(input.index), ...pendingTexts].join('');
    input.index = 0;
    input.isFinal = isClosed;
    pendingTexts = [];
    pendingLength = 0;
    requestedLength = 0;
  }

  const input = {
    text: '',
    index: 0,
    isFinal: false,
    fill,
    getRemainingLength,
    needsText,
    getReadShare: () => 1 - getUnreadLength() / Math.max(1, receivedLength),
    append(text) {
      pendingTexts.push(text);
      pendingLength += text.length;
      receivedLength += text.length;
    },
    close() {
      isClosed = true;
    },
  };
  return input;
}
