import { getRows } from '../tables/table';

/** The counts that a restore or overwrite confirmation compares. */
export function countUserData(tables) {
  const tracks = getRows(tables.tracks);
  return {
    ratingCount: tracks.filter(track => track.rating !== null).length,
    noteCount: getRows(tables.notes).length,
    playlistCount: getRows(tables.playlists).length,
    trackCount: tracks.length,
  };
}
