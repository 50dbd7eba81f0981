import { useDispatch, useSelector } from 'react-redux';
import { NewPinForm, PIN_LENGTH_HINT } from '../../components/lock/NewPinForm';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { Sheet } from '../../components/overlay/Sheet';
import { Icon } from '../../components/ui/Icon';
import { ListRow, SwitchRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import {
  selectIsLocked,
  selectIsLockEnabled,
  unlockEnded,
} from '../../store/lock/lockSlice';
import { disableLock, setPin } from '../../store/lock/thunks';

function NewPinSheet({ title, successMessage, onClose }) {
  const { showToast } = useOverlay();
  const runProtectedAction = useRunProtectedAction();

  async function handleSubmit(pin) {
    // The unlock can expire while this sheet is open.
    if ((await runProtectedAction(setPin(pin))).isSuccess) {
      onClose();
      showToast(successMessage);
    }
  }

  return (
    <Sheet label={title}>
      <NewPinForm
        title={title}
        hint={`${PIN_LENGTH_HINT} Removing a forgotten PIN erases your ratings and notes.`}
        onSubmit={handleSubmit}
      />
    </Sheet>
  );
}

export function LockSection() {
  const dispatch = useDispatch();
  const { openSheet, showToast } = useOverlay();
  const requestUnlock = useRequestUnlock();
  const runProtectedAction = useRunProtectedAction();
  const isLockEnabled = useSelector(selectIsLockEnabled);
  const isLocked = useSelector(selectIsLocked);

  async function handleLockChange(shouldEnable) {
    if (shouldEnable) {
      openSheet(NewPinSheet, {
        title: 'Choose a PIN',
        successMessage: 'PIN lock is on',
      });
    } else {
      runProtectedAction(disableLock());
    }
  }

  async function handleChangePinPress() {
    if (await requestUnlock()) {
      openSheet(NewPinSheet, {
        title: 'Choose a new PIN',
        successMessage: 'PIN changed',
      });
    }
  }

  function handleLockNowPress() {
    dispatch(unlockEnded());
    showToast('Verso is locked');
  }

  return (
    <Section title="Privacy">
      <SwitchRow
        title="PIN lock"
        detail="Protects notes, rankings and edits."
        value={isLockEnabled}
        onChange={handleLockChange}
      />
      {isLockEnabled && (
        <ListRow title="Change PIN" hasChevron onPress={handleChangePinPress} />
      )}
      {isLockEnabled && !isLocked && (
        <ListRow
          title="Lock now"
          trailing={<Icon name="lock" size={18} color="textSecondary" />}
          onPress={handleLockNowPress}
        />
      )}
    </Section>
  );
}
