import { StyleSheet, View } from 'react-native';
import { AlbumFilterChip } from '../../components/albumFilter/AlbumFilterChip';
import { IconButton } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOverlay } from '../../hooks/useOverlay';
import { usePreference } from '../../hooks/usePreference';
import { useColumnCount } from './useColumnCount';

const COLUMN_OPTIONS = [
  { value: 2, label: 'Two columns' },
  { value: 3, label: 'Three columns' },
  { value: 4, label: 'Four columns' },
];

/** The order, filter and columns of `tab`, an entry of `LIBRARY_TABS`. */
export function LibraryToolbar({ tab, filter, onFilterChange }) {
  const { showMenu } = useOverlay();
  const isLargeText = useIsLargeText();
  const [sort, setSort] = usePreference(tab.sortPreference);
  const [shuffleSeed, setShuffleSeed] = usePreference('shuffleSeed');
  const [columnCount, setColumnCount] = useColumnCount();
  const sortLabel = tab.sortOptions.find(({ value }) => value === sort).label;

  async function chooseOption(title, options, selectedValue, onChange) {
    const value = await showMenu({ title, options, selectedValue });
    if (value !== undefined) {
      onChange(value);
    }
  }

  return (
    <View style={[styles.toolbar, isLargeText && styles.wrapped]}>
      <Chip
        label={sortLabel}
        aria-label={`Order: ${sortLabel}`}
        icon="chevronDown"
        onPress={() => chooseOption('Order', tab.sortOptions, sort, setSort)}
      />
      {sort === 'shuffled' && (
        <Chip
          icon="shuffle"
          aria-label="Reshuffle"
          onPress={() => setShuffleSeed(shuffleSeed + 1)}
        />
      )}
      {tab.isFilterable && (
        <AlbumFilterChip
          filter={filter}
          selectCount={(state, draft) =>
            tab.selectItems(state, 'alphabetical', draft).length
          }
          onChange={onFilterChange}
        />
      )}
      {!isLargeText && (
        <IconButton
          icon="grid"
          label="Columns"
          size={20}
          onPress={() =>
            chooseOption('Columns', COLUMN_OPTIONS, columnCount, setColumnCount)
          }
          style={styles.columnsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
  // The icon, rather than its touch target, aligns with the page gutter.
  columnsButton: { width: 44, marginLeft: 'auto', marginRight: -12 },
});
