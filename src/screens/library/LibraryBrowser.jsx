import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { BackupReminder } from '../../components/backup/BackupReminder';
import { ScanProgress } from '../../components/library/ScanProgress';
import { SuggestionLine } from '../../components/library/SuggestionLine';
import { PinGate } from '../../components/lock/PinGate';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { SegmentedTabs } from '../../components/ui/SegmentedTabs';
import { usePageLayout } from '../../hooks/usePageLayout';
import { usePreference } from '../../hooks/usePreference';
import {
  describeFilter,
  NO_ALBUM_FILTER,
} from '../../lib/albumFilter/criteria';
import { LOCKED } from '../../store/lock/guards';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  libraryFilterChanged,
  selectLibraryFilter,
} from '../../store/preferences/preferencesSlice';
import { sizes } from '../../theme/tokens';
import { AddAlbumButton } from '../manualAlbum/AddAlbumButton';
import { ImportOffer } from '../ratingImport/ImportOffer';
import { GridHeading } from './GridHeading';
import { LIBRARY_TABS } from './libraryTabs';
import { LibraryToolbar } from './LibraryToolbar';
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
    <>
      <BackupReminder style={styles.notice} />
      <SuggestionLine fallback={<ImportOffer />} />
    </>
  );
}

export function LibraryBrowser() {
  const dispatch = useDispatch();
  const { gutter } = usePageLayout();
  const [tabValue, setTabValue] = usePreference('libraryTab');
  const tab = LIBRARY_TABS.find(({ value }) => value === tabValue);
  const [sort] = usePreference(tab.sortPreference);
  const [shuffleSeed] = usePreference('shuffleSeed');
  const filter = useSelector(state =>
    tab.isFilterable ? selectLibraryFilter(state) : NO_ALBUM_FILTER,
  );
  const filterText = describeFilter(filter, useSelector(selectIsLocked));
  const items = useSelector(state => tab.selectItems(state, sort, filter));
  // Albums without files are not a part of the unfiltered list.
  const totalCount = useSelector(
    state => (filter.isManual ? items : tab.selectItems(state, sort)).length,
  );
  const setFilter = newFilter => dispatch(libraryFilterChanged(newFilter));

  const emptyState =
    filterText === '' ? (
      <EmptyState {...tab.emptyState} />
    ) : (
      <EmptyState
        icon="filter"
        title="No albums match"
        message={`Nothing here fits “${filterText}”.`}
      >
        <Button
          label="Show all albums"
          onPress={() => setFilter(NO_ALBUM_FILTER)}
        />
        {filter.isManual && <AddAlbumButton />}
      </EmptyState>
    );

  return (
    <>
      <View style={[styles.controls, { marginHorizontal: gutter }]}>
        <ScanProgress style={styles.scanProgress} />
        <SegmentedTabs
          options={LIBRARY_TABS}
          value={tabValue}
          onChange={setTabValue}
        />
        <LibraryToolbar tab={tab} filter={filter} onFilterChange={setFilter} />
      </View>
      {items === LOCKED ? (
        <PinGate />
      ) : (
        <TileGrid
          orderKey={`${tabValue} ${sort} ${shuffleSeed} ${filterText}`}
          sort={sort}
          items={items}
          renderTile={tab.renderTile}
          hasIndex={
            tab.sortOptions.find(({ value }) => value === sort).hasIndex
          }
          header={
            <>
              <LibraryNotices />
              <GridHeading
                noun={tab.noun}
                itemCount={items.length}
                totalCount={totalCount}
              />
            </>
          }
          emptyState={emptyState}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: 2,
    paddingTop: 8,
  },
  scanProgress: {
    position: 'absolute',
    top: 1,
    left: sizes.gutter,
    right: sizes.gutter,
  },
  notice: { marginVertical: 4 },
});
