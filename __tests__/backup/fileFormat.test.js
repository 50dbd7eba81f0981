import { createDevCloud } from '../../dev/firebase/createDevCloud';
import { TABLE_FORMATS } from '../../src/lib/backup/backupFormat';
import { unlockWithPin } from '../../src/store/lock/thunks';
import { selectPlaylistItems } from '../../src/store/playlists/selectors';
import { createLockedStore, NOTE_TEXT, PIN } from '../lock/support/lockedStore';
import { createUnratedApp } from '../support/apps';
import {
  createTestServices,
  createTestStore,
} from '../support/createTestStore';
import {
  createAlbumRecords,
  findAlbum,
  findTrack,
  getTableRows,
} from '../support/library';
import minimalBackup from './fixtures/minimal.json';
import version1Backup from './fixtures/version1.json';
import { restoreText, saveBackupText } from './support/operations';

it('restores a file with only the core fields, and matches it to the device files', async () => {
  const app = await createUnratedApp();
  const { store } = app;

  expect(await restoreText(app, JSON.stringify(minimalBackup))).toEqual({
    isScanned: true,
  });

  const records = createAlbumRecords();
  const tracks = records.map(({ title }) => findTrack(store, title));
  const [firstFrost, , glassRoad] = tracks;
  expect(tracks).toMatchObject(
    [8, 2, 6].map((rating, index) => ({
      rating,
      ratedAt: Date.UTC(2026, 9, 1, 18),
      sourceId: records[index].sourceId,
      missing: false,
    })),
  );
  expect(getTableRows(store, 'albums')).toHaveLength(1);
  expect(findAlbum(store, 'Tin Orchard (Deluxe)')).toMatchObject({
    computedScore: 6,
    artworkUri: records[0].artworkUri,
    trackIds: tracks.map(track => track.id),
  });
  const [note] = getTableRows(store, 'notes');
  expect(note).toMatchObject({ trackId: glassRoad.id, albumId: null });
  expect(getTableRows(store, 'timelineEvents')).toMatchObject([
    { kind: 'rated', entityId: firstFrost.id },
    { kind: 'noted', entityId: glassRoad.id, noteId: note.id },
  ]);
  expect(
    selectPlaylistItems(store.getState(), 0).map(item => item.trackId),
  ).toEqual([glassRoad.id, firstFrost.id]);
});

// Users hold files like this fixture. Never edit it: add one for each new version.
it('restores every value of a version 1 file', async () => {
  const app = await createTestStore({ records: [] });
  app.services.mediaLibrary.setPermission('denied');

  expect(await restoreText(app, JSON.stringify(version1Backup))).toEqual({
    isScanned: false,
  });

  expect(JSON.parse(await saveBackupText(app)).tables).toMatchObject(
    version1Backup.tables,
  );
});

it('writes no PIN, lock state or token', async () => {
  const { secureStorage } = createTestServices();
  const setItem = jest.spyOn(secureStorage, 'setItem');
  const cloud = createDevCloud();
  cloud.sessionStorage.set('authUser', '{"refreshToken":"session-secret"}');
  const app = await createLockedStore({ cloud, secureStorage });
  await app.store.dispatch(unlockWithPin(PIN));
  const { salt, hash } = JSON.parse(setItem.mock.lastCall[1]);

  const text = await saveBackupText(app);

  expect(text).toContain(NOTE_TEXT);
  expect(text).not.toMatch(
    new RegExp(
      [PIN, salt, hash, 'session-secret|pin|lock|token'].join('|'),
      'i',
    ),
  );
  const backup = JSON.parse(text);
  expect(Object.keys(backup)).toEqual(Object.keys(minimalBackup));
  expect(Object.keys(backup.tables).sort()).toEqual(
    Object.keys(TABLE_FORMATS).sort(),
  );
});
