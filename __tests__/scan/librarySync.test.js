import { createEmptyTables } from '../../src/lib/tables/schema';
import { createAppStore } from '../../src/store/createAppStore';
import {
  selectPermissionStatus,
  selectScanProgress,
} from '../../src/store/scan/scanSlice';
import {
  CHANGE_DEBOUNCE_MS,
  refreshPermission,
  requestPermission,
  scanLibrary,
  startLibrarySync,
} from '../../src/store/scan/thunks';
import { replaceTables } from '../../src/store/storage/thunks';
import {
  createTestServices,
  createTestStore,
  openStore,
} from '../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../support/library';

const RECORDS = createAlbumRecords();

const getStatus = store => selectPermissionStatus(store.getState());

async function openUnscannedStore(permission) {
  const services = createTestServices({ records: RECORDS, permission });
  return {
    services,
    store: await openStore(services),
    scanSpy: jest.spyOn(services.mediaLibrary, 'scan'),
  };
}

afterEach(() => jest.useRealTimers());

describe('permission', () => {
  it('imports on a grant, never showing an idle empty library', async () => {
    const { store } = await openUnscannedStore('undetermined');
    expect(getStatus(store)).toBe('unknown');
    await store.dispatch(refreshPermission());
    expect(getStatus(store)).toBe('undetermined');

    const idleTrackCounts = [];
    store.subscribe(() => {
      if (selectScanProgress(store.getState()) === null) {
        idleTrackCounts.push(getTableRows(store, 'tracks').length);
      }
    });
    await store.dispatch(requestPermission());
    expect(idleTrackCounts).toEqual([3]);
  });

  it('remembers a refusal that Android reports as undetermined', async () => {
    const { store, services, scanSpy } = await openUnscannedStore('denied');
    await store.dispatch(requestPermission());
    services.mediaLibrary.setPermission('undetermined');
    const reopenedStore = await openStore(services);
    await reopenedStore.dispatch(refreshPermission());
    expect(getStatus(reopenedStore)).toBe('denied');
    expect(scanSpy).not.toHaveBeenCalled();
  });

  it('scans once when access is granted in the system settings', async () => {
    const { store, services, scanSpy } = await openUnscannedStore('denied');
    await store.dispatch(refreshPermission());
    services.mediaLibrary.setPermission('granted');
    await store.dispatch(refreshPermission());
    await store.dispatch(refreshPermission());
    expect(scanSpy).toHaveBeenCalledTimes(1);
  });

  it('offers the prompt when the first check fails', async () => {
    const { store, services } = await openUnscannedStore('granted');
    jest
      .spyOn(services.mediaLibrary, 'getPermissionStatus')
      .mockRejectedValue(new Error('no activity'));
    await store.dispatch(refreshPermission());
    expect(getStatus(store)).toBe('undetermined');
  });

  it('is known before hydration at the next launch', async () => {
    const { services } = await createTestStore({ records: RECORDS });
    expect(getStatus(createAppStore(services))).toBe('granted');
  });
});

describe('startLibrarySync', () => {
  async function startSync(store) {
    jest.useFakeTimers();
    const stopSync = store.dispatch(startLibrarySync());
    await jest.runAllTimersAsync();
    return stopSync;
  }

  it('scans at launch, once per burst of changes, and not after it is stopped', async () => {
    const { store, services, scanSpy } = await openUnscannedStore('granted');
    const stopSync = await startSync(store);
    expect(getTableRows(store, 'tracks')).toHaveLength(3);

    for (let index = 0; index < 3; index++) {
      services.mediaLibrary.dropRecords(1);
      services.mediaLibrary.emitChange();
      await jest.advanceTimersByTimeAsync(CHANGE_DEBOUNCE_MS - 1);
    }
    await jest.runAllTimersAsync();
    expect(getTableRows(store, 'albums')).toMatchObject([
      { missingTrackCount: 3 },
    ]);

    services.mediaLibrary.emitChange();
    stopSync();
    services.mediaLibrary.emitChange();
    await jest.runAllTimersAsync();
    expect(scanSpy).toHaveBeenCalledTimes(2);
  });

  it('scans after the tables are replaced', async () => {
    const { store } = await createTestStore({ records: RECORDS });
    await startSync(store);
    await store.dispatch(replaceTables({ tables: createEmptyTables() }));
    await jest.runAllTimersAsync();
    expect(getTableRows(store, 'tracks')).toHaveLength(3);
  });

  it('does not repeat the scan that follows a restore', async () => {
    const { store, scanSpy } = await openUnscannedStore('granted');
    await startSync(store);
    scanSpy.mockClear();
    await store.dispatch(replaceTables({ tables: createEmptyTables() }));
    store.dispatch(scanLibrary());
    await jest.runAllTimersAsync();
    expect(scanSpy).toHaveBeenCalledTimes(1);
  });

  it('keeps the library when access was revoked', async () => {
    const { store, services } = await createTestStore({ records: RECORDS });
    const { tables } = store.getState();
    services.mediaLibrary.setPermission('denied');
    await startSync(store);
    expect(getStatus(store)).toBe('denied');
    expect(selectScanProgress(store.getState())).toBeNull();
    expect(store.getState().tables).toBe(tables);
  });
});
