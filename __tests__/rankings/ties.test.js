import fc from 'fast-check';
import { exportAlbumRankings } from '../../src/lib/export/csvExports';
import { selectArtistAlbums } from '../../src/store/library/artistSelectors';
import { linkFiles } from '../../src/store/link/thunks';
import { LOCKED, LockedError } from '../../src/store/lock/guards';
import { lockEnabledChanged } from '../../src/store/lock/lockSlice';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { editAlbum } from '../../src/store/metadata/thunks';
import { selectRanking } from '../../src/store/rankings/selectors';
import {
  answerTie,
  resetTies,
  selectTieQuestion,
  undoTieChange,
} from '../../src/store/rankings/ties';
import { rateTrack, undoRating } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { runToCompletion } from '../../src/utils/tasks';
import { restoreText, saveBackupText } from '../backup/support/operations';
import { createTestStore, openStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  getTableRows,
  getTables,
} from '../support/library';
import { editAndJoin } from '../support/writes';

const createIds = count => Array.from({ length: count }, (_item, id) => id);

const getRankedIds = (store, entity = 'album') =>
  selectRanking(store.getState(), entity).map(row => row.id);

/** One single-track album for each of `ratings`. An album and its track have the same id. */
async function createTiedApp(ratings) {
  const app = await createTestStore({
    records: ratings.flatMap((_rating, id) =>
      createAlbumRecords({
        album: `Album ${100 + id}`,
        tracks: [`Song ${100 + id}`],
      }),
    ),
  });
  for (const [trackId, rating] of ratings.entries()) {
    await app.store.dispatch(rateTrack({ trackId, rating }));
  }
  return app;
}

/** Answers by the order of `preferredIds`, and returns each answer with its `change`. */
async function answerQuestions(
  store,
  preferredIds,
  { entity = 'album', maxCount = Infinity, ...options } = {},
) {
  const answers = [];
  while (answers.length < maxCount) {
    const question = selectTieQuestion(store.getState(), entity, options);
    if (question === null) {
      break;
    }
    const [winnerId, loserId] = preferredIds.filter(
      id => id === question.candidateId || id === question.pivotId,
    );
    const change = await store.dispatch(
      answerTie({ entity, question, winnerId }),
    );
    answers.push({ entity, question, winnerId, loserId, change });
  }
  return answers;
}

const getMaxQuestionCount = rowCount =>
  createIds(rowCount).reduce(
    (sum, index) => sum + Math.ceil(Math.log2(index + 1)),
    0,
  );

it('reaches any order from the top down within the bound of binary insertion, across a restart', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom(0, 9), { minLength: 10, maxLength: 10 }),
      fc.shuffledSubarray(createIds(10), { minLength: 10 }),
      fc.constantFrom('album', 'track'),
      fc.nat(12),
      async (ratings, preferredIds, entity, maxCount) => {
        const app = await createTiedApp(ratings);
        const expectedEvents = getTableRows(app.store, 'timelineEvents');
        const answers = await answerQuestions(app.store, preferredIds, {
          entity,
          maxCount,
        });

        const store = await openStore(app.services);
        const partialIds = getRankedIds(store, entity);
        answers.forEach(({ winnerId, loserId }) =>
          expect(partialIds.indexOf(winnerId)).toBeLessThan(
            partialIds.indexOf(loserId),
          ),
        );
        answers.push(
          ...(await answerQuestions(store, preferredIds, { entity })),
        );

        const expectedGroups = [9, 0].map(rating =>
          preferredIds.filter(id => ratings[id] === rating),
        );
        const scores = answers.map(({ question }) => question.score);
        expect(getRankedIds(store, entity)).toEqual(expectedGroups.flat());
        expect(scores).toEqual([...scores].sort().reverse());
        expect(answers.length).toBeLessThanOrEqual(
          getMaxQuestionCount(expectedGroups[0].length) +
            getMaxQuestionCount(expectedGroups[1].length),
        );
        expect(
          getTableRows(store, 'albums').map(album => album.computedScore),
        ).toEqual(ratings);
        expect(getTableRows(store, 'timelineEvents')).toEqual(expectedEvents);
      },
    ),
    { seed: 23, numRuns: 25 },
  ));

it('keeps the order when 70 rows are inserted into one gap', async () => {
  const { store } = await createTiedApp(Array(72).fill(8));
  const [firstId, lastId, ...otherIds] = createIds(72);
  const expectedIds = [firstId, ...otherIds.reverse(), lastId];

  await answerQuestions(store, expectedIds);

  expect(getRankedIds(store)).toEqual(expectedIds);
});

it('undoes a reset and each answer, and ignores an answer given twice', async () => {
  const { store } = await createTiedApp([8, 8, 8, 8]);
  const answers = await answerQuestions(store, [3, 1, 2, 0]);
  for (const answer of answers) {
    await store.dispatch(answerTie({ ...answer, winnerId: answer.loserId }));
  }
  const reset = await store.dispatch(resetTies({ entity: 'album' }));
  expect(getRankedIds(store)).toEqual([0, 1, 2, 3]);

  await store.dispatch(undoTieChange(reset));
  expect(getRankedIds(store)).toEqual([3, 1, 2, 0]);
  for (const { change, question } of answers.reverse()) {
    await store.dispatch(undoTieChange(change));
    expect(selectTieQuestion(store.getState(), 'album')).toEqual(question);
  }
});

