import { Platform } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import {
  createPrivateDirectory,
  getDataDirectoryPath,
  getPrivateDirectoryPath,
} from './privateDirectory';

export function openMmkvFile(id, { isPrivate = false } = {}) {
  if (isPrivate) {
    const path = getPrivateDirectoryPath(id);
    // MMKV creates the directory without the iOS backup exclusion. Each launch sets it again.
    createPrivateDirectory(path).catch(() => {});
    return new MMKV({ id, path });
  }
  // MMKV's default is `mmkv` in the data directory on Android, but in Documents on iOS.
  return new MMKV(
    Platform.OS === 'ios' ? { id, path: getDataDirectoryPath('mmkv') } : { id },
  );
}
