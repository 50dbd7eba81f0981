import { createFakeFile } from '../../dev/createFakeFile';
import { readRatingFile } from '../../src/lib/import/readRatingFile';
import { assignRole } from '../../src/lib/import/sheets/roles';
import { selectColumnStep } from '../../src/store/ratingImport/ratingImportSlice';
import {
  applyImport,
  chooseCandidate,
  updateImportOptions,
} from '../../src/store/ratingImport/thunks';
import { formatDate } from '../../src/utils/format';
import { createAlbumRecords, getTableRows } from '../support/library';
import { createWorkbook } from './support/createWorkbook';
import {
  createApp,
  formatSheet,
  getColumn,
  getPreview,
  getRatings,
  getScores,
  importText,
  previewText,
} from './support/importHarness';

let app;
beforeEach(async () => {
  app = await createApp([
    ...createAlbumRecords(),
    ...createAlbumRecords({
      artist: 'Grey Kiln',
      album: 'Flue',
      tracks: ['Soot'],
    }),
  ]);
});

const getNotes = () => getColumn(app, 'notes', 'body');
const getFirstEventDate = () =>
  formatDate(getColumn(app, 'timelineEvents', 'at')[0]);
const getColumnStep = () => selectColumnStep(app.store.getState());

function chooseRole(columnIndex, role) {
  const { layout } = getPreview(app).options;
  const roles = assignRole(layout.roles, columnIndex, role);
  return app.store.dispatch(
    updateImportOptions({ layout: { ...layout, roles } }),
  );
}

it('reads Artist, Title and Rating as album scores', async () => {
  await importText(
    app,
    'Artist,Title,Rating\nMara Venn,Tin Orchard,8.2\nOslo Kid,Tram,7',
  );
  expect(getScores(app)).toEqual([8.2, null, 7]);
});

it('gives each album of a Discogs collection one score', async () => {
  const text = `Catalog#,Artist,Title,Label,Format,Rating,Released,release_id,Date Added,Collection Notes
K1,Grey Kiln (2),Flue,Kiln,"LP, Album",4,2019,1,2023-04-12 18:22:01,
K2,Grey Kiln (2),Flue,Kiln,"CD, Album",4,2022,2,2023-04-13 18:22:01,Signed
K3,Grey Kiln (2),Flue,Kiln,Cass,,0,3,2023-04-14 18:22:01,
T1,Oslo Kid (11) & Ash*,Tram,Rail,LP,2,2001,4,2023-04-15 18:22:01,
T2,Oslo Kid (11) & Ash*,Tram,Rail,LP,2,1994,5,2023-04-15 18:22:01,
T3,Oslo Kid (11) & Ash*,Tram,Rail,LP,2,0,6,2023-04-15 18:22:01,
N1,Various,Night Bus,Rail,"LP, RE",5,2020,7,2023-04-15 18:22:01,
M1,Mara Venn,Tin Orchard,Tin,LP,0,2019,8,2023-04-15 18:22:01,`;
  const plan = await importText(app, text);
  expect(plan).toMatchObject({ ambiguous: [], skipped: [{}, {}] });
  expect(getScores(app)).toEqual([null, 8, 4, 10]);
  expect(getColumn(app, 'albums', 'year')).toEqual([2019, 2019, 1994, null]);
  expect(getColumn(app, 'artists', 'name').slice(2)).toEqual([
    'Oslo Kid & Ash',
    'Various Artists',
  ]);
  expect(getNotes()).toEqual(['Signed']);
  expect(await importText(app, text)).toMatchObject({
    ambiguous: [],
    unchanged: [{}, {}, {}],
  });
});

it.each([
  ['My Notes,Listened On', 'Cold,2021-03-14', ['Cold']],
  ['Notes,Review,Date Listened', 'Cold,Clear,2021-03-14', ['Cold', 'Clear']],
])('reads %s as notes and dates', async (headings, cells, expectedNotes) => {
  await importText(
    app,
    `Artist,Album,Rating,${headings}\nGrey Kiln,Flue,8,${cells}`,
  );
  expect(getNotes()).toEqual(expectedNotes);
  expect(getFirstEventDate()).toBe('14 Mar 2021');
});

