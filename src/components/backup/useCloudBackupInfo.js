import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readCloudBackupInfo } from '../../store/account/thunks';
import { selectCloudStatus } from '../../store/backup/backupSlice';
import { useAccount } from './useAccount';

/**
 * Asks the server for the account's backup, again after each backup. `result` is null
 * while loading or signed out, then `{ info }` or `{ error }`.
 */
export function useCloudBackupInfo() {
  const dispatch = useDispatch();
  const { account } = useAccount();
  const syncedAt = useSelector(state => selectCloudStatus(state).syncedAt);
  const [reloadCount, reloadInfo] = useReducer(count => count + 1, 0);
  const [result, setResult] = useState(null);
  const requestKey = account && `${account.uid} ${syncedAt} ${reloadCount}`;

  useEffect(() => {
    if (requestKey === null) {
      return undefined;
    }
    let isCurrent = true;
    const storeResult = fields =>
      isCurrent && setResult({ ...fields, requestKey });
    dispatch(readCloudBackupInfo()).then(
      info => storeResult({ info }),
      error => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, requestKey]);

  return {
    account,
    result: result?.requestKey === requestKey ? result : null,
    reloadInfo,
  };
}
