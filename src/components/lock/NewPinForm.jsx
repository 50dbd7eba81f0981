import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { PinEntry } from './PinEntry';

const CONFIRMATION_TITLE = 'Confirm your PIN';

/** Asks for a PIN twice, and awaits `onSubmit(pin)` when both entries match. */
export function NewPinForm({ title, hint, onSubmit }) {
  const [firstPin, setFirstPin] = useState(null);

  function handleFirstEntry(pin) {
    setFirstPin(pin);
    AccessibilityInfo.announceForAccessibility(CONFIRMATION_TITLE);
  }

  async function handleSecondEntry(pin) {
    if (pin !== firstPin) {
      setFirstPin(null);
      return 'Those PINs didn’t match. Start again.';
    }
    await onSubmit(pin);
    return null;
  }

  return firstPin === null ? (
    <PinEntry
      title={title}
      hint={hint}
      submitLabel="Continue"
      onSubmit={handleFirstEntry}
    />
  ) : (
    <PinEntry
      title={CONFIRMATION_TITLE}
      hint="Enter the same digits again."
      submitLabel="Save PIN"
      onSubmit={handleSecondEntry}
    />
  );
}
