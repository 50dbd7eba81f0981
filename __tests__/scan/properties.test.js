import fc from 'fast-check';
import { hasTracks } from '../../src/lib/library/albumStatus';
import { resolveAlbum } from '../../src/lib/library/overrides';
import { MAX_NAME_LENGTH } from '../../src/lib/limits';
import { getTableRows } from '../support/library';
import { copyStorageFiles } from '../support/storage';
import { createScanHarness, updateRecords } from './support/scanHarness';

const RECORD_COUNT = 12;
const INDEXES = Array.from({ length: RECORD_COUNT }, (_value, index) => index);

const assertProperty = (...propertyArguments) =>
  fc.assert(fc.asyncProperty(...propertyArguments), {
    seed: 1,
    numRuns: 100,
  });

const createArrayArbitrary = arbitrary =>
  fc.array(arbitrary, { minLength: RECORD_COUNT, maxLength: RECORD_COUNT });
const permutationArbitrary = fc.shuffledSubarray(INDEXES, {
  minLength: RECORD_COUNT,
});

const assignSourceIds = (records, sourceIds = INDEXES) =>
  updateRecords(records, (_record, index) => ({
    sourceId: String(sourceIds[index]),
  }));

// Few distinct values, so that titles, numbers and durations collide.
const inconsistentRecordsArbitrary = createArrayArbitrary(
  fc.record({
    title: fc.constantFrom('Oak', 'oak', 'Yew', 'Intro', 'Track 01', undefined),
    artist: fc.constantFrom(
      'Zoé',
      'ZOE',
      'Zoé ft. Dune',
      'Zoé & Dune',
      'Dune',
      'Kiln',
      undefined,
    ),
    albumArtist: fc.constantFrom(undefined, undefined, undefined, 'Zoé', 'VA'),
    album: fc.constantFrom(
      'Zinc',
      'zinc ',
      'Zinc (Disc 2)',
      'Brine',
      undefined,
    ),
    trackNumber: fc.constantFrom(1, 2, '3/9', 'B1', 2001, undefined),
    year: fc.constantFrom(1994, 2008, undefined),
    duration: fc.constantFrom(200, 201.5, 300, undefined),
    compilation: fc.boolean(),
    path: fc.constantFrom(
      'A/1.mp3',
      'A/1.flac',
      'A/x.mp3',
      'A/CD2/2.mp3',
      'B/1.mp3',
      undefined,
    ),
    artworkUri: fc.constantFrom('front', 'back', undefined),
  }),
).map(records => assignSourceIds(records));

const inconsistentScansArbitrary = fc.array(inconsistentRecordsArbitrary, {
  minLength: 1,
  maxLength: 4,
});

it('gives the same library for any record order', () =>
  assertProperty(
    inconsistentScansArbitrary,
    permutationArbitrary,
    async ([finalRecords, ...earlierScans], permutation) => {
      const harness = await createScanHarness([]);
      for (const records of earlierScans) {
        await harness.scanRecords(records);
      }
      // Scores that identify each stored row in the result.
      await harness.writeRows(({ updateRow }) => {
        harness
          .getTracks()
          .forEach(({ id }) => updateRow('tracks', id, { rating: id }));
        getTableRows(harness.store, 'albums').forEach(({ id }) =>
          updateRow('albums', id, { manualScore: id }),
        );
      });

      async function describeResult(order) {
        const { describeAlbums } = await createScanHarness(
          order.map(index => finalRecords[index]),
          copyStorageFiles(harness.services),
        );
        return describeAlbums();
      }
      expect(await describeResult(permutation)).toEqual(
        await describeResult(INDEXES),
      );
    },
  ));

it('writes nothing in a repeated scan, and no row when only the order differs', () =>
  assertProperty(inconsistentScansArbitrary, async scans => {
    const { services, scanRecords, getTables } = await createScanHarness([]);
    const setSpy = jest.spyOn(services.replicaStorages[0], 'set');
    for (const records of scans) {
      await scanRecords(records);
      const tables = getTables();
      setSpy.mockClear();
      await scanRecords(updateRecords(records, {}));
      expect(setSpy).not.toHaveBeenCalled();
      await scanRecords(records.toReversed());
      expect(getTables()).toEqual(tables);
      expect(getTables()).toBe(tables);
    }
  }));

