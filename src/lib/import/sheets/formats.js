// The known layouts. `headings` lists the headings of each role, by precedence. A
// column serves only the first role that takes it, so "Track" beside "Title" is the
// track number. "numeric" marks an ambiguous heading above cells that are mostly numbers.

const TITLE_HEADINGS = ['title', 'titel', 'titre', 'titulo', 'titolo'];

const listNoteHeadings = (...prefixes) =>
  prefixes.flatMap(prefix =>
    ['note', 'review', 'comment', 'thought'].flatMap(noun => [
      `${prefix} ${noun}`,
      `${prefix} ${noun}s`,
    ]),
  );

const SPREADSHEET_HEADINGS = {
  artist: ['artist', 'artists', 'artist name', 'band', 'album artist'],
  albumArtist: ['album artist'],
  album: ['album', 'album title', 'album name', 'release title'],
  // Applies only without an album column.
  albumOrTitle: [...TITLE_HEADINGS, 'name'],
  title: [
    'track title',
    'track name',
    'song title',
    'song name',
    'song',
    ...TITLE_HEADINGS,
    'track',
    'songs',
    'tracks',
    'name',
  ],
  number: [
    'track number',
    'track no',
    'track nr',
    'track #',
    'numeric track',
    'track',
  ],
  disc: ['disc', 'disc number'],
  duration: ['seconds'],
  year: ['year', 'release year', 'release date', 'released'],
  // In Verso's album rankings, "Score" can be computed and is not an override.
  rating: [
    'manual score',
    'track rating',
    'track score',
    'song rating',
    'song score',
    'my rating',
    'rating',
    'my score',
    'score',
    'stars',
  ],
  albumRating: ['album rating', 'album score'],
  date: [
    'date rated',
    'rating date',
    'rated on',
    'rated at',
    'date',
    'listened on',
    'date listened',
    'listen date',
    'last listened',
  ],
  note: listNoteHeadings('', 'my', 'track', 'song'),
  albumNote: listNoteHeadings('album'),
  noteDate: ['note date'],
  fileId: ['file'],
};

export const SPREADSHEET_FORMAT = {
  name: 'Spreadsheet',
  signature: [],
  headings: SPREADSHEET_HEADINGS,
};

const OWN_EXPORT_FORMAT = {
  name: 'Verso export',
  headings: SPREADSHEET_HEADINGS,
  scale: 10,
  isOwnExport: true,
};

/**
 * A sheet has the first format whose `signature` headings are all in its header. A
 * format without a `scale` can be the user's own spreadsheet.
 */
export const FORMATS = [
  {
    name: 'RateYourMusic',
    signature: ['rym album'],
    headings: {
      artistPrefix: ['first name'],
      artist: ['last name'],
      localizedPrefix: ['first name localized'],
      localizedArtist: ['last name localized'],
      album: ['title'],
      year: ['release date'],
      rating: ['rating'],
      note: ['review'],
    },
    scale: 10,
    isHtmlEncoded: true,
    isZeroUnrated: true,
  },
  {
    name: 'Discogs',
    signature: ['catalog#', 'artist', 'title', 'label', 'format', 'released'],
    headings: {
      artist: ['artist'],
      album: ['title'],
      pressingFormat: ['format'],
      rating: ['rating'],
      year: ['released'],
      note: listNoteHeadings('', 'collection'),
    },
    scale: 5,
    isZeroUnrated: true,
    hasNumberedArtists: true,
    hasPressingYears: true,
  },
  {
    name: 'iTunes or Apple Music',
    signature: ['name', 'composer', 'kind', 'my rating'],
    headings: {
      title: ['name'],
      artist: ['artist'],
      albumArtist: ['album artist'],
      album: ['album'],
      duration: ['time'],
      disc: ['disc number'],
      number: ['track number'],
      year: ['year'],
      mediaKind: ['genre', 'kind'],
      playCount: ['plays', 'play count'],
      playDate: ['last played'],
      rating: ['my rating'],
      location: ['location'],
    },
    scale: 100,
    isZeroUnrated: true,
    hasOnlyTracks: true,
  },
  {
    ...OWN_EXPORT_FORMAT,
    signature: ['track number', 'seconds', 'note date', 'file'],
  },
  { ...OWN_EXPORT_FORMAT, signature: ['computed score', 'manual score'] },
  {
    name: 'Album of the Year',
    signature: ['year', 'type', 'date rated'],
    headings: SPREADSHEET_HEADINGS,
    expectedScale: 100,
    dateOrder: 'monthFirst',
  },
  SPREADSHEET_FORMAT,
];
