import dayjs from 'dayjs';
import { memoizeByValue } from '../../utils/collections';
import { getNoteError } from '../limits';
import { parseDate, removeTimeOfDay } from './dates';
import { getEntryEntity } from './entries';
import { parseRating } from './ratingValues';

const ABSENT = { value: null };

const createCellParser = parseText =>
  memoizeByValue(text => (text === '' ? ABSENT : parseText(text)));

function getNamesError(entry) {
  if (entry.artists.length === 0) {
    return 'This row has no artist.';
  }
  return entry.album === '' && entry.title === ''
    ? 'This row has no album.'
    : null;
}

const getPlayCountError = ({ playCount }) =>
  Number.isSafeInteger(playCount) ? null : 'A play count is a whole number.';

/**
 * Returns `entry => { rating, ratedAt, notedAt, playedAt, error }`, with null for each
 * absent value. `error` is the user-facing message for an invalid entry.
 */
export function createValueReader(source, options, currentTime) {
  const { scale, albumScale, dateOrder } = options;
  const latestTime = dayjs(currentTime).add(1, 'day').endOf('day').valueOf();
  const createRatingParser = (entity, columnScale) =>
    createCellParser(text =>
      parseRating(text, entity, columnScale, source.starScale),
    );
  const ratingParsers = {
    album: createRatingParser('album', scale),
    track: createRatingParser('track', scale),
    albumColumn: createRatingParser('album', albumScale),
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
    const parserName = entry.hasAlbumScale
      ? 'albumColumn'
      : getEntryEntity(entry);
    const rating = ratingParsers[parserName](entry.ratingText);
    const ratingTime = parseTime(entry.dateText);
    const noteTime = parseTime(entry.noteDateText || entry.dateText);
    const playTime = parseTime(
      entry.playDateText && removeTimeOfDay(entry.playDateText),
    );
    return {
      rating: rating.value ?? null,
      ratedAt: ratingTime.value,
      notedAt: noteTime.value,
      playedAt: playTime.value,
      error:
        entry.error ??
        getNamesError(entry) ??
        rating.error ??
        ratingTime.error ??
        noteTime.error ??
        playTime.error ??
        entry.notes.map(getNoteError).find(Boolean) ??
        getPlayCountError(entry),
    };
  };
}
