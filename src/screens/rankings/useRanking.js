import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  selectPastRanking,
  selectRanking,
} from '../../store/rankings/selectors';
import { loadTrackRanking, replayRanking } from '../../store/rankings/thunks';

/** Sorts the songs while the Albums tab is shown, and returns whether that is complete. */
function useLoadTrackRanking() {
  const runAction = useRunAction();
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    runAction(loadTrackRanking()).then(() => setIsLoaded(true));
  }, [runAction]);
  return isLoaded;
}

/** Replays again after each change of the tables, and keeps the last result meanwhile. */
function useReplay(entity, time) {
  const runAction = useRunAction();
  const [replay, setReplay] = useState(null);
  const [progress, setProgress] = useState(0);
  const tables = useSelector(
    useCallback(
      state => (time === null || selectIsLocked(state) ? null : state.tables),
      [time],
    ),
  );

  useEffect(() => {
    let isCurrent = true;
    if (tables !== null) {
      const handleProgress = fraction => isCurrent && setProgress(fraction);
      runAction(replayRanking({ entity, time }, handleProgress)).then(
        ({ isSuccess, result }) => {
          if (isCurrent && isSuccess) {
            setReplay({ entity, time, rows: result });
            setProgress(0);
          }
        },
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [entity, runAction, tables, time]);

  const isReady = replay?.entity === entity && replay.time === time;
  return { replayedRows: isReady ? replay.rows : null, progress };
}

/**
 * Returns the `rows` ranked at `time` (null for today), today's `currentRows` and the
 * `progress` of a replay. Each list is null while it loads, or `LOCKED`.
 * `selectCount(state, filters)` counts the rows under other filters.
 */
export function useRanking(entity, filters, time) {
  const isLoading = !useLoadTrackRanking() && entity === 'track';
  const currentRows = useSelector(
    useCallback(
      state => (isLoading ? null : selectRanking(state, entity, filters)),
      [entity, filters, isLoading],
    ),
  );
  const { replayedRows, progress } = useReplay(entity, time);
  const pastRows = useSelector(
    state =>
      replayedRows && selectPastRanking(state, entity, replayedRows, filters),
  );
  return {
    rows: time === null ? currentRows : pastRows,
    currentRows,
    progress,
    selectCount: (state, otherFilters) =>
      (replayedRows === null
        ? selectRanking(state, entity, otherFilters)
        : selectPastRanking(state, entity, replayedRows, otherFilters)
      ).length ?? 0,
  };
}
