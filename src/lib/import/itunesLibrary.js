import { SaxesParser } from 'saxes';
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { memoizeByValue } from '../scan/collections';
import {
  cleanText,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  UNKNOWN_TITLE,
  VARIOUS_ARTISTS,
} from '../scan/names';
import {
  parseDiscNumber,
  parseDuration,
  parseTrackNumber,
  parseYear,
} from '../scan/numbers';
import { appendEntry } from './entries';

const CHUNK_LENGTH = 8192;
const NON_MUSIC_KEYS = ['Podcast', 'Movie', 'TV Show', 'Music Video'];

// Element depths in plist > dict > Tracks dict > track dict > field.
const SECTION_DEPTH = 3;
const TRACK_DEPTH = 4;
const FIELD_DEPTH = 5;

const createWrongFormatError = () =>
  new UserError(
    'This isn’t an iTunes or Apple Music library. In Music, choose File › Library › Export Library.',
  );

/** A task that calls `visitTrack` with a Map of the text of each track's fields. */
function* readTracks(text, visitTrack) {
  const parser = new SaxesParser();
  let depth = 0;
  let content = '';
  let sectionKey = null;
  let fieldKey = null;
  let fields = new Map();
  let hasTracksSection = false;
  let isAtEnd = false;
  const appendContent = value => {
    content += value;
  };

  parser.on('error', cause => {
    throw new UserError(
      isAtEnd
        ? 'The file is incomplete: it ends too early. Export it again.'
        : `The file is damaged at line ${formatInteger(parser.line)}. Export it again.`,
      { cause },
    );
  });
  parser.on('text', appendContent);
  parser.on('cdata', appendContent);
  parser.on('opentag', ({ name }) => {
    if (depth === 0 && name !== 'plist') {
      throw createWrongFormatError();
    }
    depth += 1;
    content = '';
  });
  parser.on('closetag', ({ name }) => {
    if (depth === SECTION_DEPTH && name === 'key') {
      sectionKey = content.trim();
      hasTracksSection ||= sectionKey === 'Tracks';
    } else if (sectionKey === 'Tracks' && depth === FIELD_DEPTH) {
      if (name === 'key') {
        fieldKey = content.trim();
      } else {
        fields.set(fieldKey, name === 'true' || content.trim());
      }
    } else if (depth === TRACK_DEPTH && fields.size > 0) {
      visitTrack(fields);
      fields = new Map();
    }
    depth -= 1;
  });

  for (let index = 0; index < text.length; index += CHUNK_LENGTH) {
    yield index / text.length;
    parser.write(text.slice(index, index + CHUNK_LENGTH));
  }
  isAtEnd = true;
  parser.close();
  if (!hasTracksSection) {
    throw createWrongFormatError();
  }
}

// iTunes derives a computed track rating from the album's, and the reverse.
function getRatingText(fields, key) {
  const text = cleanText(fields.get(key));
  return text === '0' || fields.get(`${key} Computed`) === true ? '' : text;
}

function readPlays(fields) {
  const playCount = Number(fields.get('Play Count') ?? 0);
  const dateText = fields.get('Play Date UTC');
  const lastPlayedAt = dateText === undefined ? null : Date.parse(dateText);
  return Number.isSafeInteger(playCount) && !Number.isNaN(lastPlayedAt)
    ? { playCount, lastPlayedAt }
    : { error: 'Its play count or play date is damaged.' };
}

/** A task that returns the source for the text of a Library.xml. */
export function* parseItunesLibrary(text) {
  const entries = [];
  const getAlbumYears = memoizeByValue(() => new Set());

  yield* readTracks(text, fields => {
    if (NON_MUSIC_KEYS.some(key => fields.get(key) === true)) {
      return;
    }
    const artist = cleanText(fields.get('Artist')) || UNKNOWN_ARTIST;
    const albumArtist =
      cleanText(fields.get('Album Artist')) ||
      (fields.get('Compilation') === true ? VARIOUS_ARTISTS : '');
    const artists = [albumArtist, artist];
    const album = cleanText(fields.get('Album')) || UNKNOWN_ALBUM;
    const year = parseYear(fields.get('Year'));
    const { number } = parseTrackNumber(fields.get('Track Number'));
    const ratingText = getRatingText(fields, 'Rating');
    const hasPlays = fields.has('Play Count') || fields.has('Play Date UTC');

    if (ratingText !== '' || hasPlays) {
      appendEntry(entries, {
        artists,
        album,
        year,
        title: cleanText(fields.get('Name')) || UNKNOWN_TITLE,
        disc: parseDiscNumber(fields.get('Disc Number')),
        number,
        durationSec: parseDuration(fields.get('Total Time') / 1000),
        ratingText,
        ...readPlays(fields),
      });
    }

    // Every track repeats its album's rating. A first track from another year
    // starts another album of the same name.
    const albumRatingText = getRatingText(fields, 'Album Rating');
    if (albumRatingText !== '') {
      const years = getAlbumYears(
        [albumArtist || artist, album, albumRatingText].join('\t'),
      );
      if (years.size === 0 || (number === 1 && !years.has(year))) {
        years.add(year);
        appendEntry(entries, {
          artists: fields.has('Album Artist') ? [albumArtist] : artists,
          album,
          year,
          ratingText: albumRatingText,
        });
      }
    }
  });
  return { formatName: 'iTunes or Apple Music', scale: 100, entries };
}
