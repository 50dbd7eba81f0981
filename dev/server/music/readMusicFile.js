const fs = require('node:fs/promises');
const path = require('node:path');
const { parseFile, selectCover } = require('music-metadata');
const { resolveFile } = require('./musicFiles');

const COVER_FILE_PATTERN = /^(?:cover|folder|front|album)\.(jpe?g|png|webp)$/i;

const encodePath = relativePath =>
  relativePath.split('/').map(encodeURIComponent).join('/');

async function findCoverFile(musicDirectory, audioPath) {
  const relativeDirectory = path.dirname(audioPath);
  const names = await fs.readdir(path.join(musicDirectory, relativeDirectory));
  const coverName = names.find(name => COVER_FILE_PATTERN.test(name));
  return coverName
    ? resolveFile(musicDirectory, path.join(relativeDirectory, coverName))
    : null;
}

/** Returns the source record of an audio file. Rejects when it has no audio. */
async function readSourceRecord({ musicDirectory, relativePath, realPath }) {
  const { common, format } = await parseFile(realPath, { duration: true });
  if (!(format.duration > 0)) {
    throw new Error(`'${relativePath}' has no audio stream`);
  }
  const hasCover =
    common.picture?.length > 0 ||
    (await findCoverFile(musicDirectory, relativePath)) !== null;

  return {
    sourceId: relativePath,
    title: common.title,
    artist: common.artist,
    album: common.album,
    albumArtist: common.albumartist,
    discNumber: common.disk.no ?? undefined,
    trackNumber: common.track.no ?? undefined,
    year: common.year,
    duration: format.duration,
    compilation: common.compilation,
    path: relativePath,
    artworkUri: hasCover
      ? `/music/covers/${encodePath(relativePath)}`
      : undefined,
    fileUri: `/music/files/${encodePath(relativePath)}`,
  };
}

/**
 * Returns `{ format, data }` for the embedded cover of an audio file, else for
 * the cover file beside it, else null.
 */
async function readCover({ musicDirectory, relativePath, realPath }) {
  const { common } = await parseFile(realPath);
  const embeddedCover = selectCover(common.picture);
  if (embeddedCover) {
    return embeddedCover;
  }
  const coverFile = await findCoverFile(musicDirectory, relativePath);
  if (!coverFile) {
    return null;
  }
  const extension = path.extname(coverFile.realPath).slice(1).toLowerCase();
  return {
    format: `image/${extension}`,
    data: await fs.readFile(coverFile.realPath),
  };
}

module.exports = { readCover, readSourceRecord };
