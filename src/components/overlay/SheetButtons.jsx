import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';

/** The column of buttons that ends a sheet. */
export function SheetActions({ children }) {
  return <View style={styles.actions}>{children}</View>;
}

export function SheetButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  return (
    <SheetActions>
      <Button
        variant="primary"
        label={confirmLabel}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} onPress={() => onCancel()} />
    </SheetActions>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: 22 },
});
