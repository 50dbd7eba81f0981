import { confirmRating } from '../../src/lib/library/ratings';
import { updateScoringConfig } from '../../src/store/ratings/thunks';
import { findTrack, getTableRows } from '../support/library';
import {
  readPastScores,
  readTimeline,
  readTrend,
} from './support/historyViews';
import { createReviewApp } from './support/reviewApp';

const MINUTE_MS = 60_000;

let app;

beforeEach(async () => {
  app = await createReviewApp();
});

it('gives a first listen one first score', async () => {
  await app.rateTracks({ Wick: 9.5, Duet: 3 });

  expect(readTimeline(app, 'album')).toEqual(['First rated 6.25']);
  expect(readTrend(app, 'Cold Lantern')).toBe('First rated today');
});

it('does not count a correction during the first listen as a re-rating', async () => {
  await app.rateTracks({ 'First Frost': 9 });
  await app.rateTracks({ 'First Frost': 9.5, Hallway: 5, 'Glass Road': 5 });
  app.setDay(365);

  expect(readTrend(app, 'Tin Orchard')).toBe(
    'Unchanged at 6.50 since January 2027',
  );
  expect(readTimeline(app, 'album')).toEqual(['First rated 6.50']);
  expect(readTimeline(app, 'track')).toContain('Rating changed 9.0 → 9.5');
});

it('keeps a listen across midnight whole, also in past rankings', async () => {
  const midnight = new Date(2027, 0, 8).getTime();
  app.services.clock.setTime(midnight - 4 * MINUTE_MS);
  await app.rateTracks({ 'First Frost': 10 });
  app.services.clock.setTime(midnight + MINUTE_MS);
  await app.rateTracks({ Hallway: 5, 'Glass Road': 6 });
  app.setDay(365);

  expect(readTrend(app, 'Tin Orchard')).toMatch(/^Unchanged at 7.00/);
  expect(readTimeline(app, 'album')).toEqual(['First rated 7.00']);
  expect(await readPastScores(app, midnight - 1)).toEqual([]);
});

it('reads a rating after a cleared one as a re-rating', async () => {
  await app.rateTracks({ Slip: 8 });
  app.setDay(365);
  await app.rateTracks({ Slip: null });
  await app.rateTracks({ Slip: 6 });
  app.setDay(400);
  await app.rateTracks({ Slip: null });
  app.setDay(401);
  await app.rateTracks({ Slip: 7 });

  expect(readTimeline(app, 'album')).toEqual([
    'Rated again 7.00',
    'Score cleared was 6.00',
    'Score changed 8.00 → 6.00',
    'First rated 8.00',
  ]);
  expect(readTimeline(app, 'track').slice(2)).toEqual([
    'Rated again 6.0',
    'Rating cleared was 8.0',
    'First rated 8.0',
  ]);
  expect(readTrend(app, 'Afterglaze')).toMatch(/^Down 1.00/);
});

it('shows lowered ratings as a fall, though a new weight raises the score', async () => {
  await app.updateTrack('Hallway', { kind: 'interlude' });
  await app.rateTracks({ 'First Frost': 9, Hallway: 1, 'Glass Road': 9 });
  app.setDay(100);
  await app.rateTracks({ 'First Frost': 8 });
  await app.store.dispatch(updateScoringConfig({ interludeWeight: 0 }));
  await app.rateTracks({ 'Glass Road': 8 });

  expect(readTimeline(app, 'album')).toEqual([
    'Score changed 9.00 → 8.00',
    'First rated 9.00',
  ]);
  expect(readTrend(app, 'Tin Orchard')).toMatch(/^Down 1.00/);
});

it('names an exclusion as the cause, also where version 1 stored none', async () => {
  const expectedEntries = ['Track excluded 7.00 → 10.00', 'First rated 10.00'];
  await app.rateTracks({ Wick: 10, Duet: 4 });
  app.setDay(100);
  await app.updateTrack('Duet', { excluded: true });
  expect(readTimeline(app, 'album')).toEqual(expectedEntries);
  expect(readTrend(app, 'Cold Lantern')).toMatch(/^Unchanged at 10.00/);

  const { id } = getTableRows(app.store, 'timelineEvents').at(-1);
  await app.writeTables(({ updateRow }) =>
    updateRow('timelineEvents', id, { cause: null }),
  );
  expect(readTimeline(app, 'album')).toEqual(expectedEntries);
});

it('names an inclusion and a new kind as causes', async () => {
  await app.store.dispatch(updateScoringConfig({ hiddenWeight: 0.5 }));
  await app.updateTrack('Duet', { excluded: true });
  await app.rateTracks({ Wick: 10, Duet: 4 });
  app.setDay(1);

  await app.updateTrack('Duet', { excluded: false });
  await app.updateTrack('Duet', { kind: 'hidden' });

  expect(readTimeline(app, 'album').slice(0, 2)).toEqual([
    'Track kind changed 7.00 → 8.00',
    'Track included 10.00 → 7.00',
  ]);
});

it('shows the old and the new score of an override', async () => {
  await app.rateTracks({ Wick: 8, Duet: 6.5 });
  for (const manualScore of [9.5, 9, null]) {
    await app.overrideScore('Cold Lantern', manualScore);
  }

  expect(readTimeline(app, 'album')).toEqual([
    'Override cleared 9.0 → 7.25',
    'Override changed 9.5 → 9.0',
    'Score overridden 7.25 → 9.5',
    'First rated 7.25',
  ]);
});

it('reads further tracks as progress', async () => {
  await app.rateTracks({ 'First Frost': 10 });
  app.setDay(100);
  await app.rateTracks({ Hallway: 4, 'Glass Road': 4 });

  expect(readTimeline(app, 'album')).toEqual([
    'Rated 2 more tracks 6.00',
    'First rated 10.00',
  ]);
  expect(readTrend(app, 'Tin Orchard')).toMatch(/^No change of mind/);
});

it('takes an override on an unrated album as its first score', async () => {
  await app.overrideScore('Cold Lantern', 7);
  app.setDay(100);
  await app.rateTracks({ Wick: 9, Duet: 9 });

  expect(readTimeline(app, 'album')).toEqual([
    'Rated 2 tracks 7.0',
    'First rated 7.0',
  ]);
  expect(readTrend(app, 'Cold Lantern')).toMatch(/^Unchanged at 7.0 /);
});

it('takes an override during the first listen as part of the first score', async () => {
  await app.rateTracks({ 'First Frost': 10 });
  await app.overrideScore('Tin Orchard', 7);
  await app.rateTracks({ Hallway: 5, 'Glass Road': 6 });
  app.setDay(365);

  expect(readTimeline(app, 'album')).toEqual(['First rated 7.0']);
  expect(readTrend(app, 'Tin Orchard')).toMatch(/^Unchanged at 7.0 /);
});

it('shows a confirmed rating, and omits changes that cancel out', async () => {
  await app.rateTracks({ Slip: 8 });
  app.setDay(100);
  await app.rateTracks({ Slip: 3 });
  await app.rateTracks({ Slip: 8 });
  app.setDay(200);
  await app.writeTables((transaction, timestamp) =>
    confirmRating(transaction, {
      trackId: findTrack(app.store, 'Slip').id,
      timestamp,
    }),
  );

  expect(readTimeline(app, 'track')[0]).toBe('Rated again Still 8.0');
  expect(readTimeline(app, 'album')).toEqual([
    'Rated again Still 8.00',
    'First rated 8.00',
  ]);
});
