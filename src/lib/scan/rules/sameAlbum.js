// Rule 3: every duration of two albums agrees, in order.
import { groupItems } from '../../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../../utils/tasks';
import {
  hasDurationConflict,
  hasSameDuration,
  listSameDurationsSec,
} from '../../tags/durations';
import { joinKeys } from '../../tags/names';
import { compareStrings } from '../../text';
import { hasSimilarTitle, isUnmatched, setMatch } from '../songs';

// Three durations agree for one in 40,000 pairs of unrelated albums.
const MIN_DURATION_COUNT = 4;
const MIN_TITLE_COUNT = 2;

const compareSongs = (left, right) =>
  left.position - right.position ||
  compareStrings(left.path ?? '', right.path ?? '');

const canPair = (stored, scanned) =>
  stored.isGeneric || scanned.isGeneric || hasSimilarTitle(stored, scanned);

function isSameAlbum(storedSongs, scannedSongs) {
  const countPairs = predicate =>
    storedSongs.filter((song, index) => predicate(song, scannedSongs[index]))
      .length;
  const isAligned = (stored, index) =>
    hasSameDuration(stored, scannedSongs[index]) &&
    (stored.match === scannedSongs[index] ||
      (isUnmatched(stored) && isUnmatched(scannedSongs[index])));
  return (
    storedSongs.every(isAligned) &&
    (countPairs(hasSimilarTitle) >= MIN_TITLE_COUNT ||
      (countPairs(canPair) >= MIN_DURATION_COUNT &&
        // Uniform durations, as of lessons or samples, identify no album.
        storedSongs.some(song => hasDurationConflict(song, storedSongs[0]))))
  );
}

const sortUnmatchedAlbums = albums =>
  albums
    .filter(songs => songs.length >= MIN_TITLE_COUNT && songs.some(isUnmatched))
    .map(songs => songs.sort(compareSongs));

/** A task over two arrays of albums, each an array of songs. An album with two candidates gets none. */
function* pairAlbums(storedAlbums, scannedAlbums, isSwapped) {
  const storedByKey = yield* groupInBatches(
    sortUnmatchedAlbums(storedAlbums),
    songs => joinKeys(songs.length, songs[0].durationSec),
  );
  const candidates = [];
  yield* forEachInBatches(sortUnmatchedAlbums(scannedAlbums), scanned =>
    listSameDurationsSec(scanned[0])
      .flatMap(
        durationSec =>
          storedByKey.get(joinKeys(scanned.length, durationSec)) ?? [],
      )
      .filter(stored => isSameAlbum(stored, scanned))
      .forEach(stored => candidates.push({ stored, scanned })),
  );
  const byStored = groupItems(candidates, ({ stored }) => stored);
  const byScanned = groupItems(candidates, ({ scanned }) => scanned);
  yield* forEachInBatches(candidates, ({ stored, scanned }) => {
    if (byStored.get(stored).length + byScanned.get(scanned).length === 2) {
      stored.forEach(
        (song, index) =>
          canPair(song, scanned[index]) &&
          !isSwapped(song, scanned[index]) &&
          setMatch(song, scanned[index]),
      );
    }
  });
}

export function* matchSameAlbums({
  storedSongs,
  scannedSongs,
  storedLibrary,
  isSwapped,
}) {
  const scannedByAlbum = yield* groupInBatches(
    scannedSongs,
    song => song.source.album,
  );
  const scannedAlbums = Array.from(scannedByAlbum.values()).filter(
    songs => songs.length === songs[0].source.album.files.length,
  );
  const tracksByAlbumId = yield* groupInBatches(
    storedLibrary.tracks,
    track => track.albumId,
  );
  const storedByAlbumId = yield* groupInBatches(
    storedSongs,
    song => song.source.albumId,
  );
  const storedAlbums = Array.from(storedByAlbumId.values()).filter(
    songs =>
      songs.length === tracksByAlbumId.get(songs[0].source.albumId).length,
  );

  // First each album as the last scan saw it, then with its missing tracks.
  yield* pairAlbums(
    storedAlbums.map(songs => songs.filter(song => !song.source.missing)),
    scannedAlbums,
    isSwapped,
  );
  yield* pairAlbums(storedAlbums, scannedAlbums, isSwapped);
}
