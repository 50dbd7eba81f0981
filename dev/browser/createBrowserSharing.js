/** Implements the `sharing` service as downloads through `fileSystem`. */
export function createBrowserSharing(fileSystem) {
  return {
    async shareText({ title, text }) {
      await fileSystem.saveFile({
        name: `${title}.txt`,
        mimeType: 'text/plain',
        chunks: [text],
      });
    },
  };
}
