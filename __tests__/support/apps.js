import { saveNote } from '../../src/store/notes/thunks';
import { rateTrack } from '../../src/store/ratings/thunks';
import { createTestStore } from './createTestStore';
import { createAlbumRecords, findTrack } from './library';

/** Returns `{ store, services }` with one unrated album of three tracks. */
export const createUnratedApp = options =>
  createTestStore({ records: createAlbumRecords(), ...options });

/** Like `createUnratedApp`, with a rating of 8 and a note on "First Frost". */
export async function createRatedApp({
  noteBody = 'Slow to open.',
  ...options
} = {}) {
  const app = await createUnratedApp(options);
  const trackId = findTrack(app.store, 'First Frost').id;
  await app.store.dispatch(rateTrack({ trackId, rating: 8 }));
  await app.store.dispatch(saveNote({ trackId, body: noteBody }));
  return app;
}
