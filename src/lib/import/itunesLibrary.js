import { memoizeByValue } from '../../utils/collections';
import {
  cleanText,
  UNKNOWN_ALBUM,
  UNKNOWN_ARTIST,
  UNKNOWN_TITLE,
  VARIOUS_ARTISTS,
} from '../tags/names';
import {
  parseDiscNumber,
  parseDuration,
  parseTrackNumber,
  parseYear,
} from '../tags/numbers';
import { appendEntry, assertRowCount, SKIP_MESSAGES } from './entries';
import { readItunesTracks } from './itunesTracks';

const NON_MUSIC_KEYS = ['Podcast', 'Movie', 'TV Show', 'Music Video'];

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

/** A task that returns the source for the text window of a Library.xml. */
export function* parseItunesLibrary(input) {
  const entries = [];
  const skippedEntries = [];
  const getAlbumYears = memoizeByValue(() => new Set());

  yield* readItunesTracks(input, fields => {
    const artist = cleanText(fields.get('Artist')) || UNKNOWN_ARTIST;
    const albumArtist =
      cleanText(fields.get('Album Artist')) ||
      (fields.get('Compilation') === true ? VARIOUS_ARTISTS : '');
    const artists = [albumArtist, artist];
    const album = cleanText(fields.get('Album')) || UNKNOWN_ALBUM;
    const title = cleanText(fields.get('Name')) || UNKNOWN_TITLE;
    const skipTrack = error =>
      appendEntry(skippedEntries, { artists, album, title, error });
    if (NON_MUSIC_KEYS.some(key => fields.get(key) === true)) {
      skipTrack(SKIP_MESSAGES.notMusic);
      return;
    }
    const year = parseYear(fields.get('Year'));
    const { number } = parseTrackNumber(fields.get('Track Number'));
    const ratingText = getRatingText(fields, 'Rating');
    const hasPlays = fields.has('Play Count') || fields.has('Play Date UTC');

    if (ratingText !== '' || hasPlays) {
      appendEntry(entries, {
        artists,
        album,
        year,
        title,
        disc: parseDiscNumber(fields.get('Disc Number')),
        number,
        durationSec: parseDuration(fields.get('Total Time') / 1000),
        ratingText,
        ...readPlays(fields),
      });
      assertRowCount(entries.length);
    } else {
      skipTrack(SKIP_MESSAGES.unrated);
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
  return {
    formatName: 'iTunes or Apple Music',
    scale: 100,
    entries,
    skippedEntries,
  };
}
