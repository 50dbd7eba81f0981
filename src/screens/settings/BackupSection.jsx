import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import {
  CloudOperationRows,
  OperationRow,
} from '../../components/backup/OperationRow';
import { useAccount } from '../../components/backup/useAccount';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SnapshotKind } from '../../storage/snapshots/snapshotNames';
import { selectIsSessionEnded } from '../../store/backup/statusSelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { selectUndoSnapshot } from '../../store/snapshots/snapshotsSlice';
import { formatDateTime } from '../../utils/format';
import { AutomaticBackupRow, LastBackupRow } from './BackupStatusRows';

export function BackupSection() {
  const navigation = useNavigation();
  const { account, isCloudConfigured } = useAccount();
  const isLocked = useSelector(selectIsLocked);
  const snapshot = useSelector(selectUndoSnapshot);
  const openAccount = () => navigation.navigate('Account');
  const signedInDetail = isLocked ? 'Signed in' : account?.email;
  const signedOutDetail = useSelector(selectIsSessionEnded)
    ? 'You were signed out. Sign in again.'
    : 'Only needed for cloud backup';

  return (
    <Section title="Backup">
      <LastBackupRow />
      {isCloudConfigured ? (
        <>
          <ListRow
            title="Account"
            detail={account ? signedInDetail : signedOutDetail}
            hasChevron
            onPress={openAccount}
          />
          {account && <AutomaticBackupRow />}
          <CloudOperationRows>
            {!account && (
              <Button variant="primary" label="Sign in" onPress={openAccount} />
            )}
          </CloudOperationRows>
        </>
      ) : (
        <ListRow title="Cloud backup" value="Unavailable in this version" />
      )}
      <OperationRow
        name="saveBackupFile"
        title="Save backup file"
        detail="Works offline, without an account"
        icon="file"
      />
      <OperationRow
        name="restoreFromFile"
        title="Restore from file"
        icon="refresh"
      />
      <ListRow
        title="Automatic copies"
        detail="Go back to an earlier day"
        hasChevron
        onPress={() => navigation.navigate('Snapshots')}
      />
      {snapshot && (
        <OperationRow
          name="restoreSnapshot"
          argument={snapshot.fileName}
          title={
            snapshot.kind === SnapshotKind.REDO
              ? 'Redo restore'
              : 'Undo restore'
          }
          detail={`Back to your data of ${formatDateTime(snapshot.createdAt)}`}
          icon="clock"
        />
      )}
    </Section>
  );
}
