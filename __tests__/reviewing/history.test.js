import dayjs from 'dayjs';
import { applyRating } from '../../src/lib/library/ratings';
import { selectScoreHistory } from '../../src/store/history/selectors';
import { replayRanking } from '../../src/store/rankings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { findAlbum, findTrack } from '../support/library';
import { createReviewApp, getDayTime, RECORDS } from './support/reviewApp';

let app;

beforeEach(async () => {
  app = await createReviewApp();
});

/** Returns `[dayOffset, score]` for each point. */
const getHistory = title =>
  selectScoreHistory(
    app.store.getState(),
    findAlbum(app.store, title).id,
    app.services.clock.getTime(),
  ).points.map(({ time, score }) => [
    time && dayjs(time).diff(getDayTime(0), 'day'),
    score,
  ]);

const importRating = (title, fields) =>
  app.writeTables(transaction =>
    applyRating(transaction, {
      trackId: findTrack(app.store, title).id,
      ...fields,
    }),
  );

async function getPastRatings(dayOffset) {
  const tracks = await app.store.dispatch(
    replayRanking({ entity: 'track', time: getDayTime(dayOffset) }),
  );
  return tracks.map(track => track.rating);
}

it('has one point for each listen that changed the score', async () => {
  await app.rateTracks({ Wick: 10, Duet: 4 });
  app.setDay(10);
  await app.rateTracks({ Wick: 9, Duet: 7 });
  app.setDay(20);
  await app.rateTracks({ Wick: 8, Duet: 8 });
  app.setDay(30);
  await app.overrideScore('Cold Lantern', 9.5);
  app.setDay(40);
  await app.overrideScore('Cold Lantern', null);
  app.setDay(50);
  await app.rateTracks({ Wick: null, Duet: null });

  expect(getHistory('Cold Lantern')).toEqual([
    [0, 7],
    [10, 8],
    [30, 9.5],
    [40, 8],
    [50, null],
  ]);
});

it('keeps the first score when it is revised on the same day', async () => {
  await app.rateTracks({ Wick: 10, Duet: 4 });
  await app.rateTracks({ Duet: 8 });

  expect(getHistory('Cold Lantern')).toEqual([
    [0, 7],
    [0, 9],
  ]);
});

it('keeps the order of changes after the clock is set back', async () => {
  await app.rateTracks({ Slip: 6 });
  app.setDay(-3);
  await app.rateTracks({ Slip: 9 });
  app.setDay(10);
  await app.overrideScore('Afterglaze', 4);
  app.setDay(5);
  await app.overrideScore('Afterglaze', 5);
  app.setDay(20);

  expect(getHistory('Afterglaze')).toEqual([
    [0, 6],
    [0, 9],
    [10, 4],
    [10, 5],
  ]);
  expect(await getPastRatings(-1)).toEqual([]);
});

it('replays under today’s exclusions, so that they show no movement', async () => {
  await app.rateTracks({ Wick: 10, Duet: 4 });
  app.setDay(10);
  await app.updateTrack('Duet', { excluded: true });

  expect(getHistory('Cold Lantern')).toEqual([[0, 10]]);
});

it('starts from undated imports, whenever they were made', async () => {
  await app.rateTracks({ Wick: 10 });
  await importRating('Duet', {
    rating: 4,
    timestamp: getDayTime(10),
    undated: true,
  });

  expect(getHistory('Cold Lantern')).toEqual([
    [null, 4],
    [0, 7],
  ]);
  expect(await getPastRatings(-400)).toEqual([4]);
});

it('starts from restored ratings that have no event', async () => {
  await app.writeTables(({ updateRow }) => {
    updateRow('tracks', findTrack(app.store, 'Wick').id, { rating: 6 });
    updateRow('tracks', findTrack(app.store, 'Duet').id, { rating: 5 });
  });
  await app.rateTracks({ Wick: 9 });

  expect(getHistory('Cold Lantern')).toEqual([
    [null, 5.5],
    [0, 7],
  ]);
  expect(await getPastRatings(-1)).toEqual([6, 5]);
});

it('includes the ratings of a joined album, but not its override', async () => {
  await app.rateTracks({ Slip: 4 });
  await app.overrideScore('Afterglaze', 1);
  app.setDay(10);
  await app.rateTracks({ Encore: 8 });
  await app.writeTables(({ updateRow }) =>
    updateRow('albums', findAlbum(app.store, 'Afterglaze').id, {
      joinedAlbumId: findAlbum(app.store, 'Live at Dusk').id,
    }),
  );

  expect(getHistory('Afterglaze')).toEqual([
    [0, 4],
    [10, 6],
  ]);
});

it('keeps the date of an override that a scan moves to another album', async () => {
  await app.rateTracks({ Encore: 8 });
  app.setDay(10);
  await app.overrideScore('Live at Dusk', 9.5);
  app.services.mediaLibrary.setRecords(
    RECORDS.map(record =>
      record.title === 'Encore'
        ? {
            ...record,
            album: 'Tin Orchard',
            year: 2019,
            trackNumber: 4,
            path: 'Mara Venn/Tin Orchard/4.flac',
          }
        : record,
    ),
  );

  await app.store.dispatch(scanLibrary());

  expect(getHistory('Tin Orchard')).toEqual([
    [0, 8],
    [10, 9.5],
  ]);
  expect(
    await app.store.dispatch(
      replayRanking({ entity: 'album', time: getDayTime(5) }),
    ),
  ).toMatchObject([{ title: 'Tin Orchard', manualScore: null }]);
});
