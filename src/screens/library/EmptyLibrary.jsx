import { useSelector } from 'react-redux';
import { ScanProgress } from '../../components/library/ScanProgress';
import { PageScrollView } from '../../components/nav/PageScroll';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRunAction } from '../../hooks/useRunAction';
import { selectScanProgress } from '../../store/scan/scanSlice';
import { scanLibrary } from '../../store/scan/thunks';
import { useLibraryError } from './useLibraryError';

export function EmptyLibrary() {
  const runAction = useRunAction();
  const isScanning = useSelector(state => selectScanProgress(state) !== null);
  const { action, ...emptyStateProps } = useLibraryError() ?? {
    icon: 'album',
    title: 'No music on this device',
    message: 'Copy some albums to it and they will appear here.',
    action: { label: 'Look again', onPress: () => runAction(scanLibrary()) },
  };
  return (
    <PageScrollView>
      {isScanning ? (
        <EmptyState
          icon="album"
          title="Finding your albums"
          message="Verso is reading the music on this device."
        >
          <ScanProgress />
        </EmptyState>
      ) : (
        <EmptyState {...emptyStateProps}>
          <Button variant="primary" {...action} />
        </EmptyState>
      )}
    </PageScrollView>
  );
}
