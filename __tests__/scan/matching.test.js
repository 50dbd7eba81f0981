import { saveNote } from '../../src/store/notes/thunks';
import {
  createRecords,
  createScanHarness,
  NO_CHANGES,
  shiftSourceIds,
  updateRecords,
} from './support/scanHarness';

const TIN_ORCHARD = { artist: 'Mara Venn', album: 'Tin Orchard' };
const RECORDS = createRecords(
  TIN_ORCHARD,
  ['First Frost', 'Hallway', 'Glas Road'].map((title, index) => ({
    sourceId: String(39 + index),
    title,
    trackNumber: index + 1,
    path: `Music/Tin/${title}.mp3`,
  })),
);
const [FIRST, SECOND, THIRD] = RECORDS;
const OTHER_SONG = {
  artist: 'Grey Kiln',
  album: 'Brine',
  title: 'Pylons',
  path: 'Music/Brine/Pylons.mp3',
};

const removePaths = records => updateRecords(records, { path: undefined });

/** Rates `records` 1, 2, 3…, scans `nextRecords` and returns their ratings. */
async function getRatingsAfterScan(
  records,
  nextRecords,
  { isRestored = false } = {},
) {
  const { rateAll, restoreTables, scanRecords, getRatings } =
    await createScanHarness(records);
  await rateAll();
  if (isRestored) {
    await restoreTables();
  }
  await scanRecords(nextRecords);
  return getRatings(nextRecords);
}

describe('the same song', () => {
  it('keeps its row and all that refers to it under a new id', async () => {
    const {
      store,
      rateAll,
      writeRows,
      getTrack,
      getTracks,
      getTables,
      scanRecords,
    } = await createScanHarness(RECORDS);
    const trackId = getTrack('41').id;
    await rateAll();
    await store.dispatch(saveNote({ trackId, body: 'The bridge.' }));
    await writeRows(({ insertRow, updateRow }) => {
      insertRow('playEvents', { trackId });
      insertRow('playlistItems', {
        trackId,
        playlistId: insertRow('playlists', { name: 'Night' }).id,
      });
      updateRow('tracks', trackId, {
        playCount: 1,
        kind: 'hidden',
        excluded: true,
        overrideTitle: 'Road',
        overrideNumber: 9,
      });
    });
    const track = getTrack('41');
    const tables = getTables();

    expect(
      await scanRecords([FIRST, SECOND, { ...THIRD, sourceId: '907' }]),
    ).toEqual(NO_CHANGES);
    expect(getTracks()).toHaveLength(3);
    expect(getTrack('907')).toEqual({ ...track, sourceId: '907' });
    expect({ ...getTables(), tracks: null }).toEqual({
      ...tables,
      tracks: null,
    });
  });

  it.each([
    ['distinct songs', RECORDS],
    ['equal durations', updateRecords(RECORDS, { duration: 200 })],
    ['no durations', updateRecords(RECORDS, { duration: undefined })],
    [
      'neighbours that share a title',
      removePaths(updateRecords(RECORDS, { title: 'Yew', duration: 200 })),
    ],
  ])('keeps ratings when ids shift, with %s', async (_caseName, records) => {
    expect(await getRatingsAfterScan(records, shiftSourceIds(records))).toEqual(
      [1, 2, 3],
    );
  });

  it.each([
    [2, 1],
    [3, null],
  ])(
    'treats a duration %d s longer as rating %p',
    async (differenceSec, expectedRating) => {
      const record = {
        ...FIRST,
        sourceId: '9',
        path: 'a.flac',
        duration: FIRST.duration + differenceSec,
      };
      expect(await getRatingsAfterScan([FIRST], [record])).toEqual([
        expectedRating,
      ]);
    },
  );

  it('is missing, then playable, over scans of 3, 0 and 3 records', async () => {
    const { rateAll, scanRecords, getTracks, getTables } =
      await createScanHarness(RECORDS);
    await rateAll();
    const tables = getTables();

    expect(await scanRecords([])).toEqual({ ...NO_CHANGES, missingCount: 3 });
    expect(getTracks()).toMatchObject(
      [1, 2, 3].map(rating => ({ rating, missing: true })),
    );
    expect(await scanRecords(RECORDS)).toEqual({
      ...NO_CHANGES,
      returnedCount: 3,
    });
    expect(getTables()).toEqual(tables);
  });

  it.each([
    ['old', {}],
    ['new', { album: 'Zinc', artist: 'Dune' }],
  ])(
    'returns with its %s tags after its album was re-tagged',
    async (_caseName, tags) => {
      const { rateAll, scanRecords, getTrack } =
        await createScanHarness(RECORDS);
      const retaggedRecords = updateRecords([FIRST, SECOND], {
        album: 'Zinc',
        artist: 'Dune',
      });
      await rateAll();
      await scanRecords(retaggedRecords);
      await scanRecords([
        ...retaggedRecords,
        { ...THIRD, ...tags, sourceId: '907', path: 'Card/3.mp3' },
      ]);
      expect(getTrack('907').rating).toBe(3);
    },
  );
});

