import { LENGTH_RANGES } from '../../src/lib/albumFilter/criteria';
import { LISTEN_LATER } from '../../src/lib/albumLists/items';
import { insertManualAlbum } from '../../src/lib/manualAlbums/rows';
import { albumChosen } from '../../src/store/albumLists/listPlaybackSlice';
import {
  addListAlbum,
  createAlbumList,
} from '../../src/store/albumLists/thunks';
import { selectAlbum } from '../../src/store/library/entitySelectors';
import { setAlbumHidden } from '../../src/store/library/visibilityThunks';
import { setPin } from '../../src/store/lock/thunks';
import { createAlbumPicker } from '../../src/store/picks/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { PIN } from '../lock/support/lockedStore';
import { findAlbum } from '../support/library';
import { relaunchPlayback } from '../support/playback';
import { runTransaction } from '../support/writes';
import { setUpCollection } from './support/collection';

let app;

const getId = title => findAlbum(app.store, title).id;

const describePicks = (lengthRange = null) =>
  app.store
    .dispatch(createAlbumPicker())(lengthRange)
    .map(
      ({ albumId, reason, detail }) =>
        `${selectAlbum(app.store.getState(), albumId).title}: ${reason} / ${detail}`,
    );

async function playToEnd(title) {
  await app.startAlbum(title);
  await app.finishTrack();
  await app.finishTrack();
}

async function playFromNewList(titles, fields) {
  const albumIds = titles.map(getId);
  const albumListId = await app.store.dispatch(
    createAlbumList({ name: 'Trees', albumIds, ...fields }),
  );
  await app.dispatch(albumChosen({ albumListId, albumId: albumIds[0] }));
  await playToEnd(titles[0]);
}

beforeEach(async () => {
  app = await setUpCollection();
});

it('gives each of at most four albums a reason of its own', async () => {
  await app.dispatch(
    addListAlbum({ albumListId: LISTEN_LATER.id, albumId: getId('Damson') }),
  );
  await app.startAlbum('Elm', 'Elm 2');
  await app.advanceTime(480);
  await playToEnd('Ash');

  expect(describePicks()).toEqual([
    'Birch: Next by Mara Venn / 1995 · 45 min',
    'Damson: First in Listen later / Grey Kiln · 20 min',
    'Cedar: You gave it 9.00 in 2023 / Not heard for 3 years',
    'Elm: Left at track 2 / Oslo Kid · 22 min to go',
  ]);
});

it('limits the picks by length', () => {
  expect(describePicks(LENGTH_RANGES[0])).toEqual([
    'Damson: Added 2 days ago, unplayed / Grey Kiln · 20 min',
  ]);
});

it('picks no hidden, missing or manual album, even from Listen later', async () => {
  await app.dispatch(
    runTransaction(transaction =>
      insertManualAlbum(transaction, { artist: 'Oslo Kid', title: 'Vinyl' }),
    ),
  );
  for (const albumId of ['Vinyl', 'Cedar', 'Ash'].map(getId)) {
    await app.dispatch(addListAlbum({ albumListId: LISTEN_LATER.id, albumId }));
  }
  await app.dispatch(setAlbumHidden({ albumId: getId('Cedar'), hidden: true }));
  app.services.mediaLibrary.dropRecords(4);
  await app.dispatch(scanLibrary());

  expect(describePicks().map(text => text.split(':')[0])).toEqual([
    'Elm',
    'Damson',
  ]);
});

it('stops after an album of a list, and offers the next first, also after a restart', async () => {
  await playFromNewList(['Ash', 'Elm', 'Damson']);
  app.expectPlayback('Ash 2', 'ended');
  app = await relaunchPlayback(app);

  expect(describePicks()[0]).toMatch('Elm: Next in Trees');
  expect(describePicks(LENGTH_RANGES[0])[0]).toMatch('Damson: Later in Trees');

  await playToEnd('Cedar');
  expect(describePicks()[0]).toMatch('Damson: Next by Grey Kiln');
});

it('uses no score and no saved ranking while locked', async () => {
  await playFromNewList(['Cedar', 'Birch', 'Ash'], { fromRanking: true });
  await app.store.dispatch(setPin(PIN));

  expect(describePicks()).toEqual([
    'Damson: Next by Grey Kiln / 2000 · 20 min',
    'Elm: Added 1 day ago, unplayed / Oslo Kid · 1 h 0 min',
  ]);
});
