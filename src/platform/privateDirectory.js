import RNFS from 'react-native-fs';

/** Returns the path of a directory that Android's backup rules leave out. */
export function getPrivateDirectoryPath(name) {
  return `${RNFS.DocumentDirectoryPath}/private/${name}`;
}

/** Creates the directory if it is absent and excludes it from iOS backups. */
export function createPrivateDirectory(path) {
  return RNFS.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}
