import { forEachInBatches } from '../../../utils/tasks';

/**
 * A task for entries whose `album` may be a song's title. It returns them with each song
 * moved to `title`. A name that fits both or neither follows the majority of the others.
 */
export function* classifyTitles({ loose }, entries) {
  const createSongEntry = entry => ({
    ...entry,
    album: '',
    title: entry.album,
  });
  const votes = [];
  yield* forEachInBatches(entries, entry =>
    votes.push(
      Math.sign(loose.findSongs(createSongEntry(entry)).length) -
        Math.sign(loose.findAlbums(entry).length),
    ),
  );
  const voteSum = votes.reduce((sum, vote) => sum + vote, 0);
  return entries.map((entry, index) =>
    (votes[index] || voteSum) > 0 ? createSongEntry(entry) : entry,
  );
}
