import { getRows } from '../../src/lib/tables/table';
import { selectUndoableLinks } from '../../src/store/link/selectors';
import {
  linkFiles,
  loadSuggestions,
  undoLink,
} from '../../src/store/link/thunks';
import {
  deleteNote,
  restoreNote,
  saveNote,
} from '../../src/store/notes/thunks';
import { recordPlayCompletion } from '../../src/store/playback/playThunks';
import { playAlbum } from '../../src/store/playback/thunks';
import { addPlaylistTracks } from '../../src/store/playlists/thunks';
import { undoImport } from '../../src/store/ratingImport/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { mapValues } from '../../src/utils/collections';
import { importText } from '../ratingImport/support/importHarness';
import {
  createRip,
  createUsedLibrary,
  DELUXE,
  SONGS,
} from '../scan/support/rips';
import { NO_CHANGES, updateRecords } from '../scan/support/scanHarness';
import { openStore } from '../support/createTestStore';
import { createPlaybackDriver } from '../support/playback';

const ORIGINAL = createRip('Phone');
// A link keeps the row of the missing album, unless the new one is much larger.
const EDITIONS = [
  ['a similar album', DELUXE.slice(0, 4)],
  ['a much larger album', DELUXE],
];

async function createReplacedLibrary(records) {
  const app = await createUsedLibrary(ORIGINAL);
  await app.scanRecords(records);
  const { id: newTrackId, albumId: newAlbumId } = app.getTrack(
    records[0].sourceId,
  );
  return {
    ...app,
    newTrackId,
    newAlbumId,
    async acceptSuggestion({ rating, manualScore } = {}) {
      const [{ pairs }] = await app.dispatch(loadSuggestions());
      const link = {
        pairs: pairs.map(pair => ({ ...pair, rating })),
        manualScore,
      };
      return (await app.dispatch(linkFiles(link))).linkId;
    },
    importRow: row =>
      importText(app, `Artist,Album,Track,Rating\nBjörna,${row}/10`, {
        replacesConflicts: true,
      }),
  };
}

const listRows = tables => mapValues(tables, table => getRows(table));

describe.each(EDITIONS)('undoing a link to %s', (_caseName, records) => {
  it('restores every row, also after a restart', async () => {
    const app = await createReplacedLibrary(records);
    const { newTrackId: trackId, newAlbumId: albumId, playlistId } = app;
    await app.dispatch(rateTrack({ trackId, rating: 7 }));
    await app.dispatch(overrideAlbumScore({ albumId, manualScore: 4 }));
    await app.dispatch(saveNote({ trackId, body: 'New song' }));
    await app.dispatch(saveNote({ albumId, body: 'New album' }));
    await app.dispatch(recordPlayCompletion({ trackId }));
    await app.dispatch(addPlaylistTracks({ playlistId, trackIds: [trackId] }));
    const expectedRows = listRows(app.getTables());

    const linkId = await app.acceptSuggestion({ rating: 1, manualScore: 4 });
    const store = await openStore(app.services);
    await store.dispatch(undoLink(linkId));

    expect(listRows(store.getState().tables)).toEqual(expectedRows);
  });

  it('keeps data written after the link on the new files', async () => {
    const app = await createReplacedLibrary(records);
    const [missingAlbum] = app.describeUserData();
    const linkId = await app.acceptSuggestion();
    const { id: trackId, albumId } = app.getTrack(records[0].sourceId);
    await app.dispatch(rateTrack({ trackId, rating: 7 }));
    await app.dispatch(saveNote({ trackId, body: 'Later' }));
    await app.dispatch(saveNote({ albumId, body: 'Later' }));
    await app.dispatch(recordPlayCompletion({ trackId }));
    const movedRecords = updateRecords(records, ({ path }) => ({
      path: `Card/${path}`,
    }));
    await app.scanRecords(movedRecords);

    await app.dispatch(undoLink(linkId));

    const [oldAlbum, newAlbum] = app.describeUserData();
    expect(oldAlbum).toEqual(missingAlbum);
    expect(newAlbum).toMatchObject({ score: 7, notes: ['Later'] });
    expect(newAlbum.tracks[0]).toMatchObject({
      rating: 7,
      notes: ['Later'],
      playCount: 1,
      playEventCount: 1,
    });
    expect(await app.scanRecords(movedRecords)).toEqual(NO_CHANGES);
  });

  it('continues playback', async () => {
    const app = await createReplacedLibrary(records);
    const linkId = await app.acceptSuggestion();
    const player = await createPlaybackDriver(app);
    await player.dispatch(playAlbum({ albumId: app.newAlbumId }));
    await player.dispatch(undoLink(linkId));
    expect(app.getState().playback).toMatchObject({
      trackId: app.newTrackId,
      status: 'playing',
    });
  });
});

