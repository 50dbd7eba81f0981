import fc from 'fast-check';
import { createFakeFile } from '../../dev/createFakeFile';
import {
  createItunesTrack,
  formatItunesLibrary,
} from '../../dev/formatItunesLibrary';
import { UserError } from '../../src/lib/errors';
import { readRatingFile } from '../../src/lib/import/readRatingFile';
import { MAX_FILE_BYTE_COUNT } from '../../src/lib/limits';
import { formatDate } from '../../src/utils/format';
import { createAlbumRecords, findAlbum, findTrack } from '../support/library';
import {
  createApp,
  formatSheet,
  getColumn,
  getRatings,
  importText,
  previewText,
} from './support/importHarness';

const parseText = text => readRatingFile(createFakeFile({ text }));

const formatLibrary = (...trackFields) =>
  formatItunesLibrary(
    createAlbumRecords().map((record, index) => ({
      ...createItunesTrack(record),
      ...trackFields[index],
    })),
  );

describe('an iTunes library', () => {
  it('decodes character references, and leaves CDATA as it is', async () => {
    const text = formatLibrary({ Rating: 80 }).replace(
      'First Frost</string>',
      'R&#38;B &lt;&#127925;&gt; <![CDATA[&amp;]]></string>',
    );
    const { entries } = await parseText(text);
    expect(entries[0].title).toBe('R&B <🎵> &amp;');
  });

  it('gives ratings and plays, without computed ratings or comments', async () => {
    const app = await createApp();
    const playDate = new Date('2019-05-04T20:15:00Z');
    const computedAlbum = { 'Album Rating': 80, 'Album Rating Computed': true };
    await importText(
      app,
      formatLibrary(
        { ...computedAlbum, Rating: 90, Comments: 'Visit our shop' },
        { ...computedAlbum, Rating: 80, 'Rating Computed': true },
        { Rating: 0, 'Play Count': 12, 'Play Date UTC': playDate },
      ),
    );

    expect(getRatings(app)).toEqual([9, null, null]);
    expect(getColumn(app, 'notes', 'body')).toEqual([]);
    expect(findTrack(app.store, 'Glass Road')).toMatchObject({
      playCount: 12,
      lastPlayedAt: playDate.getTime(),
    });
    expect(findAlbum(app.store, 'Tin Orchard')).toMatchObject({
      manualScore: null,
      computedScore: 9,
      lastPlayedAt: playDate.getTime(),
    });
  });

  it('gives one override for an album rating, and nothing the second time', async () => {
    const app = await createApp();
    const fields = { 'Album Rating': 60, Rating: 100, 'Play Count': 3 };
    const text = formatLibrary(fields, fields, fields);
    expect((await importText(app, text)).additions).toHaveLength(4);
    expect(findAlbum(app.store, 'Tin Orchard')).toMatchObject({
      manualScore: 6,
      manualScoreImported: true,
    });

    const { tables } = app.store.getState();
    expect((await importText(app, text)).unchanged).toHaveLength(4);
    expect(app.store.getState().tables).toBe(tables);
  });
});

it('reads a RateYourMusic export', async () => {
  const app = await createApp([
    ...createAlbumRecords({ artist: 'The Birches', album: 'Salt & Wire' }),
    ...createAlbumRecords({ artist: 'Aoi Mori', album: 'Rain' }),
    ...createAlbumRecords({ artist: 'Björna', album: 'Cold Lantern' }),
  ]);
  await importText(
    app,
    [
      'RYM Album, First Name,Last Name,First Name localized, Last Name localized,Title,Release_Date,Rating,Ownership,Purchase Date,Media Type,Review',
      '"17","The","Birches","","","Salt &amp; Wire","1997","7","n","","",  ""',
      '"18","","森葵","Aoi","Mori","Rain","2019","4","n","","",  "Slow, ""wet"",  ""grey""\nR&B &#34;noir&#34;"',
      '"19","","Bj&ouml;rna","","","Cold Lantern","2019","0","o","","CD",  "Unheard"',
    ].join('\n'),
  );

  expect(getColumn(app, 'albums', 'manualScore')).toEqual([7, 4, null]);
  expect(getColumn(app, 'notes', 'albumId')).toEqual([1, 2]);
  expect(getColumn(app, 'notes', 'body')).toEqual([
    'Slow, "wet",  "grey"\nR&B "noir"',
    'Unheard',
  ]);
});

