import {
  forEachInBatches,
  groupInBatches,
  scaleProgress,
} from '../../utils/tasks';
import {
  createAlbumComparator,
  createCorrectedTitleRule,
  createRetaggedRules,
  createSameSongRules,
  hasSameTitleOrDuration,
} from './matchRules';
import { hasUnmatchedPair, isUnmatched, pairSongs } from './pairSongs';
import {
  createScannedSong,
  createStoredSong,
  describeGenericSongs,
} from './songs';
import { createStoredLibrary } from './storedLibrary';

function isUnchanged(track, file, storedLibrary) {
  const album = storedLibrary.getAlbumTags(track.albumId);
  return (
    track.title === file.title &&
    track.path === file.path &&
    track.durationSec === file.durationSec &&
    track.disc === file.disc &&
    track.number === file.number &&
    album.key === file.album.key &&
    album.year === file.album.year &&
    (track.artistId === null
      ? album.artistKey
      : storedLibrary.getArtistKey(track.artistId)) === file.artist.key
  );
}

/**
 * A task that returns whether a stored id is now on another recognised song, or
 * most of the ids that unmatched songs share are on unrelated files.
 */
function* detectReassignedIds(storedSongs, scannedSongs) {
  const storedBySourceId = yield* groupInBatches(
    storedSongs,
    song => song.sourceId,
  );
  let isIdOnOtherSong = false;
  let unrelatedExcess = 0;
  yield* forEachInBatches(scannedSongs, scanned =>
    storedBySourceId.get(scanned.sourceId)?.forEach(stored => {
      if (!isUnmatched(scanned)) {
        isIdOnOtherSong ||= scanned.match.sourceId !== scanned.sourceId;
      } else if (!stored.source.missing) {
        isIdOnOtherSong ||= !isUnmatched(stored);
        unrelatedExcess += hasSameTitleOrDuration(stored, scanned) ? -1 : 1;
      }
    }),
  );
  return isIdOnOtherSong || unrelatedExcess > 0;
}

function* applyRules(storedSongs, scannedSongs, tracks, areSourceIdsUntrusted) {
  function* pairByRules(rules) {
    for (const rule of rules) {
      yield* pairSongs(storedSongs, scannedSongs, rule);
    }
  }

  if (!hasUnmatchedPair(storedSongs, scannedSongs)) {
    return;
  }
  const getAlbumSimilarity = createAlbumComparator(
    yield* groupInBatches(tracks, track => track.albumId),
  );
  yield* describeGenericSongs(storedSongs);
  yield* describeGenericSongs(scannedSongs);
  yield* pairByRules(createSameSongRules(getAlbumSimilarity));

  if (hasUnmatchedPair(storedSongs, scannedSongs)) {
    const hasUntrustedIds =
      areSourceIdsUntrusted ||
      (yield* detectReassignedIds(storedSongs, scannedSongs));
    yield* pairByRules([
      createCorrectedTitleRule(getAlbumSimilarity),
      ...createRetaggedRules(hasUntrustedIds, getAlbumSimilarity),
    ]);
  }
}

/**
 * A task that matches scanned `files` to stored tracks, one to one. It returns
 * `{ storedLibrary, tracksByFile, unmatchedTracks }`.
 */
export function* matchFiles(tables, files, areSourceIdsUntrusted) {
  const storedLibrary = createStoredLibrary(tables);
  const { tracks } = storedLibrary;
  const tracksByFile = new Map();
  if (tracks.length === 0) {
    return { storedLibrary, tracksByFile, unmatchedTracks: [] };
  }
  const matchedFlagsByTrackId = new Uint8Array(
    tracks[tracks.length - 1].id + 1,
  );
  const getUnmatchedTracks = () =>
    tracks.filter(track => matchedFlagsByTrackId[track.id] === 0);
  function addMatch(file, track) {
    tracksByFile.set(file, track);
    matchedFlagsByTrackId[track.id] = 1;
  }

  // An unchanged file is its track's best match under every rule, and needs no keys.
  const tracksBySourceId = new Map();
  const changedFiles = [];
  const indexTrack = track =>
    track.missing || tracksBySourceId.set(track.sourceId, track);
  function matchUnchangedFile(file) {
    const track = tracksBySourceId.get(file.sourceId);
    if (track !== undefined && isUnchanged(track, file, storedLibrary)) {
      addMatch(file, track);
    } else {
      changedFiles.push(file);
    }
  }
  yield* scaleProgress(forEachInBatches(tracks, indexTrack), 0, 0.1);
  yield* scaleProgress(forEachInBatches(files, matchUnchangedFile), 0.1, 0.3);

  const storedSongs = [];
  const scannedSongs = [];
  yield* scaleProgress(
    forEachInBatches(getUnmatchedTracks(), track =>
      storedSongs.push(createStoredSong(track, storedLibrary)),
    ),
    0.3,
    0.5,
  );
  yield* scaleProgress(
    forEachInBatches(changedFiles, file =>
      scannedSongs.push(createScannedSong(file)),
    ),
    0.5,
    0.7,
  );
  yield* scaleProgress(
    applyRules(storedSongs, scannedSongs, tracks, areSourceIdsUntrusted),
    0.8,
    0.8,
  );
  yield* scaleProgress(
    forEachInBatches(
      scannedSongs,
      song => song.match && addMatch(song.source, song.match.source),
    ),
    0.9,
    1,
  );
  return { storedLibrary, tracksByFile, unmatchedTracks: getUnmatchedTracks() };
}
