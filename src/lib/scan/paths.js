import { splitDiscLabel } from '../tags/discLabels';

const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{2,5}$/i;
const VOLUME = '/storage/(?:emulated/\\d+|[\\dA-F-]+)|/sdcard';
const VOLUME_PATTERN = new RegExp(`^(?:${VOLUME})$`, 'i');
const SHARED_DIRECTORY_PATTERN = new RegExp(
  `^(?:${VOLUME})?/?(?:Music|Downloads?)?$`,
  'i',
);
const INTERNAL_STORAGE_PATTERN = /^\/(?:storage\/emulated\/\d+|sdcard)(?:\/|$)/;

export const getBaseName = path => path.slice(path.lastIndexOf('/') + 1);

export const getDirectory = path => path.substring(0, path.lastIndexOf('/'));

export const getFileStem = path =>
  getBaseName(path).replace(EXTENSION_PATTERN, '');

export const getExtension = path =>
  EXTENSION_PATTERN.exec(path)?.[0].toLowerCase() ?? '';

/** The upper-case extension: "FLAC". Null without a path or an extension. */
export const getFormat = path =>
  getExtension(path ?? '')
    .slice(1)
    .toUpperCase() || null;

/** `directory` without the mount point of Android's internal storage. */
export const formatDirectory = directory =>
  directory.replace(INTERNAL_STORAGE_PATTERN, '') || 'Phone storage';

export const isVolume = directory => VOLUME_PATTERN.test(directory);

/** Whether `directory` is an Android volume, or its Music or Download directory. */
export const isSharedDirectory = directory =>
  SHARED_DIRECTORY_PATTERN.test(directory);

/** "Long Winter/CD2" and "Long Winter CD2" are `disc` 2 of `albumDirectory` "Long Winter". */
export function splitDiscDirectory(directory) {
  const { text, disc } = splitDiscLabel(getBaseName(directory));
  const albumDirectory =
    disc === 0
      ? directory
      : [getDirectory(directory), text].filter(Boolean).join('/');
  return { albumDirectory, disc };
}

/** The number of trailing segments that two paths share. */
export function countCommonSegments(leftPath, rightPath) {
  const leftSegments = leftPath.split('/').reverse();
  const rightSegments = rightPath.split('/').reverse();
  const index = leftSegments.findIndex(
    (segment, segmentIndex) => segment !== rightSegments[segmentIndex],
  );
  return index < 0 ? leftSegments.length : index;
}
