import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** On iOS this is in Library, since Documents is for files that users see. */
export function getDataDirectoryPath(name) {
  const rootPath =
    Platform.OS === 'ios'
      ? RNFS.LibraryDirectoryPath
      : RNFS.DocumentDirectoryPath;
  return `${rootPath}/${name}`;
}

/** Returns the path of a directory that Android's backup rules leave out. */
export function getPrivateDirectoryPath(name) {
  return getDataDirectoryPath(`private/${name}`);
}

/** Creates the directory if it is absent and excludes it from iOS backups. */
export function createPrivateDirectory(path) {
  return RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}
