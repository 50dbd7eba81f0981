import {
  createItunesTrack,
  formatItunesLibrary,
} from '../../dev/formatItunesLibrary';
import {
  applyImport,
  chooseCandidate,
} from '../../src/store/ratingImport/thunks';
import { createAlbumRecords } from '../support/library';
import { editRow } from '../support/writes';
import {
  createApp,
  createEditionRecords,
  formatSheet,
  getColumn,
  getRatings,
  importText,
  previewText,
  saveExportText,
} from './support/importHarness';

const getAmbiguityReasons = plan =>
  plan.ambiguous.map(record => record.ambiguityReason);

const formatRatedTrack = (record, fields) =>
  formatItunesLibrary([
    { ...createItunesTrack(record), Rating: 80, ...fields },
  ]);

it('ignores case, accents, articles, featured artists and disc labels', async () => {
  const app = await createApp(
    createAlbumRecords({
      artist: 'The Birches',
      album: 'Salt & Wire',
      tracks: ['Café', 'It’s Late', 'Ember'],
    }),
  );
  const plan = await importText(
    app,
    `Artist;Album;Track;Rating
birches, the;SALT AND WIRE;cafe;7
The Birches feat. Oslo Kid;Salt & Wire (Disc 1);It's  late;8
The Birches;Salt & Wire;Ember (Live);9
Grey Kiln;Salt & Wire;Ember;9`,
  );
  expect(getRatings(app)).toEqual([7, 8, null, 9]);
  expect(getAmbiguityReasons(plan)).toEqual(['similar']);
  expect(plan.insertions).toHaveLength(1);
});

it('matches both edited and source names', async () => {
  const app = await createApp();
  await app.store.dispatch(editRow('artists', 0, { overrideName: 'M. Venn' }));
  await app.store.dispatch(editRow('albums', 0, { overrideTitle: 'Tin' }));
  await app.store.dispatch(editRow('tracks', 0, { overrideTitle: 'Frost' }));
  await app.store.dispatch(editRow('tracks', 1, { overrideTitle: 'Hall' }));
  await importText(app, `${formatSheet('Hallway,6')}\nM. Venn,Tin,Frost,7`);
  expect(getRatings(app)).toEqual([7, 6, null]);
});

it('finds the files of an export whose edited names this library lacks', async () => {
  const sourceApp = await createApp();
  await importText(sourceApp, formatSheet('First Frost,7', 'Hallway,6', ',9'));
  await sourceApp.store.dispatch(
    editRow('albums', 0, { overrideTitle: 'Tin' }),
  );
  await sourceApp.store.dispatch(
    editRow('tracks', 1, { overrideTitle: 'Hall' }),
  );

  const app = await createApp();
  const plan = await importText(
    app,
    await saveExportText(sourceApp, 'track-ratings'),
  );
  expect(getRatings(app)).toEqual([7, null, null]);
  expect(getColumn(app, 'albums', 'manualScore')).toEqual([9]);
  expect(plan.ambiguous).toMatchObject([
    { ambiguityReason: 'renamed', candidateIds: [1] },
  ]);
});

it('finds the file of an exported track whose title alone was edited', async () => {
  const sourceApp = await createApp();
  await importText(sourceApp, formatSheet('Hallway,6'));
  await sourceApp.store.dispatch(
    editRow('tracks', 1, { overrideTitle: 'Hall' }),
  );

  const app = await createApp();
  await importText(app, await saveExportText(sourceApp, 'track-ratings'));
  expect(getRatings(app)).toEqual([null, 6, null]);
});

it('follows a join from the names of the joined album', async () => {
  const app = await createApp([
    ...createAlbumRecords(),
    ...createAlbumRecords({ album: 'Extras', tracks: ['Demo'] }),
  ]);
  await app.store.dispatch(editRow('albums', 1, { joinedAlbumId: 0 }));
  await importText(app, `${formatSheet('Demo,6')}\nMara Venn,Extras,,7`);
  expect(getRatings(app)).toEqual([null, null, null, 6]);
  expect(getColumn(app, 'albums', 'manualScore')).toEqual([7, null]);
});

describe('tracks with one title', () => {
  const records = createAlbumRecords({ tracks: ['Reprise', 'Reprise'] });

  it('are listed until the user chooses', async () => {
    const app = await createApp(records);
    const { plan } = await previewText(app, formatSheet('Reprise,8'));
    expect(plan.additions).toEqual([]);
    expect(plan.ambiguous).toMatchObject([{ candidateIds: [0, 1] }]);

    await app.store.dispatch(chooseCandidate(plan.ambiguous[0].id, 1));
    await app.store.dispatch(applyImport());
    expect(getRatings(app)).toEqual([null, 8]);
  });

  it('are distinguished by duration', async () => {
    const app = await createApp(records);
    await importText(
      app,
      formatRatedTrack(records[1], { 'Track Number': undefined }),
    );
    expect(getRatings(app)).toEqual([null, 8]);
  });

  it('are listed when the duration and the number disagree', async () => {
    const app = await createApp(records);
    const plan = await importText(
      app,
      formatRatedTrack(records[1], { 'Track Number': 1 }),
    );
    expect(getAmbiguityReasons(plan)).toEqual(['several']);
  });
});

