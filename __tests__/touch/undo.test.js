import fc from 'fast-check';
import { selectIsChangeCurrent } from '../../src/store/ratings/selectors';
import {
  rateTrack,
  undoOverride,
  undoRating,
} from '../../src/store/ratings/thunks';
import { selectTimeline } from '../../src/store/timeline/selectors';
import { createReviewApp, getDayTime } from '../reviewing/support/reviewApp';
import { findAlbum, findTrack, getTableRows } from '../support/library';
import { editRow } from '../support/writes';

let app;

const rateTitle = (title, rating) =>
  app.store.dispatch(
    rateTrack({ trackId: findTrack(app.store, title).id, rating }),
  );

const readRows = () =>
  ['tracks', 'albums', 'timelineEvents'].map(tableName =>
    getTableRows(app.store, tableName),
  );

beforeEach(async () => {
  app = await createReviewApp();
  await app.rateTracks({ Wick: 8, Duet: 6 });
  app.setDay(400);
});

it('restores the tables after an undone rating', () => {
  const ratings = fc.option(
    fc.integer({ min: 0, max: 20 }).map(stepCount => stepCount / 2),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Wick', 'Duet', 'Slip'),
      ratings,
      ratings,
      async (title, oldRating, newRating) => {
        await rateTitle(title, oldRating);
        const expectedRows = readRows();
        app.services.clock.advanceTime(60_000);

        await app.store.dispatch(undoRating(await rateTitle(title, newRating)));

        expect(readRows()).toEqual(expectedRows);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});

it('keeps a later rating of the album, and shows only that on its timeline', async () => {
  const change = await rateTitle('Wick', 3);
  await app.rateTracks({ Duet: 7 });

  await app.store.dispatch(undoRating(change));

  const { entries } = selectTimeline(app.store.getState(), 'album', {
    currentTime: getDayTime(401),
    entryCount: 10,
  });
  expect(entries).toMatchObject([
    { oldValue: 7, newValue: 7.5 },
    { newValue: 7 },
  ]);
});

it('restores the tables after an undone override change', async () => {
  await app.overrideScore('Cold Lantern', 9);
  const expectedRows = readRows();

  await app.store.dispatch(
    undoOverride(await app.overrideScore('Cold Lantern', null)),
  );

  expect(readRows()).toEqual(expectedRows);
});

it('undoes nothing once the value has changed again', async () => {
  const ratingChange = await rateTitle('Wick', 3);
  await rateTitle('Wick', 5);
  await app.overrideScore('Cold Lantern', 9);
  const overrideChange = await app.overrideScore('Cold Lantern', null);
  await app.overrideScore('Cold Lantern', 4);

  await app.store.dispatch(undoRating(ratingChange));
  await app.store.dispatch(undoOverride(overrideChange));

  expect(findTrack(app.store, 'Wick').rating).toBe(5);
  expect(findAlbum(app.store, 'Cold Lantern').manualScore).toBe(4);
});

it('outdates an override change when its album is joined to another', async () => {
  await app.overrideScore('Cold Lantern', 9);
  const change = await app.overrideScore('Cold Lantern', null);
  const { id: joinedAlbumId } = getTableRows(app.store, 'albums').find(
    ({ id }) => id !== change.id,
  );

  await app.store.dispatch(editRow('albums', change.id, { joinedAlbumId }));

  expect(selectIsChangeCurrent(app.store.getState(), change)).toBe(false);
});
