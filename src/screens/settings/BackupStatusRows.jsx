import { useSelector } from 'react-redux';
import { describeDeferral } from '../../components/backup/describeDeferral';
import { useCloudBackupInfo } from '../../components/backup/useCloudBackupInfo';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { ListRow, SwitchRow } from '../../components/ui/ListRow';
import { MAX_METERED_SIZE_MB } from '../../lib/backupPolicy';
import { setAutomaticBackupEnabled } from '../../store/backup/automaticBackup';
import {
  selectCloudStatus,
  selectLastBackupAt,
} from '../../store/backup/backupSlice';
import {
  selectHasUsedCloudBackup,
  selectIsAutomaticBackupEnabled,
} from '../../store/backup/statusSelectors';
import { formatDateTime } from '../../utils/format';

function describeCloudBackup({ generation }, checkResult) {
  if (checkResult?.error) {
    return 'To the cloud. Verso can’t check it now.';
  }
  return generation === null
    ? 'To the cloud, not of the data on this device'
    : 'To the cloud';
}

export function LastBackupRow() {
  const { account, result } = useCloudBackupInfo();
  const lastBackupAt = useSelector(selectLastBackupAt);
  const cloudStatus = useSelector(selectCloudStatus);
  const hasUsedCloudBackup = useSelector(selectHasUsedCloudBackup);

  if (lastBackupAt === null) {
    return account === null && hasUsedCloudBackup ? (
      <ListRow title="Last backup" value="Sign in to check" />
    ) : (
      <ListRow title="Last backup" value="Never" />
    );
  }
  return (
    <ListRow
      title="Last backup"
      detail={
        lastBackupAt === cloudStatus.backupAt
          ? describeCloudBackup(cloudStatus, result)
          : 'To a file'
      }
      value={formatDateTime(lastBackupAt)}
    />
  );
}

function describeAutomaticBackup({ syncedAt, deferral }) {
  if (deferral !== null) {
    return describeDeferral(deferral);
  }
  return syncedAt === null
    ? 'Starts after your first cloud backup or restore.'
    : `Once a day after a change. Above ${MAX_METERED_SIZE_MB} MB it waits for Wi-Fi.`;
}

export function AutomaticBackupRow() {
  const runProtectedAction = useRunProtectedAction();
  const isEnabled = useSelector(selectIsAutomaticBackupEnabled);
  const cloudStatus = useSelector(selectCloudStatus);
  return (
    <SwitchRow
      title="Automatic backup"
      detail={
        isEnabled
          ? describeAutomaticBackup(cloudStatus)
          : 'Verso backs up only when you ask it to.'
      }
      value={isEnabled}
      onChange={value => runProtectedAction(setAutomaticBackupEnabled(value))}
    />
  );
}
