import {
  createItunesTrack,
  formatItunesLibrary,
} from '../../dev/formatItunesLibrary';
import { TABLE_NAMES } from '../../src/lib/tables/schema';
import { saveExport } from '../../src/store/export/thunks';
import { linkFiles } from '../../src/store/link/thunks';
import { setPin } from '../../src/store/lock/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { recordPlayCompletion } from '../../src/store/playback/playThunks';
import {
  importClosed,
  selectAppliedCounts,
  selectImportFailure,
  selectImportStep,
} from '../../src/store/ratingImport/ratingImportSlice';
import { selectIsComputedScoreOffered } from '../../src/store/ratingImport/selectors';
import {
  applyImport,
  keepImportedScore,
  pickImportFile,
  undoImport,
} from '../../src/store/ratingImport/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { tablesReplaced } from '../../src/store/tables/tablesSlice';
import { readTimeline } from '../reviewing/support/historyViews';
import { DAY_MS, openStore, START_TIME } from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';
import {
  createApp,
  formatSheet,
  getColumn,
  getRatings,
  importText,
  previewText,
} from './support/importHarness';

let app;
let dispatch;
beforeEach(async () => {
  app = await createApp();
  ({ dispatch } = app.store);
});

const getEvents = entity =>
  getTableRows(app.store, 'timelineEvents').filter(
    event => event.entity === entity && event.kind !== 'noted',
  );

const getAllRows = store =>
  TABLE_NAMES.map(tableName => getTableRows(store, tableName));

describe('over existing ratings and notes', () => {
  const text = formatSheet(
    'First Frost,9,New,2020-05-01',
    'Hallway,7',
    'First Frost,,Mine',
    ',8.4,Album note',
  );

  beforeEach(async () => {
    await dispatch(rateTrack({ trackId: 0, rating: 0 }));
    await dispatch(overrideAlbumScore({ albumId: 0, manualScore: 5 }));
    await dispatch(saveNote({ trackId: 0, body: 'Mine' }));
    app.services.clock.advanceTime(DAY_MS);
  });

  it('keeps them, adds notes once, and stores the result', async () => {
    const plan = await importText(app, text);
    expect(plan.conflicts).toHaveLength(2);
    expect(getRatings(app)).toEqual([0, 7, null]);
    expect(getColumn(app, 'albums', 'manualScore')).toEqual([5]);
    expect(getColumn(app, 'notes', 'body')).toEqual([
      'Mine',
      'New',
      'Album note',
    ]);
    expect(selectAppliedCounts(app.store.getState())).toMatchObject({
      ratingCount: 1,
      scoreCount: 0,
      noteCount: 2,
    });

    const rows = getAllRows(app.store);
    await importText(app, text);
    expect(getAllRows(await openStore(app.services))).toEqual(rows);
  });

  it('replaces them on request, after their last event', async () => {
    await importText(app, text, { replacesConflicts: true });
    expect(getRatings(app)).toEqual([9, 7, null]);
    expect(getColumn(app, 'albums', 'manualScore')).toEqual([8.4]);
    expect(getEvents('track').at(-1)).toMatchObject({
      oldValue: 0,
      newValue: 9,
      at: START_TIME + DAY_MS,
    });
  });

  it('restores the previous tables on Undo, also after a repeated import', async () => {
    const rows = getAllRows(app.store);
    await importText(app, text, { replacesConflicts: true });
    await importText(app, text, { replacesConflicts: true });
    await dispatch(undoImport());
    expect(getAllRows(app.store)).toEqual(rows);
  });
});

it('writes undated ratings as one starting score', async () => {
  await importText(app, formatSheet('First Frost,9', 'Hallway,6'));
  expect(getEvents('track')).toMatchObject([
    { undated: true },
    { undated: true },
  ]);
  expect(getEvents('album')).toMatchObject([{ undated: true, newValue: 7.5 }]);
  expect(new Set(getColumn(app, 'timelineEvents', 'at')).size).toBe(1);
});

it.each([
  ['dated earlier', '2020-05-01', '2020-05-01'],
  ['undated', '', ''],
  ['dated before and after it', '2020-05-01', '2027-02-01'],
])(
  'continues an album’s timeline from its last score, for ratings %s',
  async (_name, firstDate, secondDate) => {
    await dispatch(rateTrack({ trackId: 0, rating: 10 }));
    app.services.clock.advanceTime(60 * DAY_MS);
    await importText(
      app,
      formatSheet(`Hallway,6,,${firstDate}`, `Glass Road,5,,${secondDate}`),
    );
    expect(getEvents('album')).toMatchObject([
      { oldValue: null, newValue: 10, at: START_TIME },
      {
        oldValue: 10,
        newValue: 7,
        at: START_TIME + 60 * DAY_MS,
        undated: false,
      },
    ]);
  },
);

it('turns dated rows of one track into its history', async () => {
  await importText(
    app,
    formatSheet('Hallway,9,,2024-06-01', 'Hallway,6,,2019-02-03'),
  );
  expect(getRatings(app)).toEqual([null, 9, null]);
  expect(getEvents('track')).toMatchObject([
    { kind: 'rated', newValue: 6, at: new Date(2019, 1, 3, 12).getTime() },
    { kind: 'rerated', newValue: 9, at: new Date(2024, 5, 1, 12).getTime() },
  ]);
});

