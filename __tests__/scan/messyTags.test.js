import { getAlphabetSections } from '../../src/lib/library/alphabet';
import {
  selectAlbum,
  selectArtist,
} from '../../src/store/library/entitySelectors';
import { selectArtistList } from '../../src/store/library/listSelectors';
import {
  ARTISTS,
  BOX_SET,
  COASTLINE,
  createGapRecords,
  FILED_BY_ARTIST,
  TWO_FORMATS,
  UNTAGGED_DIRECTORIES,
} from './support/messyLibraries';
import {
  createRecords,
  createScanHarness,
  updateRecords,
} from './support/scanHarness';

/** Checks that the order of `records` does not matter. */
async function scanAlbums(records) {
  const albums = (await createScanHarness(records)).describeAlbums();
  expect(
    (await createScanHarness(records.toReversed())).describeAlbums(),
  ).toEqual(albums);
  return albums;
}

const listAlbums = async records =>
  (await scanAlbums(records)).map(
    ({ title, artist, tracks }) =>
      `${title} / ${artist} / ${tracks.map(track => track.position).join(' ')}`,
  );

async function listPlayOrder(ownFields) {
  const albums = await scanAlbums(createRecords(COASTLINE, ownFields));
  expect(albums).toHaveLength(1);
  return albums[0].tracks.map(track => Number(track.sourceId));
}

describe('discs', () => {
  it.each([
    [['A/1-01 a', 'A/1-02 b', 'A/2-01 c', 'A/2-02 d']],
    [['A/101 a', 'A/102 b', 'A/201 c', 'A/202 d']],
    [['A/CD1_01 a', 'A/CD1_02 b', 'A/CD2_01 c', 'A/CD2_02 d']],
    [
      [
        'A/Disc 1 - Dawn/a',
        'A/Disc 1 - Dawn/b',
        'A/Disc 2 Twilight/c',
        'A/Disc 2 Twilight/d',
      ],
    ],
  ])('reads the discs of %j without disc tags', async paths => {
    const records = createRecords(
      COASTLINE,
      paths.map((path, index) => ({
        path: `${path}.mp3`,
        trackNumber: (index % 2) + 1,
      })),
    );
    expect(await listAlbums(records)).toEqual([
      'Coastline / Mara Venn / 1-1 1-2 2-1 2-2',
    ]);
  });

  it('reads no disc from a title that starts with a number', async () => {
    const records = createRecords(COASTLINE, [
      { trackNumber: 2, path: 'A/02-99 Balloons.mp3' },
      { trackNumber: 3, path: 'A/747.mp3' },
    ]);
    expect(await listAlbums(records)).toEqual([
      'Coastline / Mara Venn / 1-2 1-3',
    ]);
  });

  it('makes one album of a box set with a performer for each disc', async () => {
    expect(await listAlbums(BOX_SET)).toEqual([
      'Complete Works / Various Artists / 1-1 1-2 2-1 2-2',
    ]);
    expect(
      await listAlbums(updateRecords(BOX_SET, { discNumber: 1 })),
    ).toHaveLength(2);
  });
});

describe('untagged files', () => {
  it('names an album after each directory', async () => {
    expect(await listAlbums(UNTAGGED_DIRECTORIES)).toEqual(
      ['Demos', 'Field Tapes', 'Rehearsal'].map(
        title => `${title} / Unknown Artist / 1-1 1-2`,
      ),
    );
  });

  it.each([
    ['no tags', {}],
    ['only an artist', { artist: 'Mara Venn' }],
    ['the values of MediaStore', { album: '2019 Coast', artist: '<unknown>' }],
  ])(
    'fills a gap in the album with a file that has %s',
    async (_name, fields) => {
      const albums = await scanAlbums(createGapRecords(fields));
      expect(albums).toMatchObject([
        { title: 'Coastline', artist: 'Mara Venn' },
      ]);
      expect(albums[0].tracks[2]).toMatchObject({
        sourceId: '4',
        position: '1-3',
        artist: 'Mara Venn',
      });
    },
  );

  it.each([
    { path: 'Music/2019 Coast/02 Demo.mp3' },
    { path: 'Music/2019 Coast/Interview.mp3' },
    { artist: 'Oslo Kid' },
  ])('keeps %j out of the album', async fields => {
    expect(await listAlbums(createGapRecords(fields))).toContain(
      'Coastline / Mara Venn / 1-1 1-2 1-4',
    );
  });
});

