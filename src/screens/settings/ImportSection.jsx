import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CloudRestoreRow } from '../../components/backup/CloudRows';
import { OperationRow } from '../../components/backup/OperationRow';
import { useAccount } from '../../components/backup/useAccount';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { SnapshotKind } from '../../storage/snapshots/snapshotNames';
import { selectImportUndoData } from '../../store/ratingImport/ratingImportSlice';
import { pickImportFile } from '../../store/ratingImport/thunks';
import { selectUndoSnapshot } from '../../store/snapshots/snapshotsSlice';
import { formatDateTime } from '../../utils/format';
import { useUndoImport } from '../ratingImport/useUndoImport';
import { ProtectedRow } from './ProtectedRow';

function ImportRow() {
  const navigation = useNavigation();
  const runAction = useRunAction();

  function startImport() {
    navigation.navigate('ImportRatings');
    return runAction(pickImportFile());
  }

  return (
    <ProtectedRow
      title="Import ratings"
      detail="From iTunes, Apple Music, RateYourMusic, Album of the Year, Discogs or a spreadsheet"
      icon="download"
      onUnlock={startImport}
    />
  );
}

function UndoImportRow({ fileName }) {
  const { requestConfirmation } = useOverlay();
  const { startUndo } = useUndoImport();

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      title: 'Undo the last import?',
      message: 'Ratings and notes that you made or edited since then stay.',
      confirmLabel: 'Undo import',
    });
    if (isConfirmed) {
      await startUndo();
    }
  }

  return (
    <ProtectedRow
      title="Undo last import"
      detail={fileName}
      icon="clock"
      onUnlock={confirmUndo}
    />
  );
}

export function ImportSection() {
  const navigation = useNavigation();
  const { isCloudConfigured } = useAccount();
  const undoData = useSelector(selectImportUndoData);
  const snapshot = useSelector(selectUndoSnapshot);
  return (
    <Section title="Import and restore">
      <ImportRow />
      {undoData && <UndoImportRow fileName={undoData.fileName} />}
      {isCloudConfigured && <CloudRestoreRow />}
      <OperationRow
        name="restoreFromFile"
        title="Restore from file"
        icon="refresh"
      />
      <ListRow
        title="Automatic copies"
        detail="Go back to an earlier day"
        hasChevron
        onPress={() => navigation.navigate('Snapshots')}
      />
      {snapshot && (
        <OperationRow
          name="restoreSnapshot"
          argument={snapshot.fileName}
          title={
            snapshot.kind === SnapshotKind.REDO
              ? 'Redo restore'
              : 'Undo restore'
          }
          detail={`Back to your data of ${formatDateTime(snapshot.createdAt)}`}
          icon="clock"
        />
      )}
    </Section>
  );
}
