import { Text } from '../ui/Text';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';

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