it('keeps a rating made after the preview', async () => {
  await previewText(app, formatSheet('First Frost,9', 'Hallway,6'));
  await dispatch(rateTrack({ trackId: 0, rating: 2 }));
  await dispatch(applyImport());
  expect(getRatings(app)).toEqual([2, 6, null]);
});

it('applies once for two presses', async () => {
  await previewText(app, formatSheet('Hallway,6,Note'));
  await Promise.all([dispatch(applyImport()), dispatch(applyImport())]);
  expect(getColumn(app, 'notes', 'body')).toEqual(['Note']);
});

it('drops the result of a cancelled read', async () => {
  const unsubscribe = app.store.subscribe(() => {
    if (selectImportStep(app.store.getState()) !== null) {
      unsubscribe();
      dispatch(importClosed());
    }
  });
  expect(await previewText(app, formatSheet('Hallway,6'))).toBeNull();
});

describe('Undo', () => {
  it('keeps ratings and notes made or edited after the import', async () => {
    await importText(
      app,
      formatSheet('First Frost,9,One', 'Hallway,6,Two', 'Glass Road,7'),
    );
    await dispatch(rateTrack({ trackId: 0, rating: 4 }));
    await dispatch(rateTrack({ trackId: 2, rating: 1 }));
    await dispatch(rateTrack({ trackId: 2, rating: 7 }));
    await dispatch(saveNote({ noteId: 1, body: 'Two, edited' }));
    await dispatch(saveNote({ trackId: 1, body: 'Three' }));
    await dispatch(undoImport());

    expect(getRatings(app)).toEqual([4, null, 7]);
    expect(getColumn(app, 'notes', 'body')).toEqual(['Two, edited', 'Three']);
    expect(
      getColumn(app, 'timelineEvents', 'noteId').filter(id => id !== null),
    ).toEqual([1, 2]);
    expect(getEvents('track')[0]).toMatchObject({
      kind: 'rated',
      oldValue: null,
      newValue: 4,
    });
    expect(readTimeline(app, 'album')).toEqual(['First rated 5.50']);
  });

  it('keeps an own rating that a link merged with an equal imported one', async () => {
    const records = createAlbumRecords({ tracks: ['Hallway'] });
    const newRecords = createAlbumRecords({
      album: 'Rip',
      tracks: ['Track 2'],
    });
    app = await createApp([...records, ...newRecords]);
    ({ dispatch } = app.store);
    await dispatch(rateTrack({ trackId: 1, rating: 8 }));
    app.services.mediaLibrary.setRecords(newRecords);
    await dispatch(scanLibrary());
    await importText(app, formatSheet('Hallway,8'));
    await dispatch(linkFiles({ pairs: [{ trackId: 0, newTrackId: 1 }] }));
    await dispatch(undoImport());
    expect(getRatings(app)).toEqual([8]);
  });

  it('keeps plays made after the import', async () => {
    const track = createItunesTrack(createAlbumRecords()[0]);
    await importText(
      app,
      formatItunesLibrary([{ ...track, 'Play Count': 40 }]),
    );
    await dispatch(recordPlayCompletion({ trackId: 0 }));
    await dispatch(undoImport());
    expect(getTableRows(app.store, 'tracks')[0]).toMatchObject({
      playCount: 1,
      lastPlayedAt: START_TIME,
    });
  });

  it('and the preview are dropped when the tables are replaced', async () => {
    await importText(app, formatSheet('Hallway,6'));
    await previewText(app, formatSheet('Glass Road,6'));
    dispatch(tablesReplaced({ tables: app.store.getState().tables }));
    await dispatch(applyImport());
    await expect(dispatch(undoImport())).rejects.toThrow('no import to undo');
    expect(getRatings(app)).toEqual([null, 6, null]);
  });
});

it('needs the PIN to pick, apply, undo and export', async () => {
  await importText(app, formatSheet('Hallway,6,Secret'));
  await previewText(app, formatSheet('Glass Road,6'));
  await dispatch(setPin('4829'));

  await dispatch(applyImport());
  expect(selectImportFailure(app.store.getState())).toMatch('PIN');
  for (const thunk of [pickImportFile(), undoImport(), saveExport('notes')]) {
    await expect(dispatch(thunk)).rejects.toThrow('PIN');
  }
  expect(getRatings(app)).toEqual([null, 6, null]);
  expect(app.services.fileSystem.getSavedFiles()).toEqual([]);
});

it('offers the computed score of a fully rated album until it is declined', async () => {
  const isOffered = () => selectIsComputedScoreOffered(app.store.getState(), 0);
  await importText(app, formatSheet(',9', 'First Frost,6', 'Hallway,6'));
  expect(isOffered()).toBe(false);
  await dispatch(rateTrack({ trackId: 2, rating: 6 }));
  expect(isOffered()).toBe(true);
  await dispatch(keepImportedScore(0));
  expect(isOffered()).toBe(false);

  await dispatch(undoImport());
  expect(getColumn(app, 'albums', 'manualScore')).toEqual([9]);
});
