import { forEachInBatches } from '../../utils/tasks';
import { hasUnmatchedPair } from './pairSongs';
import { matchCorrectedTitles } from './rules/correctedTitle';
import { matchSameAlbums } from './rules/sameAlbum';
import { matchSameFiles } from './rules/sameFile';
import { matchSameSongs } from './rules/sameSong';
import { createScannedSong, createStoredSong, isUnmatched } from './songs';
import { createStoredLibrary } from './storedLibrary';
import { createSwapDetector } from './swaps';
import { takeOverCopies } from './takeOverCopies';

// Each rule is a task that pairs some of the songs that the earlier ones left. An
// unpaired song can still get a suggestion: see src/lib/link/suggestions.js.
const RULES = [
  matchSameSongs,
  matchSameFiles,
  matchSameAlbums,
  matchCorrectedTitles,
];

function isUnchanged(track, file, storedLibrary) {
  const album = storedLibrary.getAlbumTags(track.albumId);
  return (
    track.title === file.title &&
    track.path === file.path &&
    track.durationSec === file.durationSec &&
    (track.durationMs === file.durationMs || track.durationMs === 0) &&
    track.disc === file.disc &&
    track.number === file.number &&
    album.key === file.album.key &&
    album.year === file.album.year &&
    (track.artistId === null
      ? album.artistKey
      : storedLibrary.getArtistKey(track.artistId)) === file.artist.key
  );
}

/** An unchanged file is its track's best match under every rule, and needs no keys. */
function* matchUnchangedFiles(storedLibrary, files) {
  const { tracks } = storedLibrary;
  const tracksBySourceId = new Map();
  const matchedFlagsByTrackId = new Uint8Array(tracks.at(-1).id + 1);
  const unchangedTracksByFile = new Map();
  const storedSongs = [];
  const scannedSongs = [];

  yield* forEachInBatches(
    tracks,
    track => track.missing || tracksBySourceId.set(track.sourceId, track),
  );
  yield* forEachInBatches(files, file => {
    const track = tracksBySourceId.get(file.sourceId);
    if (track !== undefined && isUnchanged(track, file, storedLibrary)) {
      unchangedTracksByFile.set(file, track);
      matchedFlagsByTrackId[track.id] = 1;
    } else {
      scannedSongs.push(createScannedSong(file));
    }
  });
  yield* forEachInBatches(
    tracks.filter(track => matchedFlagsByTrackId[track.id] === 0),
    track => storedSongs.push(createStoredSong(track, storedLibrary)),
  );
  return { unchangedTracksByFile, storedSongs, scannedSongs };
}

/**
 * A task that matches the files of `library` to stored tracks, one to one. It returns
 * `{ storedLibrary, tracksByFile, unmatchedTracks, merges }`; `merges` is the result
 * of `takeOverCopies`.
 */
export function* matchFiles(tables, library, areSourceIdsUntrusted) {
  const storedLibrary = createStoredLibrary(tables);
  if (storedLibrary.tracks.length === 0) {
    return {
      storedLibrary,
      tracksByFile: new Map(),
      unmatchedTracks: [],
      merges: [],
    };
  }
  const songs = yield* matchUnchangedFiles(storedLibrary, library.files);
  const matching = {
    ...songs,
    isSwapped: yield* createSwapDetector(songs),
    storedLibrary,
    areSourceIdsUntrusted,
  };
  for (const applyRule of RULES) {
    yield;
    if (hasUnmatchedPair(matching)) {
      yield* applyRule(matching);
    }
  }

  const { storedSongs, unchangedTracksByFile: tracksByFile } = matching;
  yield* forEachInBatches(
    matching.scannedSongs,
    ({ source, match }) => match && tracksByFile.set(source, match.source),
  );
  const merges = yield* takeOverCopies(matching, library.albums, tracksByFile);
  const unmatchedTracks = storedSongs
    .filter(isUnmatched)
    .map(song => song.source);
  return { storedLibrary, tracksByFile, unmatchedTracks, merges };
}
