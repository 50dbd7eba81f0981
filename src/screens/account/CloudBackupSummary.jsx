import { useEffect, useReducer, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { describeCounts } from '../../components/backup/CountComparison';
import { useBackupActions } from '../../components/backup/useBackupActions';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { readCloudBackupInfo } from '../../store/account/thunks';
import {
  selectBackupRecord,
  selectIsKnownCloudBackup,
} from '../../store/backup/backupSlice';
import { formatDateTime } from '../../utils/format';

/** `result` is null while loading, then `{ info }` or `{ error }`. It reloads after a backup. */
function useCloudBackupInfo() {
  const dispatch = useDispatch();
  const { knownCloudBackup } = useSelector(selectBackupRecord);
  const [reloadCount, reloadInfo] = useReducer(count => count + 1, 0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = fields =>
      isCurrent && setResult({ ...fields, knownCloudBackup, reloadCount });
    dispatch(readCloudBackupInfo()).then(
      info => storeResult({ info }),
      error => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, knownCloudBackup, reloadCount]);

  const isStale =
    result?.knownCloudBackup !== knownCloudBackup ||
    result.reloadCount !== reloadCount;
  return { result: isStale ? null : result, reloadInfo };
}

/** What the account holds. A backup that is unknown to this install is offered for restore. */
export function CloudBackupSummary() {
  const { restoreFromCloud } = useBackupActions();
  const { result, reloadInfo } = useCloudBackupInfo();
  const info = result?.info;
  const isKnown = useSelector(
    state => Boolean(info) && selectIsKnownCloudBackup(state, info),
  );

  if (result === null) {
    return <Notice icon="cloud" title="Cloud backup" detail="Checking…" />;
  }
  if (result.error) {
    return (
      <Notice title="Couldn’t check your backup" detail={result.error.message}>
        <Button label="Try again" onPress={() => reloadInfo()} />
      </Notice>
    );
  }
  if (info === null) {
    return (
      <Notice
        icon="cloud"
        title="No backup yet"
        detail="Verso backs up only when you ask it to."
      />
    );
  }
  const detail = `${formatDateTime(info.createdAt)}\n${describeCounts(info)}`;
  return isKnown ? (
    <Notice icon="check" title="Your cloud backup" detail={detail} />
  ) : (
    <Notice icon="cloud" title="A backup is waiting for you" detail={detail}>
      <Button
        variant="primary"
        label="Restore this backup"
        onPress={() => restoreFromCloud()}
      />
    </Notice>
  );
}
