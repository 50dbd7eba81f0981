import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DetailScreen } from '../components/nav/Screen';
import { useOverlay } from '../hooks/useOverlay';
import {
  columnStepChanged,
  importClosed,
  selectAppliedCounts,
  selectColumnStep,
  selectImportPreview,
  selectImportStep,
} from '../store/ratingImport/ratingImportSlice';
import { ColumnEditor } from './ratingImport/ColumnEditor';
import { FileChooser } from './ratingImport/FileChooser';
import { ImportPreview } from './ratingImport/ImportPreview';
import { ImportProgress } from './ratingImport/ImportProgress';
import { ImportResult } from './ratingImport/ImportResult';

function ImportContent({ stepName, columnStep }) {
  const preview = useSelector(selectImportPreview);
  const appliedCounts = useSelector(selectAppliedCounts);

  if (stepName === 'read' || stepName === 'apply') {
    return <ImportProgress stepName={stepName} />;
  }
  if (preview !== null) {
    const Step = columnStep === null ? ImportPreview : ColumnEditor;
    return <Step preview={preview} isPlanning={stepName === 'plan'} />;
  }
  return appliedCounts === null ? (
    <FileChooser />
  ) : (
    <ImportResult counts={appliedCounts} />
  );
}

export function ImportRatingsScreen() {
  const dispatch = useDispatch();
  const { showToast } = useOverlay();
  const stepName = useSelector(state => selectImportStep(state)?.name);
  const columnStep = useSelector(selectColumnStep);

  usePreventRemove(stepName === 'apply' || columnStep === 'edit', () =>
    stepName === 'apply'
      ? showToast('One moment: the import is still running.')
      : dispatch(columnStepChanged(null)),
  );
  useEffect(() => () => dispatch(importClosed()), [dispatch]);

  return (
    <DetailScreen title="Import ratings">
      <ImportContent stepName={stepName} columnStep={columnStep} />
    </DetailScreen>
  );
}
