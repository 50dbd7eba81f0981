import { useSelector } from 'react-redux';
import { describeCounts } from '../components/backup/CountComparison';
import { OperationStatus } from '../components/backup/OperationStatus';
import { useBackupActions } from '../components/backup/useBackupActions';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { EmptyState } from '../components/ui/EmptyState';
import { ListRow } from '../components/ui/ListRow';
import { isDailySnapshot } from '../storage/snapshots/retention';
import { selectIsOperationRunning } from '../store/backup/backupSlice';
import { selectSnapshots } from '../store/snapshots/snapshotsSlice';
import { formatDateTime } from '../utils/format';

const TITLE = 'Automatic copies';

export function SnapshotsScreen() {
  const snapshots = useSelector(selectSnapshots);
  const isOperationRunning = useSelector(selectIsOperationRunning);
  const { restoreSnapshot } = useBackupActions();
  return (
    <DetailScreen title={TITLE}>
      <PageScrollView>
        <PageTitle
          title={TITLE}
          description="Verso keeps copies of your data from recent days, weeks and months. They stay on this device, so they don’t replace a backup."
        />
        <OperationStatus name="restoreSnapshot" />
        {snapshots.map(snapshot => (
          <ListRow
            key={snapshot.fileName}
            title={formatDateTime(snapshot.createdAt)}
            detail={describeCounts(snapshot)}
            value={isDailySnapshot(snapshot) ? undefined : 'Before a restore'}
            hasChevron
            disabled={isOperationRunning}
            onPress={() => restoreSnapshot(snapshot.fileName)}
          />
        ))}
        {snapshots.length === 0 && (
          <EmptyState
            icon="clock"
            title="No copies yet"
            message="Play or rate a track, and Verso makes the first one by itself."
          />
        )}
      </PageScrollView>
    </DetailScreen>
  );
}
