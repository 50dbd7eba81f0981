import { createSelector } from '@reduxjs/toolkit';
import { findMatches } from '../../lib/search/textPages';
import { mapValues } from '../../utils/collections';
import { LOCKED } from '../lock/guards';
import { selectIsLocked } from '../lock/lockSlice';

/**
 * `(state, searchIndex, query, limit)`: the ids of the best `limit` matches in each
 * table of `SOURCES`. `notes` is `LOCKED` while the app is locked.
 */
export const selectSearchResults = createSelector(
  [
    (_state, searchIndex) => searchIndex.textPages,
    (_state, _searchIndex, query) => query,
    (_state, _searchIndex, _query, limit) => limit,
    selectIsLocked,
  ],
  (textPages, query, limit, isLocked) =>
    mapValues(textPages, (pages, group) =>
      group === 'notes' && isLocked ? LOCKED : findMatches(pages, query, limit),
    ),
);
