import { runInSlices, yieldToEventLoop } from '../src/utils/tasks';
import { createFakeFile } from './createFakeFile';

function* joinChunks(chunks) {
  const texts = [];
  for (const chunk of chunks) {
    texts.push(chunk);
    yield;
  }
  return texts.join('');
}

/**
 * Implements the `fileSystem` service in memory. `privateFiles` maps a file
 * name to its text.
 */
export function createFakeFileSystem(privateFiles = new Map()) {
  const pickedFileQueue = [];
  const savedFiles = [];
  let isNextSaveCanceled = false;
  let systemBackupName = null;

  return {
    pickFile: async () => pickedFileQueue.shift() ?? null,

    async saveFile({ name, mimeType, chunks }) {
      if (isNextSaveCanceled) {
        isNextSaveCanceled = false;
        return false;
      }
      savedFiles.push({ name, mimeType, text: chunks.join('') });
      return true;
    },

    async writePrivateFile(name, chunks) {
      // A phone creates the file before it asks for the first chunk.
      await yieldToEventLoop();
      privateFiles.set(name, await runInSlices(joinChunks(chunks)));
    },

    openPrivateFile: async name =>
      privateFiles.has(name)
        ? createFakeFile({ name, text: privateFiles.get(name) })
        : null,

    listPrivateFiles: async () =>
      Array.from(privateFiles.keys(), name => ({
        name,
        byteCount: privateFiles.get(name).length,
      })),

    async setSystemBackupFile(name) {
      systemBackupName = name;
    },

    async deletePrivateFile(name) {
      privateFiles.delete(name);
    },

    async deleteAllPrivateFiles() {
      privateFiles.clear();
    },

    async uploadPrivateFile({ name, url, headers, onProgress, signal }) {
      const body = privateFiles.get(name);
      if (body === undefined) {
        throw new Error(`private file '${name}' does not exist`);
      }
      onProgress?.(0);
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body,
        signal,
      });
      await response.text();
      onProgress?.(1);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
      };
    },

    async downloadPrivateFile({ name, url, onProgress, signal }) {
      onProgress?.(0);
      const response = await fetch(url, { signal });
      const text = await response.text();
      if (response.ok) {
        privateFiles.set(name, text);
        onProgress?.(1);
      }
      return { status: response.status };
    },

    // The remaining members are controls for tests.

    /**
     * Queues the argument of `createFakeFile` for `pickFile`, which reports a
     * cancellation while the queue is empty.
     */
    queuePickedFile(file) {
      pickedFileQueue.push(createFakeFile(file));
    },

    /** Returns the private files of a new install that Android restored from its cloud backup. */
    copySystemBackup: () =>
      new Map([[systemBackupName, privateFiles.get(systemBackupName)]]),

    cancelNextSave() {
      isNextSaveCanceled = true;
    },

    /** Returns `{ name, mimeType, text }` for each save, oldest first. */
    getSavedFiles: () => savedFiles.slice(),
  };
}
