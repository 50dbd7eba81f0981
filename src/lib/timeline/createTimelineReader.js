import { incrementCount, memoizeByIdentity } from '../../utils/collections';
import { forEachInBatches } from '../../utils/tasks';
import { createDatedSource } from '../history/datedSources';
import { addPeriods } from '../history/periods';
import { getRows } from '../tables/table';
import { createEventOrder } from './createEventOrder';
import { createAlbumEntries, createTrackEntries } from './entries';

const TIMELINES = {
  album: createDatedSource({
    field: 'at',
    includeRow: event =>
      event.entity === 'album' || (event.kind !== 'noted' && !event.undated),
    createEntries: createAlbumEntries,
  }),
  track: createDatedSource({
    field: 'at',
    includeRow: event => event.entity === 'track',
    createEntries: createTrackEntries,
  }),
};

/** A task that does the pass over all `events` that a first read of a timeline needs. */
export function* loadTimelineBounds(events) {
  for (const { getBounds } of Object.values(TIMELINES)) {
    yield* forEachInBatches(events, getBounds);
  }
}

const getImportCounts = memoizeByIdentity(page => {
  const countsByTime = new Map();
  getRows([page], event => event.undated && event.entity === 'track').forEach(
    event => incrementCount(countsByTime, event.at),
  );
  return countsByTime;
});

/** The number of undated track events that the import at `time` wrote. */
export const countImportedEvents = (events, time) =>
  events.reduce(
    (count, page) => count + (getImportCounts(page).get(time) ?? 0),
    0,
  );

/** The period of each month with an event of the timeline of `entity`, oldest first. */
export const collectMonths = (events, entity) =>
  addPeriods([], events, TIMELINES[entity], 'month');

/**
 * Returns `(historyReader, entryCount) => { entries, hasMore }` for the newest entries
 * of `entity` up to `endTime`. It replays only the albums that it reaches.
 */
export function createTimelineReader(entity, endTime) {
  const { createEntries } = TIMELINES[entity];
  const orderEvents = createEventOrder(TIMELINES[entity], endTime);

  return (historyReader, entryCount) => {
    const readEvent = orderEvents(historyReader.tables.timelineEvents);
    const entries = [];
    const entryIds = new Set();
    const addEntry = entry => {
      if (!entryIds.has(entry.id)) {
        entryIds.add(entry.id);
        entries.push(entry);
      }
    };
    while (entries.length <= entryCount) {
      const event = readEvent();
      if (event === null) {
        return { entries, hasMore: false };
      }
      if (event.undated) {
        addEntry({
          id: `imported ${event.at}`,
          kind: 'imported',
          time: event.at,
        });
      } else {
        createEntries(historyReader, event).forEach(addEntry);
      }
    }
    return { entries: entries.slice(0, entryCount), hasMore: true };
  };
}
