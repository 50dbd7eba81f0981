import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { Sheet } from '../overlay/Sheet';
import { UnlockForm } from './UnlockForm';

/** Closes with true once the app is unlocked. */
export function UnlockSheet({ onClose }) {
  const isLocked = useSelector(selectIsLocked);
  useEffect(() => {
    if (!isLocked) {
      onClose(true);
    }
  }, [isLocked, onClose]);

  return (
    <Sheet label="Enter your PIN">
      <UnlockForm />
    </Sheet>
  );
}
