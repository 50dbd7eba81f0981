import { getRows } from '../tables/table';

/** The figures by which the user tells two sets of tables apart. */
export function countUserData(tables) {
  const tracks = getRows(tables.tracks);
  return {
    ratingCount: tracks.filter(track => track.rating !== null).length,
    noteCount: getRows(tables.notes).length,
    playlistCount: getRows(tables.playlists).length,
    trackCount: tracks.length,
  };
}
