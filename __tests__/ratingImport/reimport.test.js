import {
  deleteNote,
  restoreNote,
  saveNote,
} from '../../src/store/notes/thunks';
import { undoImport } from '../../src/store/ratingImport/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { createEditHarness } from '../metadata/support/editHarness';
import { openStore } from '../support/createTestStore';
import { createAlbumRecords, getTables } from '../support/library';
import {
  formatSheet,
  getColumn,
  getRatings,
  getScores,
  importText,
  saveExportText,
} from './support/importHarness';

const TEXT = `${formatSheet('Hallway,8,Cold', ',7')}\nAsh,Flue,,6,Dry`;

let app;
let dispatch;
beforeEach(async () => {
  app = await createEditHarness(createAlbumRecords());
  ({ dispatch } = app.store);
  await importText(app, TEXT);
});

const getNotes = () => getColumn(app, 'notes', 'body');

describe('a deleted note', () => {
  it('stays deleted, also after an edit, a restore and a restart', async () => {
    await dispatch(saveNote({ noteId: 0, body: 'Warm' }));
    await dispatch(deleteNote(0));
    await dispatch(deleteNote(1));
    await app.restoreOwnBackup();
    const store = await openStore(app.services);
    const tables = getTables(store);
    const plan = await importText({ ...app, store }, TEXT);
    expect(plan.unchanged).toHaveLength(3);
    expect(getTables(store)).toBe(tables);
  });

  it('does not block its text on another track', async () => {
    await dispatch(deleteNote(0));
    await importText(app, formatSheet('Glass Road,,Cold'));
    expect(getNotes()).toEqual(['Dry', 'Cold']);
  });

  it('returns from an export', async () => {
    const text = await saveExportText(app, 'track-ratings');
    await dispatch(deleteNote(0));
    await importText(app, text);
    expect(getNotes()).toEqual(['Dry', 'Cold']);
  });

  it('is imported again after Undo import', async () => {
    await dispatch(deleteNote(0));
    await dispatch(deleteNote(1));
    await dispatch(undoImport());
    expect(getScores(app)).toEqual([null]);
    await importText(app, TEXT);
    expect(getNotes()).toEqual(['Cold', 'Dry']);
  });

  it('leaves no checksum once it is restored', async () => {
    await dispatch(restoreNote(await dispatch(deleteNote(0))));
    expect(getColumn(app, 'deletedNotes', 'originalChecksum')).toEqual([]);
  });
});

it('replaces a cleared rating or score only on request', async () => {
  await dispatch(rateTrack({ trackId: 1, rating: null }));
  await dispatch(overrideAlbumScore({ albumId: 0, manualScore: 9 }));
  await dispatch(overrideAlbumScore({ albumId: 0, manualScore: null }));
  const tables = getTables(app.store);
  expect((await importText(app, TEXT)).conflicts).toHaveLength(2);
  expect(getTables(app.store)).toBe(tables);

  await importText(app, TEXT, { replacesConflicts: true });
  expect(getRatings(app)).toEqual([null, 8, null]);
  expect(getScores(app)).toEqual([7, 6]);
});
