// Rule 1: title, artist, album and duration agree.
import { incrementCount, memoizeByValue } from '../../../utils/collections';
import { groupInBatches } from '../../../utils/tasks';
import {
  hasDurationConflict,
  hasEqualDuration,
  hasIdenticalDuration,
  hasNearDuration,
} from '../../tags/durations';
import { joinKeys } from '../../tags/names';
import { hasYearConflict } from '../editions';
import { hasUnmatchedPair, pairSongs } from '../pairSongs';
import {
  getLastSeenKey,
  hasArtist,
  hasArtistAndAlbum,
  hasSamePath,
} from '../songs';
import { describeDirectories, hasSameDirectory } from './sameDirectory';

const getTagKey = song => joinKeys(getLastSeenKey(song), song.titleKey);

/** A task that returns `(stored, scanned) => boolean`: whether half of their albums has matched. */
function* createAlbumMatchDetector({ scannedSongs, unchangedTracksByFile }) {
  const songsByAlbum = yield* groupInBatches(
    scannedSongs,
    song => song.source.album,
  );
  const getCountsByAlbumId = memoizeByValue(album => {
    const counts = new Map();
    [
      ...album.files.map(file => unchangedTracksByFile.get(file)),
      ...songsByAlbum.get(album).map(song => song.match?.source),
    ].forEach(track => track && incrementCount(counts, track.albumId));
    return counts;
  });
  return ({ source: track }, { source: { album } }) =>
    getCountsByAlbumId(album).get(track.albumId) * 2 >= album.files.length;
}

function isSameSong(stored, scanned) {
  if (hasDurationConflict(stored, scanned)) {
    return false;
  }
  if (!scanned.isGeneric) {
    // Without an artist, the album may be a directory name and the title "Chapter 1".
    return hasArtist(scanned) || hasEqualDuration(stored, scanned);
  }
  // Two albums of one name can both open with an "Intro" of similar length.
  return hasArtistAndAlbum(scanned)
    ? !hasYearConflict(stored, scanned) || hasEqualDuration(stored, scanned)
    : hasSameDirectory(stored, scanned);
}

const PASSES = [
  { getKey: getTagKey, canPair: isSameSong },
  // A missing file can return with the tags that its album received meanwhile.
  {
    getKey: song => joinKeys(song.releaseKey, song.titleKey),
    canPair: isSameSong,
  },
  // A backup with only the required fields has no path and no track artist.
  {
    getKey: song => joinKeys(song.albumKey, song.titleKey),
    canPair: (stored, scanned) =>
      stored.path === null &&
      stored.source.artistId === null &&
      isSameSong(stored, scanned),
  },
  // MediaStore gives an untagged file its directory's name as album, which a move changes.
  {
    getKey: song => joinKeys(song.artistKey, song.titleKey),
    canPair: (stored, scanned) =>
      !hasArtistAndAlbum(scanned) &&
      (scanned.isGeneric
        ? isSameSong(stored, scanned)
        : hasIdenticalDuration(stored, scanned)),
  },
];

// A scan can see a file while it is still being copied or downloaded. It can also be
// other audio under the same tags, so a rating or note needs confirmation.
const isRewrittenFile = (stored, scanned, { hasRatingOrNote }) =>
  hasSamePath(stored, scanned) &&
  hasArtistAndAlbum(scanned) &&
  !scanned.isGeneric &&
  !hasYearConflict(stored, scanned) &&
  !hasRatingOrNote(stored.source);

export function* matchSameSongs(matching) {
  yield* describeDirectories(matching.storedSongs);
  yield* describeDirectories(matching.scannedSongs);
  for (const pass of PASSES) {
    yield* pairSongs(matching, pass);
  }
  if (hasUnmatchedPair(matching)) {
    const isAlbumMatched = yield* createAlbumMatchDetector(matching);
    yield* pairSongs(matching, {
      getKey: song => joinKeys(getTagKey(song), song.position),
      canPair: (stored, scanned) =>
        isRewrittenFile(stored, scanned, matching.storedLibrary) ||
        (hasNearDuration(stored, scanned) &&
          (!scanned.isGeneric || hasArtistAndAlbum(scanned)) &&
          isAlbumMatched(stored, scanned)),
    });
  }
}
