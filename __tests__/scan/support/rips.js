import { selectTrackNotes } from '../../../src/store/notes/selectors';
import { saveNote } from '../../../src/store/notes/thunks';
import { recordPlayCompletion } from '../../../src/store/playback/playThunks';
import {
  addPlaylistTracks,
  createPlaylist,
} from '../../../src/store/playlists/thunks';
import { overrideAlbumScore } from '../../../src/store/ratings/thunks';
import { createEditHarness } from '../../metadata/support/editHarness';
import { getTableRows } from '../../support/library';

export const SONGS = { Wick: 192.417, Norrsken: 286.052, Paraffin: 178.9 };

const createFileFields = path => ({
  sourceId: path,
  path,
  fileUri: `file:///${path}`,
});

export const createRip = (directory, durationsByTitle = SONGS, tags = {}) =>
  Object.entries(durationsByTitle).map(([title, duration], index) => ({
    ...createFileFields(`${directory}/${title}.mp3`),
    artist: 'Björna',
    album: 'Long Winter',
    title,
    trackNumber: index + 1,
    duration,
    ...tags,
  }));

export const createUntaggedRip = (directory, durations) =>
  durations.map((duration, index) => ({
    ...createFileFields(`${directory}/Track 0${index + 1}.mp3`),
    duration,
  }));

/** An edit harness over one album with ratings, notes, plays, playlist entries and an override. */
export async function createUsedLibrary(records) {
  const app = await createEditHarness(records);
  const [{ id: albumId, trackIds }] = app.listAlbums();
  await app.rateAllTracks();
  await app.dispatch(overrideAlbumScore({ albumId, manualScore: 9.5 }));
  await app.dispatch(saveNote({ albumId, body: 'On the album' }));
  await app.dispatch(saveNote({ trackId: trackIds[0], body: 'On the song' }));
  await app.dispatch(recordPlayCompletion({ trackId: trackIds[0] }));
  const playlistId = await app.dispatch(createPlaylist('Night'));
  await app.dispatch(addPlaylistTracks({ playlistId, trackIds }));

  const countRows = (tableName, trackId) =>
    getTableRows(app.store, tableName).filter(row => row.trackId === trackId)
      .length;
  const describeTrack = ({ id, missing, rating, playCount }) => ({
    missing,
    rating,
    playCount,
    notes: selectTrackNotes(app.getState(), id).map(note => note.body),
    playEventCount: countRows('playEvents', id),
    playlistItemCount: countRows('playlistItems', id),
  });
  return {
    ...app,
    playlistId,
    describeUserData: () =>
      app.listAlbums().map(({ id, score }) => ({
        score,
        notes: app.listAlbumNotes(id),
        tracks: app.listTracks(id).map(describeTrack),
      })),
  };
}

export const DELUXE = createRip(
  'Deluxe',
  { ...SONGS, Halo: 164, Moth: 220, Kelp: 310, Reef: 330, Ebb: 150 },
  { album: 'Long Winter (Deluxe)' },
);
