// The first code unit of each range that gets one entry in the index.
const SCRIPT_STARTS = [
  '\u0370', // Greek
  '\u0400', // Cyrillic
  '\u0530', // Armenian
  '\u0590', // Hebrew
  '\u0600', // Arabic
  // Devanagari to Tibetan, including Thai, in blocks of 128.
  ...Array.from({ length: 13 }, (_, index) =>
    String.fromCharCode(0x900 + index * 0x80),
  ),
  '\u1000', // Myanmar
  '\u10a0', // Georgian
  '\u1200', // Ethiopic
  '\u1780', // Khmer
  '\u2000', // Symbols
  '\u3040', // Kana
  '\u3400', // Han
  '\uac00', // Hangul
  '\ud800', // Emoji and other supplementary characters
];

function getSectionKey(sortKey) {
  const character = sortKey.charAt(0);
  if (character < 'a') {
    return '#';
  }
  return character > 'z'
    ? SCRIPT_STARTS.filter(start => start <= character).length
    : character;
}

/**
 * Returns `{ label, itemIndex }` for the first of `sortedItems` under each letter,
 * with "#" for digits and symbols. Any other script has one entry, labelled with its
 * first character in the list.
 */
export function getAlphabetSections(sortedItems) {
  const sections = [];
  let previousKey = null;
  sortedItems.forEach(({ sortKey }, itemIndex) => {
    const key = getSectionKey(sortKey);
    if (key !== previousKey) {
      const label = key === '#' ? key : Array.from(sortKey)[0].toUpperCase();
      sections.push({ label, itemIndex });
      previousKey = key;
    }
  });
  return sections;
}
