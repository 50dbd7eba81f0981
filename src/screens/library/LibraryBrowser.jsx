import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BackupReminder } from '../../components/backup/BackupReminder';
import { ScanProgress } from '../../components/library/ScanProgress';
import { SuggestionLine } from '../../components/library/SuggestionLine';
import { PinGate } from '../../components/lock/PinGate';
import { Button } from '../../components/ui/Button';
import { Chip, ChipBar, ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { usePageLayout } from '../../hooks/usePageLayout';
import { usePreference } from '../../hooks/usePreference';
import { LOCKED } from '../../store/lock/guards';
import { sizes } from '../../theme/tokens';
import { ImportOffer } from '../ratingImport/ImportOffer';
import { LIBRARY_TABS } from './libraryTabs';
import { TileGrid } from './TileGrid';
import { useLibraryError } from './useLibraryError';

function LibraryNotices() {
  const error = useLibraryError();
  return error ? (
    <Notice
      icon={error.icon}
      title={error.title}
      detail={error.message}
      style={styles.notice}
    >
      <Button variant="primary" {...error.action} />
    </Notice>
  ) : (
    <BackupReminder style={styles.notice} />
  );
}

export function LibraryBrowser() {
  const { gutter } = usePageLayout();
  const [tabValue, setTabValue] = usePreference('libraryTab');
  const tab = LIBRARY_TABS.find(({ value }) => value === tabValue);
  const [sort, setSort] = usePreference(tab.sortPreference);
  const [shuffleSeed, setShuffleSeed] = usePreference('shuffleSeed');
  const items = useSelector(state => tab.selectItems(state, sort));

  return (
    <>
      <View style={[styles.controls, { marginHorizontal: gutter }]}>
        <ScanProgress style={styles.scanProgress} />
        <SegmentedTabs
          options={LIBRARY_TABS}
          value={tabValue}
          onChange={setTabValue}
        />
        <ChipBar>
          <ChipGroup
            label="Order"
            options={tab.sortOptions}
            value={sort}
            onChange={setSort}
          />
          {sort === 'shuffled' && (
            <Chip
              icon="shuffle"
              aria-label="Reshuffle"
              onPress={() => setShuffleSeed(shuffleSeed + 1)}
            />
          )}
        </ChipBar>
      </View>
      {items === LOCKED ? (
        <PinGate />
      ) : (
        <TileGrid
          orderKey={`${tabValue} ${sort} ${shuffleSeed}`}
          items={items}
          renderTile={tab.renderTile}
          hasIndex={
            tab.sortOptions.find(({ value }) => value === sort).hasIndex
          }
          header={
            <>
              <SuggestionLine />
              <ImportOffer />
              <LibraryNotices />
            </>
          }
          emptyState={<EmptyState {...tab.emptyState} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 2,
    paddingTop: 8,
    paddingBottom: 4,
  },
  scanProgress: {
    position: 'absolute',
    top: 1,
    left: sizes.gutter,
    right: sizes.gutter,
  },
  notice: { marginBottom: 16 },
});
