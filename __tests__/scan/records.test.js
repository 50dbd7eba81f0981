import { MAX_NAME_LENGTH } from '../../src/lib/limits';
import {
  createRecords,
  createScanHarness,
  NO_CHANGES,
} from './support/scanHarness';

const TIN_ORCHARD = { artist: 'Mara Venn', album: 'Tin Orchard' };

async function scanTracks(ownFields) {
  const albums = (
    await createScanHarness(createRecords(TIN_ORCHARD, ownFields))
  ).describeAlbums();
  expect(albums).toHaveLength(1);
  return albums[0].tracks;
}

describe('track order', () => {
  it.each([
    [[2001, 1010, 1002], { 1002: '1-2', 1010: '1-10', 2001: '2-1' }],
    [
      ['10/12', '3/12', '1/12'],
      { '1/12': '1-1', '3/12': '1-3', '10/12': '1-10' },
    ],
    [['B1', 'A2', 'A1', 'B2'], { A1: '1-1', A2: '1-2', B1: '2-1', B2: '2-2' }],
    [
      ['c-1', 'b', 'a10', 'a9'],
      { a9: '1-9', a10: '1-10', b: '2-1', 'c-1': '3-1' },
    ],
    [
      ['2-01', '1.10', '03 of 12'],
      { '03 of 12': '1-3', '1.10': '1-10', '2-01': '2-1' },
    ],
  ])('orders track numbers %j', async (trackNumbers, expectedPositions) => {
    const tracks = await scanTracks(
      trackNumbers.map(trackNumber => ({
        trackNumber,
        title: String(trackNumber),
      })),
    );
    expect(tracks.map(({ title, position }) => [title, position])).toEqual(
      Object.entries(expectedPositions),
    );
  });

  it.each([
    [['10 Ash', '2 Yew', '1 Oak']],
    [['10.Ash.mp3', '02_Yew.mp3', '01-Oak.mp3']],
    [
      [
        'Mara Venn - 10 - Ash.ogg',
        'Mara Venn - 02 - Yew.ogg',
        'Mara Venn - 01 - Oak.ogg',
      ],
    ],
    [['2-01 Ash.m4a', '1-02 Yew.m4a', '1-01 Oak.m4a']],
    [['B1 Ash.flac', 'A2 Yew.flac', 'A1 Oak.flac']],
  ])('orders unnumbered files %j by name', async fileNames => {
    const tracks = await scanTracks(
      ['Ash', 'Yew', 'Oak'].map((title, index) => ({
        title,
        path: `Tin/${fileNames[index]}`,
      })),
    );
    expect(tracks.map(track => track.title)).toEqual(['Oak', 'Yew', 'Ash']);
  });

  it('puts tracks without a disc on disc 1', async () => {
    const tracks = await scanTracks([
      { trackNumber: 3, discNumber: 0 },
      { trackNumber: 2, discNumber: '1/1' },
      { trackNumber: 1 },
    ]);
    expect(tracks.map(track => track.position)).toEqual(['1-1', '1-2', '1-3']);
  });
});

describe('absent tags', () => {
  it.each(['<unknown>', '', ' \u0000', null, undefined, NaN, {}])(
    'replaces %p',
    async value => {
      const { describeAlbums } = await createScanHarness([
        {
          sourceId: '1',
          title: value,
          artist: value,
          album: value,
          albumArtist: value,
          path: 'Inbox/Mr. Field 2.0.mp3',
        },
      ]);
      expect(describeAlbums()).toMatchObject([
        {
          title: 'Inbox',
          artist: 'Unknown Artist',
          tracks: [
            {
              title: 'Mr. Field 2.0',
              artist: 'Unknown Artist',
              missing: false,
            },
          ],
        },
      ]);
    },
  );

  it.each([
    ['0', ''],
    ['Download', '/Download'],
  ])(
    'does not use directory name "%s" as an album title',
    async (album, subdirectory) => {
      const { describeAlbums } = await createScanHarness([
        {
          sourceId: '1',
          album,
          path: `/storage/emulated/0${subdirectory}/a.mp3`,
        },
      ]);
      expect(describeAlbums()).toMatchObject([{ title: 'Unknown Album' }]);
    },
  );

  it('imports a record that has only an id', async () => {
    const { getTracks } = await createScanHarness([{ sourceId: 7 }]);
    expect(getTracks()).toMatchObject([
      {
        sourceId: '7',
        title: 'Untitled',
        disc: 1,
        number: 0,
        durationSec: 0,
        path: null,
      },
    ]);
  });
});

describe('malformed records', () => {
  it.each([NaN, Infinity, -5, 'long', null, {}, 1e300])(
    'stores 0 for the numeric value %p',
    async value => {
      const { getTracks } = await createScanHarness([
        {
          sourceId: '1',
          duration: value,
          trackNumber: value,
          discNumber: value,
        },
      ]);
      expect(getTracks()).toMatchObject([
        { durationSec: 0, number: 0, disc: 1 },
      ]);
    },
  );

  it('skips records without an id of their own, in every scan', async () => {
    const records = [
      null,
      {},
      { sourceId: '' },
      { sourceId: 1, title: 'Yew' },
      { sourceId: '1', title: 'Oak' },
    ];
    const { getTracks, scanRecords } = await createScanHarness(records);
    expect(await scanRecords(records)).toEqual({
      ...NO_CHANGES,
      skippedCount: 4,
    });
    expect(await scanRecords(records.toReversed())).toEqual({
      ...NO_CHANGES,
      skippedCount: 4,
    });
    expect(getTracks()).toMatchObject([{ title: 'Oak' }]);
  });

  it('truncates long names between characters', async () => {
    const name = `x${'🎵'.repeat(MAX_NAME_LENGTH)}`;
    const expectedName = name.slice(0, MAX_NAME_LENGTH - 1);
    const { describeAlbums } = await createScanHarness([
      { sourceId: '1', title: name, artist: name, album: name },
    ]);
    expect(describeAlbums()).toMatchObject([
      {
        title: expectedName,
        artist: expectedName,
        tracks: [{ title: expectedName }],
      },
    ]);
  });

  it.each(['__proto__', 'constructor', '$&', 1979])(
    'treats %p as text',
    async value => {
      const record = {
        sourceId: value,
        title: value,
        artist: value,
        album: value,
      };
      const name = String(value);
      const { describeAlbums, rateAllTracks, scanRecords } =
        await createScanHarness([{ ...record, sourceId: '1' }]);
      await rateAllTracks();
      await scanRecords([record]);
      expect(describeAlbums()).toMatchObject([
        {
          title: name,
          artist: name,
          tracks: [{ sourceId: name, title: name, rating: 1 }],
        },
      ]);
    },
  );
});
