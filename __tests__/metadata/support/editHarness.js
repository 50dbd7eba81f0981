import { createFakeFile } from '../../../dev/createFakeFile';
import {
  readBackup,
  serializeBackup,
} from '../../../src/lib/backup/backupFile';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../../../src/store/library/entitySelectors';
import { selectLibraryAlbums } from '../../../src/store/library/listSelectors';
import { selectAlbumNotes } from '../../../src/store/notes/selectors';
import { runToCompletion } from '../../../src/utils/tasks';
import { createScanHarness } from '../../scan/support/scanHarness';
import { START_TIME } from '../../support/createTestStore';
import { editAndJoin } from '../../support/writes';

/** `createScanHarness`, with shortcuts for editing and for reading what the user sees. */
export async function createEditHarness(records) {
  const harness = await createScanHarness(records);
  const { dispatch, getState } = harness.store;
  const listAlbums = () =>
    selectLibraryAlbums(getState(), 'alphabetical').map(({ id }) =>
      selectAlbum(getState(), id),
    );
  const listTracks = albumId => selectAlbumTracks(getState(), albumId);

  async function readOwnBackup() {
    const chunks = runToCompletion(
      serializeBackup(harness.getTables(), START_TIME),
    );
    return (await readBackup(createFakeFile({ text: chunks.join('') }))).tables;
  }

  return {
    ...harness,
    dispatch,
    getState,
    listAlbums,
    listTracks,
    readAlbum: albumId => selectAlbum(getState(), albumId),
    listAlbumNotes: albumId =>
      selectAlbumNotes(getState(), albumId)
        .map(note => note.body)
        .sort(),

    /** One line per listed album: "artist / title: track, track". */
    summarizeLibrary: () =>
      listAlbums().map(({ id, artistName, title }) => {
        const trackTitles = listTracks(id).map(track => track.title);
        return `${artistName} / ${title}: ${trackTitles.join(', ')}`;
      }),

    saveEdit: (createThunk, edit, choices) =>
      dispatch(editAndJoin(createThunk, edit, choices)),

    readOwnBackup,
    restoreOwnBackup: async () => harness.restoreTables(await readOwnBackup()),
  };
}
