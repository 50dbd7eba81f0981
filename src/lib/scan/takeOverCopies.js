// Music is often copied first and deleted later, with a scan in between.
import { hasSingleValue } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { isAlbumHidden } from '../library/albumStatus';
import { isTrackMoved } from '../library/overrides';
import { getPosition } from '../tags/numbers';
import { matchSameSongs } from './rules/sameSong';
import { createScannedSong, hasArtistAndAlbum, isUnmatched } from './songs';
import { createSwapDetector } from './swaps';

/** A task that returns a song for each already scanned file that rule 1 could pair with `newlyMissingSongs`. */
function* listPossibleCopies(newlyMissingSongs, albums, tracksByFile) {
  const albumTitleKeys = new Set(
    newlyMissingSongs.map(song => song.albumTitleKey),
  );
  const untaggedArtistKeys = new Set(
    newlyMissingSongs
      .filter(song => !hasArtistAndAlbum(song))
      .map(song => song.artistKey),
  );
  const files = albums
    .filter(
      album =>
        albumTitleKeys.has(album.titleKey) ||
        untaggedArtistKeys.has(album.artist.key),
    )
    .flatMap(album => album.files);
  const songs = [];
  yield* forEachInBatches(
    files,
    file => tracksByFile.has(file) && songs.push(createScannedSong(file)),
  );
  return songs;
}

/** Returns `{ track, newTrack }`, the row to keep and the row to merge into it, or null. */
function planMerge(tracks, { hasRatingOrNote, getListedAlbum }) {
  const [track, newTrack] = tracks.sort(
    (left, right) =>
      hasRatingOrNote(right) - hasRatingOrNote(left) ||
      isTrackMoved(right) - isTrackMoved(left) ||
      left.id - right.id,
  );
  const albums = tracks.map(getListedAlbum);
  const scores = albums.map(album => album.manualScore);
  const canMerge =
    // One album can have two movements named "Allegro" of similar length.
    hasSingleValue(tracks, getPosition) &&
    !hasRatingOrNote(newTrack) &&
    !isTrackMoved(newTrack) &&
    hasSingleValue(albums, isAlbumHidden) &&
    (scores.includes(null) || scores[0] === scores[1]);
  return canMerge ? { track, newTrack } : null;
}

/**
 * A task that matches each track that goes missing in this scan to a copy of itself.
 * It returns `{ file, track, newTrack }` for each pair of rows to merge: `track`
 * remains, and is now the entry of `file` in `tracksByFile`.
 */
export function* takeOverCopies(
  { storedSongs, storedLibrary },
  albums,
  tracksByFile,
) {
  const newlyMissingSongs = storedSongs.filter(
    song => isUnmatched(song) && !song.source.missing,
  );
  if (newlyMissingSongs.length === 0) {
    return [];
  }
  const songs = {
    storedSongs: newlyMissingSongs,
    scannedSongs: yield* listPossibleCopies(
      newlyMissingSongs,
      albums,
      tracksByFile,
    ),
  };
  yield* matchSameSongs({
    ...songs,
    isSwapped: yield* createSwapDetector(songs),
    storedLibrary,
    unchangedTracksByFile: new Map(),
  });

  const merges = [];
  yield* forEachInBatches(newlyMissingSongs, song => {
    const file = song.match?.source;
    const merge =
      file && planMerge([song.source, tracksByFile.get(file)], storedLibrary);
    if (merge) {
      tracksByFile.set(file, merge.track);
      merges.push({ ...merge, file });
    } else {
      song.match = null;
    }
  });
  return merges;
}
