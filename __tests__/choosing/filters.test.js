import {
  LENGTH_RANGES,
  NO_ALBUM_FILTER,
} from '../../src/lib/albumFilter/criteria';
import { insertManualAlbum } from '../../src/lib/manualAlbums/rows';
import { NO_FILTERS } from '../../src/lib/rankings/filters';
import {
  selectLibraryAlbums,
  selectUnratedAlbumList,
} from '../../src/store/library/listSelectors';
import { selectSortValueText } from '../../src/store/library/sortValueSelectors';
import { setPin } from '../../src/store/lock/thunks';
import { selectRanking } from '../../src/store/rankings/selectors';
import { PIN } from '../lock/support/lockedStore';
import { findAlbum } from '../support/library';
import { editRow, runTransaction } from '../support/writes';
import { setUpCollection } from './support/collection';

const FOLK = { key: 'folk', name: 'Folk' };
const UNDER_45_MINUTES = LENGTH_RANGES[1];

let app;

const getState = () => app.store.getState();
const getTitles = rows => rows.map(row => row.title).join(' ');
const filterTitles = fields =>
  getTitles(
    selectLibraryAlbums(getState(), 'alphabetical', {
      ...NO_ALBUM_FILTER,
      ...fields,
    }),
  );

beforeEach(async () => {
  app = await setUpCollection();
  await app.dispatch(
    runTransaction(transaction =>
      insertManualAlbum(transaction, { artist: 'Oslo Kid', title: 'Vinyl' }),
    ),
  );
});

it.each([
  [{}, 'Ash Birch Cedar Damson Elm'],
  [{ genre: FOLK }, 'Ash Birch Cedar Elm'],
  [{ years: { first: 1990, last: 1999 } }, 'Ash Birch Cedar'],
  [{ years: { first: 2000, last: 2000 } }, 'Damson'],
  [{ lengthRange: UNDER_45_MINUTES }, 'Ash Cedar Damson'],
  [{ lengthRange: LENGTH_RANGES.at(-1) }, 'Elm'],
  [{ scoreRange: { minimum: 8, limit: null } }, 'Birch Cedar'],
  [{ scoreRange: { minimum: 8, limit: 9 } }, 'Birch'],
  [{ scoreRange: { minimum: null, limit: 8 } }, 'Ash'],
  [{ hasNoScore: true }, 'Damson Elm'],
  [{ isNeverPlayed: true }, 'Damson Elm'],
  [{ isManual: true }, 'Vinyl'],
  [{ isManual: true, lengthRange: UNDER_45_MINUTES }, ''],
  [{ genre: FOLK, lengthRange: UNDER_45_MINUTES }, 'Ash Cedar'],
])('filters by %j', (fields, expectedTitles) => {
  expect(filterTitles(fields)).toBe(expectedTitles);
});

it.each([
  ['recentlyAdded', 'Elm Damson Cedar Birch Ash', 'Jan 2027'],
  ['year', 'Damson Cedar Birch Ash Elm', '2000'],
  ['longestUnheard', 'Birch Cedar Ash Damson Elm', 'Mar 2020'],
  ['mostPlayed', 'Cedar Ash Birch Damson Elm', '12 plays'],
])('orders by %s', (sort, expectedTitles, expectedValue) => {
  const albums = selectLibraryAlbums(getState(), sort);

  expect(getTitles(albums)).toBe(expectedTitles);
  expect(selectSortValueText(getState(), albums[0], sort)).toBe(expectedValue);
});

it('counts an album as unfinished until it ends', async () => {
  await app.startAlbum('Ash');
  await app.startAlbum('Elm', 'Elm 2');
  expect(filterTitles({ isUnfinished: true })).toBe('Ash Elm');

  await app.finishTrack();
  expect(filterTitles({ isUnfinished: true })).toBe('Ash');
});

it('follows the lengths of both albums when a track moves', async () => {
  const filter = { ...NO_ALBUM_FILTER, lengthRange: UNDER_45_MINUTES };
  selectLibraryAlbums(getState(), 'alphabetical', filter);

  await app.dispatch(
    editRow('tracks', findAlbum(app.store, 'Birch').trackIds[0], {
      overrideAlbumId: findAlbum(app.store, 'Ash').id,
    }),
  );

  expect(
    getTitles(selectLibraryAlbums(getState(), 'alphabetical', filter)),
  ).toBe('Birch Cedar Damson');
});

it('applies to Unrated and to both rankings', () => {
  const filters = { ...NO_FILTERS, lengthRange: UNDER_45_MINUTES };

  ['artist', 'alphabetical', 'shuffled'].forEach(sort =>
    expect(selectUnratedAlbumList(getState(), sort, filters)).toMatchObject([
      { id: findAlbum(app.store, 'Damson').id },
    ]),
  );
  expect(getTitles(selectRanking(getState(), 'album', filters))).toBe(
    'Cedar Ash',
  );
  expect(getTitles(selectRanking(getState(), 'track', filters))).toBe(
    'Cedar 1 Cedar 2 Ash 1 Ash 2',
  );
});

it('ignores the score criteria while locked', async () => {
  await app.store.dispatch(setPin(PIN));

  expect(filterTitles({ scoreRange: { minimum: 9, limit: null } })).toBe(
    filterTitles({}),
  );
  expect(filterTitles({ hasNoScore: true })).toBe(filterTitles({}));
});
