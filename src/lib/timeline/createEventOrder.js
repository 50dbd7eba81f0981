// Page order is not time order: imports append old dates, and clocks change.
import { memoizeByIdentity } from '../../utils/collections';
import { getRows } from '../tables/table';
import { findInsertionIndex } from '../tables/updateSortedRows';

// Above this many changed pages, one sort is faster than a splice for each.
const MAX_INCREMENTAL_PAGE_COUNT = 8;

const compareNewestFirst = (left, right) =>
  right.at - left.at || right.id - left.id;

// A cursor points at `event`, which is at `index` among its page's sorted events.
// Cursors are kept oldest first, so that most changes are at the end of their array.
const compareCursors = ({ event: left }, { event: right }) =>
  left.at - right.at || left.id - right.id;

const findCursorIndex = (cursors, cursor) =>
  findInsertionIndex(cursors, cursor, compareCursors);

const insertCursor = (cursors, cursor) =>
  cursors.splice(findCursorIndex(cursors, cursor), 0, cursor);

const isSameImport = (event, otherEvent) =>
  event.undated && otherEvent?.undated && event.at === otherEvent.at;

/**
 * Returns a memoised `table => readEvent`. Each call of `readEvent` returns the next
 * event of the dated source up to `endTime`, newest first, and null after the last. It sorts only
 * the pages that it reaches, and skips repeats among the undated events of one import.
 */
export function createEventOrder({ includeRow, getBounds }, endTime) {
  const cursorsByPageIndex = [];
  let sortedCursors = [];
  let indexedTable = [];

  const getSortedEvents = memoizeByIdentity(page =>
    getRows([page], event => event.at <= endTime && includeRow(event))
      .filter((event, index, events) => !isSameImport(event, events[index + 1]))
      .sort(compareNewestFirst),
  );

  function createCursor(page) {
    const bounds = getBounds(page);
    if (bounds.newestRow === null || bounds.startTime > endTime) {
      return null;
    }
    const event =
      bounds.endTime <= endTime ? bounds.newestRow : getSortedEvents(page)[0];
    return { page, index: 0, event };
  }

  function indexTable(table) {
    const oldTable = indexedTable;
    const pageCount = Math.max(table.length, oldTable.length);
    let changeCount = 0;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      if (table[pageIndex] === oldTable[pageIndex]) {
        continue;
      }
      const oldCursor = cursorsByPageIndex[pageIndex];
      const newCursor = createCursor(table[pageIndex] ?? []);
      cursorsByPageIndex[pageIndex] = newCursor;
      if (++changeCount <= MAX_INCREMENTAL_PAGE_COUNT) {
        if (oldCursor) {
          sortedCursors.splice(findCursorIndex(sortedCursors, oldCursor), 1);
        }
        if (newCursor) {
          insertCursor(sortedCursors, newCursor);
        }
      }
    }
    if (changeCount > MAX_INCREMENTAL_PAGE_COUNT) {
      sortedCursors = cursorsByPageIndex.filter(Boolean).sort(compareCursors);
    }
    indexedTable = table;
  }

  return table => {
    indexTable(table);
    // The queue holds the started pages, and the newest page that is not started.
    const cursors = sortedCursors.slice(-1);
    let remainingCount = sortedCursors.length - 1;
    return function readEvent() {
      if (cursors.length === 0) {
        return null;
      }
      const { page, index, event } = cursors.pop();
      if (index === 0 && remainingCount > 0) {
        insertCursor(cursors, sortedCursors[--remainingCount]);
      }
      const nextEvent = getSortedEvents(page)[index + 1];
      if (nextEvent !== undefined) {
        insertCursor(cursors, { page, index: index + 1, event: nextEvent });
      }
      return event;
    };
  };
}
