// Finds an album for the files without an album tag, from their directory.
import { groupItems, hasSingleValue } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import {
  cleanText,
  createAlbumMatchKey,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
} from '../tags/names';
import { getPosition } from '../tags/numbers';
import { compareStrings } from '../text';
import { getBaseName, getDirectory, isSharedDirectory } from './paths';

const hasArtist = file => file.albumArtist.key !== UNKNOWN_ARTIST_KEY;

// MediaStore reports the directory name as the album of a file without tags.
const lacksAlbumTag = file =>
  file.path !== null &&
  (file.tags.albumTitleKey === UNKNOWN_ALBUM_KEY ||
    (file.albumArtist.key === UNKNOWN_ARTIST_KEY &&
      file.tags.albumTitleKey ===
        createAlbumMatchKey(getBaseName(getDirectory(file.path)))));

function completeAlbum(directoryFiles) {
  const untaggedFiles = directoryFiles.filter(lacksAlbumTag);
  const albumFiles = directoryFiles.filter(file => !lacksAlbumTag(file));
  if (
    albumFiles.length < untaggedFiles.length ||
    !hasSingleValue(albumFiles, file => file.tags.albumTitleKey)
  ) {
    return;
  }
  const positions = new Set(albumFiles.map(getPosition));
  const artistKeys = new Set(albumFiles.map(file => file.albumArtist.key));
  const maxNumber = albumFiles.reduce(
    (number, file) => Math.max(number, file.number),
    directoryFiles.length,
  );
  const fillsGap = file =>
    file.number > 0 &&
    file.number <= maxNumber &&
    !positions.has(getPosition(file)) &&
    (!hasArtist(file) || artistKeys.has(file.albumArtist.key));

  const [albumFile] = albumFiles.sort((left, right) =>
    compareStrings(left.sourceId, right.sourceId),
  );
  const { albumTitle, albumTitleKey, isCompilation } = albumFile.tags;
  const albumArtist = artistKeys.size === 1 ? albumFile.albumArtist : null;
  untaggedFiles.filter(fillsGap).forEach(file => {
    file.tags = {
      ...file.tags,
      albumTitle,
      albumTitleKey,
      albumArtist,
      isCompilation,
    };
    file.albumArtist = albumArtist ?? file.albumArtist;
  });
}

/**
 * A task that gives each file without an album tag the album of the others in its
 * directory, if its number fills a gap there.
 */
export function* inferAlbumTags(files) {
  const directories = new Set();
  yield* forEachInBatches(
    files,
    file => lacksAlbumTag(file) && directories.add(file.tags.albumDirectory),
  );
  if (directories.size > 0) {
    const filesByDirectory = yield* groupInBatches(files, ({ tags }) =>
      directories.has(tags.albumDirectory) ? tags.albumDirectory : null,
    );
    yield* forEachInBatches(
      Array.from(filesByDirectory.values()),
      completeAlbum,
    );
  }
}

/** The directory that names the album of a file without artist and album, or null. */
function getNamingDirectory(file) {
  const { albumTitleKey, albumDirectory } = file.tags;
  return albumTitleKey !== UNKNOWN_ALBUM_KEY ||
    albumDirectory === null ||
    hasArtist(file) ||
    isSharedDirectory(albumDirectory)
    ? null
    : albumDirectory;
}

export const splitByNamingDirectory = files =>
  Array.from(groupItems(files, getNamingDirectory).values());

/** The title that a file's directory gives its album, or ''. */
export function getDirectoryTitle(file) {
  const directory = getNamingDirectory(file);
  return directory === null ? '' : cleanText(getBaseName(directory));
}
