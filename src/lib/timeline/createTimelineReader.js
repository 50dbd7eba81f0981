import { memoizeByIdentity } from '../../utils/collections';
import { resolveAlbum } from '../library/overrides';
import { createSortedIndex } from '../tables/indexes';
import { getRow } from '../tables/table';
import {
  compareNewestFirst,
  createPageEntries,
  getRescoredEntryId,
  mergeEntry,
} from './entries';

function getLatestEventTime(page) {
  let latestTime = Number.MIN_SAFE_INTEGER;
  for (let rowIndex = page.length - 1; rowIndex >= 0; rowIndex--) {
    const event = page[rowIndex];
    if (event !== null && event.at > latestTime) {
      latestTime = event.at;
    }
  }
  return latestTime;
}

/**
 * Returns a memoised `events => [{ page, latestTime }]`, latest first. Page order
 * is not time order: imports append old dates, and clocks change.
 */
export function createPageIndex() {
  const sortSummaries = createSortedIndex(
    () => true,
    (left, right) => right.latestTime - left.latestTime || right.id - left.id,
  );
  // A table with one row for each page of events.
  let summaryTable = [];
  return events => {
    summaryTable = events.map((page, id) =>
      summaryTable[id]?.[0].page === page
        ? summaryTable[id]
        : [{ id, page, latestTime: getLatestEventTime(page) }],
    );
    return sortSummaries(summaryTable);
  };
}

function isEntryShown(tables, { kind, firstEvent, lastEvent }) {
  switch (kind) {
    case 'imported':
      return true;
    case 'noted':
      return getRow(tables.notes, lastEvent.noteId) !== null;
    case 'rescored':
      return firstEvent.oldValue !== lastEvent.newValue;
    default:
      return (
        getRow(tables[`${lastEvent.entity}s`], lastEvent.entityId) !== null
      );
  }
}

// Joined albums share one entry for a day's score changes.
const resolveEntryId = (tables, { id, kind, dayStart, lastEvent }) =>
  kind === 'rescored'
    ? getRescoredEntryId(resolveAlbum(tables, lastEvent.entityId)?.id, dayStart)
    : id;

/**
 * Returns `(tables, pageSummaries, entryCount) => { entries, hasMore }` for the
 * newest entries of `entity`. It stops at the first page too old to change them.
 */
export function createTimelineReader(entity) {
  const getPageEntries = memoizeByIdentity(page =>
    createPageEntries(page, entity),
  );
  // An album's entry can absorb any earlier event of its day.
  const getEarliestTime = entry =>
    entity === 'album' ? entry.dayStart : entry.lastEvent.at;

  return (tables, pageSummaries, entryCount) => {
    const entriesById = new Map();
    const addEntry = entry =>
      mergeEntry(entriesById, resolveEntryId(tables, entry), entry);
    let entries = [];
    let pageIndex = 0;
    const isComplete = () =>
      pageIndex === pageSummaries.length ||
      (entries.length > entryCount &&
        getEarliestTime(entries[entryCount]) >
          pageSummaries[pageIndex].latestTime);

    while (!isComplete()) {
      // The target grows geometrically, which bounds the number of sorts.
      const targetSize = Math.max(entryCount, entriesById.size * 1.5);
      while (entriesById.size <= targetSize && !isComplete()) {
        getPageEntries(pageSummaries[pageIndex++].page).forEach(addEntry);
      }
      entries = Array.from(entriesById.values())
        .filter(entry => isEntryShown(tables, entry))
        .sort(compareNewestFirst);
    }
    return {
      entries: entries.slice(0, entryCount),
      hasMore: entries.length > entryCount,
    };
  };
}
