import { Platform } from 'react-native';
import { MMKV } from 'react-native-mmkv';
import { getDataDirectoryPath } from './privateDirectory';

/** MMKV's default directory is `mmkv` in the data directory on Android, but in Documents on iOS. */
export const openMmkvFile = id =>
  new MMKV(
    Platform.OS === 'ios' ? { id, path: getDataDirectoryPath('mmkv') } : { id },
  );
