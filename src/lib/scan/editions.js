// Separates albums that share an artist and a title. A different directory, file
// type or year separates nothing unless the tracks also repeat.
import {
  findMostFrequent,
  groupItems,
  hasSingleValue,
  sortIfUnordered,
} from '../../utils/collections';
import { getPosition } from '../tags/numbers';
import { compareStrings, foldText } from '../text';
import { getFormat } from './paths';

// Bounds the comparisons among thousands of directories of untagged files.
const MAX_COMPARED_EDITION_COUNT = 8;

export const getFileYear = file => file.tags.year;

export const getFileFormat = file => getFormat(file.path);

const isExcluded = file => file.tags.inExcludedDirectory;

export const getAlbumDirectory = file => file.tags.albumDirectory;

function addFiles(edition, files) {
  files.forEach(file => {
    edition.files.push(file);
    if (file.number > 0) {
      edition.filesByPosition.set(getPosition(file), file);
    }
  });
  return edition;
}

const createEdition = (key, files) =>
  addFiles(
    {
      key: String(key),
      year: findMostFrequent(files, getFileYear),
      hasFirstTrack: files.some(file => file.number === 1),
      files: [],
      filesByPosition: new Map(),
    },
    files,
  );

/** Pairs of files at one position, or none if they cover at most half of the smaller edition. */
function findRepeatedPositions(left, right) {
  const pairs = [];
  right.filesByPosition.forEach((file, position) => {
    const leftFile = left.filesByPosition.get(position);
    if (leftFile !== undefined) {
      pairs.push([leftFile, file]);
    }
  });
  const positionCount = Math.min(
    left.filesByPosition.size,
    right.filesByPosition.size,
  );
  return pairs.length * 2 > positionCount ? pairs : [];
}

export const hasYearConflict = (left, right) =>
  left.year !== null && right.year !== null && left.year !== right.year;

// One stray copy of a song is not an album of its own.
function areSeparateDirectories(left, right) {
  const pairs = findRepeatedPositions(left, right);
  return (
    pairs.length > 1 ||
    pairs.some(
      ([leftFile, rightFile]) =>
        hasYearConflict(left, right) ||
        foldText(leftFile.title) !== foldText(rightFile.title),
    )
  );
}

const areSeparateYears = (left, right) =>
  hasYearConflict(left, right) &&
  right.hasFirstTrack &&
  findRepeatedPositions(left, right).length > 1;

// Files of two types can also be the two halves of one album.
function areSeparateFormats(left, right) {
  const getSongKey = file => `${getPosition(file)} ${foldText(file.title)}`;
  const songKeys = new Set(left.files.map(getSongKey));
  return right.files.some(file => songKeys.has(getSongKey(file)));
}

function splitFiles(files, getKey, areSeparate) {
  if (hasSingleValue(files, getKey)) {
    return [files];
  }
  const editions = [];
  Array.from(groupItems(files, getKey), ([key, keyFiles]) =>
    createEdition(key, keyFiles),
  )
    .sort(
      (left, right) =>
        right.hasFirstTrack - left.hasFirstTrack ||
        right.files.length - left.files.length ||
        compareStrings(left.key, right.key),
    )
    .forEach(part => {
      const candidates = editions
        .slice(0, MAX_COMPARED_EDITION_COUNT)
        .filter(edition => !areSeparate(edition, part));
      const target =
        candidates.find(edition => edition.year === part.year) ?? candidates[0];
      if (target === undefined) {
        editions.push(part);
      } else {
        addFiles(target, part.files);
      }
    });
  return editions.map(edition => edition.files.sort(compareFiles));
}

const compareFiles = (left, right) =>
  left.disc - right.disc ||
  left.number - right.number ||
  compareStrings(left.path ?? '', right.path ?? '') ||
  compareStrings(left.sourceId, right.sourceId);

const hasRepeatedPosition = sortedFiles =>
  sortedFiles.some(
    (file, index) =>
      index > 0 &&
      file.number === sortedFiles[index - 1].number &&
      file.disc === sortedFiles[index - 1].disc,
  );

// Excluded files form albums of their own, so that an album is hidden as a whole.
const splitExcludedFiles = files => splitFiles(files, isExcluded, () => true);

/** Returns the files of each album among `files`, in an order independent of the input's. */
export function splitEditions(files) {
  const parts = splitExcludedFiles(sortIfUnordered(files, compareFiles));
  return hasRepeatedPosition(files)
    ? parts
        .flatMap(part =>
          splitFiles(part, getAlbumDirectory, areSeparateDirectories),
        )
        .flatMap(part => splitFiles(part, getFileFormat, areSeparateFormats))
        .flatMap(part => splitFiles(part, getFileYear, areSeparateYears))
    : parts;
}
