import dayjs from 'dayjs';
import {
  formatAlbumScore,
  formatDate,
  formatRating,
  formatScore,
  formatTrackNumber,
  joinDetails,
} from '../../utils/format';
import { getValuesAfter } from './albumHistory';
import { computeScore } from './steps';

/** "5 Jan 2026 · 7.0": the note's date, and its owner's rating or score at the end of that day. */
export function describeNoteDay(history, { trackId, createdAt }) {
  const endTime = dayjs(createdAt).endOf('day').valueOf();
  const values = getValuesAfter(
    history,
    history.changes.filter(change => change.time <= endTime),
  );
  const value =
    trackId === null
      ? computeScore(history, values)
      : values.ratingsByTrackId.get(trackId);
  const hasOneDecimal = trackId !== null || values.manualScore !== null;
  return joinDetails(
    formatDate(createdAt),
    value !== null && formatScore(value, hasOneDecimal),
  );
}

const formatNote = ({ dayText, body }) => `${dayText}\n${body.trim()}`;

/** The result of `selectLinerNotes` as plain text. */
export function formatReview({ album, notes, tracks, hasMultipleDiscs }) {
  const trackLines = tracks.map(track => {
    const number = formatTrackNumber(track, hasMultipleDiscs);
    const heading = joinDetails(
      number ? `${number}. ${track.title}` : track.title,
      track.rating !== null && formatRating(track.rating),
    );
    const indentedNotes = track.notes.map(
      note => `${formatNote(note).replace(/^(?=.)/gm, '   ')}\n`,
    );
    return [heading, ...indentedNotes].join('\n');
  });
  const details = joinDetails(
    album.artistName,
    album.year,
    album.score !== null && `${formatAlbumScore(album)} out of 10`,
  );
  return [
    `${album.title}\n${details}`,
    ...notes.map(formatNote),
    trackLines.join('\n'),
  ]
    .join('\n\n')
    .trimEnd();
}
