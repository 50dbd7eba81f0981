import { deleteDocumentCopies, pickFile, saveFile } from './documents';
import {
  deletePrivateFile,
  deletePrivateFiles,
  findPrivateFile,
  listPrivateFiles,
  replacePrivateFile,
  setSystemBackupFile,
} from './privateFiles';
import { getByteCount, readBlocks } from './readBlocks';
import { writeTextFile } from './textFiles';
import { downloadFile, uploadFile } from './transfers';

async function openPrivateFile(name) {
  const path = await findPrivateFile(name);
  return path === null
    ? null
    : {
        name,
        byteCount: await getByteCount(path),
        readBlocks: onBlock => readBlocks(path, onBlock),
      };
}

export function createFileSystem() {
  return {
    pickFile,
    saveFile,
    openPrivateFile,
    deletePrivateFile,
    listPrivateFiles,
    setSystemBackupFile,

    writePrivateFile: (name, chunks) =>
      replacePrivateFile(name, path => writeTextFile(path, chunks)),

    async deleteAllPrivateFiles() {
      await deletePrivateFiles();
      await deleteDocumentCopies();
    },

    async uploadPrivateFile({ name, ...options }) {
      // iOS never completes a request whose body file is absent.
      const path = await findPrivateFile(name);
      if (path === null) {
        throw new Error(`private file '${name}' does not exist`);
      }
      return uploadFile({ ...options, path });
    },

    async downloadPrivateFile({ name, ...options }) {
      let response;
      await replacePrivateFile(name, async path => {
        response = await downloadFile({ ...options, path });
        return response.status >= 200 && response.status < 300;
      });
      return response;
    },
  };
}
