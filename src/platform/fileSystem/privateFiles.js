// RNFS.moveFile cannot overwrite on iOS, so a replacement moves the old file to
// `<name>.previous` first. That file stays readable if the process is killed
// before the second move.

import RNFS from 'react-native-fs';
import {
  createPrivateDirectory,
  getPrivateDirectoryPath,
} from '../privateDirectory';
import { deletePath, listFiles } from './paths';
import { getSystemBackupPath, replaceSystemBackup } from './systemBackup';

const getDirectoryPath = () => getPrivateDirectoryPath('files');

function getFilePaths(name) {
  const path = `${getDirectoryPath()}/${name}`;
  return {
    path,
    partialPath: `${path}.partial`,
    previousPath: `${path}.previous`,
  };
}

/** Returns the path that holds the content of `name`, or null. */
export async function findPrivateFile(name) {
  const { path, previousPath } = getFilePaths(name);
  for (const candidatePath of [
    path,
    previousPath,
    `${getSystemBackupPath()}/${name}`,
  ]) {
    if (await RNFS.exists(candidatePath)) {
      return candidatePath;
    }
  }
  return null;
}

/** On a new install, the system backup can hold the only copy of a file. */
export async function listPrivateFiles() {
  const files = [
    ...(await listFiles(getSystemBackupPath())),
    ...(await listFiles(getDirectoryPath())),
  ];
  return Array.from(new Map(files.map(file => [file.name, file])).values());
}

export const setSystemBackupFile = name =>
  replaceSystemBackup(getFilePaths(name).path, name);

/**
 * Calls `writeContent(partialPath)` and then replaces `name` with that file,
 * unless `writeContent` rejects or resolves to false.
 */
export async function replacePrivateFile(name, writeContent) {
  const { path, partialPath, previousPath } = getFilePaths(name);
  await createPrivateDirectory(getDirectoryPath());
  try {
    if ((await writeContent(partialPath)) === false) {
      return;
    }
    if (await RNFS.exists(path)) {
      await deletePath(previousPath);
      await RNFS.moveFile(path, previousPath);
    }
    await RNFS.moveFile(partialPath, path);
    await deletePath(previousPath);
  } finally {
    await deletePath(partialPath);
  }
}

export async function deletePrivateFile(name) {
  const { path, partialPath, previousPath } = getFilePaths(name);
  await deletePath(partialPath);
  await deletePath(previousPath);
  await deletePath(path);
  await deletePath(`${getSystemBackupPath()}/${name}`);
}

export async function deletePrivateFiles() {
  await deletePath(getSystemBackupPath());
  await deletePath(getDirectoryPath());
}