it('ranks skipped and filtered-out rows after the settled ones', async () => {
  const { store } = await createTiedApp([8, 8, 8, 8, 7, 7]);

  await answerQuestions(store, [5, 4, 0, 1, 3, 2], {
    scopeIds: new Set([1, 2, 3, 4]),
    skippedIds: [1],
  });

  expect(getRankedIds(store)).toEqual([3, 2, 0, 1, 4, 5]);
});

it.each(['album', 'track'])(
  'invalidates the order of one %s when its score changes, unless that is undone',
  async entity => {
    const { store } = await createTiedApp([8, 8, 8, 7, 7]);
    await answerQuestions(store, [2, 1, 0, 4, 3], { entity });

    const change = await store.dispatch(rateTrack({ trackId: 2, rating: 7 }));
    expect(getRankedIds(store, entity)).toEqual([1, 0, 4, 3, 2]);
    await store.dispatch(undoRating(change));
    expect(getRankedIds(store, entity)).toEqual([2, 1, 0, 4, 3]);

    await store.dispatch(rateTrack({ trackId: 2, rating: 1 }));
    await store.dispatch(rateTrack({ trackId: 3, rating: 8 }));
    await answerQuestions(store, [1, 0, 3], { entity });
    await store.dispatch(rateTrack({ trackId: 2, rating: 8 }));
    expect(getRankedIds(store, entity)).toEqual([1, 0, 3, 2, 4]);
    expect(selectTieQuestion(store.getState(), entity).candidateId).toBe(2);
  },
);

it.each(['album', 'track'])(
  'asks again about the %s that is rated back to its old score, unless both ratings are undone',
  async entity => {
    const { store } = await createTiedApp([8, 8, 8]);
    await answerQuestions(store, [2, 1, 0], { entity });

    const changes = [
      await store.dispatch(rateTrack({ trackId: 2, rating: 5 })),
      await store.dispatch(rateTrack({ trackId: 2, rating: 8 })),
    ];

    expect(getRankedIds(store, entity)).toEqual([1, 0, 2]);
    expect(selectTieQuestion(store.getState(), entity).candidateId).toBe(2);
    for (const change of changes.reverse()) {
      await store.dispatch(undoRating(change));
    }
    expect(getRankedIds(store, entity)).toEqual([2, 1, 0]);
  },
);

it('erases the order in a wipe', async () => {
  const app = await createTiedApp([8, 8]);
  await answerQuestions(app.store, [1, 0]);
  await answerQuestions(app.store, [1, 0], { entity: 'track' });

  await app.store.dispatch(wipeProtectedData());

  const store = await openStore(app.services);
  expect(
    ['albums', 'tracks'].flatMap(tableName =>
      getTableRows(store, tableName).map(row => row.tie),
    ),
  ).toEqual([null, null, null, null]);
});

it('uses the order on the artist page and in the export, after a restore and a re-scan', async () => {
  const app = await createTiedApp([8, 8, 8]);
  await answerQuestions(app.store, [2, 0, 1]);
  await answerQuestions(app.store, [2, 1, 0], { entity: 'track', maxCount: 2 });
  const restoredApp = await createTiedApp([1, 2, 3]);
  const { store } = restoredApp;

  await restoreText(restoredApp, await saveBackupText(app));
  await store.dispatch(scanLibrary());

  const csvText = runToCompletion(exportAlbumRankings(getTables(store))).join(
    '',
  );
  expect(csvText.match(/Album 10\d/g)).toEqual([
    'Album 102',
    'Album 100',
    'Album 101',
  ]);
  expect(selectArtistAlbums(store.getState(), 0).map(row => row.id)).toEqual([
    2, 0, 1,
  ]);
  expect(getRankedIds(store, 'track')).toEqual([1, 2, 0]);
});

it('keeps an album’s position through a link and a join', async () => {
  const { store, services } = await createTiedApp([8, 8, null]);
  await answerQuestions(store, [1, 0]);
  await answerQuestions(store, [1, 0], { entity: 'track' });
  const records = await services.mediaLibrary.scan({ onProgress() {} });
  services.mediaLibrary.setRecords([
    records[0],
    records[2],
    ...createAlbumRecords({
      album: 'New rip',
      tracks: [{ title: 'Other', duration: 400 }],
    }),
  ]);
  await store.dispatch(scanLibrary());

  await store.dispatch(linkFiles({ pairs: [{ trackId: 1, newTrackId: 3 }] }));
  expect(getRankedIds(store)).toEqual([1, 0]);
  expect(getRankedIds(store, 'track')).toEqual([1, 0]);

  await store.dispatch(
    editAndJoin(editAlbum, {
      albumId: 1,
      texts: { artist: 'Mara Venn', title: 'Album 102', year: '2019' },
    }),
  );
  expect(getRankedIds(store)).toEqual([2, 0]);
});

it('neither asks nor accepts an answer while locked', async () => {
  const { store } = await createTiedApp([8, 8]);
  const question = selectTieQuestion(store.getState(), 'album');

  store.dispatch(lockEnabledChanged(true));

  expect(selectTieQuestion(store.getState(), 'album')).toBe(LOCKED);
  await expect(
    store.dispatch(answerTie({ entity: 'album', question, winnerId: 1 })),
  ).rejects.toThrow(LockedError);
});
