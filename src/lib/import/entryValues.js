import dayjs from 'dayjs';
import { memoizeByValue } from '../../utils/collections';
import { getNoteError } from '../limits';
import { parseDate } from './dates';
import { getEntryEntity } from './entries';
import { parseRating } from './ratingValues';

const ABSENT = { value: null };

const createCellParser = parseText =>
  memoizeByValue(text => (text === '' ? ABSENT : parseText(text)));

function getNamesError(entry) {
  if (entry.artists.length === 0) {
    return 'This row has no artist.';
  }
  return entry.album === '' ? 'This row has no album.' : null;
}

/**
 * Returns `entry => { rating, ratedAt, notedAt, error }`, with null for each absent
 * value. `error` is the user-facing message for an invalid entry.
 */
export function createValueReader(source, { scale, dateOrder }, currentTime) {
  const latestTime = dayjs(currentTime).add(1, 'day').endOf('day').valueOf();
  const ratingParsers = {
    album: createCellParser(text =>
      parseRating(text, 'album', scale, source.starScale),
    ),
    track: createCellParser(text =>
      parseRating(text, 'track', scale, source.starScale),
    ),
  };
  const parseTime = createCellParser(text => {
    const date = parseDate(text, dateOrder);
    if (date.error !== undefined || source.isOwnExport) {
      return date;
    }
    return date.value > latestTime
      ? { error: `“${text}” is in the future.` }
      : { value: Math.min(date.value, currentTime) };
  });

  return entry => {
    const rating = ratingParsers[getEntryEntity(entry)](entry.ratingText);
    const ratingTime = parseTime(entry.dateText);
    const noteTime = parseTime(entry.noteDateText || entry.dateText);
    return {
      rating: rating.value ?? null,
      ratedAt: ratingTime.value,
      notedAt: noteTime.value,
      error:
        entry.error ??
        getNamesError(entry) ??
        rating.error ??
        ratingTime.error ??
        noteTime.error ??
        getNoteError(entry.note),
    };
  };
}
