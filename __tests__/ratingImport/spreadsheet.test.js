import fc from 'fast-check';
import Papa from 'papaparse';
import { selectImportPreview } from '../../src/store/ratingImport/ratingImportSlice';
import {
  applyImport,
  updateImportOptions,
} from '../../src/store/ratingImport/thunks';
import { formatDate } from '../../src/utils/format';
import {
  createApp,
  formatSheet,
  getRatings,
  previewText,
} from './support/importHarness';

const getDates = plan =>
  plan.additions.map(change => formatDate(change.ratings[0].timestamp));

let app;
beforeEach(async () => {
  app = await createApp();
});

it('gives the same plan for any column order, case, separator and padding', async () => {
  const rows = [
    ['Artist', 'Album', 'Track', 'Rating', 'Note', 'Date'],
    ['Mara Venn', 'Tin Orchard', 'Hallway', '7.5', 'a, "b";\nc', '2021-03-14'],
    ['Mara Venn', 'Tin Orchard', '', '8.2', '', ''],
  ];
  const getChanges = async text =>
    (await previewText(app, text)).plan.additions.map(change => ({
      ...change,
      entries: change.entries.length,
    }));
  const expectedChanges = await getChanges(Papa.unparse(rows));
  expect(expectedChanges).toMatchObject([
    { entity: 'track', newValue: 7.5, notes: [{ body: 'a, "b";\nc' }] },
    { entity: 'album', newValue: 8.2 },
  ]);

  const styles = fc.record({
    order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    decimalMark: fc.constantFrom('.', ','),
    caseMethod: fc.constantFrom('toUpperCase', 'toLowerCase'),
    preamble: fc.constantFrom('', '\ufeff', 'My album ratings, 2021\n\n'),
    padding: fc.constantFrom('', ' ', '\u00a0'),
    quotes: fc.boolean(),
    hasEmptyRows: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(styles, async style => {
      const { delimiter, newline, quotes } = style;
      const formatCell = (cell, rowIndex) =>
        (rowIndex === 0
          ? cell[style.caseMethod]()
          : cell.replace('.', style.decimalMark)) + style.padding;
      const styledRows = rows.flatMap((row, rowIndex) => [
        style.order.map(index => formatCell(row[index], rowIndex)),
        ...(style.hasEmptyRows ? [[], ['', '', '']] : []),
      ]);
      const text = Papa.unparse(styledRows, { delimiter, newline, quotes });
      expect(await getChanges(style.preamble + text)).toEqual(expectedChanges);
    }),
    { seed: 9, numRuns: 100 },
  );
});

it('lists invalid values with their row numbers, across chunks', async () => {
  const { plan } = await previewText(
    app,
    `Title\n\n${formatSheet(
      `Hallway,8,"${'line\n'.repeat(3000)}"`,
      'Glass Road,7.3',
      'Glass Road,75',
      'Glass Road,good',
      'Glass Road,7,5,,',
      'Glass Road,7,,30/02/2021',
      'Glass Road,7,,2031-01-01',
      `Glass Road,7,${'a'.repeat(20_001)}`,
    )}\n,Tin Orchard,Glass Road,7`,
  );

  expect(plan.additions).toMatchObject([{ newValue: 8 }]);
  expect(
    plan.invalid.map(({ entry, error }) => `${entry.rowNumber} ${error}`),
  ).toEqual(
    [
      /^5 .*steps of 0\.5/,
      /^6 .*0 to 10/,
      /^7 .*0 to 10/,
      /^8 .*more cells/,
      /^9 .*isn’t a date/,
      /^10 .*future/,
      /^11 .*20,000 characters/,
      /^12 .*no artist/,
    ].map(pattern => expect.stringMatching(pattern)),
  );
});

it.each([
  ['Songs', 'Hallway', 'track'],
  ['Tracks', 'Hallway', 'track'],
  ['Tracks', '3', 'album'],
  ['Track,Name', '2,Hallway', 'track'],
  ['Track', '2', 'track'],
  ['Track Number', '2', 'track'],
  ['Track,Track Number', ',2', 'track'],
  ['Titel', 'Hallway', 'track'],
])(
  'with the columns %s and the cells %s rates the entity %s',
  async (headings, cells, expectedEntity) => {
    const { plan } = await previewText(
      app,
      `Artist,Album,${headings},Rating\nMara Venn,Tin Orchard,${cells},8`,
    );
    expect(plan.additions[0]?.entity).toBe(expectedEntity);
  },
);

it('reads a tab-separated cell that only starts with a quotation as text', async () => {
  const text = formatSheet(
    'Hallway,8,"Heroes" (Live)',
    'Glass Road,7,"""Low"" too"',
  ).replaceAll(',', '\t');
  const { plan } = await previewText(app, text);
  expect(plan.additions.map(change => change.notes[0].body)).toEqual([
    '"Heroes" (Live)',
    '"Low" too',
  ]);
});

describe('the scale', () => {
  it.each([
    [['4.5', '3', '0'], 5, [9, 6, 0]],
    [['4.5', '3', '6'], 10, [4.5, 3, 6]],
    [['７．５', '1.0E+01', '.5'], 10, [7.5, 10, 0.5]],
    [['85', '70', '5'], 100, [8.5, 7, 0.5]],
    [['★★★½', '★★☆☆☆', '4 stars'], 5, [7, 4, 8]],
    [['4 stars', '7/10', '9'], 10, [8, 7, 9]],
    [['★★★★☆', '7', '★★★★★'], 10, [8, 7, 10]],
    [['4 stars', '7 stars', '★★★★★'], 10, [4, 7, 5]],
    [['★★★★☆☆☆☆☆☆', '3', '2'], 10, [4, 3, 2]],
    [['4/5', '3/10', '85%'], 10, [8, 3, 8.5]],
  ])('of %j is %d', async (texts, expectedScale, expectedRatings) => {
    const rows = ['First Frost', 'Hallway', 'Glass Road'].map(
      (title, index) => `${title},${texts[index]}`,
    );
    const { options } = await previewText(app, formatSheet(...rows));
    await app.store.dispatch(applyImport());
    expect(options.scale).toBe(expectedScale);
    expect(getRatings(app)).toEqual(expectedRatings);
  });

  it('is read from the heading', async () => {
    const text = formatSheet('Hallway,4').replace(
      'Rating',
      'Rating (out of 10)',
    );
    expect((await previewText(app, text)).options.scale).toBe(10);
  });

  it('can be changed', async () => {
    await previewText(app, formatSheet('Hallway,4.5'));
    await app.store.dispatch(updateImportOptions({ scale: 10 }));
    await app.store.dispatch(applyImport());
    expect(getRatings(app)).toEqual([null, 4.5, null]);
  });
});

describe('a date', () => {
  it.each([
    '2009-03-14',
    '2009/3/14 00:00:00',
    '2009-03-14T21:05',
    '20090314',
    '14.03.2009',
    '14/03/09',
    '3/14/09 9:05 PM',
    '14-Mar-09',
    'Saturday, March 14th, 2009',
    new Date(2009, 2, 14, 23, 59).toISOString(),
  ])('can be written as %s', async text => {
    const { plan } = await previewText(
      app,
      formatSheet(`Hallway,8,,"${text}"`),
    );
    expect(getDates(plan)).toEqual(['14 Mar 2009']);
  });

  it('takes its order from another date of the file', async () => {
    const { plan } = await previewText(
      app,
      formatSheet('Hallway,8,,03/04/2021', 'Glass Road,8,,25/04/2021'),
    );
    expect(getDates(plan)).toEqual(['3 Apr 2021', '25 Apr 2021']);
  });

  it('is not guessed when both orders fit', async () => {
    const { plan } = await previewText(
      app,
      formatSheet('Hallway,8,,03/04/2021'),
    );
    expect(plan.additions).toEqual([]);
    expect(plan.invalid[0].error).toMatch('3 Apr 2021 or 4 Mar 2021');

    await app.store.dispatch(updateImportOptions({ dateOrder: 'monthFirst' }));
    expect(getDates(selectImportPreview(app.store.getState()).plan)).toEqual([
      '4 Mar 2021',
    ]);
  });
});
