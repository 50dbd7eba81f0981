import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  failureDismissed,
  selectBackupFailure,
  selectBackupOperation,
  selectIsOperationWaiting,
} from '../../store/backup/backupSlice';
import { cancelOperation } from '../../store/backup/operationQueue';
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

function StepProgress({ name, stepLabel, progress, isCancelable }) {
  const dispatch = useDispatch();
  return (
    <View style={styles.step}>
      <View style={styles.progress}>
        <ProgressBar label={stepLabel} progress={progress} />
        <Caption aria-hidden>{stepLabel}…</Caption>
      </View>
      {isCancelable && (
        <Button
          label="Cancel"
          onPress={() => dispatch(cancelOperation(name))}
        />
      )}
    </View>
  );
}

/** The progress or the failure of the operation `name`. `children` are buttons for a failure. */
export function OperationStatus({ name, children }) {
  const operation = useSelector(selectBackupOperation);
  const failure = useSelector(selectBackupFailure);
  const isWaiting = useSelector(state => selectIsOperationWaiting(state, name));

  if (failure?.operationName === name) {
    return (
      <FailureNotice title={failure.title} detail={failure.detail}>
        {children}
      </FailureNotice>
    );
  }
  if (isWaiting) {
    return (
      <StepProgress
        isCancelable
        name={name}
        stepLabel="Waiting for its turn"
        progress={0}
      />
    );
  }
  return (
    operation?.name === name &&
    operation.stepLabel !== null && <StepProgress {...operation} />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: 8 },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    marginBottom: 8,
  },
  progress: { flex: 1, gap: 6 },
});
