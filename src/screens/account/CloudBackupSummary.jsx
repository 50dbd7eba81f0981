import { useSelector } from 'react-redux';
import { describeCounts } from '../../components/backup/CountComparison';
import { useBackupActions } from '../../components/backup/useBackupActions';
import { useCloudBackupInfo } from '../../components/backup/useCloudBackupInfo';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { selectIsKnownCloudBackup } from '../../store/backup/statusSelectors';
import { formatDateTime } from '../../utils/format';

/** What the account holds. A backup that is unknown to this install is offered for restore. */
export function CloudBackupSummary() {
  const { restoreFromCloud } = useBackupActions();
  const { result, reloadInfo } = useCloudBackupInfo();
  const info = result?.info;
  const isKnown = useSelector(
    state => Boolean(info) && selectIsKnownCloudBackup(state, info),
  );

  if (result === null) {
    return <Notice icon="cloud" title="Cloud backup" detail="Checking…" />;
  }
  if (result.error) {
    return (
      <Notice title="Couldn’t check your backup" detail={result.error.message}>
        <Button label="Try again" onPress={() => reloadInfo()} />
      </Notice>
    );
  }
  if (info === null) {
    return (
      <Notice
        icon="cloud"
        title="No backup yet"
        detail="After your first backup, Verso can keep it up to date by itself."
      />
    );
  }
  const detail = `${formatDateTime(info.createdAt)}\n${describeCounts(info)}`;
  return isKnown ? (
    <Notice icon="check" title="Your cloud backup" detail={detail} />
  ) : (
    <Notice icon="cloud" title="A backup is waiting for you" detail={detail}>
      <Button
        variant="primary"
        label="Restore this backup"
        onPress={() => restoreFromCloud()}
      />
    </Notice>
  );
}
