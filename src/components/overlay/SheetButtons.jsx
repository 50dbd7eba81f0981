import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Button } from '../ui/Button';

/** The column of buttons that ends a sheet. */
export function SheetActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

/** In a short window the two buttons share a row if their labels fit. */
export function SheetButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.actions, isShortWindow && styles.row]}>
      <Button
        variant="primary"
        label={confirmLabel}
        onPress={() => onConfirm()}
        style={styles.button}
      />
      <Button
        label={cancelLabel}
        onPress={() => onCancel()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: 22 },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 14 },
  button: { maxWidth: '100%', flexGrow: 1 },
});
