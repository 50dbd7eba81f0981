import { normalizeText } from './query';

const LEADING_LENGTH = 24;
const EXCERPT_LENGTH = 160;

const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

const alignToCodePoint = (text, offset) =>
  LOW_SURROGATE_PATTERN.test(text.charAt(offset)) ? offset - 1 : offset;

/** The length of the longest prefix of `text` that normalises to at most `normalizedLength`. */
function findSourceOffset(text, normalizedLength) {
  let lowOffset = 0;
  let highOffset = text.length;
  while (lowOffset < highOffset) {
    const offset = Math.ceil((lowOffset + highOffset) / 2);
    if (normalizeText(text.slice(0, offset)).length <= normalizedLength) {
      lowOffset = offset;
    } else {
      highOffset = offset - 1;
    }
  }
  return alignToCodePoint(text, lowOffset);
}

function sliceAroundMatch(text, { phrase, words }) {
  const normalizedText = normalizeText(text);
  const matchOffset = findSourceOffset(
    text,
    normalizedText.indexOf(normalizedText.includes(phrase) ? phrase : words[0]),
  );
  let startOffset = 0;
  if (matchOffset > LEADING_LENGTH) {
    const earliestOffset = alignToCodePoint(text, matchOffset - LEADING_LENGTH);
    const spaceOffset = text.slice(earliestOffset, matchOffset).indexOf(' ');
    startOffset = earliestOffset + spaceOffset + 1;
  }
  const endOffset = alignToCodePoint(text, startOffset + EXCERPT_LENGTH);
  return (
    (startOffset > 0 ? '…' : '') +
    text.slice(startOffset, endOffset) +
    (endOffset < text.length ? '…' : '')
  );
}

/** Returns the part of `body` around its match, as segments of `{ text, isMatch }`. */
export function createExcerpt(body, query) {
  const excerpt = sliceAroundMatch(body.trim().replace(/\s+/g, ' '), query);
  const normalizedText = normalizeText(excerpt);
  const matchFlags = new Array(normalizedText.length).fill(false);
  const substrings = normalizedText.includes(query.phrase)
    ? [query.phrase]
    : query.words;
  substrings.forEach(substring => {
    let offset = normalizedText.indexOf(substring);
    while (offset !== -1) {
      matchFlags.fill(true, offset, offset + substring.length);
      offset = normalizedText.indexOf(substring, offset + 1);
    }
  });

  const segments = [];
  let startOffset = 0;
  matchFlags.forEach((isMatch, offset) => {
    if (isMatch !== matchFlags[offset + 1]) {
      const endOffset = findSourceOffset(excerpt, offset + 1);
      segments.push({ text: excerpt.slice(startOffset, endOffset), isMatch });
      startOffset = endOffset;
    }
  });
  return segments;
}
