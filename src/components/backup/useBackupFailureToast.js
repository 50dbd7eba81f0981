import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import {
  failureDismissed,
  selectBackupFailure,
} from '../../store/backup/backupSlice';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { selectIsPlayerOpen } from '../../store/playback/selectors';

/** Returns a function that shows an operation's failure as a toast, if the caller's screen is no longer in view. */
export function useBackupFailureToast() {
  const store = useStore();
  const navigation = useNavigation();
  const { showToast } = useOverlay();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return () => {
    const state = store.getState();
    const failure = selectBackupFailure(state);
    const isScreenVisible =
      isMountedRef.current &&
      navigation.isFocused() &&
      !selectIsPlayerOpen(state) &&
      !selectIsLocked(state);
    if (failure !== null && !isScreenVisible) {
      showToast(`${failure.title}\n${failure.detail}`, {
        label: 'OK',
        onPress: () => store.dispatch(failureDismissed()),
      });
    }
  };
}
