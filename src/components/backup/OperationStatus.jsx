import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  failureDismissed,
  selectBackupFailure,
  selectBackupOperation,
} from '../../store/backup/backupSlice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';
import { Caption } from '../ui/Text';

function FailureNotice({ title, detail, children }) {
  const dispatch = useDispatch();
  return (
    <Notice role="alert" title={title} detail={detail} style={styles.notice}>
      {children}
      <Button label="OK" onPress={() => dispatch(failureDismissed())} />
    </Notice>
  );
}

/** The progress or the failure of the operation `name`. `children` are buttons for a failure. */
export function OperationStatus({ name, children }) {
  const operation = useSelector(selectBackupOperation);
  const failure = useSelector(selectBackupFailure);

  if (failure?.operationName === name) {
    return (
      <FailureNotice title={failure.title} detail={failure.detail}>
        {children}
      </FailureNotice>
    );
  }
  return (
    operation?.name === name &&
    operation.stepLabel !== null && (
      <View style={styles.progress}>
        <ProgressBar
          label={operation.stepLabel}
          progress={operation.progress}
        />
        <Caption aria-hidden>{operation.stepLabel}…</Caption>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 8 },
  progress: { gap: 6, marginBottom: 8 },
});
