// Comparison of two spellings of a title. Every parameter is a match key or a sort key.
import { isGenericTitleKey } from './names';

// "03 Lighthouse" or "1-03. Lighthouse", as a title taken from a file name has it.
const LEADING_NUMBER_PATTERN = /^\d+(?:-\d+)?[\s._-]+/;
// "Ash (Live)", "Ash [Live]", "Ash - Live"
const QUALIFIER_PATTERN = / (?:\([^)]*\)|\[[^\]]*\]|- .*$)/g;
// These qualifiers describe the release or the credits, not another performance.
const EDITION_PATTERN =
  /^[\W\d]*(?:(?:feat|ft|featuring)\b.*|(?:(?:remaster(?:ed)?|digital(?:ly)?|album|lp|version|bonus|track|explicit|deluxe|expanded|special|edition)[\W\d]*)+)$/;
const WORD_SEPARATOR_PATTERN = /[ -"$-/:-@[-`{-~]+/;
const ORDINAL_PATTERN = /\d|^[ivxl]+$/;
const MIN_CORRECTABLE_WORD_LENGTH = 4;

export const splitWords = titleKey =>
  titleKey.split(WORD_SEPARATOR_PATTERN).filter(Boolean);

export const removeLeadingNumber = titleKey =>
  titleKey.replace(LEADING_NUMBER_PATTERN, '');

const getSignificantWords = titleKey =>
  splitWords(
    titleKey
      .replace(QUALIFIER_PATTERN, text =>
        EDITION_PATTERN.test(text) ? '' : text,
      )
      .replace(/'/g, ''),
  ).filter(word => word !== 'and' && word !== 'the');

/** Whether one letter after the first was added, removed, replaced or swapped with the next. */
function isTypo(left, right) {
  if (
    left[0] !== right[0] ||
    [left, right].some(
      word =>
        word.length < MIN_CORRECTABLE_WORD_LENGTH || ORDINAL_PATTERN.test(word),
    )
  ) {
    return false;
  }
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index += 1;
  }
  const [leftRest, rightRest] = [left.slice(index), right.slice(index)];
  return (
    leftRest === rightRest.slice(1) ||
    leftRest.slice(1) === rightRest ||
    leftRest.slice(1) === rightRest.slice(1) ||
    leftRest === rightRest[1] + rightRest[0] + rightRest.slice(2)
  );
}

// "light house" equals "lighthouse", while numbers stay apart.
const joinWords = words => words.join(' ').replace(/ (?!\d)/g, '');

function hasSameWords(leftKey, rightKey) {
  const leftWords = getSignificantWords(leftKey);
  const rightWords = getSignificantWords(rightKey);
  if (leftWords.length !== rightWords.length) {
    return joinWords(leftWords) === joinWords(rightWords);
  }
  const differences = leftWords
    .map((word, index) => [word, rightWords[index]])
    .filter(([left, right]) => left !== right);
  return differences.length === 0
    ? leftWords.length > 0
    : differences.length === 1 && isTypo(...differences[0]);
}

/**
 * Whether two real titles differ at most in punctuation, "and", "the", one typo, an
 * edition qualifier or a leading track number. "Part 1" and "Part 2" are not similar,
 * nor are "Pepper" and "Pepper (Reprise)". A generic title is similar to none.
 */
export const areSimilarTitles = (leftKey, rightKey) =>
  !isGenericTitleKey(leftKey) &&
  !isGenericTitleKey(rightKey) &&
  (leftKey === rightKey ||
    hasSameWords(leftKey, rightKey) ||
    hasSameWords(removeLeadingNumber(leftKey), rightKey) ||
    hasSameWords(leftKey, removeLeadingNumber(rightKey)));

/** "03 pepper (reprise)" becomes "pepper". */
export const getBaseTitle = titleKey =>
  removeLeadingNumber(titleKey).replace(QUALIFIER_PATTERN, '');

/** Whether the titles name different performances of one song, such as its reprise. */
export const areOtherVersions = (leftKey, rightKey) =>
  leftKey !== rightKey &&
  getBaseTitle(leftKey) === getBaseTitle(rightKey) &&
  !isGenericTitleKey(getBaseTitle(leftKey)) &&
  !areSimilarTitles(
    removeLeadingNumber(leftKey),
    removeLeadingNumber(rightKey),
  );
