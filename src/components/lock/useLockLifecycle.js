import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { startActiveInterval } from '../../hooks/subscribeWhileActive';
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
    return startActiveInterval(() => dispatch(refreshLock()), POLL_INTERVAL_MS);
  }, [dispatch, hasDeadline]);

  useAppStateChange(() => dispatch(refreshLock()));
}
