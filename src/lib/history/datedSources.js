// A source describes the dated rows of a table: their time `field`, an `includeRow`
// filter, and `getBounds(page)`, with which a reader skips pages.
import { memoizeByIdentity } from '../../utils/collections';
import { getTrackAlbum, resolveAlbum } from '../library/overrides';
import { getRow } from '../tables/table';

/** The period of the included rows of `page`, which is empty without any, and the newest row. */
function findBounds(page, { field, includeRow }) {
  let startTime = Infinity;
  let endTime = -Infinity;
  let newestRow = null;
  for (let rowIndex = 0; rowIndex < page.length; rowIndex++) {
    const row = page[rowIndex];
    if (row !== null && includeRow(row)) {
      const time = row[field];
      startTime = time < startTime ? time : startTime;
      if (time >= endTime) {
        endTime = time;
        newestRow = row;
      }
    }
  }
  return { startTime, endTime, newestRow };
}

export const createDatedSource = source => ({
  ...source,
  getBounds: memoizeByIdentity(page => findBounds(page, source)),
});

const findTrackAlbum = (tables, trackId) =>
  getTrackAlbum(tables, getRow(tables.tracks, trackId));

export const getEventAlbum = (tables, { entity, entityId }) =>
  (entity === 'track' ? findTrackAlbum : resolveAlbum)(tables, entityId);

/** By table name, the rows that make up each album's history. */
export const HISTORY_SOURCES = {
  timelineEvents: createDatedSource({
    field: 'at',
    includeRow: ({ entity, kind, undated }) =>
      !undated &&
      (entity === 'track' ? kind !== 'noted' : kind === 'overridden'),
    getAlbum: getEventAlbum,
  }),
  playEvents: createDatedSource({
    field: 'startedAt',
    includeRow: () => true,
    getAlbum: (tables, { trackId }) => findTrackAlbum(tables, trackId),
  }),
  loggedPlays: createDatedSource({
    field: 'at',
    includeRow: () => true,
    getAlbum: (tables, { albumId }) => resolveAlbum(tables, albumId),
  }),
};
