import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { compareAlbumsByRank } from '../../src/lib/library/order';
import {
  selectAlbum,
  selectArtist,
  selectTrack,
} from '../../src/store/library/entitySelectors';
import {
  selectLibraryAlbums,
  selectArtistList,
  selectUnratedAlbumList,
} from '../../src/store/library/listSelectors';
import { preloadIndexes } from '../../src/store/library/thunks';
import { preferencesChanged } from '../../src/store/preferences/preferencesSlice';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore, START_TIME } from '../support/createTestStore';
import {
  createAlbumRecords,
  findTrack,
  getTableRows,
} from '../support/library';
import { rateByTitle } from '../support/writes';

const records = [
  ...createAlbumRecords({
    artist: 'Zoé Marl',
    album: 'Étang',
    tracks: ['Roseau'],
  }),
  ...createAlbumRecords({
    artist: 'The Birches',
    album: 'Long Winter',
    year: 1997,
    tracks: ['Thaw', 'Ember'],
  }),
  ...createAlbumRecords({
    artist: 'The Birches',
    album: 'Fables',
    year: 2004,
    tracks: ['Fox'],
  }),
];

const getTitles = (state, albums) =>
  albums.map(({ id }) => selectAlbum(state, id).title);

it('orders albums, artists and unrated albums by each sort', async () => {
  const { store } = await createTestStore({ records });
  await rateByTitle(store, 'Roseau', 9);
  await rateByTitle(store, 'Thaw', 0);
  const state = store.getState();
  const getNames = sort =>
    selectArtistList(state, sort).map(({ id }) => selectArtist(state, id).name);

  expect(getTitles(state, selectLibraryAlbums(state, 'alphabetical'))).toEqual([
    'Étang',
    'Fables',
    'Long Winter',
  ]);
  expect(getTitles(state, selectLibraryAlbums(state, 'score'))).toEqual([
    'Étang',
    'Long Winter',
    'Fables',
  ]);
  expect(getNames('alphabetical')).toEqual(['The Birches', 'Zoé Marl']);
  expect(getNames('score')).toEqual(['Zoé Marl', 'The Birches']);
  expect(
    getTitles(state, selectUnratedAlbumList(state, 'alphabetical')),
  ).toEqual(['Fables', 'Long Winter']);
  expect(getTitles(state, selectUnratedAlbumList(state, 'artist'))).toEqual([
    'Long Winter',
    'Fables',
  ]);
});

it('keeps the shuffled order until the seed changes', async () => {
  const { store } = await createTestStore();
  const getIds = () =>
    selectUnratedAlbumList(store.getState(), 'shuffled').map(({ id }) => id);
  const [firstId, ...remainingIds] = getIds();

  for (const trackId of selectAlbum(store.getState(), firstId).trackIds) {
    await store.dispatch(rateTrack({ trackId, rating: 5 }));
  }
  expect(getIds()).toEqual(remainingIds);

  store.dispatch(preferencesChanged({ shuffleSeed: 2 }));
  expect(getIds()).not.toEqual(remainingIds);
  expect(new Set(getIds())).toEqual(new Set(remainingIds));
});

it('writes one track event and one album event for each rating change', async () => {
  const { store } = await createTestStore({ records });
  for (const rating of [7.5, 7.5, 0, null]) {
    await rateByTitle(store, 'Thaw', rating);
  }

  expect(getTableRows(store, 'timelineEvents')).toMatchObject(
    [
      { kind: 'rated', oldValue: null, newValue: 7.5 },
      { kind: 'rerated', oldValue: 7.5, newValue: 0 },
      { kind: 'rerated', oldValue: 0, newValue: null },
    ].flatMap(event =>
      ['track', 'album'].map(entity => ({ ...event, entity, at: START_TIME })),
    ),
  );
});

it('keeps the view of a track when its neighbour is rated', async () => {
  const { store } = await createTestStore({ records });
  const selectEmber = () =>
    selectTrack(store.getState(), findTrack(store, 'Ember').id);
  const expectedView = selectEmber();

  await rateByTitle(store, 'Thaw', 8);

  expect(selectEmber()).toBe(expectedView);
});

it('preloads a sorted list, which then follows a rating', async () => {
  // Enough albums that the index is sorted anew, whatever it held before.
  const { store } = await createTestStore({
    records: generateSourceRecords({ trackCount: 1000, seed: 1 }),
  });
  const getAlbums = () => selectLibraryAlbums(store.getState(), 'score');

  await store.dispatch(preloadIndexes());
  expect(getAlbums()).toEqual(
    getTableRows(store, 'albums').sort(compareAlbumsByRank),
  );

  const { id, trackIds } = getAlbums().at(-1);
  await store.dispatch(rateTrack({ trackId: trackIds[0], rating: 9 }));
  expect(getAlbums()[0].id).toBe(id);
});