it('undoes two links of one album in reverse order only', async () => {
  const app = await createReplacedLibrary(DELUXE);
  const firstId = await app.acceptSuggestion();
  await app.scanRecords(
    createRip('Mono', SONGS, { album: 'Long Winter (Mono)' }),
  );
  const [{ pairs }] = await app.dispatch(loadSuggestions());
  const { linkId } = await app.dispatch(linkFiles({ pairs }));

  await expect(app.dispatch(undoLink(firstId))).rejects.toThrow('no longer');
  await app.dispatch(undoLink(linkId));
  await app.dispatch(undoLink(firstId));
  expect(app.listAlbums().map(album => album.score)).toEqual([9.5, null, null]);
  expect(selectUndoableLinks(app.getState())).toEqual([]);
});

it('restores a note that was deleted before a link to the merged track', async () => {
  const app = await createReplacedLibrary(DELUXE);
  const noteId = await app.dispatch(
    saveNote({ trackId: app.newTrackId, body: 'Back' }),
  );
  const note = await app.dispatch(deleteNote(noteId));
  await app.acceptSuggestion();
  await app.dispatch(restoreNote(note));
  expect(app.describeUserData()[0].tracks[0].notes).toContain('Back');
});

describe.each(EDITIONS)(
  'undoing an import after a link to %s',
  (_caseName, records) => {
    it.each(['Long Winter', 'Long Winter (Deluxe)'])(
      'restores the 9 that a 2 replaced on "%s"',
      async title => {
        const app = await createReplacedLibrary(records);
        const [trackId, otherId] =
          title === 'Long Winter' ? [0, app.newTrackId] : [app.newTrackId, 0];
        const getRating = id =>
          app.getTracks().find(track => track.id === id).rating;
        await app.dispatch(rateTrack({ trackId: otherId, rating: 5 }));
        await app.dispatch(rateTrack({ trackId, rating: 9 }));
        await app.importRow(`${title},Wick,2`);
        const linkId = await app.acceptSuggestion({ rating: 2 });
        expect(getRating(0)).toBe(2);

        await app.dispatch(undoImport());
        expect(getRating(0)).toBe(9);

        await app.dispatch(undoLink(linkId));
        expect([trackId, otherId].map(getRating)).toEqual([9, 5]);
      },
    );

    it('restores the rating that an imported one replaced', async () => {
      const app = await createReplacedLibrary(records);
      await app.importRow('Long Winter (Deluxe),Wick,2');
      await app.acceptSuggestion({ rating: 2 });
      await app.dispatch(undoImport());
      expect(app.getRatings(records)[0]).toBe(1);
    });

    it('keeps a rating given after the link', async () => {
      const app = await createReplacedLibrary(records);
      await app.importRow('Long Winter (Deluxe),Wick,2');
      await app.acceptSuggestion({ rating: 2 });
      await app.dispatch(rateTrack({ trackId: 0, rating: 6 }));
      await app.dispatch(undoImport());
      expect(app.getRatings(records)[0]).toBe(6);
    });

    it.each(['Long Winter', 'Long Winter (Deluxe)'])(
      'restores the override after an import for "%s"',
      async title => {
        const app = await createReplacedLibrary(records);
        await app.importRow(`${title},,2`);
        await app.acceptSuggestion({ manualScore: 2 });
        expect(app.listAlbums()).toMatchObject([
          { score: 2, isOverridden: true },
        ]);
        await app.dispatch(undoImport());
        expect(app.listAlbums()).toMatchObject([{ score: 9.5 }]);
      },
    );
  },
);
