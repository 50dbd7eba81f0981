import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectScanProgress } from '../../store/scan/scanSlice';
import { ProgressBar } from '../ui/ProgressBar';

export function ScanProgress({ style }) {
  const isFocused = useIsFocused();
  const progress = useSelector(state =>
    isFocused ? selectScanProgress(state) : null,
  );
  return (
    progress !== null && (
      <ProgressBar label="Scanning library" progress={progress} style={style} />
    )
  );
}
