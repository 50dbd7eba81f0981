import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { UNLOCK_DURATION_MS } from '../../lib/lock/policy';
import {
  selectIsStorageLockout,
  selectLockoutRemainingSec,
  selectPinStatus,
  selectRemainingAttemptCount,
} from '../../store/lock/lockSlice';
import { checkStoredPin } from '../../store/lock/storedPin';
import { replaceAbsentPin, unlockWithPin } from '../../store/lock/thunks';
import { formatCount } from '../../utils/format';
import { MINUTE_MS } from '../../utils/times';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ForgotPinSheet } from './ForgotPinSheet';
import { NewPinForm, PIN_LENGTH_HINT } from './NewPinForm';
import { PinEntry } from './PinEntry';

const UNLOCK_HINT = `Verso stays unlocked for ${formatCount(UNLOCK_DURATION_MS / MINUTE_MS, 'minute')}.`;

function selectLockoutMessage(state) {
  const remainingSec = selectLockoutRemainingSec(state);
  const cause = selectIsStorageLockout(state)
    ? 'Storage is full'
    : 'Too many attempts';
  return remainingSec > 0 ? `${cause}. Try again in ${remainingSec} s.` : null;
}

function CurrentPinEntry() {
  const store = useStore();
  const runAction = useRunAction();
  const lockoutMessage = useSelector(selectLockoutMessage);

  async function handleSubmit(pin) {
    const { result: isUnlocked } = await runAction(unlockWithPin(pin));
    const state = store.getState();
    if (isUnlocked !== false || selectPinStatus(state) !== 'present') {
      return null;
    }
    if (selectLockoutMessage(state) !== null) {
      AccessibilityInfo.announceForAccessibility(selectLockoutMessage(state));
      return null;
    }
    const attemptCount = selectRemainingAttemptCount(state);
    return `Wrong PIN. ${formatCount(attemptCount, 'attempt')} left.`;
  }

  return (
    <PinEntry
      title="Enter your PIN"
      hint={UNLOCK_HINT}
      submitLabel="Unlock"
      disabledReason={lockoutMessage}
      onSubmit={handleSubmit}
    />
  );
}

/** The unlock form for the current `pinStatus`. */
export function UnlockForm() {
  const { openSheet } = useOverlay();
  const runAction = useRunAction();
  const pinStatus = useSelector(selectPinStatus);

  if (pinStatus === 'absent') {
    return (
      <NewPinForm
        title="Choose a new PIN"
        hint={`Your ratings and notes are here, but your PIN didn’t move with them. ${PIN_LENGTH_HINT}`}
        onSubmit={pin => runAction(replaceAbsentPin(pin))}
      />
    );
  }
  return (
    <>
      {pinStatus === 'unreadable' ? (
        <EmptyState
          icon="lock"
          title="Can’t check your PIN"
          message="This device’s secure storage didn’t answer. Your data is safe and stays locked."
        >
          <Button
            variant="primary"
            label="Try again"
            onPress={() => runAction(checkStoredPin())}
          />
        </EmptyState>
      ) : (
        <CurrentPinEntry />
      )}
      <Button
        variant="plain"
        label="Forgot PIN"
        onPress={() => openSheet(ForgotPinSheet)}
        style={styles.forgotButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  forgotButton: { alignSelf: 'center' },
});
