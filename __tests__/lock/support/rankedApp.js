import { createAlbumList } from '../../../src/store/albumLists/thunks';
import { setPin } from '../../../src/store/lock/thunks';
import { saveNote } from '../../../src/store/notes/thunks';
import {
  addPlaylistTracks,
  createPlaylist,
  saveSmartPlaylist,
} from '../../../src/store/playlists/thunks';
import { selectRanking } from '../../../src/store/rankings/selectors';
import { rateTrack } from '../../../src/store/ratings/thunks';
import { createTestStore } from '../../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../../support/library';
import { PIN } from './lockedStore';

export const NOTE_MARKER = 'confidential';

/** Matches each artist, album and song, also inside an artwork URI. */
export const NAME_PATTERN = /(Artist|Album) [A-C]|Song [A-C]\d/;

const RECORDS = [
  ['A', 'A'],
  ['A', 'B'],
  ['B', 'C'],
].flatMap(([artistLetter, albumLetter]) =>
  createAlbumRecords({
    artist: `Artist ${artistLetter}`,
    album: `Album ${albumLetter}`,
    tracks: [1, 2, 3].map(number => `Song ${albumLetter}${number}`),
  }),
);

/**
 * Returns a locked `{ store, services }` whose ratings are 'ascending' or
 * 'descending' by track id. Track 0 and album 0 have a note. Playlist 0 is manual,
 * 1 is ordered by rating and 2 is filtered by rating. Album list 0 is the user's own,
 * and 1 is a saved ranking.
 */
export async function createRankedApp(ratingOrder) {
  const app = await createTestStore({ records: RECORDS });
  const { dispatch } = app.store;
  const trackIds = getTableRows(app.store, 'tracks')
    .filter(track => track.number < 3)
    .map(track => track.id);
  for (const trackId of trackIds) {
    const rating = ratingOrder === 'ascending' ? trackId + 1 : 8 - trackId;
    await dispatch(rateTrack({ trackId, rating }));
  }
  // The player shows this track's rating, so it is equal in both libraries.
  await dispatch(rateTrack({ trackId: 0, rating: 4.5 }));
  const body = `This album note is ${NOTE_MARKER}.`;
  await dispatch(saveNote({ trackId: 0, body }));
  await dispatch(saveNote({ albumId: 0, body }));

  const playlistId = await dispatch(createPlaylist('Manual'));
  await dispatch(addPlaylistTracks({ playlistId, trackIds }));
  for (const [field, value, order] of [
    ['playCount', '0', 'rating'],
    ['rating', '7', 'album'],
  ]) {
    const rules = [{ field, op: 'gte', value }];
    await dispatch(saveSmartPlaylist({ name: 'Smart', rules, order }));
  }
  await dispatch(createAlbumList({ name: 'Own', albumIds: [2, 0, 1] }));
  const albumIds = selectRanking(app.store.getState(), 'album').map(
    album => album.id,
  );
  await dispatch(
    createAlbumList({ name: 'Best', albumIds, fromRanking: true }),
  );
  await dispatch(setPin(PIN));
  return app;
}
