import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { PageScrollView } from '../../components/nav/PageScroll';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import {
  importClosed,
  selectImportStep,
} from '../../store/ratingImport/ratingImportSlice';

const STEP_TEXTS = {
  read: {
    icon: 'file',
    title: 'Reading your file',
    message: 'Nothing changes until you confirm.',
  },
  apply: {
    icon: 'download',
    title: 'Importing ratings',
    message: 'You can undo this afterwards.',
  },
};

export function ImportProgress({ stepName }) {
  const dispatch = useDispatch();
  const progress = useSelector(state => selectImportStep(state)?.progress ?? 1);
  const texts = STEP_TEXTS[stepName];
  return (
    <PageScrollView contentStyle={styles.page}>
      <EmptyState {...texts}>
        <ProgressBar label={texts.title} progress={progress} />
        {stepName === 'read' && (
          <Button
            variant="plain"
            label="Cancel"
            onPress={() => dispatch(importClosed())}
          />
        )}
      </EmptyState>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center' },
});
