import { compareAlphabetically } from '../../src/lib/library/order';
import { getTableRows } from '../support/library';
import {
  createRecords,
  createScanHarness,
  updateRecords,
} from './support/scanHarness';

const TIN_ORCHARD = { artist: 'Mara Venn', album: 'Tin Orchard' };

const scanAlbums = async records =>
  (await createScanHarness(records)).describeAlbums();

const summarizeAlbums = async records =>
  (await scanAlbums(records)).map(
    ({ title, artist, tracks }) => `${title} / ${artist} / ${tracks.length}`,
  );

const addPaths = (records, getDirectory) =>
  updateRecords(records, (record, index) => {
    const directory = getDirectory(record, index);
    return { path: directory && `Music/${directory}/file${index}.mp3` };
  });

const createArtistRecords = (album, artists, sharedFields) =>
  createRecords(
    { album, ...sharedFields },
    artists.map((artist, index) => ({ artist, trackNumber: index + 1 })),
  );

const LAYOUTS = [
  ['no paths', () => undefined],
  ['one directory', () => 'Album'],
  ['a directory per artist', record => record.artist],
];

describe('album artists', () => {
  const artists = ['Mara Venn', 'Grey Kiln', 'Oslo Kid'];
  const expectedCompilation = [
    {
      title: 'Harbour Nights',
      artist: 'Various Artists',
      tracks: artists.map(artist => ({ artist })),
    },
  ];

  it('makes one directory of several artists a compilation', async () => {
    const records = addPaths(
      createArtistRecords('Harbour Nights', artists),
      () => 'Harbour',
    );
    expect(await scanAlbums(records)).toMatchObject(expectedCompilation);
  });

  describe.each(LAYOUTS)('with %s', (_layoutName, getDirectory) => {
    it('follows the compilation flag', async () => {
      const records = createArtistRecords('Harbour Nights', artists, {
        compilation: true,
      });
      expect(await scanAlbums(addPaths(records, getDirectory))).toMatchObject(
        expectedCompilation,
      );
    });

    it.each([
      'Mara Venn feat. Oslo Kid',
      'Mara Venn & Oslo Kid',
      'Oslo Kid; Mara Venn',
    ])('keeps a track by "%s" on the album', async credit => {
      const credits = ['Mara Venn', credit, 'Mara Venn'];
      const records = addPaths(
        createArtistRecords('Tin Orchard', credits),
        getDirectory,
      );
      expect(await scanAlbums(records)).toMatchObject([
        { artist: 'Mara Venn', tracks: credits.map(artist => ({ artist })) },
      ]);
    });

    it.each([
      ['Grey Kiln', false],
      ['Grey Kiln', true],
      ['Grey Kiln & Mara Venn', false],
    ])(
      'separates an album of the same title by %s (compilation: %s)',
      async (otherArtist, compilation) => {
        const records = createRecords(
          { album: 'Live at Dusk', compilation },
          ['Mara Venn', otherArtist].flatMap(artist =>
            [1, 2].map(trackNumber => ({ artist, trackNumber })),
          ),
        );
        expect(await summarizeAlbums(addPaths(records, getDirectory))).toEqual([
          `Live at Dusk / ${otherArtist} / 2`,
          'Live at Dusk / Mara Venn / 2',
        ]);
      },
    );

    it('gives each artist an Unknown Album', async () => {
      const records = addPaths(
        createArtistRecords(undefined, artists.slice(0, 2)),
        getDirectory,
      );
      expect(await summarizeAlbums(records)).toEqual([
        'Unknown Album / Grey Kiln / 1',
        'Unknown Album / Mara Venn / 1',
      ]);
    });
  });

  it('propagates an album artist tag that only some tracks have', async () => {
    const records = addPaths(
      createArtistRecords('Harbour Nights', artists),
      () => 'Harbour',
    );
    records[1].albumArtist = 'DJ Dune';
    expect(await summarizeAlbums(records)).toEqual([
      'Harbour Nights / DJ Dune / 3',
    ]);
  });

  it('credits a directory to the artist of most of its tracks', async () => {
    const records = createArtistRecords('Tin Orchard', [
      'Mara Venn',
      'Oslo Kid',
      'Mara Venn',
      undefined,
      'Mara Venn',
    ]);
    expect(await summarizeAlbums(addPaths(records, () => 'Tin'))).toEqual([
      'Tin Orchard / Mara Venn / 5',
    ]);
  });

  it('reads "VA" and "Various" as Various Artists', async () => {
    const records = updateRecords(
      createArtistRecords('Harbour Nights', artists),
      (_record, index) => ({
        albumArtist: ['VA', 'various', 'Various Artists'][index],
      }),
    );
    expect(await scanAlbums(records)).toMatchObject(expectedCompilation);
  });

  it('keeps a double compilation whole without disc tags', async () => {
    const records = createRecords(
      { album: 'Harbour Nights' },
      [1, 2, 3, 1, 2, 3].map((trackNumber, index) => ({
        trackNumber,
        artist: `Artist ${index}`,
        year: 1990 + index,
      })),
    );
    expect(await summarizeAlbums(addPaths(records, () => 'Harbour'))).toEqual([
      'Harbour Nights / Various Artists / 6',
    ]);
  });
});

