import fc from 'fast-check';
import {
  computeAlbumPlays,
  MAX_ALBUM_PLAY_GAP_MS,
} from '../../src/lib/history/albumPlays';
import { createKeyIndex } from '../../src/lib/history/createKeyIndex';
import { insertLoggedPlay } from '../../src/lib/library/plays';
import { confirmRating } from '../../src/lib/library/ratings';
import { getRows, PAGE_SIZE } from '../../src/lib/tables/table';
import { selectLastAlbumPlayRanks } from '../../src/store/history/rankSelectors';
import {
  selectAlbumPlays,
  selectLastAlbumPlayChanges,
} from '../../src/store/history/selectors';
import { runToCompletion } from '../../src/utils/tasks';
import { restoreText, saveBackupText } from '../backup/support/operations';
import { openStore } from '../support/createTestStore';
import { findAlbum, findTrack } from '../support/library';
import { createReviewApp, getDayTime } from './support/reviewApp';

const createTracks = (...missingIds) =>
  [80, 19, 1].map((durationSec, id) => ({
    id,
    durationSec,
    missing: missingIds.includes(id),
  }));

const computePlays = (tracks, playEvents, ratingTimes = []) =>
  computeAlbumPlays(tracks, { playEvents, ratingTimes, loggedPlays: [] });

it('starts a new listen after a gap above 6 hours between plays and ratings', () => {
  const gap = MAX_ALBUM_PLAY_GAP_MS;
  const playEvents = [{ trackId: 0, startedAt: gap, completed: false }];

  expect(
    computePlays(createTracks(), playEvents, [3 * gap + 1, 0, 2 * gap]),
  ).toMatchObject([
    { startTime: 0, endTime: 2 * gap, isComplete: false },
    { startTime: 3 * gap + 1 },
  ]);
});

it('finds the same listens as a sort, for times in any order', () => {
  const property = fc.property(
    fc.array(fc.nat(40), { maxLength: 20 }),
    steps => {
      const times = steps.map(step => (step * MAX_ALBUM_PLAY_GAP_MS) / 3);
      const sortedTimes = times.toSorted((left, right) => left - right);
      const getEdges = offset =>
        sortedTimes.filter(
          (time, index) =>
            !(
              Math.abs(sortedTimes[index + offset] - time) <=
              MAX_ALBUM_PLAY_GAP_MS
            ),
        );

      const albumPlays = computePlays(createTracks(), [], times);

      expect(albumPlays.map(play => play.startTime)).toEqual(getEdges(-1));
      expect(albumPlays.map(play => play.endTime)).toEqual(getEdges(1));
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  ['80% finished', [0], [], true],
  ['one short track repeated', [1, 1, 1, 1, 1], [], false],
  ['the rest is missing', [1], [0], true],
  ['every file has gone since', [0], [0, 1, 2], true],
  ['little finished, and every file has gone', [1], [0, 1, 2], false],
])(
  'judges completeness where %s',
  (_name, trackIds, missingIds, isComplete) => {
    const playEvents = trackIds.map(trackId => ({
      trackId,
      startedAt: 0,
      completed: true,
    }));

    expect(computePlays(createTracks(...missingIds), playEvents)).toMatchObject(
      [{ isComplete }],
    );
  },
);

it('counts a logged listen to an album without tracks as complete', () => {
  expect(
    computeAlbumPlays([], {
      playEvents: [],
      ratingTimes: [],
      loggedPlays: [{ at: 5 }],
    }),
  ).toMatchObject([{ startTime: 5, isComplete: true, durationSec: 0 }]);
});

it('keeps a logged listen through a join, a restore and a restart', async () => {
  const app = await createReviewApp();
  const albumId = findAlbum(app.store, 'Afterglaze').id;
  const joinedAlbumId = findAlbum(app.store, 'Live at Dusk').id;
  await app.writeTables(transaction => {
    insertLoggedPlay(transaction, { albumId, timestamp: getDayTime(-5) });
    transaction.updateRow('albums', albumId, { joinedAlbumId });
  });

  await restoreText(app, await saveBackupText(app));

  const store = await openStore(app.services);
  expect(
    selectAlbumPlays(store.getState(), joinedAlbumId, getDayTime(0)),
  ).toMatchObject([
    { startTime: getDayTime(-5), isLogged: true, isComplete: true },
  ]);
});

it('compares the ratings, score and rank before and after the latest listen', async () => {
  const app = await createReviewApp();
  const getTrackId = title => findTrack(app.store, title).id;
  await app.rateTracks({
    'First Frost': 6,
    Hallway: 6,
    'Glass Road': 6,
    Slip: 6.5,
  });
  app.setDay(400);
  await app.rateTracks({ Hallway: 2 });
  await app.rateTracks({ Hallway: 9 });
  await app.writeTables((transaction, timestamp) =>
    confirmRating(transaction, {
      trackId: getTrackId('First Frost'),
      timestamp,
    }),
  );
  const parameters = [
    app.store.getState(),
    findAlbum(app.store, 'Tin Orchard').id,
    getDayTime(400),
  ];

  expect(selectLastAlbumPlayChanges(...parameters)).toMatchObject({
    oldPoint: { score: 6, time: getDayTime(0) + 3000 },
    newPoint: { score: 7 },
    trackChanges: [
      { trackId: getTrackId('First Frost'), oldRating: 6, newRating: 6 },
      { trackId: getTrackId('Hallway'), oldRating: 6, newRating: 9 },
    ],
  });
  expect(selectLastAlbumPlayRanks(...parameters)).toEqual({
    oldRank: 2,
    newRank: 1,
  });
});

it('indexes rows by key through appends, deletions, moves and replaced tables', () => {
  const edit = fc.tuple(
    fc.nat(3 * PAGE_SIZE),
    fc.option(fc.nat(4)),
    fc.boolean(),
  );
  const property = fc.property(fc.array(edit, { maxLength: 20 }), edits => {
    const getRowsByKeys = createKeyIndex(row => row.key);
    const rows = [];
    edits.forEach(([id, key, isTruncated]) => {
      while (rows.length <= id) {
        rows.push({ id: rows.length, key: rows.length % 5 });
      }
      rows[id] = key === null ? null : { id, key };
      rows.length = isTruncated ? id + 1 : rows.length;
      const table = Array.from(
        { length: Math.ceil(rows.length / PAGE_SIZE) },
        (_item, index) =>
          rows.slice(index * PAGE_SIZE, (index + 1) * PAGE_SIZE),
      );
      runToCompletion(getRowsByKeys.load(table));

      expect(getRowsByKeys(table, [3, 0])).toEqual(
        [3, 0].flatMap(expectedKey =>
          getRows(table, row => row.key === expectedKey),
        ),
      );
    });
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
