/**
 * The fields of each table's rows, besides `id`, with their default values.
 * References are integer ids and times are epoch milliseconds.
 */
export const ROW_DEFAULTS = {
  artists: {
    name: '',
    overrideName: null,
    joinedArtistId: null,
  },
  albums: {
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
    // That scan also copied manualScore to the joined album.
    manualScoreCopied: false,
    manualScore: null,
    manualScoreImported: false,
    lastPlayedAt: null,
  },
  tracks: {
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
  },
  // Exactly one of trackId and albumId is set.
  notes: { trackId: null, albumId: null, body: '', createdAt: 0, updatedAt: 0 },
  playlists: {
    name: '',
    type: 'manual',
    rules: null,
    order: 'album',
    createdAt: 0,
  },
  playlistItems: { playlistId: null, trackId: null, position: 0 },
  timelineEvents: {
    entity: 'track',
    entityId: null,
    kind: 'rated',
    oldValue: null,
    newValue: null,
    noteId: null,
    at: 0,
    // An imported value without a date: `at` is the time of the import.
    undated: false,
  },
  playEvents: { trackId: null, startedAt: 0, completed: false },
  scoringConfig: {
    hiddenWeight: 1,
    interludeWeight: 1,
    shortWeight: 1,
    shortThresholdSec: 90,
  },
};

/** Fields that `deriveFields` maintains. No other code writes them. */
export const DERIVED_ROW_DEFAULTS = {
  artists: { sortKey: '' },
  albums: {
    sortKey: '',
    // Membership after overrides and joins, in play order.
    trackIds: [],
    computedScore: null,
    includedTrackCount: 0,
    ratedTrackCount: 0,
    missingTrackCount: 0,
  },
  tracks: { sortKey: '' },
};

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

export const TABLE_NAMES = Object.keys(ROW_DEFAULTS);

export const TRACK_KINDS = ['normal', 'interlude', 'hidden'];

// The scoringConfig table has one row.
export const SCORING_CONFIG_ID = 0;

export const getScoringConfig = tables =>
  tables.scoringConfig[0][SCORING_CONFIG_ID];

export const createEmptyTables = () => ({
  ...Object.fromEntries(TABLE_NAMES.map(tableName => [tableName, []])),
  scoringConfig: [[{ id: SCORING_CONFIG_ID, ...ROW_DEFAULTS.scoringConfig }]],
});
