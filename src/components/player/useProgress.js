import { useMemo, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { subscribeWhileActive } from '../../hooks/subscribeWhileActive';
import {
  selectCurrentTrack,
  selectPlaybackStatus,
} from '../../store/playback/selectors';
import { getPlaybackSession } from '../../store/playback/session';

function useProgressValue(selectValue) {
  const dispatch = useDispatch();
  const { subscribe, getProgress } = useMemo(() => {
    const { progressStore } = dispatch(getPlaybackSession());
    return {
      ...progressStore,
      subscribe: subscribeWhileActive(progressStore.subscribe),
    };
  }, [dispatch]);
  return useSyncExternalStore(subscribe, () => selectValue(getProgress()));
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
