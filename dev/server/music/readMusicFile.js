const { isUtf8 } = require('node:buffer');
const fs = require('node:fs/promises');
const path = require('node:path');
const { parseFile, selectCover } = require('music-metadata');
const { getMusicCoverUri, getMusicFileUri } = require('../../mediaUris');
const { resolveFile } = require('./musicFiles');

const COVER_FILE_PATTERN = /^(?:cover|folder|front|album)\.(jpe?g|png|webp)$/i;
const TRACK_NUMBER_TAG_IDS = ['IPRT', 'ITRK', 'TRACKNUMBER', 'TRCK', 'TRK'];

// The INFO tags of a WAV file are parsed as Latin-1, but most encoders write UTF-8.
function decodeInfoText(text, infoTags = []) {
  const tag = infoTags.find(
    ({ value }) => String(value).trim() === text?.trim(),
  );
  if (!tag) {
    return text;
  }
  const bytes = Buffer.from(String(tag.value), 'latin1');
  const isLatin1 = bytes.toString('latin1') === tag.value;
  return isLatin1 && isUtf8(bytes) ? bytes.toString() : text;
}

// Keeps a value that is not a number, such as the vinyl position "B1".
function findRawTrackNumber(nativeTags) {
  return Object.values(nativeTags)
    .flat()
    .find(({ id }) => TRACK_NUMBER_TAG_IDS.includes(id))?.value;
}

async function findCoverFile(musicDirectory, audioPath) {
  const relativeDirectory = path.dirname(audioPath);
  const names = await fs.readdir(path.join(musicDirectory, relativeDirectory));
  const coverName = names.find(name => COVER_FILE_PATTERN.test(name));
  return coverName
    ? resolveFile(musicDirectory, path.join(relativeDirectory, coverName))
    : null;
}

/** Returns the source record of an audio file. Rejects when it has no audio. */
async function readSourceRecord({
  musicDirectory,
  relativePath,
  realPath,
  stats,
}) {
  const { common, format, native } = await parseFile(realPath, {
    duration: true,
  });
  if (!(format.duration > 0)) {
    throw new Error(`'${relativePath}' has no audio stream`);
  }
  const hasCover =
    common.picture?.length > 0 ||
    (await findCoverFile(musicDirectory, relativePath)) !== null;

  return {
    sourceId: relativePath,
    title: decodeInfoText(common.title, native.exif),
    artist: decodeInfoText(common.artist, native.exif),
    album: decodeInfoText(common.album, native.exif),
    albumArtist: common.albumartist,
    discNumber: common.disk.no ?? undefined,
    trackNumber: common.track.no ?? findRawTrackNumber(native),
    year: common.year,
    duration: format.duration,
    compilation: common.compilation,
    genre: common.genre
      ?.map(name => decodeInfoText(name, native.exif))
      .join(';'),
    // A file system without creation times reports 0.
    dateAdded: Math.round(stats.birthtimeMs || stats.mtimeMs),
    path: relativePath,
    artworkUri: hasCover ? getMusicCoverUri(relativePath) : undefined,
    fileUri: getMusicFileUri(relativePath),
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
