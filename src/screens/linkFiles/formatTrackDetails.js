import { getTrackNumber } from '../../lib/library/overrides';
import { formatPosition, formatRating, joinDetails } from '../../utils/format';

/** "Disc 2 · Track 3 · 4:08", then `separator` and "Rated 8.5" if the row has a rating. */
export function formatTrackDetails(track, separator = ' · ') {
  const details = joinDetails(
    track.disc > 1 && `Disc ${track.disc}`,
    getTrackNumber(track) > 0 && `Track ${getTrackNumber(track)}`,
    formatPosition(track.durationSec),
  );
  return track.rating === null
    ? details
    : `${details}${separator}Rated ${formatRating(track.rating)}`;
}
