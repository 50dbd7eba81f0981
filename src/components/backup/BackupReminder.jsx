import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CloudErrorCode } from '../../api/CloudError';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { isFutureTime } from '../../lib/backupPolicy';
import { CLOUD_ERROR_MESSAGES } from '../../store/account/cloudErrorMessages';
import {
  reminderDismissed,
  sessionEndDismissed,
} from '../../store/backup/backupSlice';
import {
  selectFirstUnsavedChangeAt,
  selectHasUsedCloudBackup,
  selectIsReminderDue,
  selectIsSessionEnded,
  selectReportedDeferral,
} from '../../store/backup/statusSelectors';
import { formatDate } from '../../utils/format';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { describeDeferral } from './describeDeferral';
import { OperationStatus } from './OperationStatus';
import { useAccount } from './useAccount';
import { useBackupActions } from './useBackupActions';

const ATTENTION_TITLE = 'Backup needs attention';

/** A notice whose first button starts the operation `name`. */
function OperationNotice({ name, buttonLabel, children, ...noticeProps }) {
  const actions = useBackupActions();
  return (
    <View>
      <Notice {...noticeProps}>
        <Button label={buttonLabel} onPress={() => actions[name]()} />
        {children}
      </Notice>
      <OperationStatus name={name} />
      {/* The overwrite confirmation can start a restore. */}
      <OperationStatus name="restoreFromCloud" />
    </View>
  );
}

function SessionEndNotice({ style }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (
    <Notice
      title={ATTENTION_TITLE}
      detail={CLOUD_ERROR_MESSAGES[CloudErrorCode.SESSION_ENDED]}
      style={style}
    >
      <Button label="Sign in" onPress={() => navigation.navigate('Account')} />
      <Button
        variant="plain"
        label="Dismiss"
        onPress={() => dispatch(sessionEndDismissed())}
      />
    </Notice>
  );
}

function ReminderNotice({ isSignedIn, style }) {
  const time = useCurrentTime('hour');
  const dispatch = useDispatch();
  const changeAt = useSelector(selectFirstUnsavedChangeAt);
  // An account that is not signed in may hold the changes, but cannot be queried.
  const hasUsedCloudBackup = useSelector(selectHasUsedCloudBackup);
  const changesText = isFutureTime(changeAt, time)
    ? 'latest changes'
    : `changes since ${formatDate(changeAt)}`;
  return (
    <OperationNotice
      name={isSignedIn ? 'backUpToCloud' : 'saveBackupFile'}
      buttonLabel="Back up"
      icon="cloud"
      title="Time for a backup"
      detail={
        hasUsedCloudBackup
          ? `Verso can’t find a backup of your ${changesText}.`
          : `Your ${changesText} aren’t in any backup.`
      }
      style={style}
    >
      <Button
        variant="plain"
        label="Dismiss"
        onPress={() => dispatch(reminderDismissed(time))}
      />
    </OperationNotice>
  );
}

/** The most urgent of: an ended session, a deferred automatic backup, and the reminder. */
export function BackupReminder({ style }) {
  const { account } = useAccount();
  const currentTime = useCurrentTime('minute');
  const needsSignIn = useSelector(
    state => selectIsSessionEnded(state) && selectHasUsedCloudBackup(state),
  );
  const deferral = useSelector(selectReportedDeferral);
  const isReminderDue = useSelector(state =>
    selectIsReminderDue(state, currentTime),
  );

  if (needsSignIn) {
    return <SessionEndNotice style={style} />;
  }
  if (deferral !== null) {
    return (
      <OperationNotice
        name="backUpToCloud"
        buttonLabel={deferral.hasConflict ? 'Review' : 'Back up'}
        title={ATTENTION_TITLE}
        detail={describeDeferral(deferral)}
        style={style}
      />
    );
  }
  return (
    isReminderDue && (
      <ReminderNotice isSignedIn={account !== null} style={style} />
    )
  );
}
