// Parsers of numeric tags. An absent or invalid disc, number or duration is 0.

// MediaStore encodes TRACK as discNumber * 1000 + trackNumber.
export const DISC_MULTIPLIER = 1000;
const TRACK_NUMBER_LIMIT = DISC_MULTIPLIER * DISC_MULTIPLIER;
const MAX_DURATION_SEC = 1_000_000;

const LEADING_INTEGER_PATTERN = /^\D*?(-?\d+)/;
const DISC_AND_NUMBER_PATTERN = /^(\d{1,2})[-.](\d{2})(?![-.]?\d)/;
const VINYL_TAG_PATTERN = /^([a-h])[\s.-]?(\d{0,2})(?:\/\w+)?$/i;
const VINYL_FILE_NAME_PATTERN = /^([A-H])(\d{1,2})(?:[\s._-]|$)/;
// "03 Yew", "Track 03" or "Mara Venn - 03 - Yew".
const FILE_NAME_NUMBER_PATTERN =
  /^(?:track[\s_-]*|[([])?(\d{1,3})(?![\da-z])|[\s_]-[\s_](\d{2})[\s_.]/i;
// "2-03 Yew", "CD2_03 Yew" or "203 Yew".
const FILE_NAME_DISC_PATTERN =
  /^(?:cd ?|dis[ck] ?)?(\d{1,2}(?=[-._]\d)|\d(?=\d\d))[-._]?(\d{1,2})(?![-.]?\d)/i;
const FILE_NAME_ZERO_PATTERN = /^(?:\d{1,2}[-.])?00?(?:[\s._-]|$)/;

const NO_POSITION = { disc: 0, side: 0, number: 0 };

function parseInteger(value, limit) {
  const integer =
    typeof value === 'string'
      ? Number(LEADING_INTEGER_PATTERN.exec(value)?.[1])
      : value;
  return Number.isInteger(integer) && integer > 0 && integer < limit
    ? integer
    : 0;
}

export const parseDiscNumber = value => parseInteger(value, DISC_MULTIPLIER);

function parseCompoundPosition(text, vinylPattern) {
  const vinylMatch = vinylPattern.exec(text);
  if (vinylMatch !== null) {
    const side = 'abcdefgh'.indexOf(vinylMatch[1].toLowerCase()) + 1;
    return { disc: 0, side, number: Number(vinylMatch[2]) || 1 };
  }
  const match = DISC_AND_NUMBER_PATTERN.exec(text);
  return match && { disc: Number(match[1]), side: 0, number: Number(match[2]) };
}

/** Returns `{ disc, side, number }` for 3, "3/12", 2003, "2-03" or "B3". */
export function parseTrackNumber(value) {
  const position =
    typeof value === 'string' &&
    parseCompoundPosition(value.trim(), VINYL_TAG_PATTERN);
  if (position) {
    return position;
  }
  const integer = parseInteger(value, TRACK_NUMBER_LIMIT);
  const number = integer % DISC_MULTIPLIER;
  return { disc: (integer - number) / DISC_MULTIPLIER, side: 0, number };
}

/** Like `parseTrackNumber`, for a file name without its extension. */
export function parseFileNamePosition(fileStem) {
  const match = FILE_NAME_NUMBER_PATTERN.exec(fileStem);
  return (
    parseCompoundPosition(fileStem, VINYL_FILE_NAME_PATTERN) ??
    (match
      ? { disc: 0, side: 0, number: Number(match[1] ?? match[2]) }
      : NO_POSITION)
  );
}

/** The disc in `fileName`, provided that the file's tagged `number` follows it, or else 0. */
export function parseFileNameDisc(fileName, number) {
  const match = FILE_NAME_DISC_PATTERN.exec(fileName);
  return match !== null && Number(match[2]) === number ? Number(match[1]) : 0;
}

/** Whether a file name such as "00 Prelude" numbers its track 0. */
export const isFileNumberedZero = fileStem =>
  FILE_NAME_ZERO_PATTERN.test(fileStem);

/** Returns the year of 2001, "2001-05-14" or "14/05/2001", or null. */
export function parseYear(value) {
  const isText = typeof value === 'string' || Number.isInteger(value);
  const match = isText && /(?:^|\D)([12]\d{3})/.exec(value);
  return match ? Number(match[1]) : null;
}

export function parseDuration(value) {
  const durationSec = typeof value === 'string' ? Number(value) : value;
  return typeof durationSec === 'number' &&
    durationSec > 0 &&
    durationSec < MAX_DURATION_SEC
    ? Math.round(durationSec)
    : 0;
}

/** One integer for the `disc` and `number` of a track, in play order. */
export const getPosition = ({ disc, number }) =>
  disc * TRACK_NUMBER_LIMIT + number;
