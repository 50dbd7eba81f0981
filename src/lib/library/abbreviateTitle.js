// Three lines of the note card's heading hold this many characters at 320 points.
const MAX_FITTING_LENGTH = 54;
const MAX_START_LENGTH = 16;
const MAX_WORD_LENGTH = 10;

function countSharedCharacters(characters, otherTitle) {
  const otherCharacters = Array.from(otherTitle);
  return characters.findIndex(
    (character, index) => character !== otherCharacters[index],
  );
}

/**
 * Omits the middle of a long `title` that starts like one of `otherTitles`, so that
 * truncating its end cannot remove the part that differs.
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
  const sharedCount = otherTitles.reduce(
    (count, otherTitle) =>
      Math.max(count, countSharedCharacters(characters, otherTitle)),
    0,
  );
  if (sharedCount <= MAX_START_LENGTH + MAX_WORD_LENGTH) {
    return title;
  }
  const start = characters.slice(0, findBreak(MAX_START_LENGTH));
  const end = characters.slice(findBreak(sharedCount));
  return `${start.join('')}…${end.join('')}`;
}
