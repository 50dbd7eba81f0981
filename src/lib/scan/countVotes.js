import { forEachInBatches } from '../../utils/tasks';
import { createVoteCounter } from './assignRows';

/** Calls `visitRun(track, file, count)` for each run of matches with the same old and new tags. */
function forEachRun(files, tracksByFile, visitRun) {
  const runs = [];
  let run = null;
  files.forEach(file => {
    const track = tracksByFile.get(file);
    if (track === undefined) {
      return;
    }
    if (
      run === null ||
      run.track.albumId !== track.albumId ||
      run.track.artistId !== track.artistId ||
      run.file.artist !== file.artist
    ) {
      run = { track, file, count: 0 };
      runs.push(run);
    }
    run.count += 1;
  });
  runs.forEach(({ track, file, count }) => visitRun(track, file, count));
}

/** A task that counts the tracks of each stored artist and album by scanned group. */
export function* countVotes(
  albums,
  { storedLibrary, tracksByFile, unmatchedTracks, merges },
) {
  const artistVotes = createVoteCounter();
  const albumVotes = createVoteCounter();

  function addTrackVotes(track, file, count) {
    const { artistId, artistKey } = storedLibrary.getAlbumTags(track.albumId);
    const album = file?.album ?? null;
    albumVotes.addVotes(track.albumId, album, count);
    artistVotes.addVotes(
      track.artistId ?? artistId,
      file?.artist ?? null,
      count,
    );
    // An artist who is still on the album lost the album credit and was not renamed.
    const hasLostAlbumCredit =
      album !== null &&
      album.artist.key !== artistKey &&
      album.files.some(({ tags }) => tags.leadArtist.key === artistKey);
    if (!hasLostAlbumCredit) {
      artistVotes.addVotes(artistId, album?.artist ?? null, count);
    }
  }

  if (tracksByFile.size > 0) {
    yield* forEachInBatches(albums, album =>
      forEachRun(album.files, tracksByFile, addTrackVotes),
    );
  }
  yield* forEachInBatches(merges, ({ newTrack, file }) =>
    addTrackVotes(newTrack, file, 1),
  );
  yield* forEachInBatches(unmatchedTracks, track =>
    addTrackVotes(track, null, 1),
  );
  return {
    getArtistVotes: artistVotes.getVotes,
    getAlbumVotes: albumVotes.getVotes,
  };
}
