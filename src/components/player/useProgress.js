import { useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { getPlaybackSession } from '../../store/playback/session';

function useProgressValue(selectValue) {
  const dispatch = useDispatch();
  const { progressStore } = useMemo(
    () => dispatch(getPlaybackSession()),
    [dispatch],
  );
  return useSyncExternalStore(progressStore.subscribe, () =>
    selectValue(progressStore.getProgress()),
  );
}

/** The current track's `{ positionSec, durationSec }`. The caller renders once a second. */
export function useProgress() {
  const positionSec = useProgressValue(progress =>
    Math.floor(progress.positionSec),
  );
  const playerDurationSec = useProgressValue(progress => progress.durationSec);
  const taggedDurationSec = useSelector(
    state => selectCurrentTrack(state)?.durationSec ?? 0,
  );
  const hasEnded = useSelector(selectPlaybackStatus) === 'ended';
  const durationSec = playerDurationSec || taggedDurationSec;
  return { positionSec: hasEnded ? durationSec : positionSec, durationSec };
}

export const getProgressFraction = (positionSec, durationSec) =>
  durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
