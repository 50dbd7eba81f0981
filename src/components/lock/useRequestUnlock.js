import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { refreshLock } from '../../store/lock/deadlines';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { UnlockSheet } from './UnlockSheet';

/** Returns a function that asks for the PIN if needed, and resolves to whether the app is unlocked. */
export function useRequestUnlock() {
  const store = useStore();
  const { openSheet } = useOverlay();

  return useCallback(async () => {
    store.dispatch(refreshLock());
    return (
      !selectIsLocked(store.getState()) ||
      (await openSheet(UnlockSheet)) === true
    );
  }, [openSheet, store]);
}
