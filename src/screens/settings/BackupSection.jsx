import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CloudBackupRow } from '../../components/backup/CloudRows';
import { OperationRow } from '../../components/backup/OperationRow';
import { useAccount } from '../../components/backup/useAccount';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { selectIsSessionEnded } from '../../store/backup/statusSelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { AutomaticBackupRow, LastBackupRow } from './BackupStatusRows';

export function BackupSection() {
  const navigation = useNavigation();
  const { account, isCloudConfigured } = useAccount();
  const isLocked = useSelector(selectIsLocked);
  const openAccount = () => navigation.navigate('Account');
  const signedInDetail = isLocked ? 'Signed in' : account?.email;
  const signedOutDetail = useSelector(selectIsSessionEnded)
    ? 'You were signed out. Sign in again.'
    : 'Only needed for cloud backup';

  return (
    <Section title="Backup" isFirst>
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
          <CloudBackupRow />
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
    </Section>
  );
}
