import { rateTrack } from '../../src/store/ratings/thunks';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import { createReviewApp } from './support/reviewApp';

let app;

beforeEach(async () => {
  app = await createReviewApp();
});

async function stepRating(title, ratings, intervalMs = 500) {
  for (const rating of ratings) {
    app.services.clock.advanceTime(intervalMs);
    const trackId = findTrack(app.store, title).id;
    await app.store.dispatch(rateTrack({ trackId, rating, isStep: true }));
    expect(findTrack(app.store, title).rating).toBe(rating);
  }
}

const getChanges = entity =>
  getTableRows(app.store, 'timelineEvents')
    .filter(event => event.entity === entity)
    .map(({ kind, oldValue, newValue }) => [kind, oldValue, newValue]);

it('records 16 consecutive steps as one change', async () => {
  await stepRating(
    'Wick',
    Array.from({ length: 16 }, (_item, index) => (index + 1) / 2),
  );

  expect(getChanges('track')).toEqual([['rated', null, 8]]);
  expect(getChanges('album')).toEqual([['rated', null, 8]]);
});

it('records nothing for steps that return to the initial rating', async () => {
  await app.rateTracks({ Wick: 7, Duet: 5 });
  const readRows = () => [
    findTrack(app.store, 'Wick'),
    findAlbum(app.store, 'Cold Lantern'),
    getTableRows(app.store, 'timelineEvents'),
  ];
  const initialRows = readRows();

  await stepRating('Wick', [7.5, 8, 7.5, 7]);
  expect(readRows()).toEqual(initialRows);

  await stepRating('Wick', [6.5, 6]);
  expect(getChanges('track').slice(2)).toEqual([['rerated', 7, 6]]);
  expect(getChanges('album').slice(2)).toEqual([['rerated', 6, 5.5]]);
});

it('starts a new change after a pause, a direct rating or another track', async () => {
  await stepRating('Wick', [1, 2], 3500);
  await app.rateTracks({ Wick: 5 });
  await stepRating('Wick', [5.5]);
  await stepRating('Duet', [9]);
  await stepRating('Wick', [6]);

  expect(getChanges('track').map(change => change[2])).toEqual([
    1, 2, 5, 5.5, 9, 6,
  ]);
});

it('does not amend a step that another event follows', async () => {
  await stepRating('Wick', [1]);
  await app.overrideScore('Cold Lantern', 9);
  await stepRating('Wick', [2]);

  expect(getChanges('album')).toEqual([
    ['rated', null, 1],
    ['overridden', null, 9],
  ]);
});
