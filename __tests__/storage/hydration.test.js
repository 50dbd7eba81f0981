import { generateSourceRecords } from '../../dev/generateSourceRecords';
import { createAppStore } from '../../src/store/createAppStore';
import { selectTrack } from '../../src/store/library/entitySelectors';
import { selectLibraryAlbums } from '../../src/store/library/listSelectors';
import {
  preferencesChanged,
  selectPreference,
} from '../../src/store/preferences/preferencesSlice';
import { rateTrack } from '../../src/store/ratings/thunks';
import { selectIsHydrated } from '../../src/store/storage/storageSlice';
import { waitForHydration } from '../../src/store/storage/thunks';
import { createTestStore, openStore } from '../support/createTestStore';
import { getTableRows, getTables } from '../support/library';

/** Its timeline has several pages. */
async function createAppWithHistory() {
  const app = await createTestStore({
    records: generateSourceRecords({ trackCount: 200, seed: 1 }),
  });
  for (let trackId = 0; trackId < 150; trackId++) {
    await app.store.dispatch(rateTrack({ trackId, rating: 6 }));
  }
  return app;
}

it('lists albums before any track has loaded', async () => {
  const { getState } = createAppStore((await createAppWithHistory()).services);

  expect(selectLibraryAlbums(getState(), 'score')[0].computedScore).toBe(6);
  expect(selectTrack(getState(), 3)).toBeNull();
});

it('saves a rating before history has loaded, and keeps all of that history', async () => {
  const { store: previousStore, services } = await createAppWithHistory();
  const previousEvents = getTableRows(previousStore, 'timelineEvents');
  const store = createAppStore(services);

  await store.dispatch(rateTrack({ trackId: 199, rating: 8 }));

  expect(selectIsHydrated(store.getState())).toBe(false);
  const reopenedStore = await openStore(services);
  const events = getTableRows(reopenedStore, 'timelineEvents');
  expect(events.slice(0, previousEvents.length)).toEqual(previousEvents);
  expect(events[previousEvents.length]).toMatchObject({
    entityId: 199,
    newValue: 8,
  });
  await store.dispatch(waitForHydration());
  expect(getTables(store)).toEqual(getTables(reopenedStore));
});

it('saves a preference that is changed before the tables have loaded', async () => {
  const { store: previousStore, services } = await createAppWithHistory();
  const { dispatch } = createAppStore(services);

  dispatch(preferencesChanged({ appearance: 'dark' }));
  await dispatch(waitForHydration());

  const store = await openStore(services);
  expect(selectPreference(store.getState(), 'appearance')).toBe('dark');
  expect(getTables(store)).toEqual(getTables(previousStore));
});
