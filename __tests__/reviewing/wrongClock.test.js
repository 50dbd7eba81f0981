import { applyRating } from '../../src/lib/library/ratings';
import { prepareHistory } from '../../src/store/history/prepareHistory';
import { formatDate } from '../../src/utils/format';
import { findTrack } from '../support/library';
import { getEntries, readPastScores } from './support/historyViews';
import { createReviewApp, getDayTime } from './support/reviewApp';

const FUTURE_TIME = new Date(2035, 5, 1).getTime();

let app;

beforeEach(async () => {
  app = await createReviewApp();
});

const readDates = entity =>
  getEntries(app, entity).map(
    ({ newValue, time }) => `${newValue} on ${formatDate(time)}`,
  );

const writeRating = (title, rating, timestamp) =>
  app.writeTables(transaction =>
    applyRating(transaction, {
      trackId: findTrack(app.store, title).id,
      rating,
      timestamp,
    }),
  );

it('keeps the dates of the events that follow a rating under a clock set to 2035', async () => {
  app.services.clock.setTime(FUTURE_TIME);
  await app.rateTracks({ Slip: 9 });
  app.setDay(1);
  await app.rateTracks({ Slip: 6 });
  app.setDay(10);
  await app.rateTracks({ Slip: 4 });
  app.setDay(20);
  await app.overrideScore('Afterglaze', 2);

  expect(findTrack(app.store, 'Slip').ratedAt).toBe(getDayTime(10) + 1000);
  expect(readDates('album')).toEqual([
    '2 on 27 Jan 2027',
    '4 on 17 Jan 2027',
    '6 on 8 Jan 2027',
    '9 on 8 Jan 2027',
  ]);
  expect(await readPastScores(app, getDayTime(5))).toEqual([6]);
});

it('dates the re-ratings that version 1 stored in 2035 by the events after them', async () => {
  await writeRating('Slip', 9, FUTURE_TIME);
  await writeRating('Encore', 1, getDayTime(1));
  await writeRating('Slip', 6, FUTURE_TIME + 1);
  await writeRating('Wick', 0, getDayTime(-1000));
  await writeRating('Encore', 2, getDayTime(10));
  await writeRating('Slip', 4, FUTURE_TIME + 2);
  app.setDay(20);

  expect(readDates('track')).toEqual([
    '4 on 27 Jan 2027',
    '2 on 17 Jan 2027',
    '6 on 17 Jan 2027',
    '1 on 8 Jan 2027',
    '9 on 8 Jan 2027',
    '0 on 12 Apr 2024',
  ]);
  expect(await readPastScores(app, getDayTime(5))).toEqual([9, 1, 0]);
});

it('keeps the dates of a long history while the clock is years behind', async () => {
  await app.rateTracks({ Slip: 9 });
  app.setDay(365);
  await app.rateTracks({ Slip: 6 });

  app.services.clock.setTime(0);

  expect(readDates('album')).toEqual(['6 on 7 Jan 2028', '9 on 7 Jan 2027']);
});

describe('a launch', () => {
  async function playAndLaunch(dayOffsets) {
    for (const dayOffset of dayOffsets) {
      app.setDay(dayOffset);
      await app.writeTables(({ insertRow }, startedAt) =>
        insertRow('playEvents', {
          trackId: findTrack(app.store, 'Wick').id,
          startedAt,
        }),
      );
      await app.store.dispatch(prepareHistory());
    }
  }

  it('stores a correction after a month of plays, so that it outlasts the wrong date', async () => {
    await writeRating('Slip', 9, FUTURE_TIME);
    await writeRating('Slip', 6, getDayTime(1));

    await playAndLaunch([2, 40]);
    app.setDay(4000);

    expect(readDates('track')).toEqual(['6 on 8 Jan 2027', '9 on 8 Jan 2027']);
  });

  it('stores nothing under a clock that is behind', async () => {
    await writeRating('Slip', 9, getDayTime(0));
    await writeRating('Encore', 5, getDayTime(-1000));

    await playAndLaunch([0, -500, -490]);
    app.setDay(1);

    expect(readDates('track')).toEqual(['9 on 7 Jan 2027', '5 on 12 Apr 2024']);
  });
});
