// Music is often copied first and deleted later, with a scan in between.
import { hasSingleValue } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { isAlbumHidden } from '../library/albumStatus';
import { matchSameSongs } from './rules/sameSong';
import { createScannedSong, hasArtistAndAlbum, isUnmatched } from './songs';

/** A task that returns a song for each already scanned file that rule 1 could pair with `lostSongs`. */
function* listPossibleCopies(lostSongs, albums, tracksByFile) {
  const albumTitleKeys = new Set(lostSongs.map(song => song.albumTitleKey));
  const untaggedArtistKeys = new Set(
    lostSongs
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

function canMerge(track, copy, { hasRatingOrNote, getListedAlbum }) {
  const albums = [track, copy].map(getListedAlbum);
  const scores = albums.map(album => album.manualScore);
  return (
    // One album can have two movements named "Allegro" of similar length.
    track.disc === copy.disc &&
    track.number === copy.number &&
    !(hasRatingOrNote(track) && hasRatingOrNote(copy)) &&
    hasSingleValue(albums, isAlbumHidden) &&
    (scores.includes(null) || scores[0] === scores[1])
  );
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
  const lostSongs = storedSongs.filter(
    song => isUnmatched(song) && !song.source.missing,
  );
  if (lostSongs.length === 0) {
    return [];
  }
  yield* matchSameSongs({
    storedSongs: lostSongs,
    scannedSongs: yield* listPossibleCopies(lostSongs, albums, tracksByFile),
    storedLibrary,
    unchangedTracksByFile: new Map(),
  });

  const { hasRatingOrNote } = storedLibrary;
  const merges = [];
  yield* forEachInBatches(lostSongs, song => {
    const file = song.match?.source;
    const copy = tracksByFile.get(file);
    if (copy === undefined || !canMerge(song.source, copy, storedLibrary)) {
      song.match = null;
      return;
    }
    const [track, newTrack] = [song.source, copy].sort(
      (left, right) =>
        hasRatingOrNote(right) - hasRatingOrNote(left) || left.id - right.id,
    );
    tracksByFile.set(file, track);
    merges.push({ file, track, newTrack });
  });
  return merges;
}
