// A stand-in for the Kotlin and Swift VersoMediaLibrary modules. The test file
// must replace react-native-permissions with that library's own mock.

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { RESULTS, check, request } from 'react-native-permissions';

/** MediaStore rows hold strings only. */
export function createAndroidRow({ sourceId, duration = 200, ...fields }) {
  return {
    sourceId,
    durationMs: String(duration * 1000),
    modifiedTime: '1700000000',
    year: '2019',
    path: `/storage/emulated/0/Music/${sourceId}.flac`,
    fileUri: `content://media/external/audio/media/${sourceId}`,
    ...fields,
  };
}

export function createIosRow({ sourceId, ...fields }) {
  return {
    sourceId,
    albumId: '18446744073709551615',
    discNumber: 0,
    trackNumber: 0,
    duration: 200,
    compilation: false,
    isProtected: false,
    fileUri: `ipod-library://item/item.m4a?id=${sourceId}`,
    ...fields,
  };
}

export function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest
    .spyOn(Platform, 'select')
    .mockImplementation(
      values => values[[os, 'native', 'default'].find(key => key in values)],
    );
}

/** `permission` behaves as it does in `createFakeMediaLibrary`. */
export function installMediaModule({ rows = [], permission = 'granted' } = {}) {
  const blockedResult =
    Platform.OS === 'android' ? RESULTS.DENIED : RESULTS.BLOCKED;
  check.mockImplementation(
    async () =>
      ({
        granted: RESULTS.GRANTED,
        undetermined: RESULTS.DENIED,
        denied: blockedResult,
      })[permission],
  );
  request.mockImplementation(async () => {
    permission = permission === 'denied' ? 'denied' : 'granted';
    return permission === 'denied' ? RESULTS.BLOCKED : RESULTS.GRANTED;
  });

  let snapshot = [];
  const nativeModule = {
    beginScan: jest.fn(async () => {
      snapshot = permission === 'granted' ? rows : [];
      return snapshot.length;
    }),
    readScanPage: jest.fn(async (startIndex, endIndex) =>
      snapshot.slice(startIndex, endIndex),
    ),
    endScan: jest.fn(() => {
      snapshot = [];
    }),
    getFileUri: async sourceId =>
      rows.find(row => row.sourceId === sourceId)?.fileUri,
    getArtworkFileUri: jest.fn(
      async (artworkId, pixelSize) =>
        `file:///cache/artwork/${artworkId}-${pixelSize}.jpg`,
    ),
    readTags: jest.fn(async () => ({})),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.VersoMediaLibrary = nativeModule;

  return {
    nativeModule,
    setRows(nextRows) {
      rows = nextRows;
    },
    emitChange: () => DeviceEventEmitter.emit('mediaLibraryChanged', null),
  };
}
