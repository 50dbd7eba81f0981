import RNFS from 'react-native-fs';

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