it.each([
  ['duration', { tracks: ['Hallway'] }, { 'Total Time': 240_000 }],
  ['position', { tracks: ['Interlude'] }, { 'Track Number': 7 }],
  ['untagged', { album: '', tracks: ['Track 01'] }, {}],
])(
  'lists the only row with the same names for the reason %s',
  async (ambiguityReason, album, fields) => {
    const records = createAlbumRecords(album);
    const app = await createApp(records);
    const plan = await importText(app, formatRatedTrack(records[0], fields));
    expect(getAmbiguityReasons(plan)).toEqual([ambiguityReason]);
    expect(getRatings(app)).toEqual([null]);
  },
);

it('lists conflicting rows, and applies the chosen one', async () => {
  const app = await createApp();
  const { plan } = await previewText(
    app,
    formatSheet('Hallway,8', 'Hallway,6', 'Glass Road,7,Hm', 'Glass Road,7,Hm'),
  );
  expect(getAmbiguityReasons(plan)).toEqual(['contradiction', 'contradiction']);

  await app.store.dispatch(chooseCandidate(plan.ambiguous[0].id, 1));
  await app.store.dispatch(applyImport());
  expect(getRatings(app)).toEqual([null, 8, 7]);
  expect(getColumn(app, 'notes', 'body')).toEqual(['Hm']);
});

describe('the year of an album', () => {
  it.each([
    ['separates editions', 'Live', [2001, 2009], ['2009,8'], [null, 8]],
    ['is needed among editions', 'Live', [2001, 2009], [',8'], [null, null]],
    ['can differ for a reissue', 'Flue', [2009], ['2001,8'], [8]],
    [
      'must agree for a reused title',
      'Greatest Hits',
      [2009],
      ['2001,8'],
      [null],
    ],
    ['must agree when self-titled', 'Mara Venn', [2009], ['2001,8'], [null]],
    ['separates rows', 'Flue', [2009], ['2001,8', '2009,6'], [6]],
  ])('%s', async (_name, album, years, rows, expectedScores) => {
    const app = await createApp(
      years.flatMap(year => createEditionRecords(year, { album, year })),
    );
    const lines = rows.map(row => `Mara Venn,${album},${row}`);
    await importText(app, ['Artist,Album,Year,Rating', ...lines].join('\n'));
    expect(getColumn(app, 'albums', 'manualScore')).toEqual(expectedScores);
  });
});

describe('another spelling', () => {
  const importRows = (app, ...rows) =>
    importText(app, ['Artist;Album;Rating;Year;Track', ...rows].join('\n'));

  it.each([
    ['Mara Venn;Tin Orchard', 'Mara Venn;Tin Orchard (Deluxe Edition)'],
    ['Mara Venn;Tin Orchard', 'Mara Venn;Tin Orchard - EP'],
    ['Mara Venn;Tin Orchard EP', 'Mara Venn;Tin Orchard [2011 Remaster]'],
    ['VA;Night Bus', 'Various;Night Bus'],
    ['Ash, Birch;Duets', 'Ash & Birch;Duets'],
  ])('matches %s and %s, either way round', async (...names) => {
    for (const [fileNames, tagNames] of [names, [names[1], names[0]]]) {
      const [artist, album] = tagNames.split(';');
      const app = await createApp(createAlbumRecords({ artist, album }));
      await importRows(app, `${fileNames};8`, `${fileNames};7;;Hallway`);
      expect(getColumn(app, 'albums', 'manualScore')).toEqual([8]);
      expect(getRatings(app)).toEqual([null, 7, null]);
    }
  });

  it.each([
    ['two editions fit', ['Tin (Deluxe)', 'Tin - EP'], ['Tin;8'], [null, null]],
    ['another row has the exact title', ['Tin'], ['Tin - EP;6', 'Tin;8'], [8]],
    ['an EP is from another year', ['Tin'], ['Tin - EP;6;2015'], [null]],
    ['it names another recording', ['Tin'], ['Tin (Live Edition);6'], [null]],
  ])('is asked about when %s', async (_name, albums, rows, expectedScores) => {
    const app = await createApp(
      albums.flatMap(album => createAlbumRecords({ album, tracks: [album] })),
    );
    const plan = await importRows(app, ...rows.map(row => `Mara Venn;${row}`));
    expect(plan.ambiguous).toHaveLength(1);
    expect(getColumn(app, 'albums', 'manualScore')).toEqual(expectedScores);
  });
});

it.each([
  ['Artist,Song,Rating', ''],
  ['Artist,Title,Rating', ''],
  ['Artist,Album,Title,Rating', ','],
])(
  'gives a title without an album to the one song that fits, under %s',
  async (header, albumCell) => {
    const app = await createApp([
      ...createAlbumRecords({ tracks: ['Tin Orchard', 'Hallway', 'Ash'] }),
      ...createAlbumRecords({ album: 'Live', tracks: ['Ash'] }),
    ]);
    const rows = ['Tin Orchard,9', 'Hallway,8', 'Ash,7', 'Soot,6'].map(
      row => `Mara Venn,${albumCell}${row}`,
    );
    const plan = await importText(app, [header, ...rows].join('\n'));
    expect(getRatings(app)).toEqual([9, 8, null, null]);
    expect(getColumn(app, 'albums', 'manualScore')).toEqual([null, null]);
    expect(plan.ambiguous).toMatchObject([{ candidateIds: [2, 3] }]);
    expect(plan.unmatched).toMatchObject([{ entry: { title: 'Soot' } }]);
  },
);