it.each([
  ['4.4', '3'],
  ['44', '30'],
])(
  'reads album ratings of %s and %s beside track ratings',
  async (firstScore, secondScore) => {
    await importText(
      app,
      `Artist,Album,Album Rating,Track,Track Rating
Mara Venn,Tin Orchard,${firstScore},Hallway,7
Mara Venn,Tin Orchard,${firstScore},Glass Road,4.5
Mara Venn,Tin Orchard,${firstScore},First Frost,
Grey Kiln,Flue,${secondScore},,`,
    );
    expect(getScores(app)).toEqual([4.4, 3]);
    expect(getRatings(app)).toEqual([null, 7, 4.5, null]);
  },
);

it('rates tracks by their numbers alone', async () => {
  await importText(
    app,
    'Artist,Album,Track Number,Rating\nMara Venn,Tin Orchard,3,9\nMara Venn,Tin Orchard,1,6',
  );
  expect(getRatings(app)).toEqual([6, null, 9, null]);
  expect(getScores(app)).toEqual([null, null]);
});

it('reads 8 and 9 under the headings of Album of the Year as out of 10', async () => {
  await importText(
    app,
    'Artist,Album,Year,Type,Rating,Date Rated\nMara Venn,Tin Orchard,2019,LP,8,\nGrey Kiln,Flue,2019,LP,9,',
  );
  expect(getScores(app)).toEqual([8, 9]);
});

it.each([
  ['2024', '1 Jan 2024'],
  ['2024-03', '1 Mar 2024'],
  ['03/2024', '1 Mar 2024'],
  ['March 2024', '1 Mar 2024'],
])('dates a rating of %s on %s', async (text, expectedDate) => {
  await importText(app, formatSheet(`Hallway,8,,${text}`));
  expect(getFirstEventDate()).toBe(expectedDate);
});

it.each(['utf8', 'utf16le'])(
  'reads an iTunes playlist in %s as its library is read',
  async encoding => {
    const text =
      `\ufeffName|Artist|Composer|Album|Genre|Time|Track Number|Kind|Comments|Plays|Last Played|My Rating|Location
First Frost|Mara Venn||Tin Orchard|Folk|180|1|AAC audio file|Visit our shop|||90|
Hallway|Mara Venn||Tin Orchard|Folk|187|2|AAC audio file|Visit our shop|12|5/24/19, 8:15 PM|0|
Glass Road|Mara Venn||Tin Orchard|Folk|194|3|AAC audio file|Visit our shop|||0|
Episode 4|Talk||Weekly|Podcast|900||MPEG audio file||1||80|
Tram|Oslo Kid||Night Bus|Pop|200|1|AAC audio file||||20|HD:Compilations:Night Bus:1.m4a
Depot|Ash||Night Bus|Pop|210|2|AAC audio file||||40|HD:Compilations:Night Bus:2.m4a`
        .replaceAll('|', '\t')
        .replaceAll('\n', '\r');
    const { plan } = await previewText(app, '', {
      bytes: Buffer.from(text, encoding),
    });
    await app.store.dispatch(applyImport());

    expect(plan.skipped.map(({ entry }) => entry.rowNumber)).toEqual([4, 5]);
    expect(getRatings(app)).toEqual([9, null, null, null, 2, 4]);
    expect(getNotes()).toEqual([]);
    expect(getColumn(app, 'albums', 'title').slice(2)).toEqual(['Night Bus']);
    const { playCount, lastPlayedAt } = getTableRows(app.store, 'tracks')[1];
    expect([playCount, formatDate(lastPlayedAt)]).toEqual([12, '24 May 2019']);
  },
);

