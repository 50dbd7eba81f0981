import dayjs from 'dayjs';

const NO_VALUE = '–';

/** A track rating or an album override: one decimal. */
export const formatRating = rating =>
  rating === null ? NO_VALUE : rating.toFixed(1);

export const describeTrackRating = ({ rating }) =>
  rating === null ? 'not rated' : `rated ${formatRating(rating)}`;

/** A computed score has two decimals and an override has one. */
export function formatScore(score, isOverridden = false) {
  return score === null || isOverridden
    ? formatRating(score)
    : score.toFixed(2);
}

export const formatAlbumScore = album =>
  formatScore(album.score, album.isOverridden);

/** The mark of an album's own score. It overrides nothing until tracks are rated. */
export function describeOverride({ isImported, isManual, computedScore }) {
  if (computedScore === null && (isImported || isManual)) {
    return isImported ? 'imported' : 'your score';
  }
  return 'overridden';
}

export const NOT_ON_DEVICE = 'Not on this device';

/** Why an album or a track can't be played, or null. */
export function describeAvailability({ missing, isManual }) {
  if (isManual) {
    return NOT_ON_DEVICE;
  }
  return missing ? 'Missing' : null;
}

export const formatInteger = value =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatRank = rank => `No. ${formatInteger(rank)}`;

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export const describeTrackCount = trackCount =>
  trackCount === 0 ? 'No track list' : formatCount(trackCount, 'track');

/** "3", "2·3" on an album with several discs, or "" without a number. */
export function formatTrackNumber({ disc, number }, hasMultipleDiscs) {
  if (!number) {
    return '';
  }
  return hasMultipleDiscs ? `${disc}·${number}` : String(number);
}

/** "4:08", or "1:04:08" from one hour. */
export function formatPosition(positionSec) {
  const padField = value => String(value).padStart(2, '0');
  const minutes = Math.floor(positionSec / 60);
  const seconds = padField(Math.floor(positionSec % 60));
  return minutes < 60
    ? `${minutes}:${seconds}`
    : `${Math.floor(minutes / 60)}:${padField(minutes % 60)}:${seconds}`;
}

/** "42 min", or "1 h 12 min" from one hour. */
export function formatDuration(durationSec) {
  const minutes =
    durationSec > 0 ? Math.max(1, Math.round(durationSec / 60)) : 0;
  return minutes < 60
    ? `${minutes} min`
    : `${formatInteger(Math.floor(minutes / 60))} h ${minutes % 60} min`;
}

export const formatDate = time => dayjs(time).format('D MMM YYYY');

export const formatMonth = time => dayjs(time).format('MMMM YYYY');

/** "earlier today", "yesterday", "3 July" within this month, or "July 2024". */
export function describePastTime(time, currentTime) {
  const date = dayjs(time);
  if (date.isSame(currentTime, 'day')) {
    return 'earlier today';
  }
  if (date.add(1, 'day').isSame(currentTime, 'day')) {
    return 'yesterday';
  }
  return date.isSame(currentTime, 'month')
    ? date.format('D MMMM')
    : formatMonth(time);
}

export const formatShortMonth = time => dayjs(time).format('MMM YYYY');

export const formatDateTime = time => dayjs(time).format('D MMM YYYY, HH:mm');

/** Joins the truthy parts: "Mara Venn · 2019". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** "7 of 12": rated tracks among those not excluded. */
export const formatRatedCount = album =>
  `${album.ratedTrackCount} of ${album.includedTrackCount}`;

/** "7 of 12 rated", or that no track counts. */
export const describeRatedCount = album =>
  album.includedTrackCount === 0
    ? 'No tracks to rate'
    : `${formatRatedCount(album)} rated`;
