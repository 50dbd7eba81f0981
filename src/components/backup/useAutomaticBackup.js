import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import {
  backupCheckRequested,
  runAutomaticBackup,
  startAutomaticBackup,
} from '../../store/backup/automaticBackup';

export function useAutomaticBackup() {
  const dispatch = useDispatch();
  const { cloud } = useServices();

  useEffect(
    () => (cloud ? dispatch(startAutomaticBackup()) : undefined),
    [cloud, dispatch],
  );
  // A debounced check would not run in the background, where timers stop.
  useAppStateChange(isActive =>
    dispatch(isActive ? backupCheckRequested() : runAutomaticBackup()),
  );
}
