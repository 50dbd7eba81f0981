const VERSION_1_TABLE_NAMES = [
  'artists',
  'albums',
  'tracks',
  'notes',
  'playlists',
  'playlistItems',
  'timelineEvents',
  'playEvents',
  'scoringConfig',
];

/** Adds tables and optional fields. Those of version 1 keep their meaning. */
export const version2 = {
  addsTable: tableName => !VERSION_1_TABLE_NAMES.includes(tableName),
  rowConverters: {},
};
