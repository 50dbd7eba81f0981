import { SMART_ORDERS } from '../playlists/smartRules';
import { TRACK_KINDS } from '../tables/schema';
import {
  BOOLEAN,
  COUNT,
  defineEnum,
  defineReference,
  ENTITY_REFERENCE,
  INTEGER,
  NAME,
  NOTE_BODY,
  OVERRIDE,
  RATING,
  RULES,
  SCORE,
  SHORT_THRESHOLD,
  TEXT,
  TIME,
  WEIGHT,
} from './fieldTypes';

export const BACKUP_FORMAT = 'verso-backup';
export const BACKUP_VERSION = 1;

/**
 * The rows of a backup file, as docs/backup.md describes them. A file must hold
 * the `required` fields; any other field that is absent or null takes its default.
 * `sparse` fields are written only where they differ from the default.
 */
export const TABLE_FORMATS = {
  artists: {
    rowLabel: 'Artist',
    required: { id: TEXT, name: NAME },
    optional: { overrideName: NAME },
    sparse: { joinedArtistId: defineReference('artists') },
  },
  albums: {
    rowLabel: 'Album',
    required: { id: TEXT, artistId: defineReference('artists'), title: NAME },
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
      overrideArtistId: defineReference('artists'),
      joinedAlbumId: defineReference('albums'),
      joinedByScan: BOOLEAN,
      manualScoreCopied: BOOLEAN,
      manualScoreImported: BOOLEAN,
    },
  },
  tracks: {
    rowLabel: 'Track',
    required: { id: TEXT, albumId: defineReference('albums'), title: NAME },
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
      artistId: defineReference('artists'),
      path: TEXT,
      lastSeenKey: TEXT,
      overrideAlbumId: defineReference('albums'),
      overrideArtistId: defineReference('artists'),
      overrideNumber: INTEGER,
    },
  },
  notes: {
    rowLabel: 'Note',
    required: { id: TEXT, body: NOTE_BODY, createdAt: TIME, updatedAt: TIME },
    optional: { trackId: defineReference('tracks') },
    sparse: { albumId: defineReference('albums') },
  },
  playlists: {
    rowLabel: 'Playlist',
    required: {
      id: TEXT,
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
      playlistId: defineReference('playlists'),
      trackId: defineReference('tracks'),
      position: INTEGER,
    },
  },
  timelineEvents: {
    rowLabel: 'Timeline entry',
    required: {
      id: TEXT,
      entity: defineEnum(['album', 'track']),
      entityId: ENTITY_REFERENCE,
      kind: defineEnum(['rated', 'rerated', 'noted', 'overridden']),
      at: TIME,
    },
    optional: { oldValue: SCORE, newValue: SCORE },
    sparse: { noteId: defineReference('notes'), undated: BOOLEAN },
  },
  playEvents: {
    rowLabel: 'Play',
    required: { trackId: defineReference('tracks'), startedAt: TIME },
    optional: { completed: BOOLEAN },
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
