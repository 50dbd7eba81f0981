import { hasSameSharedTags } from './normalizeRecords';

const EMPTY_RECORD = {};

/**
 * Returns a string that differs whenever a field that a scan reads differs. Values
 * repeated from the previous record are left out, which halves its size and time. So is
 * `dateAdded`, because only a file's first one counts.
 */
export function serializeRecords(records) {
  const values = [];
  let previousRecord = EMPTY_RECORD;
  for (let index = 0; index < records.length; index++) {
    const record = records[index] ?? EMPTY_RECORD;
    if (!hasSameSharedTags(record, previousRecord)) {
      values.push([
        record.album,
        record.artist,
        record.albumArtist,
        record.discNumber,
        record.year,
        record.compilation,
        record.genre,
        record.inExcludedDirectory,
      ]);
    }
    if (record.artworkUri !== previousRecord.artworkUri) {
      values.push([record.artworkUri]);
    }
    values.push(
      record.sourceId,
      record.title,
      record.trackNumber,
      record.duration,
      record.path,
    );
    previousRecord = record;
  }
  return JSON.stringify(values);
}
