// `entity` is 'album' or 'track', and `currentTime` is any time today.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  collectMonths,
  countImportedEvents,
  createTimelineReader,
} from '../../lib/timeline/createTimelineReader';
import { selectHistoryReader } from '../history/selectors';
import { protectSelector } from '../lock/guards';

export const TIMELINE_PAGE_SIZE = 30;

// Both tabs, from the latest entry and from one month.
const getTimelineReader = lruMemoize(createTimelineReader, { maxSize: 4 });

const readTimeline = lruMemoize((historyReader, entity, endTime, entryCount) =>
  getTimelineReader(entity, endTime)(historyReader, entryCount),
);

/** Returns `{ entries, hasMore }`: the newest `entryCount` entries up to `endTime`. */
export const selectTimeline = protectSelector(
  (
    state,
    entity,
    { currentTime, endTime = Infinity, entryCount = TIMELINE_PAGE_SIZE } = {},
  ) =>
    readTimeline(
      selectHistoryReader(state, currentTime),
      entity,
      endTime,
      entryCount,
    ),
);

/** Returns a selector `(state, parameter, currentTime) => readEvents(events, parameter)`. */
const createEventsSelector = readEvents =>
  createSelector(
    [
      (state, _parameter, currentTime) =>
        selectHistoryReader(state, currentTime).tables.timelineEvents,
      (_state, parameter) => parameter,
    ],
    readEvents,
  );

export const selectTimelineMonths = createEventsSelector(collectMonths);

export const selectImportedEventCount =
  createEventsSelector(countImportedEvents);
