import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ActionBar } from '../../components/nav/ActionBar';
import { PageScrollView } from '../../components/nav/PageScroll';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { hasChanges } from '../../lib/import/changes';
import { ImportCounts } from './ImportCounts';
import { useUndoImport } from './useUndoImport';

const TITLE = 'Import complete';

export function ImportResult({ counts }) {
  const navigation = useNavigation();
  const { isUndoing, startUndo } = useUndoImport();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);
  return (
    <>
      <PageScrollView>
        <EmptyState
          icon="check"
          title={TITLE}
          message="Undo stays in Settings until you close Verso or import again."
        />
        <ImportCounts counts={counts} />
      </PageScrollView>
      <ActionBar>
        <View style={styles.buttons}>
          {hasChanges(counts) && (
            <Button
              label="Undo import"
              isBusy={isUndoing}
              onPress={startUndo}
              style={styles.button}
            />
          )}
          <Button
            variant="primary"
            label="Done"
            onPress={() => navigation.isFocused() && navigation.goBack()}
            style={styles.button}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
});
