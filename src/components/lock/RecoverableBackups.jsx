import { View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectBackupRecord,
  selectCloudStatus,
} from '../../store/backup/backupSlice';
import { selectHasUsedCloudBackup } from '../../store/backup/statusSelectors';
import { formatDateTime } from '../../utils/format';
import { describeCounts } from '../backup/CountComparison';
import { useCloudBackupInfo } from '../backup/useCloudBackupInfo';
import { Caption, Text } from '../ui/Text';

function describeCoverage(info, { generation, firstChangeAt }) {
  if (info.generation !== generation) {
    return 'It may not hold what is on this device.';
  }
  return firstChangeAt === null
    ? 'Restoring it takes your password.'
    : 'Later changes aren’t in it, and restoring it takes your password.';
}

function describeCloudBackup({ account, result }, cloudStatus) {
  if (account === null) {
    return {
      title: 'No cloud backup can be confirmed',
      detail: 'You aren’t signed in to an account.',
    };
  }
  if (result === null) {
    return { title: 'Checking for a cloud backup…' };
  }
  const { error, info } = result;
  if (error) {
    return { title: 'No cloud backup can be confirmed', detail: error.message };
  }
  return info === null
    ? { title: 'Your account has no backup' }
    : {
        title: `Cloud backup: ${formatDateTime(info.createdAt)}`,
        detail: `${describeCounts(info)}. ${describeCoverage(info, cloudStatus)}`,
      };
}

/** The backups that can restore erased data. A cloud backup is listed once the server confirms it. */
export function RecoverableBackups() {
  const cloudStatus = useSelector(selectCloudStatus);
  const { lastFileBackupAt } = useSelector(selectBackupRecord);
  const hasUsedCloudBackup = useSelector(selectHasUsedCloudBackup);
  const cloudCheck = useCloudBackupInfo();
  if (!cloudCheck.account && !hasUsedCloudBackup && lastFileBackupAt === null) {
    return <Text variant="rowTitle">No backup was made from this device</Text>;
  }
  const { title, detail } = describeCloudBackup(cloudCheck, cloudStatus);
  return (
    <View>
      <Text variant="rowTitle">{title}</Text>
      {detail && <Caption>{detail}</Caption>}
      <Caption>
        {lastFileBackupAt === null
          ? 'Verso knows of no backup file saved from this device.'
          : `A backup file was saved on ${formatDateTime(lastFileBackupAt)}. Check that you still have it.`}
      </Caption>
    </View>
  );
}