describe('album artists', () => {
  const createCreditRecords = (credits, sharedFields) =>
    createRecords(
      { album: 'Harbour', ...sharedFields },
      credits.map((artist, index) => ({
        artist,
        albumArtist: artist,
        trackNumber: index + 1,
        path: `Music/Harbour/${index}.mp3`,
      })),
    );

  it('ignores album artists that repeat the track artists of a compilation', async () => {
    expect(
      await listAlbums(createCreditRecords(ARTISTS, { compilation: true })),
    ).toEqual(['Harbour / Various Artists / 1-1 1-2 1-3']);
  });

  it.each([
    [['Mara Venn', 'Mara Venn; Guest 1', 'Mara Venn/Guest 2']],
    [['AC/DC', 'AC/DC', 'AC/DC; Guest 1']],
  ])('credits %j to the first', async credits => {
    expect(await listAlbums(createCreditRecords(credits))).toEqual([
      `Harbour / ${credits[0]} / 1-1 1-2 1-3`,
    ]);
  });

  it('collects a compilation that was filed by artist', async () => {
    expect(await listAlbums(FILED_BY_ARTIST)).toEqual([
      'Now 42 / Various Artists / 1-1 1-2 1-3',
    ]);
  });

  it.each([
    ['years', (_record, index) => ({ year: 1990 + index })],
    ['repeated numbers', { trackNumber: 1 }],
  ])('separates namesakes by their %s', async (_name, changes) => {
    expect(
      await listAlbums(updateRecords(FILED_BY_ARTIST, changes)),
    ).toHaveLength(3);
  });

  it.each([
    ['Download', 9],
    ['/storage/emulated/0/Download', 2],
    ['Telegram/Audio', 9],
  ])(
    'separates two artists in %s, with tracks 1 and %d',
    async (directory, trackNumber) => {
      const records = createRecords({ album: 'Greatest Hits' }, [
        {
          artist: 'Abbey Band',
          trackNumber: 1,
          year: 1981,
          path: `${directory}/a.mp3`,
        },
        {
          artist: 'Queenie',
          trackNumber,
          year: 1975,
          path: `${directory}/b.mp3`,
        },
      ]);
      expect(await listAlbums(records)).toEqual([
        'Greatest Hits / Abbey Band / 1-1',
        `Greatest Hits / Queenie / 1-${trackNumber}`,
      ]);
    },
  );
});

describe('formats', () => {
  it.each([{}, { trackNumber: undefined }])(
    'labels the MP3 and FLAC copies in one directory, with %j',
    async changes => {
      const { store, getAlbum } = await createScanHarness(
        updateRecords(TWO_FORMATS, changes),
      );
      expect(
        ['1', '3'].map(sourceId =>
          selectAlbum(store.getState(), getAlbum(sourceId).id),
        ),
      ).toMatchObject([
        { format: 'MP3', trackIds: { length: 2 } },
        { format: 'FLAC', trackIds: { length: 2 } },
      ]);
    },
  );

  it('keeps an album of mixed formats whole and unlabelled', async () => {
    const { getAlbum } = await createScanHarness([
      TWO_FORMATS[0],
      TWO_FORMATS[3],
    ]);
    expect(getAlbum('1')).toMatchObject({ format: null, trackIds: [0, 1] });
  });
});

describe('order', () => {
  it.each([
    ['one disc', [{}, { trackNumber: 1 }, { trackNumber: 2 }]],
    ['two discs', [{}, { trackNumber: 1001 }, { trackNumber: 2001 }]],
    [
      'its tagged disc',
      [
        { trackNumber: 2000, discNumber: 2 },
        { trackNumber: 1001 },
        { trackNumber: 2001 },
      ],
    ],
  ])('puts a track without a number last on %s', async (_name, ownFields) => {
    expect(await listPlayOrder(ownFields)).toEqual([2, 3, 1]);
  });

  it('puts track number 2000 first on disc 2', async () => {
    expect(
      await listPlayOrder(
        [1001, 1009, 2000, 2001, 2009].map(trackNumber => ({
          trackNumber,
          path: 'A/song.mp3',
        })),
      ),
    ).toEqual([1, 2, 3, 4, 5]);
  });

  it('puts a file that is numbered 00 first', async () => {
    expect(
      await listPlayOrder([
        { path: 'A/01 Oak.mp3' },
        { path: 'A/00 Prelude.mp3' },
      ]),
    ).toEqual([2, 1]);
  });

  it('keeps tracks 1 to 1,200 in order', async () => {
    const numbers = Array.from({ length: 1200 }, (_, index) => index + 1);
    expect(
      await listPlayOrder(
        numbers.map(trackNumber => ({
          trackNumber,
          path: `A/${trackNumber}.mp3`,
        })),
      ),
    ).toEqual(numbers);
  });

  it('sorts Cyrillic by its alphabet, and indexes each script', async () => {
    const names = ['Abbey', 'Ωμέγα', 'Ирис', 'Йод', 'Кино', '夜道'];
    const { store } = await createScanHarness(
      createRecords(
        {},
        names.toReversed().map(artist => ({ artist, album: artist })),
      ),
    );
    const artists = selectArtistList(store.getState(), 'alphabetical');
    expect(
      artists.map(({ id }) => selectArtist(store.getState(), id).name),
    ).toEqual(names);
    expect(getAlphabetSections(artists)).toEqual([
      { label: 'A', itemIndex: 0 },
      { label: 'Ω', itemIndex: 1 },
      { label: 'И', itemIndex: 2 },
      { label: '夜', itemIndex: 5 },
    ]);
  });
});
