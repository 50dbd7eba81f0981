// The rules of docs/scanning.md, as `{ getKey, canPair }` for `pairSongs`.
import { groupItems, memoizeByValue } from '../../utils/collections';
import {
  joinKeys,
  splitKeys,
  UNKNOWN_ALBUM_KEY,
  UNKNOWN_ARTIST_KEY,
} from '../tags/names';
import { getPosition } from '../tags/numbers';
import { foldText } from '../text';
import { hasYearConflict } from './editions';

const DURATION_TOLERANCE_SEC = 2;

// "Ash (Remastered)", "Ash - Live"
const TITLE_SUFFIX_PATTERN = / (?:[([]|- ).*$/;

const hasDurations = (left, right) =>
  left.durationSec > 0 && right.durationSec > 0;

const hasSameDuration = (left, right) =>
  hasDurations(left, right) &&
  Math.abs(left.durationSec - right.durationSec) <= DURATION_TOLERANCE_SEC;

const hasDurationConflict = (left, right) =>
  hasDurations(left, right) && !hasSameDuration(left, right);

const hasSamePath = (stored, scanned) =>
  stored.path !== null && stored.path === scanned.path;

const hasAlbumTag = file => file.album.titleKey !== UNKNOWN_ALBUM_KEY;

const getLastSeenKey = song => song.source.lastSeenKey ?? song.releaseKey;

/** "Track 01" identifies a song only on a known album by a known artist. */
const isUnidentified = ({ isGeneric, source: file }) =>
  isGeneric && (!hasAlbumTag(file) || file.artist.key === UNKNOWN_ARTIST_KEY);

function hasSameContext(stored, scanned) {
  const { directoryKey, signature, isUnique } = stored.context;
  if (stored.path !== null && scanned.path !== null) {
    return (
      directoryKey === scanned.context.directoryKey ||
      (signature !== null && signature === scanned.context.signature)
    );
  }
  return (
    stored.durationSec === scanned.durationSec &&
    (stored.sourceId === scanned.sourceId ||
      (stored.durationSec > 0 && isUnique && scanned.context.isUnique))
  );
}

export function createSameSongRules(getAlbumSimilarity) {
  // Two albums of one name can both open with an "Intro" of similar length.
  const isOtherEdition = (stored, scanned) =>
    scanned.isGeneric &&
    stored.durationSec !== scanned.durationSec &&
    hasYearConflict(stored, scanned) &&
    getAlbumSimilarity(stored, scanned) < 0;
  const canPair = (stored, scanned) =>
    !hasDurationConflict(stored, scanned) &&
    (isUnidentified(scanned)
      ? hasSameContext(stored, scanned)
      : !isOtherEdition(stored, scanned));

  return [
    { getKey: song => joinKeys(getLastSeenKey(song), song.titleKey), canPair },
    // A missing file can return with the tags that its album received meanwhile.
    { getKey: song => joinKeys(song.releaseKey, song.titleKey), canPair },
    // A backup with only the required fields has no path and no track artist.
    {
      getKey: song => joinKeys(song.albumKey, song.titleKey),
      canPair: (stored, scanned) =>
        stored.path === null &&
        stored.source.artistId === null &&
        canPair(stored, scanned),
    },
  ];
}

/**
 * Returns a function that scores the albums of two songs: the number of positions
 * at which the durations agree, minus the number at which they conflict.
 */
export function createAlbumComparator(tracksByAlbumId) {
  const getScorer = memoizeByValue(album => {
    const filesByPosition = groupItems(album.files, getPosition);
    return memoizeByValue(albumId =>
      tracksByAlbumId.get(albumId).reduce((score, track) => {
        const files =
          track.number > 0 && filesByPosition.get(getPosition(track));
        return files
          ? score +
              files.some(file => hasSameDuration(track, file)) -
              files.every(file => hasDurationConflict(track, file))
          : score;
      }, 0),
    );
  });
  return (stored, scanned) =>
    getScorer(scanned.source.album)(stored.source.albumId);
}

const removeTitleSuffix = titleKey =>
  titleKey.replace(TITLE_SUFFIX_PATTERN, '');

/** Whether the stored title, without a suffix, names another file of the album instead. */
function isTitleOnOtherFile(stored, { source: scannedFile }) {
  const hasStoredTitle = file =>
    removeTitleSuffix(foldText(file.title)) ===
    removeTitleSuffix(stored.titleKey);
  return (
    !hasStoredTitle(scannedFile) &&
    scannedFile.album.files.some(
      file => hasSameDuration(stored, file) && hasStoredTitle(file),
    )
  );
}

export const createCorrectedTitleRule = getAlbumSimilarity => ({
  getKey: song =>
    song.source.number > 0
      ? joinKeys(getLastSeenKey(song), song.position)
      : null,
  canPair: (stored, scanned) =>
    scanned.source.hasNumberTag &&
    hasAlbumTag(scanned.source) &&
    hasSameDuration(stored, scanned) &&
    !isTitleOnOtherFile(stored, scanned) &&
    // On another album of the same name, one duration can agree by chance.
    getAlbumSimilarity(stored, scanned) >
      (hasYearConflict(stored, scanned) ? 1 : 0),
});

export const hasSameTitleOrDuration = (stored, scanned) =>
  hasSameDuration(stored, scanned) ||
  (stored.titleKey === scanned.titleKey &&
    !(scanned.isGeneric && hasDurationConflict(stored, scanned)));

/** Whether more than a similar duration agrees, which a reused id can have by chance. */
function hasUnchangedField(stored, scanned) {
  const [artistKey, albumTitleKey] = splitKeys(stored.releaseKey);
  const file = scanned.source;
  return (
    stored.durationSec === scanned.durationSec ||
    stored.titleKey === scanned.titleKey ||
    hasSamePath(stored, scanned) ||
    (artistKey === file.artist.key && artistKey !== UNKNOWN_ARTIST_KEY) ||
    (albumTitleKey === file.album.titleKey && hasAlbumTag(file))
  );
}

export function createRetaggedRules(areSourceIdsUntrusted, getAlbumSimilarity) {
  // A reassigned id can land on another album's "Intro" of similar length.
  const isCertainPair = (stored, scanned) =>
    stored.titleKey === scanned.titleKey &&
    hasSameDuration(stored, scanned) &&
    (!scanned.isGeneric ||
      hasSamePath(stored, scanned) ||
      getAlbumSimilarity(stored, scanned) > 1);
  const isTrustedPair = (stored, scanned) =>
    !areSourceIdsUntrusted &&
    !stored.source.missing &&
    hasSameTitleOrDuration(stored, scanned) &&
    hasUnchangedField(stored, scanned) &&
    (!isUnidentified(scanned) ||
      stored.titleKey === scanned.titleKey ||
      hasSamePath(stored, scanned));
  return [isCertainPair, isTrustedPair].flatMap(canPair => [
    { getKey: song => song.path, canPair },
    { getKey: song => song.sourceId, canPair },
  ]);
}
