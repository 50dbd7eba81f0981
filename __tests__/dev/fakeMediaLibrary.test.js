import { createFakeMediaLibrary } from '../../dev/fakeMediaLibrary';

const RECORDS = ['a', 'b', 'c'].map(sourceId => ({
  sourceId,
  fileUri: `/${sourceId}.wav`,
}));

const createGrantedLibrary = records =>
  createFakeMediaLibrary({ records, permission: 'granted' });

afterEach(() => jest.useRealTimers());

it('scans only after a request grants permission', async () => {
  const mediaLibrary = createFakeMediaLibrary({ records: RECORDS });

  await expect(mediaLibrary.scan()).rejects.toThrow('undetermined');
  expect(await mediaLibrary.requestPermission()).toBe('granted');
  expect(await mediaLibrary.scan()).toEqual(RECORDS);
});

it('keeps a denied permission denied', async () => {
  const mediaLibrary = createFakeMediaLibrary({ permission: 'denied' });

  expect(await mediaLibrary.requestPermission()).toBe('denied');
  await expect(mediaLibrary.scan()).rejects.toThrow('denied');
});

it('drops and restores records between scans', async () => {
  const mediaLibrary = createGrantedLibrary(RECORDS);

  mediaLibrary.dropRecords(1);
  mediaLibrary.dropRecords(1);
  expect(await mediaLibrary.scan()).toEqual([RECORDS[2]]);
  mediaLibrary.restoreRecords();
  expect(await mediaLibrary.scan()).toEqual(RECORDS);
});

it('resolves a file URI before the first scan', async () => {
  const mediaLibrary = createGrantedLibrary(async () => RECORDS);

  expect(await mediaLibrary.getFileUri('b')).toBe('/b.wav');
  await expect(mediaLibrary.getFileUri('z')).rejects.toThrow("'z'");
});

it('reports progress and skipped items during a delayed scan', async () => {
  jest.useFakeTimers();
  const handleProgress = jest.fn();
  const mediaLibrary = createGrantedLibrary(async ({ onProgress }) => {
    onProgress({ completedCount: 1, totalCount: 4, skippedCount: 1 });
    return RECORDS;
  });
  mediaLibrary.setScanDelay(1000);

  const scan = mediaLibrary.scan({ onProgress: handleProgress });
  await jest.advanceTimersByTimeAsync(500);
  expect(handleProgress).toHaveBeenLastCalledWith({
    completedCount: 2,
    totalCount: 4,
    skippedCount: 1,
  });
  await jest.advanceTimersByTimeAsync(500);
  expect(await scan).toEqual(RECORDS);
});
