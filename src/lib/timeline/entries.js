// An entry is one row of a timeline. It spans one or more events, from
// `firstEvent` to `lastEvent`; entries with the same `id` are merged. The span is
// in id order, since each oldValue is the newValue of the event written before it.

export const compareNewestFirst = (left, right) =>
  right.lastEvent.at - left.lastEvent.at ||
  right.lastEvent.id - left.lastEvent.id;

/** Returns `time => start of its local day`. It reuses the last day, since Hermes converts time zones slowly. */
function createDayResolver() {
  let dayStart = 0;
  let nextDayStart = 0;
  return time => {
    if (time < dayStart || time >= nextDayStart) {
      dayStart = new Date(time).setHours(0, 0, 0, 0);
      nextDayStart = new Date(time).setHours(24, 0, 0, 0);
    }
    return dayStart;
  };
}

function getEntryKind(event) {
  if (event.undated) {
    return 'imported';
  }
  return event.entity === 'album' && event.kind === 'rerated'
    ? 'rescored'
    : event.kind;
}

export const getRescoredEntryId = (albumId, dayStart) =>
  `rescored ${albumId} ${dayStart}`;

function getEntryId(kind, event, dayStart) {
  if (kind === 'imported') {
    return `imported ${event.at}`;
  }
  return kind === 'rescored'
    ? getRescoredEntryId(event.entityId, dayStart)
    : event.id;
}

function extendEntry(entry, firstEvent, lastEvent, eventCount) {
  entry.eventCount += eventCount;
  if (firstEvent.id < entry.firstEvent.id) {
    entry.firstEvent = firstEvent;
  }
  if (lastEvent.id > entry.lastEvent.id) {
    entry.lastEvent = lastEvent;
  }
}

/** Adds a copy of `entry` to `entriesById` as `id`, or extends the entry that has that id. */
export function mergeEntry(entriesById, id, entry) {
  const { kind, dayStart, firstEvent, lastEvent, eventCount } = entry;
  const existingEntry = entriesById.get(id);
  if (existingEntry === undefined) {
    entriesById.set(id, {
      id,
      kind,
      dayStart,
      firstEvent,
      lastEvent,
      eventCount,
    });
  } else {
    extendEntry(existingEntry, firstEvent, lastEvent, eventCount);
  }
}

/** Returns the entries for the events of `entity` in one table page. */
export function createPageEntries(page, entity) {
  const entriesById = new Map();
  const getDayStart = createDayResolver();
  page.forEach(event => {
    if (event !== null && event.entity === entity) {
      const kind = getEntryKind(event);
      const dayStart = getDayStart(event.at);
      mergeEntry(entriesById, getEntryId(kind, event, dayStart), {
        kind,
        dayStart,
        firstEvent: event,
        lastEvent: event,
        eventCount: 1,
      });
    }
  });
  return Array.from(entriesById.values());
}
