import { LISTEN_LATER } from '../../src/lib/albumLists/items';
import { insertLoggedPlay } from '../../src/lib/library/plays';
import { selectIsHeardNoticeDue } from '../../src/store/albumLists/listenLater';
import { selectIsInList } from '../../src/store/albumLists/selectors';
import {
  addListAlbum,
  restoreAlbumListItems,
} from '../../src/store/albumLists/thunks';
import { DAY_MS, START_TIME } from '../support/createTestStore';
import { createAlbumRecords } from '../support/library';
import { setUpPlayback } from '../support/playback';
import { runTransaction } from '../support/writes';

// The first two tracks make up 90% of the album.
const RECORDS = createAlbumRecords({
  tracks: [
    { title: 'First Frost', duration: 450 },
    { title: 'Hallway', duration: 450 },
    { title: 'Glass Road', duration: 100 },
  ],
});
const ENTRY = { albumListId: LISTEN_LATER.id, albumId: 0 };

let player;

const getState = () => player.store.getState();
const isInListenLater = () => selectIsInList(getState(), LISTEN_LATER.id, 0);

async function playTracks(trackCount, firstTitle) {
  await player.startAlbum('Tin Orchard', firstTitle);
  for (let index = 0; index < trackCount; index++) {
    await player.finishTrack();
  }
}

beforeEach(async () => {
  player = await setUpPlayback({ records: RECORDS });
  await player.dispatch(addListAlbum(ENTRY));
});

it('keeps an album that ended after a partial listen', async () => {
  await playTracks(2, 'Hallway');

  expect(isInListenLater()).toBe(true);
});

it('drops an album after a complete listen, and offers Undo once it has ended', async () => {
  await playTracks(2);
  expect(isInListenLater()).toBe(false);
  expect(selectIsHeardNoticeDue(getState())).toBe(false);

  await player.finishTrack();
  expect(selectIsHeardNoticeDue(getState())).toBe(true);

  await player.dispatch(
    restoreAlbumListItems(getState().listPlayback.heardItems),
  );
  expect(isInListenLater()).toBe(true);
});

it('needs a whole new listen for an album added again the same evening', async () => {
  await playTracks(3);
  player.services.clock.advanceTime(60_000);
  await player.dispatch(addListAlbum(ENTRY));

  await playTracks(1, 'Glass Road');
  expect(isInListenLater()).toBe(true);

  await playTracks(3);
  expect(isInListenLater()).toBe(false);
});

it('counts a logged listen, unless it dates from before the album was added', async () => {
  const logPlay = timestamp =>
    player.dispatch(
      runTransaction(transaction =>
        insertLoggedPlay(transaction, { albumId: 0, timestamp }),
      ),
    );

  await logPlay(START_TIME - DAY_MS);
  expect(isInListenLater()).toBe(true);

  await logPlay(START_TIME - 60_000);
  expect(isInListenLater()).toBe(false);
});
