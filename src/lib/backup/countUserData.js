import { forEachRow, getRows } from '../tables/table';

/** The counts that a restore or overwrite confirmation compares. */
export function countUserData(tables) {
  let trackCount = 0;
  let ratingCount = 0;
  forEachRow(tables.tracks, track => {
    trackCount += 1;
    ratingCount += track.rating === null ? 0 : 1;
  });
  return {
    ratingCount,
    noteCount: getRows(tables.notes).length,
    playlistCount: getRows(tables.playlists).length,
    trackCount,
  };
}
