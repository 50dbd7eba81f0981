import { insertNote } from '../../../src/lib/library/notes';
import { resolveAlbum } from '../../../src/lib/library/overrides';
import { applyOverride, applyRating } from '../../../src/lib/library/ratings';
import {
  createRule,
  RULE_FIELDS,
  SMART_ORDERS,
} from '../../../src/lib/playlists/smartRules';
import { TRACK_KINDS } from '../../../src/lib/tables/schema';
import { getRows } from '../../../src/lib/tables/table';
import {
  editAlbum,
  editArtist,
  editTrack,
} from '../../../src/store/metadata/thunks';
import { deleteNote } from '../../../src/store/notes/thunks';
import * as playlistThunks from '../../../src/store/playlists/thunks';
import {
  updateScoringConfig,
  updateTrackScoring,
} from '../../../src/store/ratings/thunks';
import { createAlbumRecords } from '../../support/library';
import { editAndJoin, runTransaction } from '../../support/writes';

export const RECORDS = [
  ...createAlbumRecords(),
  ...createAlbumRecords({
    artist: 'Björna',
    album: 'Cold Lantern',
    tracks: ['Thaw', { title: 'Ember', artist: 'Zoé Marl' }],
  }),
  ...createAlbumRecords({
    artist: 'Grey Kiln',
    album: 'Salt and Wire',
    tracks: ['Oak'],
  }),
];

const defineNote =
  (tableName, field) =>
  ({ pickId, text }) =>
    runTransaction((transaction, timestamp) =>
      insertNote(transaction, {
        [field]: pickId(tableName),
        body: text,
        timestamp,
      }),
    );

const defineDeletion =
  (tableName, createThunk) =>
  ({ pickId }) =>
  dispatch =>
    pickId(tableName) !== undefined && dispatch(createThunk(pickId(tableName)));

const EDITS = {
  rateTrack: ({ pickId, seed }) =>
    runTransaction((transaction, timestamp) =>
      applyRating(transaction, {
        trackId: pickId('tracks'),
        rating: seed % 22 === 21 ? null : (seed % 22) / 2,
        undated: seed % 5 === 0,
        timestamp,
      }),
    ),
  overrideScore: ({ pickId, seed }) =>
    runTransaction((transaction, timestamp) =>
      applyOverride(transaction, {
        albumId: resolveAlbum(transaction.tables, pickId('albums')).id,
        manualScore: (seed % 101) / 10,
        imported: seed % 5 === 0,
        timestamp,
      }),
    ),
  updateTrackScoring: ({ pickId, pickItem, seed }) =>
    updateTrackScoring({
      trackId: pickId('tracks'),
      kind: pickItem(TRACK_KINDS),
      excluded: seed % 5 === 0,
    }),
  updateWeights: ({ seed }) =>
    updateScoringConfig({
      interludeWeight: (seed % 11) / 10,
      shortThresholdSec: seed % 200,
    }),
  playTrack: ({ pickId, seed }) =>
    runTransaction(({ insertRow, updateRow }, timestamp) => {
      const changes = { playCount: seed, lastPlayedAt: timestamp };
      const { id, albumId } = updateRow('tracks', pickId('tracks'), changes);
      updateRow('albums', albumId, { lastPlayedAt: timestamp });
      insertRow('playEvents', {
        trackId: id,
        startedAt: timestamp,
        completed: true,
      });
    }),
  addTrackNote: defineNote('tracks', 'trackId'),
  addAlbumNote: defineNote('albums', 'albumId'),
  editArtist: ({ pickId, pickTag }) =>
    editAndJoin(editArtist, {
      artistId: pickId('artists'),
      texts: { artist: pickTag('artist') },
    }),
  editAlbum: ({ pickId, pickTag, seed }) =>
    editAndJoin(editAlbum, {
      albumId: pickId('albums'),
      texts: {
        artist: pickTag('artist'),
        title: pickTag('album'),
        year: String(1950 + (seed % 70)),
      },
    }),
  editTrack: ({ pickId, pickTag, seed, text }) =>
    editAndJoin(editTrack, {
      trackId: pickId('tracks', 2),
      texts: {
        artist: pickTag('artist'),
        album: pickTag('album'),
        title: text,
        number: String(1 + (seed % 4)),
      },
    }),
  addManualPlaylist:
    ({ pickId, text }) =>
    async dispatch =>
      dispatch(
        playlistThunks.addPlaylistTracks({
          playlistId: await dispatch(playlistThunks.createPlaylist(text)),
          trackIds: [pickId('tracks', 2), pickId('tracks')],
        }),
      ),
  addSmartPlaylist: ({ pickItem, text }) =>
    playlistThunks.saveSmartPlaylist({
      name: text,
      rules: [createRule(pickItem([...RULE_FIELDS.keys()]))],
      order: pickItem(SMART_ORDERS),
    }),
  deleteNote: defineDeletion('notes', deleteNote),
  deletePlaylist: defineDeletion('playlists', playlistThunks.deletePlaylist),
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Applies the edit `name`. `seed` selects its rows and numbers, and `text` is its name or note. */
export function applyEdit({ store, services }, { name, seed, text }) {
  const { tables } = store.getState();
  const pickItem = (items, offset = 0) => items[(seed + offset) % items.length];
  const pickId = (tableName, offset) =>
    pickItem(getRows(tables[tableName]), offset)?.id;
  // The tag of another record causes a join.
  const pickTag = tagName => (seed % 7 < 3 ? text : pickItem(RECORDS)[tagName]);
  services.clock.advanceTime(seed * 1001);
  return store.dispatch(EDITS[name]({ pickId, pickItem, pickTag, seed, text }));
}

/** Leaves a tombstone at id 0 of each library table, so that a restore changes every id. */
export const insertTombstones = () =>
  runTransaction(({ deleteRow, insertRow }) =>
    ['artists', 'albums', 'tracks'].forEach(tableName =>
      deleteRow(tableName, insertRow(tableName, {}).id),
    ),
  );
