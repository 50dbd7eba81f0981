import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '../../components/nav/ActionBar';
import { PageScrollView } from '../../components/nav/PageScroll';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hasChanges } from '../../lib/import/changes';
import { ImportCounts } from './ImportCounts';
import { useUndoImport } from './useUndoImport';

const TITLE = 'Import complete';

/** Undo is outside the action bar, where a double tap on "Apply import" would press it. */
export function ImportResult({ counts }) {
  const navigation = useNavigation();
  const { isUndoing, startUndo } = useUndoImport();
  useAnnouncement(TITLE);
  return (
    <>
      <PageScrollView>
        <EmptyState
          icon="check"
          title={TITLE}
          message="Undo stays in Settings until you close Verso or import again."
        >
          {hasChanges(counts) && (
            <Button
              label="Undo import"
              isBusy={isUndoing}
              onPress={startUndo}
            />
          )}
        </EmptyState>
        <ImportCounts counts={counts} />
      </PageScrollView>
      <ActionBar>
        <Button
          variant="primary"
          label="Done"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </ActionBar>
    </>
  );
}