describe('editions', () => {
  it.each([
    ['separate directories', record => `Grey Kiln ${record.year}`],
    ['no paths', () => undefined],
  ])(
    'separates self-titled albums of two years, with %s',
    async (_layoutName, getDirectory) => {
      const records = createRecords(
        { artist: 'Grey Kiln', album: 'Grey Kiln' },
        [1994, 2008].flatMap(year =>
          [1, 2].map(trackNumber => ({ year, trackNumber })),
        ),
      );
      expect(await scanAlbums(addPaths(records, getDirectory))).toMatchObject([
        { year: 1994, tracks: [{ sourceId: '1' }, { sourceId: '2' }] },
        { year: 2008, tracks: [{ sourceId: '3' }, { sourceId: '4' }] },
      ]);
    },
  );

  it.each([
    ...LAYOUTS.slice(0, 2),
    ['a directory per track', record => record.title],
  ])(
    'keeps tracks dated 2001, 2003 and null together, with %s',
    async (_layoutName, getDirectory) => {
      const records = createRecords(
        TIN_ORCHARD,
        [2001, 2003, null].map((year, index) => ({
          year,
          trackNumber: index + 1,
        })),
      );
      expect(await summarizeAlbums(addPaths(records, getDirectory))).toEqual([
        'Tin Orchard / Mara Venn / 3',
      ]);
    },
  );

  it('creates no album for one duplicate file of a song', async () => {
    const records = createRecords(TIN_ORCHARD, [
      { trackNumber: 1 },
      { trackNumber: 2 },
      { trackNumber: 2, title: 'Song 2' },
    ]);
    expect(
      await summarizeAlbums(
        addPaths(records, (_record, index) => (index < 2 ? 'Tin' : 'Inbox')),
      ),
    ).toEqual(['Tin Orchard / Mara Venn / 3']);
  });
});

describe('spellings', () => {
  it('shows an album in its most frequent spelling', async () => {
    const records = createRecords(
      { artist: 'Grey Kiln' },
      ['salt and wire ', 'Salt And Wire', 'Salt And Wire', 'SALT AND WIRE'].map(
        album => ({ album }),
      ),
    );
    expect(await summarizeAlbums(records)).toEqual([
      'Salt And Wire / Grey Kiln / 4',
    ]);
  });

  it('makes one artist of composed and decomposed accents', async () => {
    const { store } = await createScanHarness(
      createRecords({}, [
        { artist: 'Zoe\u0301 Marl', album: 'Dune' },
        { artist: 'Zo\u00e9 Marl', album: 'Zinc' },
      ]),
    );
    expect(getTableRows(store, 'artists')).toMatchObject([
      { name: 'Zo\u00e9 Marl' },
    ]);
  });

  it('orders albums from A to Z', async () => {
    const titles = [
      'As Tides Turn',
      'The Birches',
      'Dune',
      'Étang',
      '...Fables',
      'Theory Club',
      'Vol. 2',
      'Vol. 10',
      'Zinc',
      '夜道',
    ];
    const { store } = await createScanHarness(
      createRecords(TIN_ORCHARD, titles.map(album => ({ album })).reverse()),
    );
    expect(
      getTableRows(store, 'albums')
        .sort(compareAlphabetically)
        .map(album => album.title),
    ).toEqual(titles);
  });
});

describe('discs', () => {
  it.each([
    ['Winter/CD1', 'Winter/CD2', undefined],
    ['Winter/CD1', 'Winter/CD2', 1],
    ['Winter/Disc 1 - Frost', 'Winter/Disc 2 - Thaw', undefined],
    ['Winter (Disk 1)', 'Winter (Disk 2)', undefined],
  ])(
    'reads directories %s and %s with disc tag %s',
    async (firstDirectory, secondDirectory, discNumber) => {
      const records = createRecords(
        { ...TIN_ORCHARD, discNumber },
        [1, 2, 1, 2].map(trackNumber => ({ trackNumber })),
      );
      expect(
        await scanAlbums(
          addPaths(records, (_record, index) =>
            index < 2 ? secondDirectory : firstDirectory,
          ),
        ),
      ).toMatchObject([
        {
          tracks: [
            { sourceId: '3', position: '1-1' },
            { sourceId: '4', position: '1-2' },
            { sourceId: '1', position: '2-1' },
            { sourceId: '2', position: '2-2' },
          ],
        },
      ]);
    },
  );

  it('reads a disc label in the title, and keeps Deluxe separate', async () => {
    const records = createRecords(
      { artist: 'The Birches', trackNumber: 1 },
      [
        'Long Winter (disc 2: Thaw)',
        'Long Winter (Disc 1)',
        'Long Winter (Deluxe)',
      ].map(album => ({ album })),
    );
    expect(await scanAlbums(records)).toMatchObject([
      { title: 'Long Winter (Deluxe)', tracks: [{ sourceId: '3' }] },
      {
        title: 'Long Winter',
        tracks: [
          { sourceId: '2', position: '1-1' },
          { sourceId: '1', position: '2-1' },
        ],
      },
    ]);
  });
});
