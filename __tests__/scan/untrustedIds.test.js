import {
  FIRST,
  getRatingsAfterScan,
  OTHER_SONG,
  RECORDS,
  SECOND,
  THIRD,
} from './support/matching';
import {
  createRecords,
  createScanHarness,
  NO_CHANGES,
  shiftSourceIds,
} from './support/scanHarness';

describe('untrusted ids', () => {
  const otherSongWithSameId = { ...THIRD, ...OTHER_SONG };

  it('finds a restored song under its new id', async () => {
    expect(
      await getRatingsAfterScan(
        [THIRD],
        [otherSongWithSameId, { ...THIRD, sourceId: '12' }],
        { isRestored: true },
      ),
    ).toEqual([null, 1]);
  });

  it('needs title and duration after a restore', async () => {
    const nextRecords = [{ ...FIRST, album: 'Zinc' }, otherSongWithSameId];
    expect(
      await getRatingsAfterScan(RECORDS, nextRecords, { isRestored: true }),
    ).toEqual([1, null]);
  });

  it('needs title and duration once an id is seen on another song', async () => {
    expect(
      await getRatingsAfterScan(RECORDS, [
        { ...FIRST, sourceId: SECOND.sourceId },
        otherSongWithSameId,
      ]),
    ).toEqual([1, null]);
  });

  it('needs title and duration when another library reuses the ids', async () => {
    const nextRecords = shiftSourceIds(
      createRecords(
        { album: 'Brine' },
        [400, 500, THIRD.duration].map(duration => ({ duration })),
      ),
      38,
    );
    expect(await getRatingsAfterScan(RECORDS, nextRecords)).toEqual([
      null,
      null,
      null,
    ]);
  });

  it('needs title and duration for a missing track', async () => {
    const { scanRecords } = await createScanHarness([THIRD]);
    await scanRecords([]);
    expect(await scanRecords([otherSongWithSameId])).toEqual({
      ...NO_CHANGES,
      addedCount: 1,
    });
  });

  it('matches restored rows that have only the required backup fields', async () => {
    const { writeRows, restoreTables, scanRecords, describeAlbums } =
      await createScanHarness([]);
    await writeRows(({ insertRow }) => {
      const artistId = insertRow('artists', { name: 'Various Artists' }).id;
      const albumId = insertRow('albums', {
        sourceId: 'a1',
        artistId,
        title: 'Harbour Nights (Disc 1)',
      }).id;
      [1, 2].forEach(number =>
        insertRow('tracks', {
          sourceId: String(3 - number),
          albumId,
          number,
          title: `Song ${number}`,
          durationSec: 200,
          rating: number,
        }),
      );
    });
    await restoreTables();
    await scanRecords(
      createRecords(
        { album: 'Harbour Nights', duration: 201 },
        ['Dune', 'Zinc'].map(artist => ({
          artist,
          path: `Harbour/${artist}.mp3`,
        })),
      ),
    );
    expect(describeAlbums()).toMatchObject([
      {
        tracks: [
          { artist: 'Dune', rating: 1 },
          { artist: 'Zinc', rating: 2 },
        ],
      },
    ]);
  });
});
