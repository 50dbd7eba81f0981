// The user has left out the music in `path` and in its subdirectories.
export const excludedDirectories = {
  createRow: () => ({ id: 0, path: '' }),
};
