import { RESULTS, check, request } from 'react-native-permissions';
import { createFakeKeyValueStorage } from '../../dev/fakeKeyValueStorage';
import { installFileModule } from './support/fakeFileModule';
import {
  createAndroidRow,
  createIosRow,
  installMediaModule,
  setPlatform,
} from './support/fakeMediaModule';

// MMKV's own test mode does not share data between instances with one id.
let mockYearCache;
jest.mock('react-native-mmkv', () => ({
  MMKV: function MMKV() {
    return mockYearCache;
  },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
installFileModule();
const {
  createMediaLibrary,
} = require('../../src/platform/mediaLibrary/createMediaLibrary');

const scanYears = async () =>
  (await createMediaLibrary().scan()).map(record => record.year);

beforeEach(() => {
  mockYearCache = createFakeKeyValueStorage();
  setPlatform('android', 34);
});

describe('permission', () => {
  it.each([
    ['android', 32, 'android.permission.READ_EXTERNAL_STORAGE'],
    ['android', 33, 'android.permission.READ_MEDIA_AUDIO'],
    ['ios', '18.0', 'ios.permission.MEDIA_LIBRARY'],
  ])('on %s %s is %s', async (os, version, expectedName) => {
    setPlatform(os, version);
    installMediaModule();

    await createMediaLibrary().requestPermission();

    expect(request).toHaveBeenLastCalledWith(expectedName);
  });

  it.each([RESULTS.BLOCKED, RESULTS.UNAVAILABLE])(
    'is denied when the check returns %s',
    async result => {
      check.mockResolvedValueOnce(result);

      expect(await createMediaLibrary().getPermissionStatus()).toBe('denied');
    },
  );
});

it('rejects and releases the snapshot when a page fails', async () => {
  const { nativeModule } = installMediaModule({
    rows: [createAndroidRow({ sourceId: '1' })],
  });
  const mediaLibrary = createMediaLibrary();
  nativeModule.readScanPage.mockRejectedValueOnce(new Error('null cursor'));

  await expect(mediaLibrary.scan()).rejects.toThrow('null cursor');

  expect(nativeModule.endScan).toHaveBeenCalledTimes(1);
  expect(await mediaLibrary.scan()).toHaveLength(1);
});

describe('Android', () => {
  const createUndatedRow = (sourceId, directory, fields) =>
    createAndroidRow({
      sourceId: String(sourceId),
      album: 'Grey Kiln',
      year: undefined,
      path: `/Music/${directory}/${sourceId}.flac`,
      ...fields,
    });

  it.each([
    [
      { track: '2003', cdTrackNumber: '3/12', discNumber: '2/2' },
      { trackNumber: '3/12', discNumber: '2/2' },
    ],
    [{ track: '2003' }, { trackNumber: 2003, discNumber: undefined }],
    [
      { track: '0', year: '0' },
      { trackNumber: undefined, year: undefined },
    ],
    [{ durationMs: undefined }, { duration: undefined }],
    [
      { genre: 'Folk', addedTime: '1700000000' },
      { genre: 'Folk', dateAdded: 1700000000000 },
    ],
    [{ compilation: '1' }, { compilation: true }],
    [{ compilation: '0' }, { compilation: false }],
  ])('converts %j', async (fields, expectedFields) => {
    installMediaModule({
      rows: [createAndroidRow({ sourceId: '1', ...fields })],
    });

    expect(await createMediaLibrary().scan()).toMatchObject([expectedFields]);
  });

  it('reads an absent year from one file per album, across pages', async () => {
    const { nativeModule } = installMediaModule({
      rows: [
        ...Array.from({ length: 501 }, (_, index) =>
          createUndatedRow(index, 'Debut'),
        ),
        createUndatedRow(600, 'Reunion'),
        createUndatedRow(700, 'Live', { year: '2011' }),
      ],
    });
    nativeModule.readTags.mockImplementation(async fileUri =>
      fileUri.endsWith('/600') ? { TDRC: '2008-05-01' } : { DATE: '3/4/1994' },
    );

    expect(await scanYears()).toEqual([...Array(501).fill(1994), 2008, 2011]);
    expect(nativeModule.readTags).toHaveBeenCalledTimes(2);
  });

  it('reads a file again only after it is modified', async () => {
    const { nativeModule, setRows } = installMediaModule({
      rows: [createUndatedRow(1, 'Debut')],
    });
    expect(await scanYears()).toEqual([undefined]);
    nativeModule.readTags.mockResolvedValue({ DATE: '1994' });

    expect(await scanYears()).toEqual([undefined]);

    setRows([createUndatedRow(1, 'Debut', { modifiedTime: '1800000000' })]);
    expect(await scanYears()).toEqual([1994]);
  });

  it('completes the scan when a file is unreadable, and retries it', async () => {
    const { nativeModule } = installMediaModule({
      rows: [createUndatedRow(1, 'Debut')],
    });
    nativeModule.readTags
      .mockRejectedValueOnce(new Error('timeout'))
      .mockResolvedValue({ DATE: '1994' });

    expect(await scanYears()).toEqual([undefined]);
    expect(await scanYears()).toEqual([1994]);
  });
});

describe('iOS', () => {
  beforeEach(() => setPlatform('ios', '18.0'));

  it('counts cloud and protected items as skipped', async () => {
    installMediaModule({
      rows: [
        createIosRow({ sourceId: '1', fileUri: undefined }),
        createIosRow({ sourceId: '2', isProtected: true }),
        createIosRow({ sourceId: '18446744073709551614' }),
      ],
    });
    const onProgress = jest.fn();

    const records = await createMediaLibrary().scan({ onProgress });

    expect(records).toMatchObject([{ sourceId: '18446744073709551614' }]);
    expect(onProgress).toHaveBeenLastCalledWith({
      completedCount: 3,
      totalCount: 3,
      skippedCount: 2,
    });
  });

  it.each([
    [{}, { discNumber: undefined, trackNumber: undefined, year: undefined }],
    [{ year: 1994, releaseTime: 1199145600 }, { year: 1994 }],
    [{ year: 0, releaseTime: 1199145600 }, { year: 2008 }],
    [{ releaseTime: 0 }, { year: 1970 }],
    [
      { genre: 'Folk', addedTime: 1700000000.5 },
      { genre: 'Folk', dateAdded: 1700000000500 },
    ],
    [{ albumId: '0' }, { artworkUri: undefined }],
  ])('converts %j', async (fields, expectedFields) => {
    installMediaModule({ rows: [createIosRow({ sourceId: '1', ...fields })] });

    expect(await createMediaLibrary().scan()).toMatchObject([expectedFields]);
  });
});

describe('getArtworkUri', () => {
  let getArtworkFileUri;
  let getArtworkUri;

  beforeEach(() => {
    ({ getArtworkFileUri } = installMediaModule().nativeModule);
    ({ getArtworkUri } = createMediaLibrary());
  });

  it('rounds sizes up and shares a pending request', async () => {
    await Promise.all(
      [510.5, 512, 513].map(size => getArtworkUri('artwork:7-1', size)),
    );

    expect(getArtworkFileUri.mock.calls).toEqual([
      ['7-1', 512],
      ['7-1', 576],
    ]);
  });

  it('decodes three at a time, newest request first', async () => {
    const requests = ['1', '2', '3', '4', '5', '6'].map(id =>
      getArtworkUri(`artwork:${id}`, 100),
    );
    expect(getArtworkFileUri).toHaveBeenCalledTimes(3);

    await Promise.all(requests);

    expect(getArtworkFileUri.mock.calls.map(([id]) => id).join()).toBe(
      '1,2,3,6,5,4',
    );
  });

  it('retries after a failure', async () => {
    getArtworkFileUri.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(getArtworkUri('artwork:1', 100)).rejects.toThrow('ENOSPC');
    expect(await getArtworkUri('artwork:1', 100)).toMatch(/1-128\.jpg$/);
  });

  it('returns null when iOS resolves nil as undefined', async () => {
    getArtworkFileUri.mockResolvedValue(undefined);

    expect(await getArtworkUri('artwork:1', 100)).toBeNull();
  });

  it.each(['artwork:../../mmkv/verso', 'https://example.com/cover.jpg'])(
    'returns null for the foreign reference %s',
    async artworkUri => {
      expect(await getArtworkUri(artworkUri, 100)).toBeNull();
      expect(getArtworkFileUri).not.toHaveBeenCalled();
    },
  );
});
