import { HISTORY_SOURCES } from '../history/datedSources';
import { findChangedAlbumIds } from '../history/findChangedAlbumIds';
import { forEachHistory, getPeriod, isOverlapping } from '../history/periods';
import { getRow } from '../tables/table';
import { summarizeAlbumYear } from './summarizeAlbumYear';

// `{ year, tables, itemsByAlbumId }` of the last completed call.
let cache = null;

const hasActivity = ({ albumPlays, changes }, period) =>
  albumPlays.some(albumPlay => isOverlapping(albumPlay, period)) ||
  changes.some(
    ({ time }) => time >= period.startTime && time <= period.endTime,
  );

/**
 * A task that returns the result of `summarizeAlbumYear` for each album with activity in
 * `year`. A repeated call for one year replays only the albums that have changed.
 */
export function* collectAlbumYears(reader, year) {
  const { tables } = reader;
  const period = getPeriod(new Date(year, 0), 'year');
  const changedIds =
    cache?.year === year ? findChangedAlbumIds(cache.tables, tables) : null;
  const itemsByAlbumId = new Map(changedIds && cache.itemsByAlbumId);

  function addHistory(history) {
    if (hasActivity(history, period)) {
      itemsByAlbumId.set(history.album.id, summarizeAlbumYear(history, period));
    }
  }

  if (changedIds === null) {
    yield* forEachHistory(
      reader,
      Object.keys(HISTORY_SOURCES),
      period,
      addHistory,
    );
  } else {
    for (const albumId of changedIds) {
      yield;
      const album = getRow(tables.albums, albumId);
      itemsByAlbumId.delete(albumId);
      if (album?.joinedAlbumId === null) {
        addHistory(reader.computeHistory(album));
      }
    }
  }
  cache = { year, tables, itemsByAlbumId };
  return Array.from(itemsByAlbumId.values());
}
