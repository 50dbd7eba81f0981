/**
 * Each function returns a new row of its table, with the default values. References
 * are integer ids and times are epoch milliseconds. Hermes creates an object from a
 * literal many times faster than it copies one.
 */
export const ROW_FACTORIES = {
  artists: () => ({
    id: 0,
    name: '',
    overrideName: null,
    joinedArtistId: null,
    sortKey: '',
  }),
  albums: () => ({
    id: 0,
    // The match key of the first artist and title; shared by albums split from it.
    sourceId: '',
    artistId: null,
    title: '',
    year: null,
    artworkUri: null,
    overrideArtistId: null,
    overrideTitle: null,
    overrideYear: null,
    joinedAlbumId: null,
    // A scan set joinedAlbumId, because every track was re-tagged into that album.
    joinedByScan: false,
    // The join copied manualScore to its target; separating undoes the copy.
    manualScoreCopied: false,
    manualScore: null,
    manualScoreImported: false,
    lastPlayedAt: null,
    sortKey: '',
    computedScore: null,
    includedTrackCount: 0,
    ratedTrackCount: 0,
    missingTrackCount: 0,
    // Membership after overrides and joins, in play order.
    trackIds: [],
  }),
  tracks: () => ({
    id: 0,
    sourceId: '',
    albumId: null,
    // null when the track's artist is its album's artist.
    artistId: null,
    disc: 1,
    number: 0,
    title: '',
    durationSec: 0,
    path: null,
    missing: false,
    // While missing: the match key of the artist and album that the file last had.
    lastSeenKey: null,
    overrideAlbumId: null,
    overrideArtistId: null,
    overrideNumber: null,
    overrideTitle: null,
    kind: 'normal',
    excluded: false,
    rating: null,
    ratedAt: null,
    playCount: 0,
    lastPlayedAt: null,
    sortKey: '',
  }),
  // Exactly one of trackId and albumId is set.
  notes: () => ({
    id: 0,
    trackId: null,
    albumId: null,
    body: '',
    createdAt: 0,
    updatedAt: 0,
  }),
  playlists: () => ({
    id: 0,
    name: '',
    type: 'manual',
    rules: null,
    order: 'album',
    createdAt: 0,
  }),
  playlistItems: () => ({
    id: 0,
    playlistId: null,
    trackId: null,
    position: 0,
  }),
  timelineEvents: () => ({
    id: 0,
    entity: 'track',
    entityId: null,
    kind: 'rated',
    oldValue: null,
    newValue: null,
    noteId: null,
    at: 0,
    // An imported value without a date: `at` is the time of the import.
    undated: false,
  }),
  playEvents: () => ({ id: 0, trackId: null, startedAt: 0, completed: false }),
  scoringConfig: () => ({
    id: 0,
    hiddenWeight: 1,
    interludeWeight: 1,
    shortWeight: 1,
    shortThresholdSec: 90,
  }),
};

// Only `deriveFields` and `updateAlbumSummary` write these.
const DERIVED_FIELDS = [
  'sortKey',
  'computedScore',
  'includedTrackCount',
  'ratedTrackCount',
  'missingTrackCount',
  'trackIds',
];

const isWritableField = field =>
  field !== 'id' && !DERIVED_FIELDS.includes(field);

/** The default values of each table, without `id` and the derived fields. */
export const ROW_DEFAULTS = Object.fromEntries(
  Object.entries(ROW_FACTORIES).map(([tableName, createRow]) => [
    tableName,
    Object.fromEntries(
      Object.entries(createRow()).filter(([field]) => isWritableField(field)),
    ),
  ]),
);

/** The fields of a track that describe its file. Only a scan or a link writes them. */
export const TRACK_SOURCE_FIELDS = [
  'sourceId',
  'albumId',
  'artistId',
  'disc',
  'number',
  'title',
  'durationSec',
  'path',
  'missing',
  'lastSeenKey',
];

export const TABLE_NAMES = Object.keys(ROW_FACTORIES);

export const TRACK_KINDS = ['normal', 'interlude', 'hidden'];

// The scoringConfig table has one row.
export const SCORING_CONFIG_ID = 0;

export const getScoringConfig = tables =>
  tables.scoringConfig[0][SCORING_CONFIG_ID];

export const createEmptyTables = () => ({
  ...Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, []])),
  scoringConfig: [[ROW_FACTORIES.scoringConfig()]],
});
