const fs = require('node:fs/promises');
const path = require('node:path');

const AUDIO_CONTENT_TYPES = new Map([
  ['.flac', 'audio/flac'],
  ['.m4a', 'audio/mp4'],
  ['.mp3', 'audio/mpeg'],
  ['.oga', 'audio/ogg'],
  ['.ogg', 'audio/ogg'],
  ['.opus', 'audio/ogg'],
  ['.wav', 'audio/wav'],
]);

// Matches ".Trash" and "._song.mp3", but not titles such as "...Fables".
const HIDDEN_NAME_PATTERN = /^\.[_a-z]/i;

function getAudioContentType(filePath) {
  return AUDIO_CONTENT_TYPES.get(path.extname(filePath).toLowerCase());
}

/**
 * Returns `{ realPath, stats }`, or null unless `relativePath` leads to a
 * regular file inside `musicDirectory` once symbolic links are resolved.
 */
async function resolveFile(musicDirectory, relativePath) {
  try {
    const realPath = await fs.realpath(path.join(musicDirectory, relativePath));
    if (!realPath.startsWith(path.join(musicDirectory, path.sep))) {
      return null;
    }
    const stats = await fs.stat(realPath);
    return stats.isFile() ? { realPath, stats } : null;
  } catch {
    return null;
  }
}

/**
 * Lists the audio files under `musicDirectory` as relative POSIX paths. Omits
 * hidden entries, linked directories and unreadable subdirectories.
 */
async function listAudioPaths(musicDirectory, relativeDirectory = '') {
  const entries = await fs.readdir(
    path.join(musicDirectory, relativeDirectory),
    {
      withFileTypes: true,
    },
  );
  const pathLists = [];
  for (const entry of entries.filter(
    ({ name }) => !HIDDEN_NAME_PATTERN.test(name),
  )) {
    const relativePath = path.posix.join(relativeDirectory, entry.name);
    if (entry.isDirectory()) {
      pathLists.push(
        await listAudioPaths(musicDirectory, relativePath).catch(() => []),
      );
    } else if (getAudioContentType(entry.name)) {
      pathLists.push([relativePath]);
    }
  }
  return pathLists.flat().sort();
}

module.exports = { getAudioContentType, listAudioPaths, resolveFile };
