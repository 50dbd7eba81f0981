import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button';
import { OperationRow } from './OperationRow';
import { useAccount } from './useAccount';

function CloudRow(rowProps) {
  const navigation = useNavigation();
  const { account } = useAccount();
  return (
    <OperationRow {...rowProps}>
      {!account && (
        <Button
          variant="primary"
          label="Sign in"
          onPress={() => navigation.navigate('Account')}
        />
      )}
    </OperationRow>
  );
}

export function CloudBackupRow() {
  return <CloudRow name="backUpToCloud" title="Back up now" icon="upload" />;
}

export function CloudRestoreRow() {
  return (
    <CloudRow name="restoreFromCloud" title="Restore from cloud" icon="cloud" />
  );
}
