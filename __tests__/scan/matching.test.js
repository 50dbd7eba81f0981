import { saveNote } from '../../src/store/notes/thunks';
import {
  FIRST,
  getRatingsAfterScan,
  OTHER_SONG,
  RECORDS,
  SECOND,
  THIRD,
  TIN_ORCHARD,
} from './support/matching';
import {
  createRecords,
  createScanHarness,
  NO_CHANGES,
  shiftSourceIds,
  updateRecords,
} from './support/scanHarness';

const removePaths = records => updateRecords(records, { path: undefined });

describe('the same song', () => {
  it('keeps its row and all that refers to it under a new id', async () => {
    const {
      store,
      rateAllTracks,
      writeRows,
      getTrack,
      getTracks,
      getTables,
      scanRecords,
    } = await createScanHarness(RECORDS);
    const trackId = getTrack('41').id;
    await rateAllTracks();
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

  it('keeps its rating under a new id and path when one duration is unknown', async () => {
    const record = {
      ...FIRST,
      sourceId: '9',
      path: 'a.flac',
      duration: undefined,
    };
    expect(await getRatingsAfterScan([FIRST], [record])).toEqual([1]);
    expect(await getRatingsAfterScan([record], [FIRST])).toEqual([1]);
  });

  it('keeps one row for a file that was scanned while it was being copied', async () => {
    const { scanRecords } = await createScanHarness([
      { ...FIRST, duration: 31 },
    ]);
    expect(await scanRecords([FIRST])).toEqual(NO_CHANGES);
  });

  it('is missing, then playable, over scans of 3, 0 and 3 records', async () => {
    const { rateAllTracks, scanRecords, getTracks, getTables } =
      await createScanHarness(RECORDS);
    await rateAllTracks();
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
      const { rateAllTracks, scanRecords, getTrack } =
        await createScanHarness(RECORDS);
      const retaggedRecords = updateRecords([FIRST, SECOND], {
        album: 'Zinc',
        artist: 'Dune',
      });
      await rateAllTracks();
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

  it('distinguishes duplicates without paths by id', async () => {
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
    [{ artist: THIRD.artist, title: 'Glass Road' }, 3],
    [{ album: THIRD.album, title: 'Glass Road' }, 3],
    [{ artist: THIRD.artist, album: THIRD.album, path: THIRD.path }, null],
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
