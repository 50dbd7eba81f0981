// A song is a stored track or a scanned file, in the one shape that matching compares.
import { groupItems } from '../../utils/collections';
import { forEachInBatches, groupInBatches } from '../../utils/tasks';
import { createMatchKey, isGenericTitleKey, joinKeys } from '../tags/names';
import { getPosition } from '../tags/numbers';
import { foldText } from '../text';
import { getBaseName, getDirectory, splitDiscDirectory } from './paths';

const createSong = (source, titleKey, releaseKey, album) => ({
  source,
  sourceId: source.sourceId,
  path: source.path,
  durationSec: source.durationSec,
  position: getPosition(source),
  titleKey,
  releaseKey,
  albumKey: album.key,
  year: album.year,
  isGeneric: isGenericTitleKey(titleKey),
  context: null,
  match: null,
});

export const createStoredSong = (track, storedLibrary) =>
  createSong(
    track,
    createMatchKey(track.title),
    storedLibrary.getReleaseKey(track),
    storedLibrary.getAlbumTags(track.albumId),
  );

export const createScannedSong = file =>
  createSong(
    file,
    foldText(file.title),
    joinKeys(file.artist.key, file.album.titleKey),
    file.album,
  );

// Tracks that went missing earlier did not move with the rest of their directory.
const getSiblingKey = song =>
  song.isGeneric
    ? joinKeys(getDirectory(song.path ?? ''), song.source.missing === true)
    : null;

function describeSiblings(songs) {
  const { path } = songs[0];
  const songsByContent = groupItems(songs, song =>
    joinKeys(song.titleKey, song.durationSec),
  );
  const { albumDirectory, disc } = splitDiscDirectory(getDirectory(path ?? ''));
  const directoryKey = joinKeys(getBaseName(albumDirectory), disc);
  const hasSignature =
    path !== null && new Set(songs.map(song => song.durationSec)).size > 1;
  const signature = hasSignature
    ? Array.from(songsByContent.keys()).sort().join()
    : null;
  songsByContent.forEach(identicalSongs =>
    identicalSongs.forEach(song => {
      song.context = {
        directoryKey,
        signature,
        isUnique: identicalSongs.length === 1,
      };
    }),
  );
}

/**
 * A task that sets `context` on each song with a generic title: the name of its
 * directory, a signature of the generic titles and durations in that directory,
 * and whether its own title and duration are unique there.
 */
export function* describeGenericSongs(songs) {
  const songsByDirectory = yield* groupInBatches(songs, getSiblingKey);
  yield* forEachInBatches(
    Array.from(songsByDirectory.values()),
    describeSiblings,
  );
}
