import { NativeModules, Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { addNativeListener } from '../addNativeListener';
import { createAndroidPageConverter } from './androidRecords';
import { createArtworkResolver } from './artwork';
import { createTaskLimiter } from './createTaskLimiter';
import { convertIosPage } from './iosRecords';
import { getPermissionStatus, requestPermission } from './permission';

// One page fits a MediaStore cursor window and converts within a frame.
const SCAN_PAGE_SIZE = 500;

async function scanLibrary({ onProgress } = {}) {
  // Without permission, MediaStore returns no rows instead of an error.
  const status = await getPermissionStatus();
  if (status !== 'granted') {
    throw new Error(`scan requires permission, status is '${status}'`);
  }

  const convertPage =
    Platform.OS === 'ios' ? convertIosPage : createAndroidPageConverter();
  const records = [];
  let skippedCount = 0;
  const totalCount = await NativeModules.VersoMediaLibrary.beginScan();
  try {
    onProgress?.({ completedCount: 0, totalCount, skippedCount });
    for (let index = 0; index < totalCount; index += SCAN_PAGE_SIZE) {
      const endIndex = Math.min(index + SCAN_PAGE_SIZE, totalCount);
      const rows = await NativeModules.VersoMediaLibrary.readScanPage(
        index,
        endIndex,
      );
      const pageRecords = await convertPage(rows);
      records.push(...pageRecords);
      skippedCount += rows.length - pageRecords.length;
      onProgress?.({ completedCount: endIndex, totalCount, skippedCount });
    }
  } finally {
    NativeModules.VersoMediaLibrary.endScan();
  }
  return records;
}

async function getFileUri(sourceId) {
  const fileUri = await NativeModules.VersoMediaLibrary.getFileUri(sourceId);
  if (!fileUri) {
    throw new Error(`no playable item has sourceId '${sourceId}'`);
  }
  return fileUri;
}

export function createMediaLibrary() {
  // The native module holds the snapshot of one scan at a time.
  const runScan = createTaskLimiter(1);

  return {
    getPermissionStatus,
    requestPermission,
    openSettings: () => openSettings('application'),
    scan: options => runScan(() => scanLibrary(options)),
    getFileUri,
    getArtworkUri: createArtworkResolver(),
    addChangeListener: listener =>
      addNativeListener(
        NativeModules.VersoMediaLibrary,
        'mediaLibraryChanged',
        listener,
      ),
  };
}
