import { isShallowEqual } from '../../utils/collections';
import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { MAX_FILE_TEXT_LENGTH, MAX_TRACK_COUNT } from '../limits';
import { formatNumberAsTitle } from '../manualAlbums/pairTracks';

// An export has one row for each note, so it can have more rows than tracks.
export const MAX_ROW_COUNT = MAX_TRACK_COUNT + 50_000;

const NO_TEXTS = [];

export const SKIP_MESSAGES = {
  unrated: 'It has no rating or note.',
  notMusic: 'It is a podcast or video.',
  heading: 'It is a heading.',
};

export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserError(
      `The file is over the limit of ${formatInteger(MAX_ROW_COUNT)} rows.`,
    );
  }
}

export function assertTextLength(textLength) {
  if (textLength > MAX_FILE_TEXT_LENGTH) {
    throw new UserError(
      `The file is over the limit of ${formatInteger(MAX_FILE_TEXT_LENGTH)} characters of names and notes.`,
    );
  }
}

/**
 * Appends an entry: the values of one file record for a track or, without `title` and
 * `number`, for an album. Ratings and dates stay text, because their meaning
 * depends on the scale and the date order. `error` is a user-facing message.
 */
export function appendEntry(entries, fields) {
  const { artists = NO_TEXTS, album, title = '', notes = NO_TEXTS } = fields;
  const previousEntry = entries[entries.length - 1];
  const names = artists.filter(Boolean);
  const totalTextLength = artists
    .concat(album, title, notes)
    .reduce(
      (sum, text) => sum + text.length,
      previousEntry?.totalTextLength ?? 0,
    );
  assertTextLength(totalTextLength);
  entries.push({
    // Of this entry and all before it.
    totalTextLength,
    id: entries.length,
    rowNumber: fields.rowNumber ?? null,
    // The tracks of an album share its names, which saves memory.
    artists:
      previousEntry && isShallowEqual(previousEntry.artists, names)
        ? previousEntry.artists
        : names,
    album: previousEntry?.album === album ? previousEntry.album : album,
    year: fields.year ?? null,
    title,
    disc: fields.disc ?? 0,
    number: fields.number ?? 0,
    durationSec: fields.durationSec ?? 0,
    fileId: fields.fileId ?? '',
    ratingText: fields.ratingText ?? '',
    hasAlbumScale: fields.hasAlbumScale ?? false,
    dateText: fields.dateText ?? '',
    notes,
    noteDateText: fields.noteDateText ?? '',
    playCount: fields.playCount ?? 0,
    lastPlayedAt: fields.lastPlayedAt ?? null,
    playDateText: fields.playDateText ?? '',
    error: fields.error ?? null,
  });
}

export const getEntryEntity = entry =>
  entry.title === '' && entry.number === 0 ? 'album' : 'track';

/** The title of the entry's track, or '' for an album. */
export const getEntryTitle = ({ title, number }) =>
  title === '' && number > 0 ? formatNumberAsTitle(number) : title;