it('lists every record once and keeps every album reachable', () =>
  assertProperty(inconsistentScansArbitrary, async scans => {
    const { store, scanRecords, getTables, getTracks, describeAlbums } =
      await createScanHarness([]);
    let expectedTrackCount = RECORD_COUNT;
    for (const records of scans) {
      const { missingCount, returnedCount } = await scanRecords(records);
      expectedTrackCount += missingCount - returnedCount;
      const listedTracks = describeAlbums().flatMap(album => album.tracks);
      expect(getTracks()).toHaveLength(expectedTrackCount);
      expect(listedTracks).toHaveLength(expectedTrackCount);
      expect(listedTracks.filter(track => !track.missing)).toHaveLength(
        RECORD_COUNT,
      );
      expect(
        getTableRows(store, 'albums').filter(
          ({ id }) => !hasTracks(resolveAlbum(getTables(), id)),
        ),
      ).toEqual([]);
    }
  }));

// Songs that share titles and durations, and differ in artist, album or number.
const songsArbitrary = fc.uniqueArray(
  fc.record({
    artist: fc.constantFrom('Zoé', 'Zoé ft. Dune', 'Kiln'),
    album: fc.constantFrom('Zinc', 'Zinc (Disc 2)', 'Brine'),
    trackNumber: fc.integer({ min: 1, max: 4 }),
    title: fc.constantFrom('Oak', 'Yew', 'Intro', 'Track 01'),
    duration: fc.constantFrom(200, 201, 300),
    year: fc.constantFrom(1994, 2008, undefined),
    compilation: fc.boolean(),
  }),
  {
    minLength: RECORD_COUNT,
    maxLength: RECORD_COUNT,
    selector: ({ artist, album, trackNumber }) =>
      `${artist}/${album}/${trackNumber}`,
  },
);

const deviceStateArbitrary = fc.record({
  sourceIds: permutationArbitrary,
  presentIndexes: fc.shuffledSubarray(INDEXES),
  volume: fc.constantFrom('Phone', 'Card'),
  isRestored: fc.boolean(),
});

const getPath = ({ artist, album, trackNumber }, volume) =>
  `${volume}/${artist} - ${album}/Track ${trackNumber}.mp3`;

it.each([
  [
    'tagged files',
    (song, volume) => ({ ...song, path: getPath(song, volume) }),
  ],
  ['tagged files without paths', song => song],
  [
    'untagged files',
    (song, volume) => ({
      duration: song.duration,
      path: getPath(song, volume),
    }),
  ],
])(
  'keeps each rating on its song through drops, returns and new ids of %s',
  (_caseName, createRecord) =>
    assertProperty(
      songsArbitrary,
      fc.array(deviceStateArbitrary, { maxLength: 6 }),
      async (songs, deviceStates) => {
        const createDeviceRecords = (volume, sourceIds) =>
          assignSourceIds(
            songs.map(song => createRecord(song, volume)),
            sourceIds,
          );
        const {
          rateAllTracks,
          restoreTables,
          scanRecords,
          getRatings,
          getTracks,
        } = await createScanHarness(createDeviceRecords('Phone'));
        await rateAllTracks(0.5);

        for (const { sourceIds, presentIndexes, volume, isRestored } of [
          ...deviceStates,
          { presentIndexes: INDEXES, volume: 'Phone' },
        ]) {
          const allRecords = createDeviceRecords(volume, sourceIds);
          const records = presentIndexes.map(index => allRecords[index]);
          if (isRestored) {
            await restoreTables();
          }
          await scanRecords(records);
          expect(getRatings(records)).toEqual(
            presentIndexes.map(index => (index + 1) / 2),
          );
          expect(getTracks()).toHaveLength(RECORD_COUNT);
        }
      },
    ),
);

it('stores valid rows for values of any type', () => {
  const fields =
    'sourceId title artist album albumArtist discNumber trackNumber year duration compilation path artworkUri'.split(
      ' ',
    );
  const valueArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.integer(),
    fc.anything({ maxDepth: 1 }),
  );
  const recordArbitrary = fc.record(
    Object.fromEntries(fields.map(field => [field, valueArbitrary])),
  );
  const namePattern = new RegExp(`^\\S.{0,${MAX_NAME_LENGTH - 1}}$`);

  return assertProperty(fc.array(recordArbitrary), async records => {
    const { getTables, getTracks, describeAlbums } =
      await createScanHarness(records);
    expect(JSON.parse(JSON.stringify(getTables()))).toStrictEqual(getTables());
    expect(
      getTracks()
        .flatMap(track => [track.disc, track.number, track.durationSec])
        .every(Number.isSafeInteger),
    ).toBe(true);
    describeAlbums()
      .flatMap(album => [album, ...album.tracks])
      .forEach(({ title, artist }) => {
        expect(title).toMatch(namePattern);
        expect(artist).toMatch(namePattern);
      });
  });
});
