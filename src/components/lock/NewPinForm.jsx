import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lib/lock/policy';
import { PinEntry } from './PinEntry';

export const PIN_LENGTH_HINT = `Use ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits.`;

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
