// Android's cloud backup stops at 25 MB, so its rules include this directory alone.
// An iOS backup has no such limit, and includes the MMKV files.
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { getDataDirectoryPath } from '../privateDirectory';
import { deletePath, listFiles } from './paths';

export const getSystemBackupPath = () => getDataDirectoryPath('systemBackup');

/** Makes a copy of `sourcePath`, called `name`, the only file in the directory. */
export async function replaceSystemBackup(sourcePath, name) {
  if (Platform.OS !== 'android') {
    return;
  }
  const partialPath = `${sourcePath}.partial`;
  await RNFS.mkdir(getSystemBackupPath());
  try {
    await RNFS.copyFile(sourcePath, partialPath);
    await RNFS.moveFile(partialPath, `${getSystemBackupPath()}/${name}`);
  } finally {
    await deletePath(partialPath);
  }
  for (const file of await listFiles(getSystemBackupPath())) {
    if (file.name !== name) {
      await deletePath(`${getSystemBackupPath()}/${file.name}`);
    }
  }
}
