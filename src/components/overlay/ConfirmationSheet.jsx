import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Sheet } from './Sheet';

export function SheetButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}) {
  return (
    <View style={styles.buttons}>
      <Button
        variant="primary"
        label={confirmLabel}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} onPress={() => onCancel()} />
    </View>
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
  buttons: { gap: 10, marginTop: 22 },
});
