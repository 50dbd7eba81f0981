import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { MAX_FILE_TEXT_LENGTH, MAX_TRACK_COUNT } from '../limits';

// An export has one row for each note, so it can have more rows than tracks.
export const MAX_ENTRY_COUNT = MAX_TRACK_COUNT + 50_000;

/**
 * Appends an entry: what one record of a file says about a track or, when `title`
 * is '', about an album. Ratings and dates stay text, because their meaning depends
 * on the scale and the date order. `error` is a user-facing message.
 */
export function appendEntry(entries, fields) {
  if (entries.length === MAX_ENTRY_COUNT) {
    throw new UserError(
      `The file is over the limit of ${formatInteger(MAX_ENTRY_COUNT)} rows.`,
    );
  }
  const { artists, album, title = '', note = '' } = fields;
  const totalTextLength = [...artists, album, title, note].reduce(
    (sum, text) => sum + text.length,
    entries[entries.length - 1]?.totalTextLength ?? 0,
  );
  if (totalTextLength > MAX_FILE_TEXT_LENGTH) {
    throw new UserError(
      `The file is over the limit of ${formatInteger(MAX_FILE_TEXT_LENGTH)} characters of names and notes.`,
    );
  }
  entries.push({
    // Of this entry and all before it.
    totalTextLength,
    id: entries.length,
    rowNumber: fields.rowNumber ?? null,
    artists: artists.filter(Boolean),
    album,
    year: fields.year,
    title,
    disc: fields.disc ?? 0,
    number: fields.number ?? 0,
    durationSec: fields.durationSec ?? 0,
    fileId: fields.fileId ?? '',
    ratingText: fields.ratingText,
    dateText: fields.dateText ?? '',
    note,
    noteDateText: fields.noteDateText ?? '',
    playCount: fields.playCount ?? 0,
    lastPlayedAt: fields.lastPlayedAt ?? null,
    error: fields.error ?? null,
  });
}

export const getEntryEntity = entry => (entry.title === '' ? 'album' : 'track');
