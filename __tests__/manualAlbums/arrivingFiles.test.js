import { createIntegerGenerator } from '../../dev/createIntegerGenerator';
import {
  linkFiles,
  loadSuggestions,
  rejectSuggestion,
  undoLink,
} from '../../src/store/link/thunks';
import { saveNote } from '../../src/store/notes/thunks';
import { updateRecords } from '../scan/support/scanHarness';
import { findDanglingReferences } from '../support/integrity';
import {
  createAlbumRecords,
  findTrack,
  getTableRows,
} from '../support/library';
import { createManualApp, OTHER_RECORDS } from './support/manualApp';

let app;

beforeEach(async () => {
  app = await createManualApp();
});

it('becomes one album with its score and note when files of equal names arrive', async () => {
  const albumId = await app.addAlbum({
    artist: 'mara venn',
    title: 'TIN ORCHARD',
    manualScore: 8.4,
  });
  await app.dispatch(saveNote({ albumId, body: 'On vinyl' }));
  await app.addFiles({ year: null });
  expect(app.listAlbums()).toMatchObject([
    {
      id: albumId,
      title: 'Tin Orchard',
      year: 2019,
      score: 8.4,
      isManual: false,
      missing: false,
    },
  ]);
  expect(getTableRows(app.store, 'notes')).toMatchObject([{ albumId }]);
});

it('pairs tracks by title and keeps a typed track until its file arrives', async () => {
  const albumId = await app.addAlbum({
    trackList: 'Hallway\nFirst Frost\nLocked Groove',
    ratings: [8, 6, 4],
  });
  expect(await app.addFiles({})).toMatchObject({
    addedCount: 3,
    returnedCount: 0,
    missingCount: 0,
  });
  expect(app.listTracks(albumId).sort()).toEqual([
    'First Frost 6',
    'Glass Road',
    'Hallway 8',
    'Locked Groove 4 typed',
  ]);

  await app.addFiles({
    tracks: ['First Frost', 'Hallway', 'Glass Road', 'Locked Groove'],
  });
  expect(app.listTracks(albumId)).toEqual([
    'First Frost 6',
    'Hallway 8',
    'Glass Road',
    'Locked Groove 4',
  ]);
});

it('asks about a track of the same title and another length', async () => {
  const albumId = await app.addAlbum({
    trackList: 'Hallway 9:30',
    ratings: [8],
  });
  await app.addFiles({});
  expect(app.listTracks(albumId)).toContain('Hallway 8 typed');
  const [{ pairs }] = await app.dispatch(loadSuggestions());
  await app.dispatch(linkFiles({ pairs }));
  expect(app.listTracks(albumId)).toEqual([
    'First Frost',
    'Hallway 8',
    'Glass Road',
  ]);
});

it('tells self-titled albums apart by year', async () => {
  await app.addAlbum({ title: 'Mara Venn', year: '1994', manualScore: 9 });
  await app.addAlbum({ title: 'Mara Venn', year: '2001', manualScore: 5 });
  await app.addAlbum({ title: 'Greatest Hits', year: '1999', manualScore: 7 });
  await app.addFiles(
    { album: 'Mara Venn', year: 2001 },
    { album: 'Greatest Hits', year: 2020 },
  );
  expect(
    app.listAlbums().map(({ score, isManual }) => [score, isManual]),
  ).toEqual([
    [9, true],
    [5, false],
    [7, true],
    [null, false],
  ]);
});

it.each([
  ['an edition', { album: 'Tin Orchard (Deluxe Edition)' }, ''],
  [
    'another credit',
    { artist: 'Mara Venn & The Birches' },
    'Hallway\nLocked Groove',
  ],
])(
  'suggests %s, links it and undoes the link',
  async (_name, files, trackList) => {
    const albumId = await app.addAlbum({ trackList, manualScore: 8.4 });
    await app.addFiles(files);
    const separateAlbums = app.listAlbums();
    expect(separateAlbums).toHaveLength(2);

    const [suggestion] = await app.dispatch(loadSuggestions());
    const { linkId } = await app.dispatch(linkFiles(suggestion));
    await expect(app.dispatch(linkFiles(suggestion))).rejects.toThrow(
      'Your music has changed',
    );
    await app.addFiles({
      ...files,
      tracks: [
        'First Frost',
        'Hallway',
        { title: 'Glass Road', duration: 195 },
      ],
    });
    expect(app.listAlbums()).toMatchObject([
      { id: albumId, score: 8.4, isManual: false, missing: false },
    ]);
    expect(await app.dispatch(loadSuggestions())).toEqual([]);

    await app.dispatch(undoLink(linkId));
    expect(app.listAlbums()).toEqual(separateAlbums);
    await app.dispatch(rejectSuggestion(suggestion));
    expect(await app.dispatch(loadSuggestions())).toEqual([]);
  },
);

it('keeps the album and its score when its only track is linked to another album', async () => {
  await app.addAlbum({ trackList: 'Thawing', manualScore: 8.4 });
  const [trackId, newTrackId] = ['Thawing', 'Thaw'].map(
    title => findTrack(app.store, title).id,
  );
  await app.dispatch(linkFiles({ pairs: [{ trackId, newTrackId }] }));
  expect(app.listAlbums()).toMatchObject([
    { title: 'Tin Orchard', score: 8.4, isManual: true },
  ]);
});

it('keeps the typed artist when that artist’s files are re-tagged', async () => {
  await app.addAlbum();
  await app.scanRecords(
    updateRecords(OTHER_RECORDS, {
      artist: 'Oslo Kid',
      albumArtist: 'Oslo Kid',
    }),
  );
  expect(app.listAlbums()).toMatchObject([{ artistName: 'Mara Venn' }]);
});

it('leaves each rating on its song, in whatever order the files arrive', async () => {
  const titles = [
    'Allegro',
    'Allegro',
    'Intro',
    'Horse',
    'House',
    'Ash',
    'Ash (Reprise)',
  ];
  for (let seed = 1; seed <= 25; seed++) {
    const getInteger = createIntegerGenerator(seed);
    const tracks = Array.from(
      { length: 6 },
      () => titles[getInteger(0, titles.length - 1)],
    );
    const ratings = tracks.map((_title, index) => index + 1);
    app = await createManualApp();
    const albumId = await app.addAlbum({
      trackList: tracks.join('\n'),
      ratings,
    });
    const pendingRecords = createAlbumRecords({ tracks });
    const records = OTHER_RECORDS.slice();
    while (pendingRecords.length > 0) {
      records.push(
        ...pendingRecords.splice(
          getInteger(0, pendingRecords.length - 1),
          getInteger(1, 3),
        ),
      );
      await app.scanRecords(records.slice());
    }
    expect(app.listTracks(albumId)).toEqual(
      tracks.map((title, index) => `${title} ${ratings[index]}`),
    );
    expect(findDanglingReferences(app.getTables())).toEqual([]);
  }
});
