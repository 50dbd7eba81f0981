import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { refreshLock } from '../../store/lock/deadlines';
import { selectHasLockDeadline } from '../../store/lock/lockSlice';
import { checkStoredPin } from '../../store/lock/storedPin';

// Deadlines are polled, because one long timeout stops while the device sleeps.
const POLL_INTERVAL_MS = 500;

/** Checks the keychain at launch, and ends unlocks and lockouts on time. */
export function useLockLifecycle() {
  const dispatch = useDispatch();
  const hasDeadline = useSelector(selectHasLockDeadline);

  useEffect(() => {
    dispatch(refreshLock());
    dispatch(checkStoredPin());
  }, [dispatch]);

  useEffect(() => {
    if (!hasDeadline) {
      return undefined;
    }
    const intervalId = setInterval(
      () => dispatch(refreshLock()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [dispatch, hasDeadline]);

  useAppStateChange(() => dispatch(refreshLock()));
}
