import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRunAction } from '../../hooks/useRunAction';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  selectPastRanking,
  selectRanking,
} from '../../store/rankings/selectors';
import {
  loadFirstHeardIds,
  loadTrackRanking,
  replayRanking,
} from '../../store/rankings/thunks';

// The selectors memoise by the identity of the filters.
const addFirstHeardIds = weakMapMemoize((filters, firstHeardIds) => ({
  ...filters,
  firstHeardIds,
}));

/** Sorts the songs while the Albums tab is shown, and returns whether that is complete. */
function useLoadTrackRanking() {
  const runAction = useRunAction();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    runAction(loadTrackRanking()).then(() => setIsLoaded(true));
  }, [runAction]);
  return isLoaded;
}

/**
 * Runs `createThunk(request, onProgress)` unless `request` is null. It runs again after
 * each change of the tables, and keeps the last `result` of that `request` meanwhile.
 */
function useHistoryQuery(createThunk, request) {
  const runAction = useRunAction();
  const [response, setResponse] = useState(null);
  const [progress, setProgress] = useState(0);
  const tables = useSelector(state =>
    request === null || selectIsLocked(state) ? null : state.tables,
  );

  useEffect(() => {
    let isCurrent = true;
    if (tables !== null) {
      const handleProgress = fraction => isCurrent && setProgress(fraction);
      runAction(createThunk(request, handleProgress)).then(
        ({ isSuccess, result }) => {
          if (isCurrent && isSuccess) {
            setResponse({ request, result });
            setProgress(0);
          }
        },
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [createThunk, request, runAction, tables]);

  return {
    result: response?.request === request ? response.result : null,
    progress,
  };
}

function useReplay(entity, time) {
  const request = useMemo(
    () => (time === null ? null : { entity, time }),
    [entity, time],
  );
  return useHistoryQuery(replayRanking, request);
}

/** Returns `filters` with their `firstHeardIds`, or null while those load. */
function useResolvedFilters(filters) {
  const year = filters.firstHeardYear;
  const currentTime = useCurrentTime('day');
  const request = useMemo(
    () => (year === null ? null : { year, currentTime }),
    [currentTime, year],
  );
  const firstHeardIds = useHistoryQuery(loadFirstHeardIds, request).result;
  return year === null
    ? filters
    : firstHeardIds && addFirstHeardIds(filters, firstHeardIds);
}

/**
 * Returns the `rows` ranked at `time` (null for today), today's `currentRows` and the
 * `progress` of a replay. Each list is null while it loads, or `LOCKED`.
 * `selectCount(state, filters)` counts the rows under other filters.
 */
export function useRanking(entity, selectedFilters, time) {
  const filters = useResolvedFilters(selectedFilters);
  const isLoading =
    (!useLoadTrackRanking() && entity === 'track') || filters === null;
  const currentRows = useSelector(
    useCallback(
      state => (isLoading ? null : selectRanking(state, entity, filters)),
      [entity, filters, isLoading],
    ),
  );
  const { result: replayedRows, progress } = useReplay(entity, time);
  const pastRows = useSelector(
    state =>
      filters &&
      replayedRows &&
      selectPastRanking(state, entity, replayedRows, filters),
  );
  return {
    rows: time === null ? currentRows : pastRows,
    currentRows,
    progress,
    selectCount(state, draft) {
      const otherFilters = addFirstHeardIds(
        draft,
        filters?.firstHeardIds ?? null,
      );
      return (
        (replayedRows === null
          ? selectRanking(state, entity, otherFilters)
          : selectPastRanking(state, entity, replayedRows, otherFilters)
        ).length ?? 0
      );
    },
  };
}
