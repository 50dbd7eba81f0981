import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { DetailScreen } from '../components/nav/Screen';
import { useOverlay } from '../components/overlay/OverlayContext';
import {
  importClosed,
  selectAppliedCounts,
  selectImportPreview,
  selectImportStep,
} from '../store/ratingImport/ratingImportSlice';
import { FileChooser } from './ratingImport/FileChooser';
import { ImportPreview } from './ratingImport/ImportPreview';
import { ImportProgress } from './ratingImport/ImportProgress';
import { ImportResult } from './ratingImport/ImportResult';

function ImportContent({ stepName }) {
  const preview = useSelector(selectImportPreview);
  const appliedCounts = useSelector(selectAppliedCounts);

  if (stepName === 'read' || stepName === 'apply') {
    return <ImportProgress stepName={stepName} />;
  }
  if (preview !== null) {
    return <ImportPreview preview={preview} isPlanning={stepName === 'plan'} />;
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

  usePreventRemove(stepName === 'apply', () =>
    showToast('One moment: the import is still running.'),
  );
  useEffect(() => () => dispatch(importClosed()), [dispatch]);

  return (
    <DetailScreen>
      <ImportContent stepName={stepName} />
    </DetailScreen>
  );
}
