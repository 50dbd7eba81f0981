const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');

const DISC_WORD = 'cd|dis[ck]|disque|dysk|skiva|диск|δίσκος|ｃｄ|ｄｉｓｃ';
const CJK_DISC_WORD = 'ディスク|디스크|光盘|光碟|碟';
// "Disco" is Spanish for disc, but "Italo Disco 2" is a title.
const ANY_DISC_WORD = `${DISC_WORD}|${CJK_DISC_WORD}|disco`;

const SPELLED_NUMBER = [...NUMBER_WORDS, ...ROMAN_NUMERALS].join('|');
const DISC_NUMBER = `[\\s._#-]*([0-9０-９]{1,3}|\\b(?:${SPELLED_NUMBER}))(?:\\s*(?:of|/|de|von|из)\\s*\\w+)?`;
const OPENING_BRACKET = '[(\\[{（【]';
const CLOSING_BRACKET = '[)\\]}）】]';
const SUBTITLE = '(?:\\s*[:：,.–—-](?!\\d)[^()\\[\\]{}（）【】]*)?';
const LABEL_END = `${SUBTITLE}(?=\\s*(?:$|${OPENING_BRACKET}|${CLOSING_BRACKET}))`;
// Without punctuation before the subtitle, only a short number in digits is a disc.
const SPACED_LABEL = `(?:${DISC_WORD})[\\s._]*(\\d{1,2})[\\s_]+[^()\\[\\]{}\\d][^()\\[\\]{}]*`;

const DISC_WORD_PATTERN = new RegExp(ANY_DISC_WORD, 'i');
const LABEL_PATTERNS = [
  // "Title (Disc 2: Thaw)"
  `\\s*${OPENING_BRACKET}\\s*(?:${ANY_DISC_WORD})${DISC_NUMBER}${SUBTITLE}\\s*${CLOSING_BRACKET}`,
  // "CD2", "Title - Disc 2", "Title (Deluxe, Disc 2)"
  `(?:^|\\s*[,:;/–—]\\s*|\\s+-\\s*)(?:${ANY_DISC_WORD})${DISC_NUMBER}${LABEL_END}`,
  // "Title CD2"
  `(?:[\\s._-]+(?:${DISC_WORD})|\\s*(?:${CJK_DISC_WORD}))${DISC_NUMBER}${LABEL_END}`,
  // "Title (Disc 2 Twilight)"
  `\\s*${OPENING_BRACKET}${SPACED_LABEL}${CLOSING_BRACKET}`,
  // "Disc 2 Twilight"
  `^${SPACED_LABEL}$`,
].map(source => new RegExp(source, 'i'));

function parseLabelNumber(numberText) {
  const text = numberText.normalize('NFKC').toLowerCase();
  return (
    Number(text) ||
    Math.max(NUMBER_WORDS.indexOf(text), ROMAN_NUMERALS.indexOf(text)) + 1
  );
}

/**
 * Splits an album title or a directory name into `text` without its disc label
 * and the label's number `disc`, which is 0 without a label.
 */
export function splitDiscLabel(text) {
  const pattern =
    DISC_WORD_PATTERN.test(text) &&
    LABEL_PATTERNS.find(labelPattern => labelPattern.test(text));
  return pattern
    ? {
        text: text.replace(pattern, '').trim(),
        disc: parseLabelNumber(pattern.exec(text)[1]),
      }
    : { text, disc: 0 };
}
