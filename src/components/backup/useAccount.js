import { useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import { refreshAccount } from '../../store/account/thunks';
import { selectAccount } from '../../store/backup/backupSlice';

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
