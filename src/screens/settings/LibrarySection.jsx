import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ScanProgress } from '../../components/library/ScanProgress';
import { Icon } from '../../components/ui/Icon';
import { ListRow, SwitchRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePreference } from '../../hooks/usePreference';
import { useRunAction } from '../../hooks/useRunAction';
import {
  selectExcludedPaths,
  selectHiddenAlbums,
} from '../../store/library/visibilitySelectors';
import { selectSkippedCount } from '../../store/scan/scanSlice';
import { scanLibrary } from '../../store/scan/thunks';
import { formatCount, formatInteger } from '../../utils/format';

const describeScan = ({ addedCount, missingCount, returnedCount }) =>
  `Scan finished: ${formatInteger(addedCount)} added, ${formatInteger(missingCount)} missing, ${formatInteger(returnedCount)} returned.`;

export function LibrarySection() {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const skippedCount = useSelector(selectSkippedCount);
  const excludedPathCount = useSelector(selectExcludedPaths).length;
  const hiddenAlbumCount = useSelector(
    state => selectHiddenAlbums(state).length,
  );
  const [hidesMissingAlbums, setHidesMissingAlbums] =
    usePreference('hideMissingAlbums');
  const [scanCounts, setScanCounts] = useState(null);
  const scanSummary = scanCounts && describeScan(scanCounts);
  useAnnouncement(scanSummary);

  async function handleScanPress() {
    setScanCounts(null);
    setScanCounts((await runAction(scanLibrary())).result);
  }

  return (
    <Section title="Library">
      <ListRow
        title="Re-scan library"
        trailing={<Icon name="refresh" size={18} color="textSecondary" />}
        onPress={handleScanPress}
      />
      <ScanProgress />
      {scanSummary && <Caption role="status">{scanSummary}</Caption>}
      {skippedCount > 0 && (
        <ListRow
          title={`${formatCount(skippedCount, 'item')} can’t be played`}
          detail="Songs that are only in the cloud, copy-protected or unreadable are left out."
        />
      )}
      <ListRow
        title="Add an album"
        detail="Rate a record that isn’t on this device"
        hasChevron
        onPress={() => navigation.navigate('ManualAlbum')}
      />
      <ListRow
        title="Folders"
        detail="Leave out voice messages and other audio"
        value={
          excludedPathCount > 0
            ? `${formatInteger(excludedPathCount)} left out`
            : undefined
        }
        hasChevron
        onPress={() => navigation.navigate('Directories')}
      />
      <ListRow
        title="Hidden albums"
        value={
          hiddenAlbumCount > 0 ? formatInteger(hiddenAlbumCount) : undefined
        }
        hasChevron
        onPress={() => navigation.navigate('HiddenAlbums')}
      />
      <SwitchRow
        title="Hide missing albums"
        detail="Their ratings and notes are kept."
        value={hidesMissingAlbums}
        onChange={setHidesMissingAlbums}
      />
      <ListRow
        title="Review changes"
        detail="Match missing music to new files, or undo a link"
        hasChevron
        onPress={() => navigation.navigate('ReviewChanges')}
      />
      <ListRow
        title="Scoring"
        detail="How interludes, hidden tracks and short songs count"
        hasChevron
        onPress={() => navigation.navigate('Scoring')}
      />
    </Section>
  );
}
