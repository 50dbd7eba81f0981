import { useState } from 'react';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { saveExport } from '../../store/export/thunks';
import { ProtectedRow } from './ProtectedRow';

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

export function ExportSection() {
  return (
    <Section title="Export">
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
