// Parses a free-form track list, typed or pasted from a web page or a player.
// A title can start with a number or end in a time, so the format is inferred from all lines.
import { formatPosition } from '../../utils/format';
import { splitDiscLabel } from '../tags/discLabels';
import { cleanText, UNKNOWN_TITLE } from '../tags/names';

const TIME = '(?:\\d{1,2}:)?\\d{1,3}:[0-5]\\d';
const TIME_LINE_PATTERN = new RegExp(`^${TIME}$`);
const NUMBER_LINE_PATTERN = /^(?:[A-H]\d{1,2}|\d{1,3})\.?$/;
const DELIMITED_TIME_PATTERN = new RegExp(
  `^(.*?\\S)(?:\\s*[([](${TIME})[)\\]]|(?:\\s+[-–—|·]\\s+| *\\t\\s*)(${TIME}))$`,
);
const BARE_TIME_PATTERN = new RegExp(`^(.*\\S)\\s+(${TIME})$`);
// "3", "03", "B2" or "2-03", then the separator and the rest of the line.
const LABEL_PATTERN =
  /^(?:([A-H])|(\d{1,2})[-.])?(\d{1,3})([.)]\s+|[.)](?=\D)| *\t\s*|\s*[-–—:]\s+|\s+)(\S.*)$/;
const BULLET_PATTERN = /^[-*•]\s+/;
const QUOTED_TITLE_PATTERN = /^["“](.+?)["”](\s+\(.*\))?(?:\[\w+\])*$/;
const HEADING_PATTERN = new RegExp(
  `^(?:side (?:[a-h1-8]|one|two|three|four)|track ?list(?:ing)?|(?:no\\.?|#)\\s+title\\b.*|total(?: length| time|:):?\\s*${TIME}):?$`,
  'i',
);

const isMajority = (items, predicate) =>
  items.filter(predicate).length * 2 > items.length;

/** A web page can put each number and length on a line of its own. Joins those with tabs. */
function joinStackedLines(lines) {
  const isStacked = pattern =>
    lines.filter(line => pattern.test(line)).length >=
    Math.max(2, lines.length / 5);
  const hasNumberLines =
    isStacked(NUMBER_LINE_PATTERN) &&
    lines.slice(0, 2).some(line => /^[A0]?1\.?$/.test(line));
  if (!hasNumberLines && !isStacked(TIME_LINE_PATTERN)) {
    return lines;
  }
  const rows = [];
  lines.forEach(line => {
    const row = rows.at(-1);
    const startsRow =
      row === undefined ||
      [line, row[0]].some(parseDiscHeading) ||
      (hasNumberLines
        ? NUMBER_LINE_PATTERN.test(line) && row.length > 1
        : TIME_LINE_PATTERN.test(row.at(-1)) && row.length > 1);
    if (startsRow) {
      rows.push([line]);
    } else {
      row.push(line);
    }
  });
  return rows.map(row => row.join('\t'));
}

function parseDiscHeading(line) {
  const { text, disc } = splitDiscLabel(line.replace(/:$/, ''));
  return text === '' ? disc : 0;
}

function parseLabel(line) {
  const [, side, disc, number, separator, text] =
    LABEL_PATTERN.exec(line) ?? [];
  return (
    text && {
      side,
      disc: disc && Number(disc),
      number: Number(number),
      isDelimited:
        /[.)\t]/.test(separator) &&
        !(separator.includes('\t') && TIME_LINE_PATTERN.test(text)),
      text,
    }
  );
}

const continuesSequence = (label, index, labels) =>
  label !== undefined &&
  [1, labels[index - 1]?.number + 1].includes(label.number);

function splitDuration(text, hasDurations) {
  const [, title = text, ...times] =
    DELIMITED_TIME_PATTERN.exec(text) ??
    (hasDurations ? BARE_TIME_PATTERN.exec(text) : null) ??
    [];
  return {
    // Further columns hold writers or performers.
    title: cleanText(title.split('\t')[0]) || UNKNOWN_TITLE,
    durationSec: (times.find(Boolean) ?? '0')
      .split(':')
      .reduce((sum, field) => sum * 60 + Number(field), 0),
  };
}

/** Returns `{ disc, number, title, durationSec }` for each track. An unknown duration is 0. */
export function parseTrackList(text) {
  const rows = [];
  let headingDisc = 1;
  joinStackedLines(
    text
      .split(/[\r\n\u2028\u2029]+/)
      .map(line => line.trim().replace(BULLET_PATTERN, ''))
      .filter(line => cleanText(line) !== '' && !HEADING_PATTERN.test(line)),
  ).forEach(line => {
    const disc = parseDiscHeading(line);
    if (disc > 0) {
      headingDisc = disc;
    } else {
      rows.push({ line, disc: headingDisc });
    }
  });

  const candidateLabels = rows.map(({ line }) => parseLabel(line));
  const isNumbered = isMajority(candidateLabels, continuesSequence);
  const labels = candidateLabels.map(label =>
    isNumbered || label?.isDelimited ? label : undefined,
  );
  const texts = rows.map(({ line }, index) => labels[index]?.text ?? line);
  const hasDurations = isMajority(texts, line => BARE_TIME_PATTERN.test(line));

  const tracks = [];
  rows.forEach((row, index) => {
    const label = labels[index];
    const disc = label?.disc || row.disc;
    const nextNumber =
      tracks.at(-1)?.disc === disc ? tracks.at(-1).number + 1 : 1;
    tracks.push({
      disc,
      number:
        label === undefined || label.side
          ? nextNumber
          : Math.max(label.number, nextNumber),
      ...splitDuration(texts[index], hasDurations),
    });
  });
  return isMajority(tracks, ({ title }) => QUOTED_TITLE_PATTERN.test(title))
    ? tracks.map(track => ({
        ...track,
        title: track.title.replace(QUOTED_TITLE_PATTERN, '$1$2'),
      }))
    : tracks;
}

/** The inverse of `parseTrackList`. */
export function formatTrackList(tracks) {
  const hasDiscs = tracks.some(({ disc }) => disc > 1);
  return tracks
    .map(({ disc, number, title, durationSec }, index) =>
      [
        hasDiscs && disc !== tracks[index - 1]?.disc ? `Disc ${disc}\n` : '',
        number > 0 ? `${number}. ` : '',
        title,
        durationSec > 0 ? ` (${formatPosition(durationSec)})` : '',
      ].join(''),
    )
    .join('\n');
}
