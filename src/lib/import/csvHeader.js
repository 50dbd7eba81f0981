import { UserError } from '../errors';
import { createMatchKey } from '../tags/names';
import { readLeadingRows } from './csvRows';

const DELIMITERS = [',', ';', '\t', '|'];

// The headings of each column, by precedence. A heading serves only the first
// column that takes it, so "Track" beside "Title" is the track number. "numeric"
// marks one of `AMBIGUOUS_KEYS` above cells that are mostly numbers.
const SPREADSHEET_HEADINGS = {
  artist: ['artist', 'artists', 'artist name', 'band', 'album artist'],
  albumArtist: ['album artist'],
  album: ['album', 'album title', 'album name'],
  title: [
    'track title',
    'track name',
    'song title',
    'song name',
    'song',
    'title',
    'track',
    'songs',
    'tracks',
    'name',
    'numeric track',
  ],
  number: ['track number', 'track no', 'track #', 'numeric track', 'track'],
  disc: ['disc', 'disc number'],
  duration: ['seconds'],
  year: ['year', 'release year', 'release date'],
  // In Verso's album rankings, "Score" can be computed and is not an override.
  rating: [
    'manual score',
    'track rating',
    'my rating',
    'rating',
    'my score',
    'score',
    'stars',
  ],
  date: ['date rated', 'rating date', 'rated on', 'rated at', 'date'],
  note: ['note', 'notes', 'review', 'comment', 'comments'],
  noteDate: ['note date'],
  fileId: ['file'],
};

const RATE_YOUR_MUSIC_HEADINGS = {
  artistPrefix: ['first name'],
  artist: ['last name'],
  localizedPrefix: ['first name localized'],
  localizedArtist: ['last name localized'],
  album: ['title'],
  year: ['release date'],
  rating: ['rating'],
  note: ['review'],
};

// A file has the first format whose `signature` headings are all in its header.
const FORMATS = [
  {
    name: 'RateYourMusic',
    signature: ['rym album'],
    headings: RATE_YOUR_MUSIC_HEADINGS,
    scale: 10,
    isHtmlEncoded: true,
    isZeroUnrated: true,
  },
  {
    name: 'Verso export',
    signature: ['track number', 'seconds', 'note date', 'file'],
    scale: 10,
    isOwnExport: true,
  },
  {
    name: 'Verso export',
    signature: ['computed score', 'manual score'],
    scale: 10,
    isOwnExport: true,
  },
  {
    name: 'Album of the Year',
    signature: ['year', 'type', 'date rated'],
    scale: 100,
    dateOrder: 'monthFirst',
    // A user's own spreadsheet can have the same headings.
    isScaleAdjustable: true,
  },
  { name: 'Spreadsheet', signature: [], isScaleAdjustable: true },
];

const REQUIRED_COLUMNS = { artist: 'Artist', album: 'Album', rating: 'Rating' };

// "Rating (out of 10)", "Score /100", "Rating 1-5"
const SCALE_SUFFIX_PATTERN = /(?:out of|\/|\b[01] ?-|\() ?(5|10|100)\W*$/i;

const createHeadingKey = heading =>
  createMatchKey(heading)
    .replace(SCALE_SUFFIX_PATTERN, '')
    .replace(/[^a-z\d#]/g, '');

// Each heads either titles, or track numbers or counts.
const AMBIGUOUS_KEYS = ['track', 'tracks', 'songs'];
const SMALL_NUMBER_PATTERN = /^\d{1,3}(?:\/\d+)?$/;

function isNumericColumn(rows, index) {
  const texts = rows.map(row => row[index]?.trim()).filter(Boolean);
  const numbers = texts.filter(text => SMALL_NUMBER_PATTERN.test(text));
  return numbers.length > texts.length / 2;
}

function describeHeader(cells, dataRows) {
  const keys = cells
    .map(createHeadingKey)
    .map((key, index) =>
      AMBIGUOUS_KEYS.includes(key) && isNumericColumn(dataRows, index)
        ? `numeric${key}`
        : key,
    );
  const findIndex = heading => keys.indexOf(heading.replace(/ /g, ''));
  const format = FORMATS.find(({ signature }) =>
    signature.every(heading => findIndex(heading) >= 0),
  );
  const indexes = {};
  Object.entries(format.headings ?? SPREADSHEET_HEADINGS).forEach(
    ([column, headings]) => {
      indexes[column] = headings
        .map(findIndex)
        .find(index => index >= 0 && !Object.values(indexes).includes(index));
    },
  );
  const missingNames = Object.keys(REQUIRED_COLUMNS)
    .filter(column => indexes[column] === undefined)
    .map(column => REQUIRED_COLUMNS[column]);
  return { cells, keys, format, indexes, missingNames };
}

function assertDistinctHeadings({ cells, keys, indexes }) {
  const repeatedIndex = Object.values(indexes).find(
    index => keys.lastIndexOf(keys[index]) > index,
  );
  if (repeatedIndex !== undefined) {
    throw new UserError(
      `Two columns are named “${cells[repeatedIndex].trim()}”. Rename or remove one.`,
    );
  }
}

const HEADER_WORD_PATTERN = /artist|album|rating/i;

/**
 * Returns `{ format, delimiter, rowNumber, cells, indexes, scale }` for the first row
 * that names the required columns. `indexes` maps a column to its cell index, and
 * `scale` is undefined unless the heading or the format states it.
 */
export function findHeader(text) {
  let missingNames = Object.values(REQUIRED_COLUMNS);
  for (const delimiter of DELIMITERS) {
    const rows = readLeadingRows(text, delimiter);
    for (const cells of rows.filter(row => HEADER_WORD_PATTERN.test(row))) {
      const rowNumber = rows.indexOf(cells) + 1;
      const header = describeHeader(cells, rows.slice(rowNumber));
      if (header.missingNames.length === 0) {
        assertDistinctHeadings(header);
        const suffix = SCALE_SUFFIX_PATTERN.exec(
          createMatchKey(cells[header.indexes.rating]),
        );
        const scale = suffix ? Number(suffix[1]) : header.format.scale;
        return { ...header, delimiter, rowNumber, scale };
      }
      if (header.missingNames.length < missingNames.length) {
        missingNames = header.missingNames;
      }
    }
  }
  const names = missingNames.join(', ').replace(/, (?=\w+$)/, ' or ');
  throw new UserError(
    `The file has no ${names} column. A spreadsheet needs a header row with Artist, Album and Rating.`,
  );
}
