import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import {
  reminderDismissed,
  selectBackupRecord,
  selectIsReminderDue,
} from '../../store/backup/backupSlice';
import { formatDate } from '../../utils/format';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OperationStatus } from './OperationStatus';
import { useAccount } from './useAccount';
import { useBackupActions } from './useBackupActions';

function ReminderNotice({ style }) {
  const dispatch = useDispatch();
  const actions = useBackupActions();
  const { account } = useAccount();
  const { firstChangeAt } = useSelector(selectBackupRecord);
  const operationName = account ? 'backUpToCloud' : 'saveBackupFile';
  return (
    <View>
      <Notice
        icon="cloud"
        title="Time for a backup"
        detail={`Your changes since ${formatDate(firstChangeAt)} aren’t in any backup.`}
        style={style}
      >
        <Button label="Back up" onPress={() => actions[operationName]()} />
        <Button
          variant="plain"
          label="Dismiss"
          onPress={() => dispatch(reminderDismissed())}
        />
      </Notice>
      <OperationStatus name={operationName} />
    </View>
  );
}

export function BackupReminder({ style }) {
  const { clock } = useServices();
  const isDue = useSelector(state =>
    selectIsReminderDue(state, clock.getTime()),
  );
  return isDue && <ReminderNotice style={style} />;
}
