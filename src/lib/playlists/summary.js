import { formatCount, formatDuration, joinDetails } from '../../utils/format';
import { getTrackAlbum } from '../library/overrides';

export const MOSAIC_TILE_COUNT = 4;

/** Returns the count and length of `tracks`, and their first few distinct albums. */
export function summarizePlaylist(tables, tracks) {
  const albumIds = [];
  let durationSec = 0;
  for (let index = 0; index < tracks.length; index++) {
    durationSec += tracks[index].durationSec;
  }
  tracks.some(track => {
    const albumId = getTrackAlbum(tables, track).id;
    if (!albumIds.includes(albumId)) {
      albumIds.push(albumId);
    }
    return albumIds.length === MOSAIC_TILE_COUNT;
  });
  return { trackCount: tracks.length, durationSec, albumIds };
}

/** "12 tracks · 48 min". */
export const describeSummary = ({ trackCount, durationSec }) =>
  joinDetails(
    formatCount(trackCount, 'track'),
    trackCount > 0 && formatDuration(durationSec),
  );
