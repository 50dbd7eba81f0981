import fc from 'fast-check';
import Papa from 'papaparse';
import { NEW_TARGET_ID } from '../../src/lib/import/newTargets';
import { TABLE_NAMES } from '../../src/lib/tables/schema';
import {
  logListen,
  saveManualAlbum,
} from '../../src/store/manualAlbums/thunks';
import { editTrack } from '../../src/store/metadata/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { selectRanking } from '../../src/store/rankings/selectors';
import {
  applyImport,
  chooseCandidate,
  undoImport,
  updateImportOptions,
} from '../../src/store/ratingImport/thunks';
import { overrideAlbumScore, rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { openStore } from '../support/createTestStore';
import { findDanglingReferences } from '../support/integrity';
import {
  createAlbumRecords,
  findAlbum,
  findTrack,
  getTableRows,
  getTables,
} from '../support/library';
import {
  createApp,
  getColumn,
  getPreview,
  getRatings,
  getScores,
  importText,
  previewText,
  saveExportText,
} from './support/importHarness';

const formatRows = (...rows) =>
  ['Artist,Album,Track,Rating,Note,Year,Track Number', ...rows].join('\n');

const getAllRows = ({ store }) =>
  TABLE_NAMES.map(tableName => getTableRows(store, tableName));

let app;
let dispatch;
beforeEach(async () => {
  app = await createApp();
  ({ dispatch } = app.store);
});

const getTitles = () => getColumn(app, 'albums', 'title');

async function addFiles(album, records = createAlbumRecords()) {
  app.services.mediaLibrary.setRecords([
    ...records,
    ...createAlbumRecords(album),
  ]);
  await app.store.dispatch(scanLibrary());
}

it('ranks all of a 1,500-album export in a 400-album library, once, and joins later files', async () => {
  const albums = Array.from({ length: 1500 }, (_album, index) => ({
    artist: `Band ${index % 300}`,
    album: `Record ${index}`,
    year: 1970 + (index % 50),
    tracks: [`Song ${index}`],
  }));
  const records = albums
    .slice(0, 400)
    .flatMap(album => createAlbumRecords(album));
  const text = Papa.unparse(
    albums.map(({ artist, album, year }, index) => ({
      'RYM Album': index,
      'Last Name': artist,
      Title: album,
      Release_Date: year,
      Rating: (index % 10) + 1,
      Review: index % 7 === 0 ? `Review ${index}` : '',
    })),
  );
  app = await createApp(records);
  const plan = await importText(app, text);
  expect(plan.absentCounts.albumCount).toBe(1100);
  expect(selectRanking(app.store.getState(), 'album')).toHaveLength(1500);

  const tables = getTables(app.store);
  expect((await importText(app, text)).unchanged).toHaveLength(1500);
  expect(getTables(app.store)).toBe(tables);

  await addFiles(albums[707], records);
  const album = findAlbum(app.store, 'Record 707');
  expect(album).toMatchObject({
    manualAlbum: false,
    manualScore: 8,
    trackIds: [400],
  });
  expect(
    getTableRows(app.store, 'notes').filter(note => note.albumId === album.id),
  ).toMatchObject([{ body: 'Review 707' }]);
  expect((await importText(app, text)).unchanged).toHaveLength(1500);
});

it('keeps track ratings and notes, also through an export to another phone', async () => {
  const plan = await importText(
    app,
    formatRows(
      'Grey Kiln,Flue (Disc 2),Soot,9,,2004,1',
      'Grey Kiln,Flue (Disc 1),Ash,6,Dry,2004,2',
      'Oslo Kid,Tram,,,Borrowed',
      'Mara Venn,Tin Orchard,Bonus Song,7',
    ),
  );
  expect(plan.absentCounts).toEqual({ albumCount: 2, trackCount: 1 });
  expect(new Set(getColumn(app, 'timelineEvents', 'cause'))).toEqual(
    new Set([null]),
  );
  const otherApp = await createApp();
  await importText(otherApp, await saveExportText(app, 'track-ratings'));

  for (const { store } of [app, otherApp]) {
    expect(findAlbum(store, 'Flue')).toMatchObject({
      manualAlbum: true,
      year: 2004,
      computedScore: 7.5,
      trackIds: ['Ash', 'Soot'].map(title => findTrack(store, title).id),
    });
    expect(findTrack(store, 'Bonus Song')).toMatchObject({
      manualTrack: true,
      albumId: 0,
      rating: 7,
    });
    expect(getColumn({ store }, 'notes', 'body')).toEqual(['Dry', 'Borrowed']);
  }
});

it('adds nothing with the switch off, and still counts', async () => {
  await previewText(
    app,
    formatRows('Grey Kiln,Flue,,9', 'Mara Venn,Tin Orchard,,7'),
  );
  await dispatch(updateImportOptions({ keepsUnmatched: false }));
  expect(getPreview(app).plan).toMatchObject({
    unmatched: [{ id: 0 }],
    absentCounts: { albumCount: 1 },
  });
  await dispatch(applyImport());
  expect(getScores(app)).toEqual([7]);
});

it('keeps namesakes of different years apart', async () => {
  const text = formatRows('Ash,Ash,,9,,1994', 'Ash,Ash,,6,,2001', 'Ash,Ash,,7');
  await importText(app, text);
  expect(getScores(app)).toEqual([null, 9, 6, 7]);
  expect((await importText(app, text)).unchanged).toHaveLength(3);
});

it('matches again when files arrive between the preview and the import', async () => {
  await previewText(app, formatRows('Ash,Flue,,7'));
  await addFiles({ artist: 'Ash', album: 'Flue', tracks: ['Soot'] });
  await dispatch(applyImport());
  expect(getPreview(app).plan.additions).toHaveLength(1);
  await dispatch(applyImport());
  expect(getScores(app)).toEqual([null, 7]);
});

it.each([
  [2019, [7, 8, 9]],
  [1990, [null, null, null]],
])(
  'gives files of %i the numbered ratings %j of an album of 2019',
  async (year, expectedRatings) => {
    const tracks = ['Soot', 'Coal', 'Ember'];
    await importText(
      app,
      formatRows(
        ...[1, 2, 3].map(number => `Ash,Flue,,${6 + number},,2019,${number}`),
      ),
    );
    await addFiles({ artist: 'Ash', album: 'Flue', year, tracks });
    expect(tracks.map(title => findTrack(app.store, title).rating)).toEqual(
      expectedRatings,
    );
  },
);

describe('a near match', () => {
  it.each([
    'Mara Venn,Tin Orchrad,,8',
    'Mara Venn,The Tin Orchard,,8',
    'Mara Vann,Tin Orchard,,8',
    'Mara Venn & Oslo Kid,Tin Orchard,,8',
    'Mara Venn,Tin Orchard (Live),,8',
    'Mara Venn,Tin Orchrad,Hallway,8',
    'Mara Venn,Tin Orchrad,Bonus Song,8',
    'Mara Venn,Tin Orchard,Halway,8',
    'Mara Venn,Tin Orchard,Korridor,8,,,2',
  ])('such as %s is asked about', async row => {
    const tables = getTables(app.store);
    const plan = await importText(app, formatRows(row));
    expect(plan.ambiguous).toMatchObject([{ ambiguityReason: 'similar' }]);
    expect(getTables(app.store)).toBe(tables);
  });

  it('is asked about for each row with its names', async () => {
    const plan = await importText(
      app,
      formatRows(
        'Mara Venn,Tin Orchard,Korridor,,Dry,,2',
        'Mara Venn,Tin Orchard,Korridor,8',
      ),
    );
    expect(plan.ambiguous).toMatchObject([
      { candidateIds: [1] },
      { candidateIds: [1] },
    ]);
  });

  it.each([
    [0, [8]],
    [NEW_TARGET_ID, [null, 8]],
  ])('follows the choice %s', async (entityId, expectedScores) => {
    await previewText(app, formatRows('Mara Venn,Tin Orchard (Live),,8'));
    await dispatch(chooseCandidate(0, entityId));
    await dispatch(applyImport());
    expect(getScores(app)).toEqual(expectedScores);
  });
});

it('asks which of two ratings of a new album holds', async () => {
  const { plan } = await previewText(
    app,
    formatRows('Ash,Flue,,9', 'Ash,Flue,,6'),
  );
  expect(plan.ambiguous).toHaveLength(2);
  await dispatch(chooseCandidate(1, NEW_TARGET_ID));
  await dispatch(applyImport());
  expect(getScores(app)).toEqual([null, 6]);
});

it('does not add the old text of an edited note again', async () => {
  const text = formatRows(
    'Mara Venn,Tin Orchard,Hallway,8,Cold',
    'Ash,Flue,,7,Dry',
  );
  await importText(app, text);
  await dispatch(saveNote({ noteId: 0, body: 'Cold, th' }));
  await dispatch(saveNote({ noteId: 0, body: 'Cold, then warm' }));
  await dispatch(saveNote({ noteId: 1, body: 'Wet' }));
  const store = await openStore(app.services);
  const tables = getTables(store);
  await importText({ ...app, store }, text);
  expect(getTables(store)).toBe(tables);
});

it('finds an added album again after it was renamed', async () => {
  const text = formatRows('Ash,Flue,,7');
  await importText(app, text);
  const texts = {
    artist: 'Grey Kiln',
    title: 'Chimney',
    year: '',
    trackList: '',
  };
  await dispatch(saveManualAlbum({ albumId: 1, texts }));
  await importText(app, text);
  expect(getTitles()).toEqual(['Tin Orchard', 'Chimney']);
});

describe('Undo', () => {
  it('keeps the added albums that have since gained the user’s data', async () => {
    const titles = ['Scored', 'Noted', 'Heard', 'Untouched'];
    await importText(
      app,
      formatRows(
        ...titles.map(title => `Ash,${title},,7`),
        'Ash,Rated,Soot,7',
        'Ash,Rated,Coal,7',
      ),
    );
    const getAlbumId = title => findAlbum(app.store, title).id;
    await dispatch(
      overrideAlbumScore({ albumId: getAlbumId('Scored'), manualScore: 9 }),
    );
    await dispatch(saveNote({ albumId: getAlbumId('Noted'), body: 'Mine' }));
    await dispatch(
      logListen({
        albumId: getAlbumId('Heard'),
        dayTime: app.services.clock.getTime(),
      }),
    );
    await dispatch(
      rateTrack({ trackId: findTrack(app.store, 'Soot').id, rating: 4 }),
    );
    await dispatch(undoImport());

    expect(getTitles()).toEqual([
      'Tin Orchard',
      'Scored',
      'Noted',
      'Heard',
      'Rated',
    ]);
    expect(getScores(app)).toEqual([null, 9, null, null, null]);
    expect(getRatings(app)).toEqual([null, null, null, 4]);
    expect(findDanglingReferences(getTables(app.store))).toEqual([]);
  });

  it('keeps the note of an album whose only track was imported and moved there', async () => {
    await importText(app, formatRows('Ash,Flue,Soot,8', 'Ash,Flue,Coal,8'));
    await dispatch(editTrack({ trackId: 3, texts: { album: 'Kiln' } }));
    const albumId = findAlbum(app.store, 'Kiln').id;
    await dispatch(saveNote({ albumId, body: 'Mine' }));
    await dispatch(undoImport());
    expect(getTitles()).toContain('Kiln');
    expect(getColumn(app, 'notes', 'body')).toEqual(['Mine']);
    expect(findDanglingReferences(getTables(app.store))).toEqual([]);
  });

  it('keeps an added album whose files have arrived, without the imported values', async () => {
    await importText(
      app,
      formatRows('Ash,Flue,,7,Dry', 'Ash,Flue,Soot,8', 'Ash,Flue,Coal,8'),
    );
    await addFiles({ artist: 'Ash', album: 'Flue', tracks: ['Soot'] });
    await dispatch(undoImport());
    expect(findAlbum(app.store, 'Flue')).toMatchObject({
      manualScore: null,
      computedScore: null,
      trackIds: [3],
    });
    expect(getColumn(app, 'notes', 'body')).toEqual([]);
  });
});

it('lists each row of any sheet once, imports it once and undoes it', async () => {
  const rows = fc.array(
    fc.tuple(
      fc.constantFrom(
        'Mara Venn',
        'mara venn',
        'Ash',
        'The Ash',
        'VA',
        'Various',
        '<unknown>',
      ),
      fc.constantFrom(
        'Tin Orchard',
        'Tin Orchrad',
        'Flue',
        'Flue - EP',
        'Flue (Disc 2)',
        'Ash',
        'Unknown Album',
      ),
      fc.constantFrom('', '', 'Hallway', 'Soot', 'Intro'),
      fc.constantFrom('', '8', '8', '6.5', 'good'),
      fc.constantFrom('', '', 'Dry'),
      fc.constantFrom('', '2019', '2001'),
      fc.constantFrom('', '', '', '2', '5'),
    ),
    { maxLength: 8 },
  );
  const expectedRows = getAllRows(app);
  await fc.assert(
    fc
      .asyncProperty(rows, async cellRows => {
        const lines = ['Oslo Kid,Tram,,9', ...cellRows.map(String)];
        const { absentCounts, ...lists } = await importText(
          app,
          formatRows(...lines),
        );
        expect(absentCounts.albumCount).toBeGreaterThan(0);
        expect(
          Object.values(lists)
            .flat()
            .flatMap(item => item.entries ?? item.entry)
            .map(entry => entry.rowNumber)
            .sort((left, right) => left - right),
        ).toEqual(lines.map((_line, index) => index + 2));

        const tables = getTables(app.store);
        await importText(app, formatRows(...lines));
        const isUnchanged = getTables(app.store) === tables;
        await app.store.dispatch(undoImport());
        expect(isUnchanged).toBe(true);
        expect(getAllRows(app)).toEqual(expectedRows);
      })
      .beforeEach(async () => {
        app = await createApp();
      }),
    { seed: 20, numRuns: 80 },
  );
});
