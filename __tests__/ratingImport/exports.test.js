import fc from 'fast-check';
import Papa from 'papaparse';
import { saveExport } from '../../src/store/export/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { createAlbumRecords, getTableRows } from '../support/library';
import {
  createApp,
  createEditionRecords,
  getColumn,
  importText,
  saveExportText,
} from './support/importHarness';

const parseCells = text => Papa.parse(text.trimEnd(), { delimiter: ',' }).data;

const joinFragments = (...fragments) =>
  fc
    .array(fc.constantFrom(...fragments), { minLength: 1, maxLength: 5 })
    .map(parts => parts.join(''))
    .filter(text => text.trim() !== '');

const names = fc.constantFrom(
  ...[
    'Reprise',
    'Intro',
    '=1+1',
    "'Round",
    "'-",
    '4:23',
    'a, "b"',
    'Caf\ufffd',
    '',
  ],
);
const noteBodies = fc.array(
  joinFragments(
    ...'=+-@\'", ;\t\n\r7é🎧\ufffd',
    '\r\n',
    ', "',
    '&amp;',
    'Rating',
  ),
  { maxLength: 3 },
);
const createValues = stepCount =>
  fc.option(fc.nat(stepCount).map(step => (step * 10) / stepCount));

const albums = fc.record({
  artist: names,
  album: names,
  manualScore: createValues(100),
  notes: noteBodies,
  tracks: fc.array(
    fc.record({
      title: names,
      trackNumber: fc.nat(2),
      duration: fc.constantFrom(0, 200),
      rating: createValues(20),
      notes: noteBodies,
    }),
    { minLength: 1, maxLength: 5 },
  ),
});

function getUserData({ store }) {
  const getNotes = (field, id) =>
    getTableRows(store, 'notes')
      .filter(note => note[field] === id)
      .map(note => [note.body, note.createdAt]);
  return [
    ...getTableRows(store, 'tracks').map(track => [
      track.rating,
      track.ratedAt,
      getNotes('trackId', track.id),
    ]),
    ...getTableRows(store, 'albums').map(album => [
      album.manualScore,
      getNotes('albumId', album.id),
    ]),
  ];
}

async function writeUserData({ store, services }, library, records) {
  const saveNotes = (owner, bodies) =>
    Promise.all(
      bodies.map(body => store.dispatch(saveNote({ ...owner, body }))),
    );
  for (const { id: trackId, path } of getTableRows(store, 'tracks')) {
    const { rating, notes } = records.find(record => record.path === path);
    services.clock.advanceTime(1234);
    await store.dispatch(
      rateTrack({ trackId, rating: trackId === 0 ? 0 : rating }),
    );
    await saveNotes({ trackId }, notes);
  }
  for (const { id: albumId } of getTableRows(store, 'albums')) {
    const { manualScore, notes } = library[albumId % library.length];
    await store.dispatch(overrideAlbumScore({ albumId, manualScore }));
    await saveNotes({ albumId }, notes);
  }
}

it('imports its own track ratings back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(albums, { minLength: 1, maxLength: 3 }),
      async library => {
        // The first album is also present as a second, identically tagged copy.
        const records = [...library, library[0]].flatMap((album, index) =>
          createEditionRecords(index, album),
        );
        const sourceApp = await createApp(records);
        await writeUserData(sourceApp, library, records);
        const text = await saveExportText(sourceApp, 'track-ratings');

        const targetApp = await createApp(records);
        await importText(targetApp, text);
        expect(getUserData(targetApp)).toEqual(getUserData(sourceApp));

        const { tables } = sourceApp.store.getState();
        await importText(sourceApp, text, { replacesConflicts: true });
        expect(sourceApp.store.getState().tables).toBe(tables);
      },
    ),
    { seed: 9, numRuns: 50 },
  );
});

describe('with two rated albums', () => {
  const records = [
    ...createAlbumRecords(),
    ...createAlbumRecords({ artist: '@home', album: '=Sum*' }),
  ];
  let app;

  beforeEach(async () => {
    app = await createApp(records);
    await Promise.all(
      [
        rateTrack({ trackId: 0, rating: 8 }),
        rateTrack({ trackId: 1, rating: 6.5 }),
        overrideAlbumScore({ albumId: 1, manualScore: 9.1 }),
        saveNote({ trackId: 1, body: '=A1\n# two <b>\n\n1. three' }),
        saveNote({ albumId: 1, body: 'A winter record.' }),
      ].map(app.store.dispatch),
    );
  });

  it('ranks them, and imports only the override back', async () => {
    const text = await saveExportText(app, 'album-rankings');
    expect(parseCells(text).map(String)).toEqual([
      'Rank,Artist,Album,Year,Score,Computed Score,Manual Score,Rated Tracks,Tracks,Status',
      "1,'@home,'=Sum*,2019,9.1,,9.1,0,3,",
      '2,Mara Venn,Tin Orchard,2019,7.25,7.25,,2,3,',
    ]);

    const targetApp = await createApp(records);
    await importText(targetApp, text);
    expect(getColumn(targetApp, 'albums', 'manualScore')).toEqual([null, 9.1]);
  });

  it('writes a byte order mark and no cell that a spreadsheet evaluates', async () => {
    const text = await saveExportText(app, 'track-ratings');
    const cells = parseCells(text).flat();
    expect(text[0]).toBe('\ufeff');
    expect(cells).toContainEqual(expect.stringMatching(/^'=A1\n/));
    expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
  });

  it('writes notes as Markdown in which their text stays text', async () => {
    expect((await saveExportText(app, 'notes')).split('\n\n')).toEqual([
      '# Notes',
      '## @home',
      '### =Sum\\* · 2019 · score 9.1',
      '*7 Jan 2027*',
      'A winter record.',
      '## Mara Venn',
      '### Tin Orchard · 2019 · score 7.25',
      '#### 2. Hallway · rated 6.5',
      '*7 Jan 2027*',
      '\\=A1  \n\\# two \\<b>',
      '1\\. three',
      '',
    ]);
  });
});

it.each(['album-rankings', 'track-ratings', 'notes'])(
  'saves no empty %s file',
  async exportName => {
    const { store, services } = await createApp();
    await expect(store.dispatch(saveExport(exportName))).rejects.toThrow('yet');
    expect(services.fileSystem.getSavedFiles()).toEqual([]);
  },
);
