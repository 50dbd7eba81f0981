import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { TextField } from '../ui/TextField';
import { SheetButtons } from './ConfirmationSheet';
import { Sheet } from './Sheet';

/** Keeps its sheet above the on-screen keyboard, which only phones have. */
export const SheetTextInput = Platform.select({
  default: BottomSheetTextInput,
  web: TextInput,
});

/** Closes with the trimmed text once `getError(text)` returns null. */
export function TextPromptSheet({
  title,
  label,
  hint,
  initialValue = '',
  confirmLabel,
  getError,
  onClose,
}) {
  const [text, setText] = useState(initialValue);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = getError(text);

  function handleSubmit() {
    setIsSubmitted(true);
    if (error === null) {
      onClose(text.trim());
    }
  }

  return (
    <Sheet title={title}>
      <TextField
        component={SheetTextInput}
        autoFocus
        enterKeyHint="done"
        label={label}
        hint={hint}
        error={isSubmitted && error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      <SheetButtons
        confirmLabel={confirmLabel}
        onConfirm={handleSubmit}
        onCancel={onClose}
      />
    </Sheet>
  );
}
