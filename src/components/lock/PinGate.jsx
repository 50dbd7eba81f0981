import { ScrollView, StyleSheet } from 'react-native';
import { PageScrollView } from '../nav/PageScroll';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { UnlockForm } from './UnlockForm';
import { useRequestUnlock } from './useRequestUnlock';

function UnlockPrompt() {
  const requestUnlock = useRequestUnlock();
  return (
    <ScrollView contentContainerStyle={[styles.centered, styles.prompt]}>
      <Icon name="lock" size={28} />
      <Text variant="rowTitle">Your notes are locked</Text>
      <Button
        variant="primary"
        label="Unlock"
        onPress={requestUnlock}
        style={styles.button}
      />
    </ScrollView>
  );
}

/**
 * Fills its parent with the keypad, in place of locked content. Where that does not
 * fit, `isCompact` shows a button that opens the keypad in a sheet.
 */
export function PinGate({ isCompact = false }) {
  return isCompact ? (
    <UnlockPrompt />
  ) : (
    <PageScrollView contentStyle={styles.centered}>
      <UnlockForm />
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  prompt: { alignItems: 'center', gap: 8 },
  button: { minWidth: 120, marginTop: 4 },
});