describe('the column step', () => {
  it.each([
    ['doesn’t know this layout', 'Wer;Platte;Punkte\nGrey Kiln;Flue;7,5'],
    ['doesn’t know this layout', 'Artist;Album;Note\nGrey Kiln;Flue;7'],
    ['Two columns are named “rating”', 'Artist,Album,Rating,rating\na,b,1,2'],
    ['rating column is empty', 'Artist,Album,Rating,Mine\na,b,,2'],
    ['several rows each', 'Artist,Album,Lied,Rating\na,b,c,7\na,b,d,7'],
  ])('opens with "%s"', async (question, text) => {
    const { source } = await previewText(app, text);
    expect(source.columnQuestion).toMatch(question);
    expect(getColumnStep()).toBe('question');
  });

  it.each([
    ['foreign headings', 'Meine Platten\n\nWer;Platte;Punkte\n'],
    ['no headings', ''],
  ])('imports every row of a file with %s', async (_name, header) => {
    await previewText(
      app,
      `${header}Grey Kiln;Flue;7,5\nMara Venn;Tin Orchard;9`,
    );
    await Promise.all(
      ['artist', 'album', 'rating'].map((role, index) =>
        chooseRole(index, role),
      ),
    );
    await app.store.dispatch(applyImport());
    expect(getScores(app)).toEqual([9, 7.5]);
  });

  it('changes the roles of a known layout, and keeps the chosen scale and match', async () => {
    await previewText(
      app,
      'Artist,Album,Rating,Comment,Verdict\nGrey Kiln,Flue (Live),4,Shelf 3,Dry',
    );
    expect(getColumnStep()).toBeNull();
    await app.store.dispatch(updateImportOptions({ scale: 10 }));
    await app.store.dispatch(chooseCandidate(0, 1));
    await chooseRole(3, null);
    await chooseRole(4, 'note');
    await app.store.dispatch(applyImport());
    expect(getNotes()).toEqual(['Dry']);
    expect(getScores(app)).toEqual([null, 4]);
  });
});

describe('a workbook', () => {
  const headings = ['Artist', 'Album', 'Rating', 'Date'];
  const previewWorkbook = () =>
    previewText(app, '', {
      name: 'Albums.XLSX',
      bytes: createWorkbook({
        Totals: [
          ['Heard', 2],
          ['Owned', 1],
        ],
        Ratings: [
          ['My albums'],
          [],
          headings,
          ['Grey Kiln', 'Flue', 7.300000000000001, new Date('2021-04-03')],
          ['Björna', 1989, 9],
        ],
        Percent: [headings, ['Grey Kiln', 'Flue', 0.85]],
      }),
    });

  it('is read from the first sheet with ratings, with its numbers and dates', async () => {
    const { plan } = await previewWorkbook();
    await app.store.dispatch(applyImport());
    expect(plan.additions[0].entries[0].rowNumber).toBe(4);
    expect(getScores(app)).toEqual([null, 7.3, 9]);
    expect(getColumn(app, 'albums', 'title')[2]).toBe('1989');
    expect(getFirstEventDate()).toBe('3 Apr 2021');
  });

  it('is read from the chosen sheet, with its percentages', async () => {
    const { source } = await previewWorkbook();
    await app.store.dispatch(
      updateImportOptions({ layout: source.layouts[2] }),
    );
    await app.store.dispatch(applyImport());
    expect(getScores(app)).toEqual([null, 8.5]);
  });

  it('can span many blocks', async () => {
    const rows = Array.from({ length: 6000 }, (_row, index) => [
      'a',
      `b${index}`,
      8,
    ]);
    const bytes = createWorkbook({ Ratings: [headings, ...rows] });
    const { entries } = await readRatingFile(
      createFakeFile({ name: 'a.xlsx', bytes, blockByteCount: 4099 }),
    );
    expect(entries.map(entry => entry.album)).toEqual(rows.map(row => row[1]));
  });
});
