import { AppState, Platform } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import { MANIFEST_KEY } from '../storage/keys';
import {
  createPrivateDirectory,
  getDataDirectoryPath,
  getPrivateDirectoryPath,
} from './privateDirectory';

const FLUSH_DELAY_MS = 50;

/**
 * Without a flush, the kernel can write a `.crc` file before its data, and a power loss
 * then rolls the file back. `flush()` blocks, so an active app defers it past the render.
 */
function flushAfterCommits(storage) {
  storage.addOnValueChangedListener(key => {
    if (key !== MANIFEST_KEY) {
      return;
    }
    if (AppState.currentState === 'active') {
      setTimeout(() => storage.flush(), FLUSH_DELAY_MS);
    } else {
      storage.flush();
    }
  });
  return storage;
}

export function openMmkvFile(id, { isPrivate = false } = {}) {
  if (isPrivate) {
    const path = getPrivateDirectoryPath(id);
    // MMKV creates the directory without the iOS backup exclusion. Each launch sets it again.
    createPrivateDirectory(path).catch(() => {});
    return new MMKV({ id, path });
  }
  // MMKV's default is `mmkv` in the data directory on Android, but in Documents on iOS.
  return flushAfterCommits(
    new MMKV(
      Platform.OS === 'ios'
        ? { id, path: getDataDirectoryPath('mmkv') }
        : { id },
    ),
  );
}
