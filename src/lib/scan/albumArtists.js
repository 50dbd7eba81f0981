// Infers `file.albumArtist` for files that share an album title and lack the tag.
import { groupItems } from '../../utils/collections';
import {
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
  VARIOUS_ARTISTS,
} from '../tags/names';
import { getPosition } from '../tags/numbers';
import { compareStrings } from '../text';
import { createCredit } from './normalizeRecords';

const VARIOUS_ARTISTS_CREDIT = createCredit(VARIOUS_ARTISTS);
const COLLABORATION_SEPARATOR_PATTERN =
  /\s*[&,;/+×、]\s*| (?:and|with|x|vs\.?|y|et|und|и) /g;

export const getAlbumArtistKey = file => file.albumArtist.key;

const hasAlbumArtistTag = file => file.tags.albumArtist !== null;

const getPositions = files =>
  files.filter(file => file.number > 0).map(getPosition);

/** Whether the other artists mostly repeat the track numbers of the largest. */
function hasCompetingNumbers([largestGroup, ...otherGroups]) {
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
function unifyAlbumArtist(files, chooseCredit) {
  const artistGroups = Array.from(
    groupItems(files, getAlbumArtistKey).values(),
  ).sort(
    (left, right) =>
      right.length - left.length ||
      compareStrings(getAlbumArtistKey(left[0]), getAlbumArtistKey(right[0])),
  );
  const taggedFiles = files.filter(hasAlbumArtistTag);
  if (
    artistGroups.length < 2 ||
    new Set(taggedFiles.map(getAlbumArtistKey)).size > 1 ||
    hasCompetingNumbers(artistGroups)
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
function unifyCollaborations(files) {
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
        );
      }
    });
}

const isCompilationFile = file =>
  file.tags.isCompilation ||
  getAlbumArtistKey(file) === VARIOUS_ARTISTS_CREDIT.key;

export function inferAlbumArtists(files) {
  if (files[0].tags.albumTitleKey === UNKNOWN_ALBUM_KEY) {
    return;
  }
  unifyCollaborations(files);
  groupItems(files, file => file.tags.albumDirectory).forEach(
    (directoryFiles, directory) => {
      if (directory !== null) {
        unifyAlbumArtist(directoryFiles, chooseMajorityCredit);
      }
    },
  );
  unifyAlbumArtist(
    files.filter(isCompilationFile),
    () => VARIOUS_ARTISTS_CREDIT,
  );
}
