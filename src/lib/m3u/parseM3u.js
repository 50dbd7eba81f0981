import { formatInteger } from '../../utils/format';
import { forEachInBatches } from '../../utils/tasks';
import { UserError } from '../errors';
import { MAX_TRACK_COUNT } from '../limits';
import { cleanText } from '../tags/names';

// The duration, optional attributes whose quoted values can hold commas, and the label.
const EXTINF_PATTERN = /^#EXTINF:\s*(-?[\d.]*)(?:[^,"]|"[^"]*")*(?:,(.*))?$/i;
const NAME_PATTERN = /^#PLAYLIST:(.*)/i;
const URL_PATTERN = /^[a-z][a-z\d+.-]+:\//i;
const AUDIO_PATH_PATTERN =
  /\.(?:aac|aif[cf]?|alac|ape|dsf|flac|m4[abp]|mka|mp[234c]|og[ag]|opus|wav|wma|wv)$/i;
const MAX_LINE_LENGTH = 4096;

const NO_INFO = { label: '', durationSec: 0 };

function decodeSegment(segment) {
  try {
    return decodeURIComponent(segment);
  } catch {
    // Some players leave the "%" of "100% Proof" unescaped.
    return segment;
  }
}

/** VLC percent-encodes relative paths too; those have no space. */
function parseLocation(line) {
  const location = line.replace(/^"(.*)"$/, '$1');
  const segments = location.split(/[\\/]+/);
  const isEncoded = URL_PATTERN.test(location) || !location.includes(' ');
  return (isEncoded ? segments.map(decodeSegment) : segments)
    .filter(segment => !/^\.{0,2}$/.test(segment))
    .join('/')
    .normalize('NFC');
}

/**
 * A task that returns `{ name, entries }`. An entry is `{ lineNumber, path, label,
 * durationSec }`; an absent name or label is '' and an absent duration is 0.
 */
export function* parseM3u(text) {
  const entries = [];
  let name = '';
  let info = NO_INFO;
  yield* forEachInBatches(text.split(/\r\n?|\n/), (rawLine, index) => {
    const line = rawLine.slice(0, MAX_LINE_LENGTH).trim();
    if (line.startsWith('#')) {
      const [, duration, label] = EXTINF_PATTERN.exec(line) ?? [];
      if (duration !== undefined) {
        const durationSec = Math.max(0, Math.round(Number(duration)) || 0);
        info = { label: cleanText(label), durationSec };
      }
      name ||= cleanText(NAME_PATTERN.exec(line)?.[1]);
    } else if (line !== '') {
      entries.push({
        lineNumber: index + 1,
        path: parseLocation(line),
        ...info,
      });
      info = NO_INFO;
    }
  });

  if (
    !entries.some(({ label, path }) => label || AUDIO_PATH_PATTERN.test(path))
  ) {
    throw new UserError(
      'This file lists no songs. Choose an M3U or M3U8 playlist.',
    );
  }
  if (entries.length > MAX_TRACK_COUNT) {
    throw new UserError(
      `This playlist is over the limit of ${formatInteger(MAX_TRACK_COUNT)} tracks.`,
    );
  }
  return { name, entries };
}
