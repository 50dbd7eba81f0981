import { getTrackNumber } from '../../lib/library/overrides';
import { formatPosition, formatRating, joinDetails } from '../../utils/format';

/** "Disc 2 · Track 3 · 4:08 · Rated 8.5", for a track row. */
export const formatTrackDetails = track =>
  joinDetails(
    track.disc > 1 && `Disc ${track.disc}`,
    getTrackNumber(track) > 0 && `Track ${getTrackNumber(track)}`,
    formatPosition(track.durationSec),
    track.rating !== null && `Rated ${formatRating(track.rating)}`,
  );
