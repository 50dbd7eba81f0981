// Three lines of the note card's heading hold this many characters at 320 points.
const MAX_FITTING_LENGTH = 54;
const MAX_START_LENGTH = 16;
const MAX_WORD_LENGTH = 10;
// The text kept before a difference, such as "No. ".
const CONTEXT_LENGTH = 4;

function countSharedCharacters(characters, otherTitle) {
  const otherCharacters = Array.from(otherTitle);
  return characters.findIndex(
    (character, index) => character !== otherCharacters[index],
  );
}

/**
 * Omits the middle of a long `title` that starts like one of `otherTitles`, so that
 * truncating its end cannot remove the part that differs. It keeps each word at which
 * `title` first differs from another, such as the number of its work.
 */
export function abbreviateTitle(title, otherTitles) {
  const characters = Array.from(title);
  if (characters.length <= MAX_FITTING_LENGTH) {
    return title;
  }
  const findBreak = index => {
    const spaceIndex = characters.lastIndexOf(' ', index);
    return index - spaceIndex <= MAX_WORD_LENGTH ? spaceIndex : index;
  };
  const findWordEnd = index => {
    const length = characters
      .slice(index, index + MAX_WORD_LENGTH)
      .indexOf(' ');
    return index + (length === -1 ? MAX_WORD_LENGTH : length);
  };
  const sharedCounts = otherTitles.map(otherTitle =>
    countSharedCharacters(characters, otherTitle),
  );
  const maxSharedCount = Math.max(...sharedCounts);
  if (maxSharedCount <= MAX_START_LENGTH + MAX_WORD_LENGTH) {
    return title;
  }
  const keepFlags = characters
    .map(() => false)
    .fill(true, 0, findBreak(MAX_START_LENGTH))
    .fill(true, findBreak(maxSharedCount));
  sharedCounts
    .filter(
      count => count >= CONTEXT_LENGTH && count < findBreak(maxSharedCount),
    )
    .forEach(count =>
      keepFlags.fill(
        true,
        Math.max(0, findBreak(count - CONTEXT_LENGTH)),
        findWordEnd(count),
      ),
    );
  const getMark = index => (keepFlags[index - 1] ? '…' : '');
  return characters
    .map((character, index) => (keepFlags[index] ? character : getMark(index)))
    .join('');
}
