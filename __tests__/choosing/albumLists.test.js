import fc from 'fast-check';
import { LISTEN_LATER } from '../../src/lib/albumLists/items';
import { getAlbumTitle } from '../../src/lib/library/overrides';
import {
  selectAlbumLists,
  selectListAlbums,
} from '../../src/store/albumLists/selectors';
import {
  addListAlbum,
  createAlbumList,
  deleteAlbumList,
  moveListAlbum,
  removeListAlbum,
  restoreAlbumList,
  restoreAlbumListItems,
} from '../../src/store/albumLists/thunks';
import { removeMissingTracks } from '../../src/store/library/visibilityThunks';
import { linkFiles, undoLink } from '../../src/store/link/thunks';
import { wipeProtectedData } from '../../src/store/lock/wipe';
import { editAlbum, separateAlbum } from '../../src/store/metadata/thunks';
import { scanLibrary } from '../../src/store/scan/thunks';
import { restoreText, saveBackupText } from '../backup/support/operations';
import { searchIds } from '../search/support/searchLibrary';
import { createTestStore, openStore } from '../support/createTestStore';
import { findDanglingReferences } from '../support/integrity';
import { createAlbumRecords, findAlbum, getTables } from '../support/library';
import { editAndJoin } from '../support/writes';

const createRecords = (album, duration) =>
  createAlbumRecords({ album, tracks: [{ title: `${album} song`, duration }] });

const RECORDS = ['Ash', 'Birch', 'Cedar', 'Damson'].flatMap((album, index) =>
  createRecords(album, 100 + 50 * index),
);
const TITLES = ['Cedar', 'Ash', 'Damson', 'Birch'];

let app, dispatch, albumListId;

const getId = title => findAlbum(app.store, title).id;
const getTitles = (store = app.store, listId = albumListId) =>
  selectListAlbums(store.getState(), listId).map(getAlbumTitle);
const joinAlbums = (title, targetTitle) =>
  dispatch(
    editAndJoin(editAlbum, {
      albumId: getId(title),
      texts: { title: targetTitle },
    }),
  );

function scanRecords(records) {
  app.services.mediaLibrary.setRecords(records);
  return dispatch(scanLibrary());
}

beforeEach(async () => {
  app = await createTestStore({ records: RECORDS });
  ({ dispatch } = app.store);
  const albumIds = [...TITLES, 'Cedar'].map(getId);
  albumListId = await dispatch(
    createAlbumList({ name: 'Trees', numbered: true, albumIds }),
  );
});

it('keeps its albums when their files move, and across a restart', async () => {
  await scanRecords(
    RECORDS.map(record => ({
      ...record,
      sourceId: `card/${record.sourceId}`,
      path: `card/${record.path}`,
    })).reverse(),
  );

  const store = await openStore(app.services);
  expect(getTitles(store)).toEqual(TITLES);
  expect(
    selectListAlbums(store.getState(), albumListId).map(
      album => album.missingTrackCount,
    ),
  ).toEqual([0, 0, 0, 0]);
});

it('shows two joined albums once, and both again after they are separated', async () => {
  const albumId = getId('Cedar');
  await joinAlbums('Cedar', 'Birch');
  expect(getTitles()).toEqual(['Birch', 'Ash', 'Damson']);

  await dispatch(separateAlbum(albumId));
  expect(getTitles()).toEqual(TITLES);
});

it('moves albums as an array would, joined ones included', async () => {
  await joinAlbums('Cedar', 'Birch');
  const getIds = () =>
    selectListAlbums(app.store.getState(), albumListId).map(({ id }) => id);

  await fc.assert(
    fc.asyncProperty(fc.nat(2), fc.nat(2), async (fromIndex, toIndex) => {
      const expectedIds = getIds();
      const [albumId] = expectedIds.splice(fromIndex, 1);
      expectedIds.splice(toIndex, 0, albumId);
      await dispatch(moveListAlbum({ albumListId, albumId, toIndex }));
      expect(getIds()).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 300, endOnFailure: true },
  );
});

it('follows a link to other files, and its Undo', async () => {
  const [trackId] = findAlbum(app.store, 'Ash').trackIds;
  await scanRecords([...RECORDS.slice(1), ...createRecords('Rowan', 777)]);
  await dispatch(addListAlbum({ albumListId, albumId: getId('Rowan') }));
  const [newTrackId] = findAlbum(app.store, 'Rowan').trackIds;

  const { linkId } = await dispatch(
    linkFiles({ pairs: [{ trackId, newTrackId }] }),
  );
  expect(getTitles()).toEqual(['Cedar', 'Rowan', 'Damson', 'Birch']);

  await dispatch(undoLink(linkId));
  expect(getTitles()).toEqual([...TITLES, 'Rowan']);
});

it('restores every list on a phone that numbers its albums differently', async () => {
  await dispatch(
    addListAlbum({ albumListId: LISTEN_LATER.id, albumId: getId('Birch') }),
  );
  const newApp = await createTestStore({ records: RECORDS.toReversed() });

  await restoreText(newApp, await saveBackupText(app));

  expect(selectAlbumLists(newApp.store.getState())).toMatchObject([
    { name: 'Trees', numbered: true },
  ]);
  expect(getTitles(newApp.store)).toEqual(TITLES);
  expect(getTitles(newApp.store, LISTEN_LATER.id)).toEqual(['Birch']);
});

it('undoes a removal and a deletion, without an album that was deleted meanwhile', async () => {
  const items = await dispatch(
    removeListAlbum({ albumListId, albumId: getId('Damson') }),
  );
  expect(getTitles()).toEqual(['Cedar', 'Ash', 'Birch']);
  await dispatch(restoreAlbumListItems(items));

  const deletedRows = await dispatch(deleteAlbumList(albumListId));
  await scanRecords(RECORDS.slice(1));
  await dispatch(removeMissingTracks(findAlbum(app.store, 'Ash').trackIds));
  await dispatch(restoreAlbumList(deletedRows));

  expect(getTitles()).toEqual(['Cedar', 'Damson', 'Birch']);
  expect(findDanglingReferences(getTables(app.store))).toEqual([]);
});

it('loses only saved rankings in a wipe', async () => {
  await dispatch(
    createAlbumList({ name: 'Best', fromRanking: true, albumIds: [1, 0] }),
  );

  await dispatch(wipeProtectedData());

  expect(selectAlbumLists(app.store.getState())).toMatchObject([
    { name: 'Trees' },
  ]);
  expect(getTitles()).toEqual(TITLES);
  expect(getTitles(app.store, albumListId + 1)).toEqual([]);
});

it('is found by Search, as is Listen later', async () => {
  expect((await searchIds(app.store, 'tree')).albumLists).toEqual([
    albumListId,
  ]);
  await dispatch(createAlbumList({ name: 'Other' }));
  expect((await searchIds(app.store, 'later')).albumLists).toEqual([
    LISTEN_LATER.id,
  ]);
});
