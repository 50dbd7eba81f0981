import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  createPageIndex,
  createTimelineReader,
} from '../../lib/timeline/createTimelineReader';
import { protectSelector } from '../lock/guards';

export const TIMELINE_PAGE_SIZE = 30;

const getPageSummaries = lruMemoize(createPageIndex());

const READERS = {
  album: createTimelineReader('album'),
  track: createTimelineReader('track'),
};

/** `(state, entity, entryCount) => { entries, hasMore }`, newest first; `entity` is 'album' or 'track'. */
export const selectTimeline = protectSelector(
  createSelector(
    [
      state => state.tables,
      (_state, entity) => entity,
      (_state, _entity, entryCount = TIMELINE_PAGE_SIZE) => entryCount,
    ],
    (tables, entity, entryCount) =>
      READERS[entity](
        tables,
        getPageSummaries(tables.timelineEvents),
        entryCount,
      ),
    { memoize: lruMemoize },
  ),
);
