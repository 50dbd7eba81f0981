import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { saveExport } from '../../store/export/thunks';
import { selectImportUndoData } from '../../store/ratingImport/ratingImportSlice';
import { pickImportFile } from '../../store/ratingImport/thunks';
import { useUndoImport } from '../ratingImport/useUndoImport';

/** A row that asks for the PIN if needed, and is disabled until `onUnlock` resolves. */
function ProtectedRow({ title, detail, icon, onUnlock }) {
  const requestUnlock = useRequestUnlock();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    if (await requestUnlock()) {
      setIsBusy(true);
      await onUnlock();
      setIsBusy(false);
    }
  }

  return (
    <ListRow
      aria-label={title}
      accessibilityHint={detail}
      disabled={isBusy}
      title={title}
      detail={detail}
      trailing={<Icon name={icon} size={18} color="textSecondary" />}
      onPress={handlePress}
    />
  );
}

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
      detail="From iTunes, Apple Music, RateYourMusic, Album of the Year or a spreadsheet"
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

function ExportRow({ exportName, title, detail }) {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const [progress, setProgress] = useState(null);

  async function startExport() {
    const { result: isSaved } = await runAction(
      saveExport(exportName, setProgress),
    );
    setProgress(null);
    if (isSaved) {
      showToast('Export saved');
    }
  }

  return (
    <>
      <ProtectedRow
        title={title}
        detail={detail}
        icon="upload"
        onUnlock={startExport}
      />
      {progress !== null && <ProgressBar label={title} progress={progress} />}
    </>
  );
}

export function ImportExportSection() {
  const undoData = useSelector(selectImportUndoData);
  return (
    <Section title="Import and export">
      <ImportRow />
      {undoData && <UndoImportRow fileName={undoData.fileName} />}
      <ExportRow
        exportName="album-rankings"
        title="Export album rankings"
        detail="A CSV spreadsheet"
      />
      <ExportRow
        exportName="track-ratings"
        title="Export track ratings"
        detail="A CSV spreadsheet, with your notes"
      />
      <ExportRow
        exportName="notes"
        title="Export notes"
        detail="A Markdown file, by artist and album"
      />
    </Section>
  );
}
