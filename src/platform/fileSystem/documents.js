import {
  errorCodes,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { deletePath, formatFileUri } from './paths';
import { readTextFile, writeTextFile } from './textFiles';

const getExportDirectoryPath = () => `${RNFS.CachesDirectoryPath}/exports`;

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

// iOS copies a picked file to tmp/<bundle id>-Inbox. Android makes no copy.
async function deletePickedCopies() {
  const entries = await RNFS.readDir(RNFS.TemporaryDirectoryPath);
  await Promise.all(
    entries
      .filter(entry => entry.name.endsWith('-Inbox'))
      .map(entry => deletePath(entry.path)),
  );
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
    readText: () =>
      readTextFile(pickedDocument.uri).finally(deletePickedCopies),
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
