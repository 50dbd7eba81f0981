import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { describeCounts } from '../components/backup/CountComparison';
import { OperationStatus } from '../components/backup/OperationStatus';
import { useAccount } from '../components/backup/useAccount';
import { useBackupActions } from '../components/backup/useBackupActions';
import { useRequestUnlock } from '../components/lock/useRequestUnlock';
import { useRunProtectedAction } from '../components/lock/useRunProtectedAction';
import { PageScrollView } from '../components/nav/PageScroll';
import { Screen } from '../components/nav/Screen';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { signOut } from '../store/account/thunks';
import { selectIsOperationRunning } from '../store/backup/backupSlice';
import { recordError } from '../store/errorLog/errorLog';
import { findSalvage } from '../store/storage/recovery';
import { selectReadErrorCode } from '../store/storage/storageSlice';
import { SignInForm } from './account/SignInForm';

const TEXTS_BY_CODE = {
  corrupt: {
    title: 'Your data can’t be read',
    message:
      'The copy on this device is damaged, but not erased. Restore a backup to carry on.',
  },
  lost: {
    title: 'Your data is missing',
    message:
      'What Verso saved on this device is no longer there. Restore a backup to carry on.',
  },
  'newer-version': {
    title: 'Your data needs a newer Verso',
    message:
      'It was saved by a newer version of the app and is untouched. Update Verso to open it, or restore a backup.',
  },
};

function OperationButton({ name, ...buttonProps }) {
  const actions = useBackupActions();
  const isOperationRunning = useSelector(selectIsOperationRunning);
  return (
    <>
      <Button
        {...buttonProps}
        disabled={isOperationRunning}
        onPress={() => actions[name]()}
      />
      <OperationStatus name={name} />
    </>
  );
}

function CloudRecovery() {
  const { account, isCloudConfigured } = useAccount();
  const requestUnlock = useRequestUnlock();
  const runProtectedAction = useRunProtectedAction();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (account) {
    return (
      <>
        <OperationButton name="restoreFromCloud" label="Restore from cloud" />
        <Button
          variant="plain"
          label="Sign out"
          onPress={() => runProtectedAction(signOut())}
        />
      </>
    );
  }
  return (
    isCloudConfigured && (
      <>
        <OperationStatus name="restoreFromCloud" />
        {isFormOpen ? (
          <Section title="Your cloud backup">
            <SignInForm canCreateAccount={false} />
          </Section>
        ) : (
          <Button
            label="Sign in to restore from cloud"
            onPress={async () => setIsFormOpen(await requestUnlock())}
          />
        )}
      </>
    )
  );
}

function SalvageOffer() {
  const dispatch = useDispatch();
  const [counts, setCounts] = useState(null);
  useEffect(() => {
    dispatch(findSalvage()).then(
      salvage => setCounts(salvage?.counts ?? null),
      error => dispatch(recordError('storage', error)),
    );
  }, [dispatch]);

  return (
    counts !== null && (
      <>
        <Notice
          icon="file"
          title="Some of it can still be read"
          detail={describeCounts(counts)}
        />
        <OperationButton
          name="restoreReadableRows"
          label="Keep what can be read"
        />
      </>
    )
  );
}

/** Replaces the navigator while the stored data is unreadable. */
export function RecoveryScreen() {
  const readErrorCode = useSelector(selectReadErrorCode);
  return (
    <Screen>
      <PageScrollView>
        <EmptyState
          icon="warning"
          {...(TEXTS_BY_CODE[readErrorCode] ?? TEXTS_BY_CODE.corrupt)}
        />
        <View style={styles.buttons}>
          <OperationButton
            name="restoreFromFile"
            variant="primary"
            label="Restore from file"
          />
          <CloudRecovery />
          <SalvageOffer />
          <OperationButton
            name="resetUnreadableData"
            variant="plain"
            label="I have no backup"
          />
        </View>
      </PageScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
});
