import { deleteDocumentCopies, pickFile, saveFile } from './documents';
import { formatFileUri } from './paths';
import {
  deletePrivateFile,
  deletePrivateFiles,
  findPrivateFile,
  replacePrivateFile,
} from './privateFiles';
import { readTextFile, writeTextFile } from './textFiles';
import { downloadFile, uploadFile } from './transfers';

export function createFileSystem() {
  return {
    pickFile,
    saveFile,
    deletePrivateFile,

    writePrivateFile: (name, chunks) =>
      replacePrivateFile(name, path => writeTextFile(path, chunks)),

    async readPrivateFile(name) {
      const path = await findPrivateFile(name);
      return path === null ? null : readTextFile(formatFileUri(path));
    },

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
