// Compares past rankings and timelines with naive implementations.
import fc from 'fast-check';
import { getAlbumScore } from '../../src/lib/library/overrides';
import { applyOverride, applyRating } from '../../src/lib/library/ratings';
import { selectAlbumHistory } from '../../src/store/history/selectors';
import { selectRanking } from '../../src/store/rankings/selectors';
import { replayRanking } from '../../src/store/rankings/thunks';
import { selectTimeline } from '../../src/store/timeline/selectors';
import { getTableRows } from '../support/library';
import { createReviewApp, getDayTime } from './support/reviewApp';

const TRACK_COUNT = 7;
const entityArbitrary = fc.constantFrom('album', 'track');

// Changes other than ratings and overrides, as arguments of `updateRow`.
const editsArbitrary = fc.subarray([
  ['albums', 1, { joinedAlbumId: 2 }],
  ['tracks', 0, { excluded: true }],
  ['tracks', 4, { kind: 'interlude' }],
  ['scoringConfig', 0, { interludeWeight: 0.3 }],
]);

const writeEdits = (app, edits) =>
  app.writeTables(({ updateRow }) => edits.forEach(edit => updateRow(...edit)));

const writeChanges = (app, changes) =>
  app.writeTables(transaction =>
    changes.forEach(change =>
      ('trackId' in change ? applyRating : applyOverride)(transaction, change),
    ),
  );

const summarizeRanking = rows =>
  rows.map(row => [
    row.id,
    row.rating ?? getAlbumScore(row),
    row.ratedTrackCount,
  ]);

/** Returns the live ranking after each day's changes, in a library that always had `edits`. */
async function recordRankings(entity, changesByDay, edits) {
  const app = await createReviewApp();
  await writeEdits(app, edits);
  const rankings = [];
  for (const changes of changesByDay) {
    await writeChanges(app, changes);
    rankings.push(
      summarizeRanking(selectRanking(app.store.getState(), entity)),
    );
  }
  return rankings;
}

it('replays each day to its live ranking, despite later imports, joins and weights', async () => {
  const value = fc.option(fc.constantFrom(0, 5, 7.5, 10));
  const changeArbitrary = fc.oneof(
    {
      arbitrary: fc.record({ trackId: fc.nat(TRACK_COUNT - 1), rating: value }),
      weight: 4,
    },
    fc.record({ albumId: fc.nat(3), manualScore: value }),
  );
  const property = fc.asyncProperty(
    entityArbitrary,
    fc.array(fc.array(changeArbitrary, { maxLength: 5 }), {
      minLength: 3,
      maxLength: 10,
    }),
    fc.array(fc.nat(TRACK_COUNT - 1)),
    editsArbitrary,
    async (entity, valuesByDay, importedIds, edits) => {
      // Day 0 holds undated values, which carry the time of their import.
      const changesByDay = valuesByDay.map((changes, day) =>
        changes.map(change => ({
          ...change,
          timestamp: getDayTime(day === 0 ? 100 : day),
          undated: day === 0,
        })),
      );
      const expectedRankings = await recordRankings(
        entity,
        changesByDay,
        edits,
      );
      const isImported = change =>
        importedIds.includes(change.trackId ?? change.albumId);
      const app = await createReviewApp();
      await writeChanges(
        app,
        changesByDay.flat().filter(change => !isImported(change)),
      );
      await writeChanges(app, changesByDay.flat().filter(isImported));
      await writeEdits(app, edits);
      app.setDay(100);

      const rankings = await Promise.all(
        changesByDay.map((_changes, day) =>
          app.store.dispatch(replayRanking({ entity, time: getDayTime(day) })),
        ),
      );

      expect(rankings.map(summarizeRanking)).toEqual(expectedRankings);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 60 });
});

/** Replays every album at once. Returns `[time, id]` for each entry up to `endTime`. */
function computeTimeline(store, entity, endTime) {
  const importTimes = getTableRows(store, 'timelineEvents')
    .filter(event => event.undated && event.entity === entity)
    .map(event => event.at);
  return getTableRows(store, 'albums')
    .filter(album => album.joinedAlbumId === null)
    .map(album => selectAlbumHistory(store.getState(), album.id))
    .flatMap(({ steps, changes }) =>
      entity === 'album'
        ? steps.filter(step => step.kind !== null)
        : changes.filter(change => change.trackId !== null),
    )
    .map(({ time, id }) => [time, id])
    .concat(
      Array.from(new Set(importTimes), time => [time, `imported ${time}`]),
    )
    .filter(([time]) => time <= endTime)
    .sort(([leftTime], [rightTime]) => rightTime - leftTime);
}

it('reads the newest entries of the whole timeline, however event times and ids are ordered', async () => {
  const batch = fc.record({
    // Most daylight-saving zones change on one of the days 66, 80, 87 and 241.
    dayOffset: fc.constantFrom(-1, 0, 1, 65, 79, 86, 240),
    eventCount: fc.integer({ min: 1, max: 90 }),
    intervalMs: fc.constantFrom(0, 60_000, 3_600_000),
    undated: fc.constantFrom(false, false, true),
  });
  const createChanges = ({ dayOffset, eventCount, intervalMs, undated }) =>
    Array.from({ length: eventCount }, (_item, index) => ({
      ...(index % 40 === 39
        ? { albumId: 2, manualScore: index < 40 ? 9.5 : null }
        : { trackId: index % TRACK_COUNT, rating: index % 11 }),
      timestamp: getDayTime(dayOffset) + index * intervalMs,
      undated,
    }));
  const property = fc.asyncProperty(
    entityArbitrary,
    fc.array(batch, { minLength: 2, maxLength: 10 }),
    editsArbitrary,
    fc.integer({ min: 1, max: 60 }),
    fc.constantFrom(Infinity, getDayTime(1), getDayTime(80)),
    async (entity, batches, edits, entryCount, endTime) => {
      const app = await createReviewApp();
      await writeEdits(app, edits);
      await writeChanges(app, batches.flatMap(createChanges));
      const expectedEntries = computeTimeline(app.store, entity, endTime);

      const { entries, hasMore } = selectTimeline(
        app.store.getState(),
        entity,
        { endTime, entryCount },
      );

      expect(entries.map(entry => entry.time)).toEqual(
        expectedEntries.slice(0, entryCount).map(([time]) => time),
      );
      expect(expectedEntries.map(String)).toEqual(
        expect.arrayContaining(entries.map(({ time, id }) => `${time},${id}`)),
      );
      expect(hasMore).toBe(expectedEntries.length > entryCount);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 80 });
});
