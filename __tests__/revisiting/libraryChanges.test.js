import { linkFiles, undoLink } from '../../src/store/link/thunks';
import { editAlbum, separateAlbum } from '../../src/store/metadata/thunks';
import {
  playPlaylist,
  restartAlbum,
  resumeAlbum,
} from '../../src/store/playback/thunks';
import {
  selectIsFreshListen,
  selectVisibleRating,
} from '../../src/store/ratings/listenSelectors';
import { freshListenEnded } from '../../src/store/ratings/ratingsSlice';
import { rateTrack } from '../../src/store/ratings/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { tablesReplaced } from '../../src/store/tables/tablesSlice';
import { createAlbumRecords, findAlbum, getTables } from '../support/library';
import { relaunchPlayback } from '../support/playback';
import { setUpRatedAlbum } from './support/ratedAlbum';

const FRESH_RATINGS = [null, 9, null];

let player;
let albumId;
let trackIds;
let otherAlbum;

const getVisibleRatings = () =>
  trackIds.map(trackId =>
    selectVisibleRating(player.store.getState(), trackId),
  );

const isFreshListen = id => selectIsFreshListen(player.store.getState(), id);

const joinOtherAlbum = () =>
  player.dispatch(
    editAlbum({
      albumId,
      texts: { title: 'Afterglaze' },
      decision: { targetId: otherAlbum.id },
    }),
  );

beforeEach(async () => {
  ({ player, albumId, trackIds } = await setUpRatedAlbum());
  otherAlbum = findAlbum(player.store, 'Afterglaze');
  await player.startAlbum('Afterglaze');
  await player.dispatch(restartAlbum(albumId, { isFresh: true }));
  await player.dispatch(rateTrack({ trackId: trackIds[1], rating: 9 }));
});

it('keeps a fresh listen through a join, a restart and a separation', async () => {
  await joinOtherAlbum();
  player = await relaunchPlayback(player);
  expect(getVisibleRatings()).toEqual(FRESH_RATINGS);
  expect(isFreshListen(otherAlbum.id)).toBe(true);

  await player.dispatch(separateAlbum(albumId));
  expect(getVisibleRatings()).toEqual(FRESH_RATINGS);
  expect(isFreshListen(otherAlbum.id)).toBe(false);
});

it('resumes at its bookmark after a join', async () => {
  await player.finishTrack();
  await player.dispatch(playPlaylist({ playlistId: 0, name: 'Mix', trackIds }));
  await player.startAlbum('Afterglaze');
  await player.finishTrack();

  await joinOtherAlbum();
  await player.dispatch(resumeAlbum(otherAlbum.id));

  player.expectPlayback('Hallway', 'playing');
});

it('ends a fresh listen when a restore replaces the tables', async () => {
  await player.dispatch(tablesReplaced({ tables: getTables(player.store) }));

  expect(getVisibleRatings()).toEqual([6.5, 9, 3.5]);
});

it('merges the fresh listens of two joined albums, and ends them together', async () => {
  const [trackId] = otherAlbum.trackIds;
  await player.dispatch(restartAlbum(otherAlbum.id, { isFresh: true }));
  await player.dispatch(rateTrack({ trackId, rating: 2 }));

  await joinOtherAlbum();
  expect(getVisibleRatings()).toEqual(FRESH_RATINGS);
  expect(selectVisibleRating(player.store.getState(), trackId)).toBe(2);

  await player.dispatch(freshListenEnded(otherAlbum.id));
  expect(getVisibleRatings()).toEqual([6.5, 9, 3.5]);
});

it('keeps a fresh listen when a missing album is linked to its files, and after Undo', async () => {
  player.services.mediaLibrary.setRecords(
    createAlbumRecords({
      artist: 'Grey Kiln',
      album: 'Vespers',
      tracks: ['Wick', 'Halo', 'Ache'].map(title => ({ title, duration: 500 })),
    }),
  );
  await player.dispatch(freshListenEnded(albumId));
  await player.dispatch(scanLibrary());
  const newAlbum = findAlbum(player.store, 'Vespers');
  await player.dispatch(restartAlbum(newAlbum.id, { isFresh: true }));
  const pairs = trackIds.map((trackId, index) => ({
    trackId,
    newTrackId: newAlbum.trackIds[index],
  }));

  const { linkId } = await player.store.dispatch(linkFiles({ pairs }));
  expect(getVisibleRatings()).toEqual([null, null, null]);

  await player.dispatch(undoLink(linkId));
  expect([albumId, newAlbum.id].map(isFreshListen)).toEqual([false, true]);
});
