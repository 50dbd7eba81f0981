import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CloudErrorCode } from '../api/CloudError';
import {
  CloudBackupRow,
  CloudRestoreRow,
} from '../components/backup/CloudRows';
import { useAccount } from '../components/backup/useAccount';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { Section } from '../components/ui/Section';
import { useOverlay } from '../hooks/useOverlay';
import { useRunAction } from '../hooks/useRunAction';
import { CLOUD_ERROR_MESSAGES } from '../store/account/cloudErrorMessages';
import { signOut } from '../store/account/thunks';
import { selectIsOperationRunning } from '../store/backup/backupSlice';
import { UNAVAILABLE_TITLE } from '../store/backup/describeFailure';
import { selectIsSessionEnded } from '../store/backup/statusSelectors';
import { CloudBackupSummary } from './account/CloudBackupSummary';
import { DeleteAccountSheet } from './account/DeleteAccountSheet';
import { SignInForm } from './account/SignInForm';

function AccountDetails() {
  const runAction = useRunAction();
  const { openSheet } = useOverlay();
  const isOperationRunning = useSelector(selectIsOperationRunning);
  return (
    <>
      <View style={styles.summary}>
        <CloudBackupSummary />
      </View>
      <CloudBackupRow />
      <CloudRestoreRow />
      <Section title="Manage account">
        <ListRow
          title="Sign out"
          detail="Your data and your backup both stay."
          disabled={isOperationRunning}
          onPress={() => runAction(signOut())}
        />
        <ListRow
          title="Delete account"
          detail="Also deletes your cloud backups."
          hasChevron
          disabled={isOperationRunning}
          onPress={() => openSheet(DeleteAccountSheet)}
        />
      </Section>
    </>
  );
}

export function AccountScreen() {
  const { account } = useAccount();
  const isSessionEnded = useSelector(selectIsSessionEnded);
  return (
    <DetailScreen title="Account">
      <PageScrollView>
        <PageTitle
          title="Account"
          description={
            account?.email ??
            'Sign in to back up your ratings and notes to the cloud. The rest of Verso works without an account.'
          }
        />
        {isSessionEnded && (
          <Notice
            role="status"
            title={UNAVAILABLE_TITLE}
            detail={CLOUD_ERROR_MESSAGES[CloudErrorCode.SESSION_ENDED]}
            style={styles.summary}
          />
        )}
        {account ? <AccountDetails /> : <SignInForm />}
      </PageScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: 16, marginBottom: 10 },
});
