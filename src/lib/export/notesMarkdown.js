import {
  formatDate,
  formatRating,
  formatScore,
  joinDetails,
  NOT_ON_DEVICE,
} from '../../utils/format';
import {
  getAlbumScore,
  getAlbumTitle,
  getAlbumYear,
  getTrackNumber,
  getTrackTitle,
} from '../library/overrides';
import { formatAlbums } from './formatAlbums';

const INLINE_MARKUP_PATTERN = /[\\`*_[\]<~|]|&(?=#?\w+;)|#(?=#*(?:\s|$))/g;

const escapeInline = text => text.replace(INLINE_MARKUP_PATTERN, '\\$&');

const escapeLine = line =>
  escapeInline(line.trim())
    .replace(/^[>+=-]/, '\\$&')
    .replace(/^(\d+)([.)])(?=\s|$)/, '$1\\$2');

// Two trailing spaces keep a single line break.
const formatBody = body =>
  body
    .trim()
    .split(/\r\n?|\n/)
    .map(escapeLine)
    .join('\n')
    .replace(/(?<!\n)\n(?!\n)/g, '  \n');

const formatHeading = (level, ...details) =>
  `${'#'.repeat(level)} ${escapeInline(joinDetails(...details))}\n\n`;

const formatNotes = notes =>
  notes
    .map(
      note => `*${formatDate(note.createdAt)}*\n\n${formatBody(note.body)}\n\n`,
    )
    .join('');

function formatTrack({ track, notes }) {
  const number = getTrackNumber(track);
  const heading = formatHeading(
    4,
    `${number > 0 ? `${number}. ` : ''}${getTrackTitle(track)}`,
    track.rating !== null && `rated ${formatRating(track.rating)}`,
  );
  return heading + formatNotes(notes);
}

function formatAlbumHeading(album) {
  const score = getAlbumScore(album);
  return formatHeading(
    3,
    getAlbumTitle(album),
    getAlbumYear(album),
    score !== null && `score ${formatScore(score, album.manualScore !== null)}`,
    album.manualAlbum && NOT_ON_DEVICE,
  );
}

/** A task that returns the chunks of a Markdown file of all notes, or none without notes. */
export function* exportNotes(tables) {
  let previousArtist = null;
  const chunks = yield* formatAlbums(
    tables,
    ({ artist, artistName, album, notes, tracks }) => {
      const notedTracks = tracks.filter(item => item.notes.length > 0);
      if (notes.length + notedTracks.length === 0) {
        return '';
      }
      const artistHeading =
        artist === previousArtist ? '' : formatHeading(2, artistName);
      previousArtist = artist;
      return [
        artistHeading,
        formatAlbumHeading(album),
        formatNotes(notes),
        ...notedTracks.map(formatTrack),
      ].join('');
    },
  );
  return chunks.length === 0 ? chunks : [formatHeading(1, 'Notes'), ...chunks];
}
