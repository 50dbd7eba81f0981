import { SMART_ORDERS } from '../playlists/smartRules';
import { SCORE_CAUSES, TRACK_KINDS } from '../tables/schema';
import {
  BOOLEAN,
  COUNT,
  defineEnum,
  ID,
  INTEGER,
  NAME,
  NOTE_BODY,
  OVERRIDE,
  RATING,
  RULES,
  SCORE,
  SHORT_THRESHOLD,
  TEXT,
  TIE,
  TIME,
  WEIGHT,
} from './fieldTypes';

export const BACKUP_FORMAT = 'verso-backup';

/**
 * The rows of a backup file, as docs/backup.md describes them. A file must hold
 * the `required` fields; any other field that is absent or null takes its default.
 * `sparse` fields are written only where they differ from the default.
 */
export const TABLE_FORMATS = {
  artists: {
    rowLabel: 'Artist',
    required: { id: ID, name: NAME },
    optional: { overrideName: NAME },
    sparse: { joinedArtistId: ID },
  },
  albums: {
    rowLabel: 'Album',
    required: { id: ID, artistId: ID, title: NAME },
    optional: {
      sourceId: TEXT,
      year: INTEGER,
      artworkUri: TEXT,
      overrideTitle: NAME,
      overrideYear: INTEGER,
      manualScore: OVERRIDE,
      lastPlayedAt: TIME,
    },
    sparse: {
      genre: NAME,
      addedAt: TIME,
      format: NAME,
      namedAfterDirectory: BOOLEAN,
      inExcludedDirectory: BOOLEAN,
      scanVersion: COUNT,
      manualAlbum: BOOLEAN,
      importedArtist: NAME,
      importedTitle: NAME,
      hidden: BOOLEAN,
      overrideGenre: NAME,
      overrideArtistId: ID,
      joinedAlbumId: ID,
      joinedByScan: BOOLEAN,
      manualScoreCopied: BOOLEAN,
      manualScoreImported: BOOLEAN,
      tie: TIE,
    },
  },
  tracks: {
    rowLabel: 'Track',
    required: { id: ID, albumId: ID, title: NAME },
    optional: {
      sourceId: TEXT,
      disc: INTEGER,
      number: INTEGER,
      durationSec: COUNT,
      kind: defineEnum(TRACK_KINDS),
      excluded: BOOLEAN,
      rating: RATING,
      ratedAt: TIME,
      overrideTitle: NAME,
      playCount: COUNT,
      lastPlayedAt: TIME,
      missing: BOOLEAN,
    },
    sparse: {
      artistId: ID,
      durationMs: COUNT,
      path: TEXT,
      manualTrack: BOOLEAN,
      lastSeenKey: TEXT,
      formerAlbumId: ID,
      overrideAlbumId: ID,
      overrideArtistId: ID,
      numberedZero: BOOLEAN,
      overrideDisc: INTEGER,
      overrideNumber: INTEGER,
      tie: TIE,
    },
  },
  notes: {
    rowLabel: 'Note',
    required: { id: ID, body: NOTE_BODY, createdAt: TIME, updatedAt: TIME },
    optional: { trackId: ID },
    sparse: { albumId: ID, originalChecksum: INTEGER },
  },
  playlists: {
    rowLabel: 'Playlist',
    required: {
      id: ID,
      name: NAME,
      type: defineEnum(['manual', 'smart']),
      createdAt: TIME,
    },
    optional: { rules: RULES },
    sparse: { order: defineEnum(SMART_ORDERS) },
  },
  playlistItems: {
    rowLabel: 'Playlist entry',
    required: {
      playlistId: ID,
      trackId: ID,
      position: INTEGER,
    },
  },
  albumLists: {
    rowLabel: 'List',
    required: { id: ID, name: NAME, createdAt: TIME },
    optional: { numbered: BOOLEAN, fromRanking: BOOLEAN },
  },
  albumListItems: {
    rowLabel: 'List entry',
    required: { albumId: ID, position: INTEGER, addedAt: TIME },
    optional: { albumListId: ID },
  },
  timelineEvents: {
    rowLabel: 'Timeline entry',
    required: {
      id: ID,
      entity: defineEnum(['album', 'track']),
      entityId: ID,
      kind: defineEnum(['rated', 'rerated', 'noted', 'overridden']),
      at: TIME,
    },
    optional: { oldValue: SCORE, newValue: SCORE },
    sparse: { noteId: ID, undated: BOOLEAN, cause: defineEnum(SCORE_CAUSES) },
  },
  playEvents: {
    rowLabel: 'Play',
    required: { trackId: ID, startedAt: TIME },
    optional: { completed: BOOLEAN },
  },
  excludedDirectories: {
    rowLabel: 'Left-out folder',
    required: { path: TEXT },
  },
  rejectedLinks: {
    rowLabel: 'Pair kept apart',
    optional: { albumId: ID, newAlbumId: ID, trackId: ID, newTrackId: ID },
  },
  deletedNotes: {
    rowLabel: 'Deleted note',
    required: { originalChecksum: INTEGER },
    optional: { trackId: ID, albumId: ID },
  },
  loggedPlays: {
    rowLabel: 'Logged listen',
    required: { albumId: ID, at: TIME },
  },
  scoringConfig: {
    rowLabel: 'The scoring setup',
    isSingleRow: true,
    optional: {
      hiddenWeight: WEIGHT,
      interludeWeight: WEIGHT,
      shortWeight: WEIGHT,
      shortThresholdSec: SHORT_THRESHOLD,
    },
  },
};

/** Returns each field's type with its `name` and `presence`, the key of its group. */
export const getFields = tableName =>
  ['required', 'optional', 'sparse'].flatMap(presence =>
    Object.entries(TABLE_FORMATS[tableName][presence] ?? {}).map(
      ([name, type]) => ({ ...type, name, presence }),
    ),
  );
