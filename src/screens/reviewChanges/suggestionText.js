import { getTrackNumber } from '../../lib/library/overrides';
import { getFormat } from '../../lib/scan/paths';
import {
  describeTrackCount,
  formatCount,
  formatPosition,
  formatRating,
  joinDetails,
} from '../../utils/format';

/** Copies of one album differ only in their directory. */
export const formatAlbumFacts = (album, track, hasNamesake) =>
  joinDetails(
    describeTrackCount(album.trackIds.length),
    getFormat(track?.path),
    hasNamesake && track?.path?.split('/').slice(-4, -1).join('/'),
  );

export const formatSongFacts = (albumTitle, track) =>
  joinDetails(
    getTrackNumber(track) > 0 && `Track ${getTrackNumber(track)}`,
    track.durationSec > 0 && formatPosition(track.durationSec),
    albumTitle,
  );

function formatSongEvidence(pair) {
  if (!pair.hasSimilarTitle) {
    return `Same ${pair.hasSamePosition ? 'position' : 'file name'} and length${pair.hasGenericTitle ? '' : ', but another title'}.`;
  }
  if (pair.isManualTrack) {
    return 'The titles are alike.';
  }
  if (!pair.hasSameDuration) {
    return 'Same title, but another length.';
  }
  return pair.hasSameArtist
    ? 'Same title and length.'
    : 'Same title and length, but another artist.';
}

function formatAlbumEvidence(pairs, trackCount) {
  const titleCount = pairs.filter(pair => pair.hasSimilarTitle).length;
  const lengthCount = pairs.filter(pair => pair.hasSameDuration).length;
  if (titleCount === 0) {
    return `${lengthCount} of ${trackCount} lengths agree, but the titles don’t.`;
  }
  return titleCount === lengthCount
    ? `${titleCount} of ${trackCount} titles and lengths agree.`
    : `${titleCount} of ${trackCount} titles and ${formatCount(lengthCount, 'length')} agree.`;
}

export function formatEvidence({ isAlbum, pairs }, { album }) {
  const trackCount = album.trackIds.length;
  if (album.manualAlbum) {
    return trackCount > 0
      ? `The names are alike, and ${pairs.length} of ${trackCount} titles agree.`
      : 'The names are alike.';
  }
  return isAlbum
    ? formatAlbumEvidence(pairs, trackCount)
    : formatSongEvidence(pairs[0]);
}

function formatRatings(ratings) {
  const article = Math.floor(ratings[0]) === 8 ? 'An' : 'A';
  return ratings.length === 1
    ? `${article} ${formatRating(ratings[0])}`
    : formatCount(ratings.length, 'rating');
}

/** "11 ratings and 3 notes would carry over." */
export function formatCarryOver({
  ratings,
  noteCount,
  manualScore,
  hasConflict,
}) {
  const parts = [
    ratings.length > 0 && formatRatings(ratings),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ].filter(Boolean);
  if (manualScore !== null) {
    parts.push(`${parts.length > 0 ? 'your' : 'Your'} album score`);
  }
  const subject = [parts.slice(0, -1).join(', '), parts.at(-1) ?? 'Nothing']
    .filter(Boolean)
    .join(' and ');
  return `${subject} would carry over.${hasConflict ? ' You rated both, and choose what to keep.' : ''}`;
}