describe('duplicates', () => {
  const records = createRecords(
    { ...TIN_ORCHARD, title: 'Yew', trackNumber: 1, duration: 200 },
    [{ path: 'Tin/Yew.mp3' }, { path: 'Tin/Yew.flac' }],
  );
  const swappedRecords = updateRecords(records, (_record, index) => ({
    sourceId: String(2 - index),
  }));

  it.each([
    ['swapped ids', swappedRecords, [1, 2]],
    [
      'swapped ids and new paths',
      updateRecords(swappedRecords, ({ path }) => ({
        path: path.replace('Tin/', 'Card/01 '),
      })),
      [1, 2],
    ],
    ['one file deleted', swappedRecords.slice(1), [2]],
  ])(
    'keeps the ratings of an MP3 and a FLAC after %s',
    async (_caseName, nextRecords, expectedRatings) => {
      expect(await getRatingsAfterScan(records, nextRecords)).toEqual(
        expectedRatings,
      );
    },
  );

  it('tells duplicates without paths apart by id', async () => {
    const nextRecords = updateRecords(removePaths(records), {
      title: 'YEW',
    }).reverse();
    expect(
      await getRatingsAfterScan(removePaths(records), nextRecords),
    ).toEqual([2, 1]);
  });

  it('follows hundreds of files named "Track 01" to a new volume', async () => {
    const createRips = volume =>
      createRecords(
        { title: undefined, duration: 200 },
        Array.from({ length: 300 }, (_value, index) => ({
          path: `${volume}/Rip ${index}/Track 01.wav`,
        })),
      );
    const { getTracks, scanRecords } = await createScanHarness(
      createRips('Phone'),
    );
    const expectedPaths = getTracks().map(track =>
      track.path.replace('Phone', 'Card'),
    );
    expect(await scanRecords(shiftSourceIds(createRips('Card')))).toEqual(
      NO_CHANGES,
    );
    expect(getTracks().map(track => track.path)).toEqual(expectedPaths);
  });
});

describe('re-tagged files', () => {
  it.each([
    ['title', { title: 'Glass Road' }],
    [
      'title, path and id',
      {
        title: 'Glass Road',
        path: 'Music/Tin/Glass Road.mp3',
        sourceId: '907',
      },
    ],
    ['tags and path', OTHER_SONG],
    ['tags and id', { ...OTHER_SONG, path: THIRD.path, sourceId: '907' }],
    ['duration', { duration: 500 }],
  ])('keeps a rating through a new %s', async (_caseName, changes) => {
    expect(
      await getRatingsAfterScan(RECORDS, [
        FIRST,
        SECOND,
        { ...THIRD, ...changes },
      ]),
    ).toEqual([1, 2, 3]);
  });

  it.each([
    [{ artist: THIRD.artist }, 3],
    [{ album: THIRD.album }, 3],
    [{ path: THIRD.path }, 3],
    [{}, null],
  ])(
    'gives a file with the same id, a duration 1 s longer and %j the rating %p',
    async (unchangedFields, expectedRating) => {
      const record = {
        ...THIRD,
        ...OTHER_SONG,
        ...unchangedFields,
        duration: THIRD.duration + 1,
      };
      expect(
        await getRatingsAfterScan(RECORDS, [FIRST, SECOND, record]),
      ).toEqual([1, 2, expectedRating]);
    },
  );

  it('does not swap the ratings of similarly long songs on a reordered remaster', async () => {
    const records = updateRecords(RECORDS, (_record, index) => ({
      duration: [200, 201, 260][index],
    }));
    const remasteredRecords = updateRecords(
      [records[1], records[0], records[2]],
      ({ title }, index) => ({
        sourceId: String(index),
        title: `${title} (Remastered)`,
        trackNumber: index + 1,
        path: `Music/Remaster/${title}.flac`,
      }),
    );
    expect(await getRatingsAfterScan(records, remasteredRecords)).toEqual([
      null,
      null,
      3,
    ]);
  });

  it('does not match a file that shares only its id and path', async () => {
    expect(
      await getRatingsAfterScan(
        [FIRST],
        [{ ...FIRST, title: 'Pylons', duration: 500 }],
      ),
    ).toEqual([null]);
  });

  it.each([{ album: undefined }, { trackNumber: undefined }])(
    'corrects no title with %p',
    async changes => {
      const record = { ...FIRST, ...changes, path: 'Inbox/01 Oak.mp3' };
      expect(
        await getRatingsAfterScan(
          [record],
          [
            {
              ...record,
              sourceId: '9',
              title: 'Yew',
              path: 'Inbox/01 Yew.mp3',
            },
          ],
        ),
      ).toEqual([null]);
    },
  );

  it('ignores one equal duration on another album of the same name', async () => {
    const nextRecords = createRecords(
      TIN_ORCHARD,
      [FIRST.duration, 400, 500].map((duration, index) => ({
        duration,
        trackNumber: index + 1,
      })),
    );
    expect(await getRatingsAfterScan(RECORDS, nextRecords)).toEqual([
      null,
      null,
      null,
    ]);
  });
});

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

  it('needs title and duration when another library takes over the ids', async () => {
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

  it('does not guess between identical untagged files without paths', async () => {
    const records = createRecords(
      { title: 'Track 01' },
      [200, 200, 300].map(duration => ({ duration })),
    );
    expect(
      await getRatingsAfterScan(records, shiftSourceIds(records, 10)),
    ).toEqual([null, null, 3]);
  });
});
