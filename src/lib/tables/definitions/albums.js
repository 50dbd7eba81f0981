/** The fields of an album that describe its files. */
export const ALBUM_SOURCE_FIELDS = [
  'sourceId',
  'artistId',
  'title',
  'year',
  'artworkUri',
  'genre',
  'format',
  'namedAfterDirectory',
  'inExcludedDirectory',
  'scanVersion',
  'manualAlbum',
];

/** The fields that metadata edits write. */
export const ALBUM_OVERRIDE_FIELDS = [
  'overrideArtistId',
  'overrideTitle',
  'overrideYear',
  'overrideGenre',
];

export const albums = {
  createRow: () => ({
    id: 0,
    // The match key of the first artist and title; shared by albums split from it.
    sourceId: '',
    artistId: null,
    title: '',
    year: null,
    artworkUri: null,
    // Genre names, as `joinGenres` writes them.
    genre: null,
    // The earliest time at which a device reported one of the files as added.
    addedAt: null,
    // The file type, such as "FLAC", where the same album also exists in another.
    format: null,
    // The files have no album tag, and `title` is the name of their directory.
    namedAfterDirectory: false,
    inExcludedDirectory: false,
    // The SCAN_VERSION of the last scan that found files of this album.
    scanVersion: 1,
    // The user added or imported the album, and it never had files.
    manualAlbum: false,
    // The names under which an import added it, so that it is found after a rename.
    importedArtist: null,
    importedTitle: null,
    hidden: false,
    overrideArtistId: null,
    overrideTitle: null,
    overrideYear: null,
    // '' removes the genres of the files.
    overrideGenre: null,
    joinedAlbumId: null,
    // A scan set joinedAlbumId, because every track was re-tagged into that album.
    joinedByScan: false,
    // The join copied manualScore to its target; separating undoes the copy.
    manualScoreCopied: false,
    manualScore: null,
    manualScoreImported: false,
    // The order among equal scores; see lib/rankings/ties.js.
    tie: null,
    lastPlayedAt: null,
    sortKey: '',
    computedScore: null,
    includedTrackCount: 0,
    ratedTrackCount: 0,
    missingTrackCount: 0,
    // Membership after overrides and joins, in play order.
    trackIds: [],
  }),
  derivedFields: [
    'sortKey',
    'computedScore',
    'includedTrackCount',
    'ratedTrackCount',
    'missingTrackCount',
    'trackIds',
  ],
  checksumFields: ['manualScore'],
  references: [
    { field: 'artistId', targetName: 'artists' },
    { field: 'overrideArtistId', targetName: 'artists' },
    { field: 'joinedAlbumId', targetName: 'albums' },
  ],
  onWipe: {
    resetFields: [
      ...ALBUM_OVERRIDE_FIELDS,
      'manualScore',
      'manualScoreCopied',
      'manualScoreImported',
      'tie',
    ],
  },
};
