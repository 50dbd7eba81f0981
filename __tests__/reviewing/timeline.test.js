import dayjs from 'dayjs';
import { applyRating } from '../../src/lib/library/ratings';
import { PAGE_SIZE } from '../../src/lib/tables/table';
import {
  deleteNote,
  restoreNote,
  saveNote,
} from '../../src/store/notes/thunks';
import { selectTimeline } from '../../src/store/timeline/selectors';
import { findAlbum } from '../support/library';
import { createReviewApp, getDayTime } from './support/reviewApp';

/** Returns `[kind, oldValue, newValue]` for each entry. */
const getEntries = (store, entity) =>
  selectTimeline(store.getState(), entity).entries.map(
    ({ kind, firstEvent, lastEvent }) => [
      kind,
      firstEvent.oldValue,
      lastEvent.newValue,
    ],
  );

it('lists every rating of a song, and merges an album’s score changes by local day', async () => {
  const { store, services, rateTracks, overrideScore } =
    await createReviewApp();
  services.clock.setTime(dayjs(getDayTime(1)).startOf('day').valueOf() - 3500);
  await rateTracks({ 'First Frost': 9, Hallway: 7, 'Glass Road': 5 });
  await rateTracks({ Hallway: 10 });
  await overrideScore('Tin Orchard', 9.5);

  expect(getEntries(store, 'track')).toEqual([
    ['rerated', 7, 10],
    ['rated', null, 5],
    ['rated', null, 7],
    ['rated', null, 9],
  ]);
  expect(getEntries(store, 'album')).toEqual([
    ['overridden', null, 9.5],
    ['rescored', 7, 8],
    ['rescored', 9, 7],
    ['rated', null, 9],
  ]);
});

it('omits a day’s score changes that cancel out', async () => {
  const { store, rateTracks } = await createReviewApp();
  for (const rating of [7, 8, 7]) {
    await rateTracks({ Slip: rating });
  }

  expect(getEntries(store, 'album')).toEqual([['rated', null, 7]]);
});

it('merges the score changes of joined albums', async () => {
  const { store, rateTracks, writeTables } = await createReviewApp();
  await rateTracks({ Slip: 2, Encore: 8 });
  await rateTracks({ Slip: 4 });
  await writeTables(({ updateRow }) =>
    updateRow('albums', findAlbum(store, 'Afterglaze').id, {
      joinedAlbumId: findAlbum(store, 'Live at Dusk').id,
    }),
  );

  expect(
    getEntries(store, 'album').filter(([kind]) => kind === 'rescored'),
  ).toEqual([['rescored', 2, 6]]);
});

it('hides the event of a deleted note until the note is restored', async () => {
  const { store } = await createReviewApp();
  const noteId = await store.dispatch(
    saveNote({ albumId: 0, body: 'A winter record.' }),
  );

  const note = await store.dispatch(deleteNote(noteId));
  expect(getEntries(store, 'album')).toEqual([]);

  await store.dispatch(restoreNote(note));
  expect(getEntries(store, 'album')).toEqual([['noted', null, null]]);
});

it('shows the undated events of one import as one entry, across pages', async () => {
  const { store, writeTables } = await createReviewApp();
  const eventCount = 3 * PAGE_SIZE;
  await writeTables(transaction => {
    for (let index = 0; index < eventCount; index++) {
      applyRating(transaction, {
        trackId: 0,
        rating: index % 10,
        at: getDayTime(0),
        undated: true,
      });
    }
    applyRating(transaction, {
      trackId: 1,
      rating: 5,
      at: getDayTime(0) + 1,
      undated: true,
    });
  });

  expect(selectTimeline(store.getState(), 'track')).toMatchObject({
    entries: [
      { kind: 'imported', eventCount: 1 },
      { kind: 'imported', eventCount },
    ],
    hasMore: false,
  });
});

it('ends a day’s score changes on the current score after a back-dated rating', async () => {
  const { store, rateTracks, setDay } = await createReviewApp();
  await rateTracks({ 'First Frost': 9, Hallway: 7 });
  setDay(-0.25);
  await rateTracks({ 'Glass Road': 5 });

  expect(getEntries(store, 'album')).toContainEqual(['rescored', 9, 7]);
});

it('reads no old event to show a new rating', async () => {
  const { store, rateTracks, writeTables } = await createReviewApp();
  await writeTables(transaction => {
    for (let index = 0; index < 10 * PAGE_SIZE; index++) {
      applyRating(transaction, {
        trackId: 0,
        rating: index % 10,
        at: getDayTime(index - 1000),
      });
    }
  });
  const getTime = jest.fn(() => getDayTime(-1000));
  Object.defineProperty(store.getState().tables.timelineEvents[0][0], 'at', {
    get: getTime,
  });
  selectTimeline(store.getState(), 'track');
  getTime.mockClear();

  await rateTracks({ Slip: 6.5 });

  expect(getEntries(store, 'track')[0][2]).toBe(6.5);
  expect(getTime).not.toHaveBeenCalled();
});