it('reads an Album of the Year export', async () => {
  const app = await createApp(
    ['30', '4:23', '030'].flatMap(album => createAlbumRecords({ album })),
  );
  await importText(
    app,
    '\ufeffArtist,Album,Year,Type,Rating,Date Rated\r\n' +
      'Mara Venn,30,2019,LP,83,2021-11-19\r\n' +
      'Mara Venn,4:23,2019,EP,7,3/4/22\r\n',
  );

  expect(getColumn(app, 'albums', 'manualScore')).toEqual([8.3, 0.7, null]);
  expect(getColumn(app, 'timelineEvents', 'at').map(formatDate)).toEqual([
    '19 Nov 2021',
    '4 Mar 2022',
  ]);
});

describe('an unsupported or corrupt file', () => {
  const library = formatLibrary({ Rating: 80 });
  const appendToName = text => library.replace('Frost</string>', `$&${text}`);
  const fieldLines = '<key>Size</key><integer>1</integer>\n'.repeat(10000);

  it.each(
    [
      ['is empty', ' \n'],
      ['ends too early', library.slice(0, -40)],
      ['damaged at line 11', library.replace('Frost</string>', 'Frost</key>')],
      ['ends too early', library.slice(0, library.indexOf('<plist'))],
      ['damaged at line 10,011', appendToName(`${fieldLines}</key>`)],
      ['damaged at line 12', appendToName('\n\0\0\0\0')],
      ['damaged at line', appendToName(`<!--${fieldLines}`)],
      ['isn’t an iTunes or Apple Music library', '<html><body/></html>'],
      ['isn’t an iTunes or Apple Music library', '<plist><dict/></plist>'],
      ['holds no ratings or notes', formatLibrary()],
      ['holds no ratings or notes', formatSheet('Hallway,')],
      ['damaged at row 3', formatSheet('Hallway,8', 'Glass Road,7,"Cut o')],
      ['can’t find columns', 'Milk\nEggs'],
      ['workbook is damaged', 'PK\u0003\u0004\u0014\0', { name: 'a.xlsx' }],
      ['16 MB limit', '', { name: 'a.xlsx', byteCount: 2 ** 25 }],
      ['isn’t UTF-8 text', formatSheet('Hallway,8,Caf\0')],
      ['Excel, Numbers or ZIP', 'PK\u0003\u0004\u0014\0'],
      ['Restore from file', '{"format":"verso-backup","version":1}'],
      ['256 MB limit', library, { byteCount: MAX_FILE_BYTE_COUNT + 1 }],
    ].map(([message, text, fileFields]) => ({ message, text, fileFields })),
  )(
    'changes nothing and reports $message',
    async ({ message, text, fileFields }) => {
      const app = await createApp();
      const { tables } = app.store.getState();
      await expect(previewText(app, text, fileFields)).rejects.toThrow(message);
      expect(app.store.getState().tables).toBe(tables);
    },
  );
});

it('reads any tags of an iTunes library, and refuses every truncation', () => {
  const tracks = fc.array(
    fc.record({
      Name: fc.stringMatching(/^[a-zé🎧&<>"';#\]]{1,200}$/u),
      Rating: fc.integer({ min: 1, max: 100 }),
    }),
    { minLength: 1, maxLength: 120, size: 'max' },
  );
  return fc.assert(
    fc.asyncProperty(
      tracks,
      fc.nat(),
      async (expectedTracks, truncationIndex) => {
        const text = formatItunesLibrary(expectedTracks).trimEnd();
        expect(
          (await parseText(text)).entries.map(entry => ({
            Name: entry.title,
            Rating: Number(entry.ratingText),
          })),
        ).toEqual(expectedTracks);
        await expect(
          parseText(text.slice(0, truncationIndex % text.length)),
        ).rejects.toThrow(UserError);
      },
    ),
    { seed: 9, numRuns: 40 },
  );
});
