const NON_ASCII_PATTERN = /[^\t-~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

// Letters and punctuation that Unicode does not decompose.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Lower-cases `text` and removes accents and typographic variants. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
}

// ASCII, Latin-1, general and CJK punctuation.
const PUNCTUATION =
  '[ -/:-@[-`{-\\u00bf\\u2000-\\u206f\\u3000-\\u3003\\u3008-\\u301f]';
const IGNORED_PREFIX_PATTERN = new RegExp(
  `^${PUNCTUATION}*(?:the ${PUNCTUATION}*)?`,
);

// Most titles match this, and one test costs far less than two replacements.
const UNCHANGED_KEY_PATTERN = /^(?!the )[a-z]\D*$/;

// Cyrillic letters whose code point, or whose form without its mark, is out of
// alphabetical order. Each sorts after every word that has the preceding letter there.
const CYRILLIC_SORT_KEYS = {
  ґ: 'г\uffee',
  ђ: 'д\uffee',
  є: 'е\uffee',
  і: 'и\uffeb',
  ї: 'и\uffec',
  й: 'и\uffed',
  ј: 'и\uffee',
  љ: 'л\uffee',
  њ: 'н\uffee',
  ћ: 'т\uffee',
  ў: 'у\uffee',
  џ: 'ч\uffee',
};
const CYRILLIC_LETTER_PATTERN = new RegExp(
  `([${Object.keys(CYRILLIC_SORT_KEYS).join('')}])`,
);
const CYRILLIC_PATTERN = /[\u0400-\u04ff]/;

const foldCyrillicText = text =>
  text
    .normalize('NFC')
    .toLowerCase()
    .split(CYRILLIC_LETTER_PATTERN)
    .map((part, index) =>
      index % 2 ? CYRILLIC_SORT_KEYS[part] : foldText(part),
    )
    .join('');

// A length prefix makes digit strings compare by value.
function encodeNumber(_match, digits) {
  return String(digits.length).padStart(2, '0') + digits;
}

/**
 * Returns a key whose code-unit order is the A–Z order: case, accents, leading
 * punctuation and a leading "The" are ignored, and numbers compare by value.
 */
export function createSortKey(text) {
  const foldedText = foldText(text);
  if (UNCHANGED_KEY_PATTERN.test(foldedText)) {
    return foldedText;
  }
  const sortText = CYRILLIC_PATTERN.test(text)
    ? foldCyrillicText(text)
    : foldedText;
  const significantText =
    sortText.replace(IGNORED_PREFIX_PATTERN, '') || sortText;
  return significantText.replace(/0*(\d+)/g, encodeNumber);
}

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** The first `maxLength` code units of `text`, without half of a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');

export function compareStrings(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** The first letter or digit of up to two words, in upper case. */
export function getInitials(text) {
  const initials = text
    .split(/\s+/)
    .map(word => word.match(/[\p{L}\p{N}]/u)?.[0]);
  return initials.filter(Boolean).slice(0, 2).join('').toUpperCase();
}
