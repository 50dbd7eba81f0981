// Infers `file.albumArtist` for files that share an album title and differ in artist.
import { groupItems, hasSingleValue } from '../../utils/collections';
import { UNKNOWN_ARTIST_KEY, VARIOUS_ARTISTS } from '../tags/names';
import { getPosition } from '../tags/numbers';
import { compareStrings, foldText } from '../text';
import { getAlbumDirectory, getFileYear } from './editions';
import { createCredit } from './normalizeRecords';
import { getBaseName, getDirectory, isSharedDirectory } from './paths';

const VARIOUS_ARTISTS_CREDIT = createCredit(VARIOUS_ARTISTS);
const COLLABORATION_SEPARATOR_PATTERN =
  /\s*[&,;/+×、]\s*| (?:and|with|x|vs\.?|y|et|und|и) /g;

export const getAlbumArtistKey = file => file.albumArtist.key;

const hasAlbumArtistTag = file => file.tags.albumArtist !== null;

const countValues = (files, getValue) => new Set(files.map(getValue)).size;

const hasOneYear = files =>
  getFileYear(files[0]) !== null && hasSingleValue(files, getFileYear);

const getMaxNumber = files =>
  files.reduce((number, file) => Math.max(number, file.number), 0);

/** Calls `visitGroup(groupFiles, key)` for the files of each non-null key. */
const forEachGroup = (files, getKey, visitGroup) =>
  groupItems(files, getKey).forEach(
    (groupFiles, key) => key !== null && visitGroup(groupFiles, key),
  );

const getPositions = files =>
  files.filter(file => file.number > 0).map(getPosition);

/** Whether the other artists mostly repeat the track numbers of the largest. */
function hasDuplicateTrackNumbers([largestGroup, ...otherGroups]) {
  // Collected singles are all track 1.
  if (largestGroup.length === 1 && otherGroups.length > 1) {
    return false;
  }
  const usedPositions = new Set(getPositions(largestGroup));
  const positions = getPositions(otherGroups.flat());
  return (
    positions.filter(position => usedPositions.has(position)).length * 2 >
    positions.length
  );
}

/** Gives `files` one album artist, unless their tags or numbers show several albums. */
function unifyAlbumArtist(files, chooseCredit, ignoresTags = false) {
  const artistGroups = Array.from(
    groupItems(files, getAlbumArtistKey).values(),
  ).sort(
    (left, right) =>
      right.length - left.length ||
      compareStrings(getAlbumArtistKey(left[0]), getAlbumArtistKey(right[0])),
  );
  const taggedFiles = ignoresTags ? [] : files.filter(hasAlbumArtistTag);
  if (
    artistGroups.length < 2 ||
    countValues(taggedFiles, getAlbumArtistKey) > 1 ||
    hasDuplicateTrackNumbers(artistGroups)
  ) {
    return;
  }
  const credit = taggedFiles[0]?.albumArtist ?? chooseCredit(artistGroups);
  files.forEach(file => {
    file.albumArtist = credit;
  });
}

function chooseMajorityCredit(artistGroups) {
  const knownGroups = artistGroups.filter(
    ([file]) => getAlbumArtistKey(file) !== UNKNOWN_ARTIST_KEY,
  );
  return knownGroups[0].length * 2 > knownGroups.flat().length
    ? knownGroups[0][0].albumArtist
    : VARIOUS_ARTISTS_CREDIT;
}

/** The text before and after each separator of "a & b, c". */
const getCollaboratorKeys = artistKey =>
  Array.from(artistKey.matchAll(COLLABORATION_SEPARATOR_PATTERN)).flatMap(
    match => [
      artistKey.slice(0, match.index),
      artistKey.slice(match.index + match[0].length),
    ],
  );

// "A & B" may be a band, so it counts as A only beside tracks by A alone.
function unifyCollaborations(files, ignoresTags) {
  const filesByArtistKey = groupItems(files, getAlbumArtistKey);
  Array.from(filesByArtistKey.keys())
    .sort()
    .forEach(artistKey => {
      const leadFiles = filesByArtistKey.get(
        getCollaboratorKeys(artistKey).find(key => filesByArtistKey.has(key)),
      );
      if (leadFiles !== undefined) {
        unifyAlbumArtist(
          leadFiles.concat(filesByArtistKey.get(artistKey)),
          () => leadFiles[0].albumArtist,
          ignoresTags,
        );
      }
    });
}

const isCompilationFile = file =>
  file.tags.isCompilation ||
  getAlbumArtistKey(file) === VARIOUS_ARTISTS_CREDIT.key;

// Some taggers copy each track's artist into its album artist.
function unifySelfCreditedCompilation(files) {
  const compilationFiles = files.filter(
    ({ tags }) =>
      tags.isCompilation && tags.albumArtist?.key === tags.leadArtist.key,
  );
  unifyAlbumArtist(compilationFiles, () => VARIOUS_ARTISTS_CREDIT, true);
}

/** Whether `files` of several artists probably share an album title by coincidence. */
function areUnrelatedFiles(files, directory) {
  const isNamedAfterAlbum = foldText(getBaseName(directory)).includes(
    files[0].tags.albumTitleKey,
  );
  return (
    !isNamedAfterAlbum &&
    !hasOneYear(files) &&
    (getMaxNumber(files) > files.length * 2 ||
      (isSharedDirectory(directory) &&
        countValues(files, getAlbumArtistKey) === 2))
  );
}

function unifyDirectory(files, directory) {
  unifyCollaborations(files, true);
  unifySelfCreditedCompilation(files);
  if (!areUnrelatedFiles(files, directory)) {
    unifyAlbumArtist(files, chooseMajorityCredit);
  }
}

const getParentDirectory = ({ tags }) =>
  tags.albumDirectory && getDirectory(tags.albumDirectory);

/** A box set has sibling directories, and no disc number in two of them. */
function unifyBoxSet(files, parentDirectory) {
  const discs = Array.from(groupItems(files, file => file.disc).values());
  if (
    !isSharedDirectory(parentDirectory) &&
    !hasSingleValue(files, getAlbumDirectory) &&
    discs.every(discFiles => hasSingleValue(discFiles, getAlbumDirectory))
  ) {
    unifyAlbumArtist(files, chooseMajorityCredit);
  }
}

/** The files of each artist who has no album artist tag, and only one year. */
const listSingleYearFiles = files =>
  Array.from(groupItems(files, getAlbumArtistKey).values())
    .filter(group => hasOneYear(group) && !group.some(hasAlbumArtistTag))
    .flat();

/** A compilation that was filed by artist has one year, and no track number twice. */
function unifyYear(files) {
  const hasDistinctNumbers = new Set(getPositions(files)).size === files.length;
  if (
    hasDistinctNumbers &&
    (countValues(files, getAlbumArtistKey) > 2 ||
      getMaxNumber(files) === files.length)
  ) {
    unifyAlbumArtist(files, chooseMajorityCredit);
  }
}

export function inferAlbumArtists(files) {
  unifyCollaborations(
    files,
    files.every(file => file.path === null),
  );
  forEachGroup(files, getAlbumDirectory, unifyDirectory);
  unifySelfCreditedCompilation(files);
  forEachGroup(files, getParentDirectory, unifyBoxSet);
  forEachGroup(listSingleYearFiles(files), getFileYear, unifyYear);
  unifyAlbumArtist(
    files.filter(isCompilationFile),
    () => VARIOUS_ARTISTS_CREDIT,
  );
}
