import { useState } from 'react';
import { TextField } from '../ui/TextField';
import { Sheet } from './Sheet';
import { SheetButtons } from './SheetButtons';
import { SheetTextInput } from './SheetTextInput';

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
