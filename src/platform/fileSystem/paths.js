import RNFS from 'react-native-fs';

/** Holds the files that are handed to other apps. A wipe deletes it. */
export const getExportDirectoryPath = () =>
  `${RNFS.CachesDirectoryPath}/exports`;

export function formatFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const parseFileUri = uri =>
  decodeURIComponent(uri.replace('file://', ''));

/** Deletes a file, or a directory recursively. Succeeds when it is absent. */
export async function deletePath(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Resolves to the `{ name, byteCount }` of each entry, or to none when the directory is absent. */
export async function listFiles(directoryPath) {
  const entries = (await RNFS.exists(directoryPath))
    ? await RNFS.readDir(directoryPath)
    : [];
  return entries.map(({ name, size }) => ({ name, byteCount: Number(size) }));
}
