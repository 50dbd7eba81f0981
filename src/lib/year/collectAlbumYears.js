import { HISTORY_SOURCES } from '../history/datedSources';
import { findChangedAlbumIds } from '../history/findChangedAlbumIds';
import { forEachHistory, getPeriod } from '../history/periods';
import { getRow } from '../tables/table';
import { isSkippedPlay, summarizeAlbumYear } from './summarizeAlbumYear';

// `{ year, tables, itemsByAlbumId }` of the last completed call.
let cache = null;

function hasActivity(history, { startTime, endTime }) {
  const isInYear = time => time >= startTime && time <= endTime;
  return (
    history.albumPlays.some(
      play => isInYear(play.startTime) && !isSkippedPlay(history, play),
    ) || history.changes.some(change => isInYear(change.time))
  );
}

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
