import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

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

/** `details` is an optional element under the message. Closes with true when confirmed. */
export function ConfirmationSheet({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  onClose,
}) {
  return (
    <Sheet title={title}>
      <Text color="textSecondary">{message}</Text>
      {details}
      <SheetButtons
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        onConfirm={() => onClose(true)}
        onCancel={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: 22 },
});
