import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { selectAccount } from '../../store/backup/backupSlice';
import { refreshAccount } from '../../store/backup/session';

/** `account` is `{ uid, email }`, or null when signed out. */
export function useAccount() {
  const dispatch = useDispatch();
  const { cloud } = useServices();
  useLayoutEffect(() => {
    dispatch(refreshAccount());
  }, [dispatch]);
  return {
    account: useSelector(selectAccount),
    isCloudConfigured: cloud !== null,
  };
}
