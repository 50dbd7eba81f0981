import { applyRating } from '../../src/lib/library/ratings';
import { PAGE_SIZE } from '../../src/lib/tables/table';
import { insertHeadings } from '../../src/lib/timeline/insertHeadings';
import { prepareHistory } from '../../src/store/history/prepareHistory';
import {
  deleteNote,
  restoreNote,
  saveNote,
} from '../../src/store/notes/thunks';
import {
  selectImportedEventCount,
  selectTimeline,
  selectTimelineMonths,
} from '../../src/store/timeline/selectors';
import { formatMonth } from '../../src/utils/format';
import { findAlbum, findTrack } from '../support/library';
import { getEntries, readTimeline } from './support/historyViews';
import { createReviewApp, getDayTime } from './support/reviewApp';

it('groups the ratings and notes of a listen, across midnight and around other albums', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Wick: 1 });
  app.setDay(0.49);
  await app.rateTracks({ Wick: 2, Slip: 3 });
  app.setDay(0.51);
  await app.rateTracks({ Duet: 4 });
  await app.store.dispatch(
    saveNote({ trackId: findTrack(app.store, 'Duet').id, body: 'Two voices.' }),
  );

  expect(
    insertHeadings(getEntries(app, 'track'))
      .map(item => item.newValue ?? item.kind)
      .join(' '),
  ).toBe('day albumPlay noted 4 2 day albumPlay 3 albumPlay 1');
});

it('gives joined albums one history, and names the join', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Slip: 2, Encore: 8 });
  app.setDay(1);
  await app.rateTracks({ Slip: 4 });
  await app.writeTables(({ updateRow }) =>
    updateRow('albums', findAlbum(app.store, 'Afterglaze').id, {
      joinedAlbumId: findAlbum(app.store, 'Live at Dusk').id,
    }),
  );

  expect(readTimeline(app, 'album')).toEqual([
    'Track list changed 8.00 → 6.00',
    'Score changed 5.00 → 6.00',
    'First rated 5.00',
  ]);
});

it('offers only the months that have events', async () => {
  const app = await createReviewApp();
  for (const [rating, dayOffset] of [0, -400, 1, 60].entries()) {
    app.setDay(dayOffset);
    await app.rateTracks({ Slip: rating });
  }

  expect(
    selectTimelineMonths(app.store.getState(), 'track', getDayTime(60)).map(
      month => formatMonth(month.startTime),
    ),
  ).toEqual(['December 2025', 'January 2027', 'March 2027']);
});

it('hides the event of a deleted note until the note is restored', async () => {
  const app = await createReviewApp();
  const { store } = app;
  const noteId = await store.dispatch(
    saveNote({ albumId: 0, body: 'A winter record.' }),
  );

  const note = await store.dispatch(deleteNote(noteId));
  expect(readTimeline(app, 'album')).toEqual([]);

  await store.dispatch(restoreNote(note));
  expect(readTimeline(app, 'album')).toEqual(['noted']);
});

it('shows the undated events of one import as one entry, across pages', async () => {
  const { store, writeTables } = await createReviewApp();
  const eventCount = 3 * PAGE_SIZE;
  await writeTables(transaction => {
    for (let index = 0; index < eventCount; index++) {
      applyRating(transaction, {
        trackId: 0,
        rating: index % 10,
        timestamp: getDayTime(0),
        undated: true,
      });
    }
    applyRating(transaction, {
      trackId: 1,
      rating: 5,
      timestamp: getDayTime(0) + 1,
      undated: true,
    });
  });

  const state = store.getState();
  expect(
    selectTimeline(state, 'track').entries.map(({ kind, time }) => [
      kind,
      selectImportedEventCount(state, time),
    ]),
  ).toEqual([
    ['imported', 1],
    ['imported', eventCount],
  ]);
});

it('reads no old event to show a new rating', async () => {
  const { store, rateTracks, writeTables } = await createReviewApp();
  await writeTables(transaction => {
    for (let index = 0; index < 10 * PAGE_SIZE; index++) {
      applyRating(transaction, {
        trackId: 0,
        rating: index % 10,
        timestamp: getDayTime(index - 1000),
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

  expect(selectTimeline(store.getState(), 'track').entries[0].newValue).toBe(
    6.5,
  );
  expect(getTime).not.toHaveBeenCalled();
});

it('returns the same timeline after idle work has read the history', async () => {
  const app = await createReviewApp();
  await app.rateTracks({ Wick: 1 });
  const options = { currentTime: getDayTime(0) };
  const timeline = selectTimeline(app.store.getState(), 'track', options);

  app.setDay(0.25);
  await app.store.dispatch(prepareHistory());

  expect(timeline.entries).toHaveLength(1);
  expect(selectTimeline(app.store.getState(), 'track', options)).toBe(timeline);
});
