export const TRACK_KINDS = ['normal', 'interlude', 'hidden'];

/** The fields of a track that describe its file. Only a scan or a link writes them. */
export const TRACK_SOURCE_FIELDS = [
  'sourceId',
  'albumId',
  'artistId',
  'disc',
  'number',
  'numberedZero',
  'title',
  'durationSec',
  'durationMs',
  'path',
  'missing',
  'manualTrack',
  'lastSeenKey',
  'formerAlbumId',
];

/** The fields that metadata edits write. */
export const TRACK_OVERRIDE_FIELDS = [
  'overrideAlbumId',
  'overrideArtistId',
  'overrideDisc',
  'overrideNumber',
  'overrideTitle',
  'kind',
];

export const tracks = {
  createRow: () => ({
    id: 0,
    sourceId: '',
    albumId: null,
    // null when the track's artist is its album's artist.
    artistId: null,
    disc: 1,
    number: 0,
    // A `number` of 0 is absent, unless this marks the track before track 1.
    numberedZero: false,
    title: '',
    durationSec: 0,
    // 0 until a scan has seen the file: format 1 did not store it.
    durationMs: 0,
    path: null,
    missing: false,
    // A missing track that the user added or imported, and that never had a file.
    manualTrack: false,
    // While missing: the match key of the artist and album that the file last had.
    lastSeenKey: null,
    // The album row that re-tagging left without files. Only such tracks can reuse it.
    formerAlbumId: null,
    overrideAlbumId: null,
    overrideArtistId: null,
    overrideDisc: null,
    overrideNumber: null,
    overrideTitle: null,
    kind: 'normal',
    excluded: false,
    rating: null,
    ratedAt: null,
    // The order among equal ratings; see lib/rankings/ties.js.
    tie: null,
    playCount: 0,
    lastPlayedAt: null,
    sortKey: '',
  }),
  derivedFields: ['sortKey'],
  checksumFields: ['rating'],
  references: [
    { field: 'albumId', targetName: 'albums' },
    { field: 'artistId', targetName: 'artists' },
    { field: 'formerAlbumId', targetName: 'albums' },
    { field: 'overrideAlbumId', targetName: 'albums' },
    { field: 'overrideArtistId', targetName: 'artists' },
  ],
  onWipe: {
    resetFields: [...TRACK_OVERRIDE_FIELDS, 'rating', 'ratedAt', 'tie'],
  },
};
