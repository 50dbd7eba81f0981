import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import {
  selectPermissionStatus,
  selectScanError,
} from '../../store/scan/scanSlice';
import { scanLibrary } from '../../store/scan/thunks';

/** Returns `{ icon, title, message, action }` when the device's music can't be read, or null. */
export function useLibraryError() {
  const runAction = useRunAction();
  const { mediaLibrary } = useServices();
  const isDenied = useSelector(selectPermissionStatus) === 'denied';
  const scanError = useSelector(selectScanError);

  if (isDenied) {
    return {
      icon: 'lock',
      title: 'Music access needed',
      message:
        'Verso plays the music stored on this device. Allow access in its settings, then come back.',
      action: {
        label: 'Open Settings',
        onPress: () => mediaLibrary.openSettings(),
      },
    };
  }
  return (
    scanError && {
      icon: 'warning',
      title: 'The scan didn’t finish',
      message: scanError,
      action: { label: 'Try again', onPress: () => runAction(scanLibrary()) },
    }
  );
}
