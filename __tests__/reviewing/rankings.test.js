import { compareTracksByRank } from '../../src/lib/library/order';
import { NO_FILTERS } from '../../src/lib/rankings/filters';
import { LOCKED, LockedError } from '../../src/store/lock/guards';
import { lockEnabledChanged } from '../../src/store/lock/lockSlice';
import { selectComparison } from '../../src/store/rankings/compareSelectors';
import {
  selectPastRanking,
  selectRanking,
} from '../../src/store/rankings/selectors';
import {
  loadTrackRanking,
  replayRanking,
} from '../../src/store/rankings/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { selectTimeline } from '../../src/store/timeline/selectors';
import { createTestStore } from '../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findArtist,
  getTableRows,
} from '../support/library';
import { runTransaction } from '../support/writes';
import { createReviewApp, getDayTime } from './support/reviewApp';

async function createRatedApp() {
  const app = await createReviewApp();
  await app.rateTracks({ Hallway: 10, Encore: 7, Wick: 8, Duet: 6, Slip: 7 });
  return {
    ...app,
    getTitles: (entity, filters) =>
      selectRanking(app.store.getState(), entity, {
        ...NO_FILTERS,
        ...filters,
      }).map(row => row.title),
  };
}

it('ranks by score, then rated track count, then A–Z, and re-sorts after a rating', async () => {
  const { getTitles, rateTracks } = await createRatedApp();
  expect(getTitles('album')).toEqual([
    'Tin Orchard',
    'Cold Lantern',
    'Afterglaze',
    'Live at Dusk',
  ]);
  expect(getTitles('track')).toEqual([
    'Hallway',
    'Wick',
    'Encore',
    'Slip',
    'Duet',
  ]);

  await rateTracks({ Hallway: 0, Slip: null });

  expect(getTitles('album')).toEqual([
    'Cold Lantern',
    'Live at Dusk',
    'Tin Orchard',
  ]);
  expect(getTitles('track')).toEqual(['Wick', 'Encore', 'Duet', 'Hallway']);
});

it('filters by artist, years and full rating', async () => {
  const { store, getTitles } = await createRatedApp();
  const artistId = findArtist(store, 'Mara Venn').id;
  const years = { first: 2010, last: 2019 };

  expect(getTitles('album', { artistId })).toEqual([
    'Tin Orchard',
    'Live at Dusk',
  ]);
  expect(getTitles('album', { years })).toEqual([
    'Tin Orchard',
    'Cold Lantern',
  ]);
  expect(getTitles('album', { years, isFullyRated: true })).toEqual([
    'Cold Lantern',
  ]);
  expect(getTitles('track', { artistId })).toEqual([
    'Hallway',
    'Encore',
    'Duet',
  ]);
  expect(getTitles('track', { artistId, years })).toEqual(['Hallway', 'Duet']);
});

it('filters by edited years and joined artists', async () => {
  const { store, getTitles, writeTables } = await createRatedApp();
  const artistId = findArtist(store, 'Björna').id;
  await writeTables(({ updateRow }) => {
    updateRow('albums', findAlbum(store, 'Afterglaze').id, {
      overrideYear: 1999,
    });
    updateRow('artists', findArtist(store, 'Grey Kiln').id, {
      joinedArtistId: artistId,
    });
  });
  const filters = { artistId, years: { first: 1999, last: 1999 } };

  expect(getTitles('album', filters)).toEqual(['Afterglaze']);
  expect(getTitles('track', filters)).toEqual(['Slip']);
});

it('compares averages, rated counts and best albums', async () => {
  const { store, rateTracks, overrideScore } = await createReviewApp();
  await rateTracks({ Hallway: 8, Encore: 7 });
  await overrideScore('Live at Dusk', 9.5);
  const artistIds = ['Mara Venn', 'Grey Kiln'].map(
    name => findArtist(store, name).id,
  );

  expect(selectComparison(store.getState(), artistIds)).toMatchObject([
    {
      name: 'Mara Venn',
      averageScore: 8.75,
      ratedAlbumCount: 2,
      bestAlbum: { title: 'Live at Dusk' },
    },
    {
      name: 'Grey Kiln',
      averageScore: null,
      ratedAlbumCount: 0,
      bestAlbum: null,
    },
  ]);
});

it('sorts thousands of songs in slices, and follows a rating made meanwhile', async () => {
  const { store } = await createTestStore({
    records: createAlbumRecords({
      tracks: Array.from(
        { length: 1500 },
        (_item, index) => `Song ${(index * 7) % 1500}`,
      ),
    }),
  });
  await store.dispatch(
    runTransaction(({ updateRow }) =>
      getTableRows(store, 'tracks').forEach(({ id }) =>
        updateRow('tracks', id, { rating: (id % 20) / 2 }),
      ),
    ),
  );

  await Promise.all([
    store.dispatch(loadTrackRanking()),
    store.dispatch(rateTrack({ trackId: 0, rating: 10 })),
  ]);

  const getIds = tracks => tracks.map(({ id }) => id);
  expect(getIds(selectRanking(store.getState(), 'track'))).toEqual(
    getIds(getTableRows(store, 'tracks').sort(compareTracksByRank)),
  );
});

it('orders nothing by score while locked', async () => {
  const { store } = await createRatedApp();
  const replay = replayRanking({ entity: 'album', time: getDayTime(1) });
  const pastRows = await store.dispatch(replay);
  store.dispatch(lockEnabledChanged(true));
  const state = store.getState();

  expect(selectRanking(state, 'album')).toBe(LOCKED);
  expect(selectRanking(state, 'track')).toBe(LOCKED);
  expect(selectPastRanking(state, 'album', pastRows, NO_FILTERS)).toBe(LOCKED);
  expect(selectComparison(state, [0, 1])).toBe(LOCKED);
  expect(selectTimeline(state, 'track')).toBe(LOCKED);
  await expect(store.dispatch(replay)).rejects.toThrow(LockedError);
});
