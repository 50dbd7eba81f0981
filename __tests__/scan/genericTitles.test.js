import {
  FIRST,
  getRatingsAfterScan,
  OTHER_SONG,
  RECORDS,
  TIN_ORCHARD,
} from './support/matching';
import {
  createRecords,
  shiftSourceIds,
  updateRecords,
} from './support/scanHarness';

describe('generic titles', () => {
  const createRip = (directory, durations) =>
    createRecords(
      { title: undefined },
      durations.map((duration, index) => ({
        duration,
        path: `${directory}/Track 0${index + 1}.wav`,
      })),
    );
  const rip = createRip('Rip A', [200, 250, 300]);

  it('follows an untagged rip into a renamed directory', async () => {
    expect(
      await getRatingsAfterScan(
        rip,
        shiftSourceIds(createRip('Tin Orchard', [200, 250, 300])),
      ),
    ).toEqual([1, 2, 3]);
  });

  it.each([0, 10])(
    'does not match another rip with one equal duration and ids shifted by %d',
    async offset => {
      expect(
        await getRatingsAfterScan(
          rip,
          shiftSourceIds(createRip('Rip B', [200, 111, 444]), offset),
        ),
      ).toEqual([null, null, null]);
    },
  );

  it('does not match another rip written over the same files', async () => {
    expect(
      await getRatingsAfterScan(rip, createRip('Rip A', [120, 130, 140])),
    ).toEqual([null, null, null]);
  });

  it('keeps ratings when an untagged rip is tagged', async () => {
    const nextRecords = updateRecords(rip, (_record, index) => ({
      ...TIN_ORCHARD,
      title: RECORDS[index].title,
    }));
    expect(await getRatingsAfterScan(rip, nextRecords)).toEqual([1, 2, 3]);
  });

  it('does not match the "Intro" of another album under a restored id', async () => {
    const record = { ...FIRST, title: 'Intro' };
    expect(
      await getRatingsAfterScan(
        [record],
        [{ ...record, ...OTHER_SONG, title: 'Intro' }],
        { isRestored: true },
      ),
    ).toEqual([null]);
  });

  it('does not match the "Intro" of another self-titled album', async () => {
    const createEdition = (year, durations) =>
      createRecords(
        { ...TIN_ORCHARD, year },
        durations.map((duration, index) => ({
          duration,
          trackNumber: index + 1,
          title: index ? `Song ${duration}` : 'Intro',
        })),
      );
    expect(
      await getRatingsAfterScan(
        createEdition(1994, [60, 200, 300]),
        shiftSourceIds(createEdition(2008, [61, 250, 350]), 10),
      ),
    ).toEqual([null, null, null]);
  });

  it('matches none of several identical untagged files without paths', async () => {
    const records = createRecords(
      { title: 'Track 01' },
      [200, 200, 300].map(duration => ({ duration })),
    );
    expect(
      await getRatingsAfterScan(records, shiftSourceIds(records, 10)),
    ).toEqual([null, null, 3]);
  });
});
