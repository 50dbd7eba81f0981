import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import {
  deletePath,
  formatFileUri,
  getExportDirectoryPath,
  parseFileUri,
} from './paths';
import { readBlocks } from './readBlocks';
import { writeTextFile } from './textFiles';

const PICKED_COPY_NAME = 'picked-document';
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied';

/** Resolves to the picker's first document, or null when the user cancels. */
async function getFirstDocument(pickerPromise) {
  try {
    return (await pickerPromise)[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

// iOS copies a picked file to tmp/<bundle id>-Inbox, and `keepLocalCopy` creates
// a directory with a random name in the caches.
async function deletePickedCopies() {
  for (const { name, path } of await RNFS.readDir(
    RNFS.TemporaryDirectoryPath,
  )) {
    if (name.endsWith('-Inbox')) {
      await deletePath(path);
    }
  }
  for (const { path } of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    if (await RNFS.exists(`${path}/${PICKED_COPY_NAME}`)) {
      await deletePath(path);
    }
  }
}

// An Android content: URI can be a pipe, which has neither a size nor offsets.
async function readDocument(uri, onBlock) {
  const [{ status, localUri, copyError }] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (status === 'success') {
    await readBlocks(parseFileUri(localUri), onBlock);
  } else if (!copyError.startsWith(ANDROID_EMPTY_FILE_ERROR)) {
    throw new Error(`copying '${uri}' failed: ${copyError}`);
  }
}

export async function pickFile() {
  const pickedDocument = await getFirstDocument(pick());
  if (!pickedDocument) {
    return null;
  }
  return {
    // An Android document provider can omit the name and the size.
    name: pickedDocument.name ?? '',
    byteCount: pickedDocument.size ?? 0,
    readBlocks: onBlock =>
      readDocument(pickedDocument.uri, onBlock).finally(deletePickedCopies),
  };
}

export async function saveFile({ name, mimeType, chunks }) {
  // iOS names the saved document after the source file.
  const path = `${getExportDirectoryPath()}/${name}`;
  await RNFS.mkdir(getExportDirectoryPath());
  try {
    await writeTextFile(path, chunks);
    const savedDocument = await getFirstDocument(
      saveDocuments({
        sourceUris: [formatFileUri(path)],
        fileName: name,
        mimeType,
        copy: true,
      }),
    );
    if (savedDocument?.error) {
      throw new Error(`saving '${name}' failed: ${savedDocument.error}`);
    }
    return savedDocument !== null;
  } finally {
    await deletePath(path);
  }
}

export async function deleteDocumentCopies() {
  await deletePath(getExportDirectoryPath());
  await deletePickedCopies();
}
