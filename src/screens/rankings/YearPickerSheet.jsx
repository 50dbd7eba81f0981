import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Sheet } from '../../components/overlay/Sheet';
import { Chip } from '../../components/ui/Chip';
import { Caption } from '../../components/ui/Text';
import { formatYearRange } from '../../lib/albumFilter/criteria';
import { selectRatedYears } from '../../store/rankings/selectors';
import { useTheme } from '../../theme/ThemeContext';
import { groupItems } from '../../utils/collections';

export const formatYears = years =>
  years === null ? 'All years' : formatYearRange(years);

/** Closes with the `{ first, last }` of a year or decade, or with null for all years. */
export function YearPickerSheet({ selectedYears, onClose }) {
  const { colors } = useTheme();
  const yearsByDecade = groupItems(
    useSelector(selectRatedYears),
    year => year - (year % 10),
  );

  function renderChip(years) {
    const label = formatYears(years);
    const isSelected = label === formatYears(selectedYears);
    return (
      <Chip
        key={label}
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        label={label}
        onPress={() => onClose(years)}
      />
    );
  }

  return (
    <Sheet title="Release year">
      <View role="radiogroup" aria-label="Release year">
        <View style={styles.row}>{renderChip(null)}</View>
        {Array.from(yearsByDecade, ([decade, years]) => (
          <View
            key={decade}
            style={[styles.row, styles.decade, { borderColor: colors.border }]}
          >
            {renderChip({ first: decade, last: decade + 9 })}
            <View style={styles.years}>
              {years.map(year => renderChip({ first: year, last: year }))}
            </View>
          </View>
        ))}
      </View>
      {yearsByDecade.size === 0 && (
        <Caption>The years of the albums you rate will appear here.</Caption>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 20,
    paddingVertical: 4,
  },
  decade: { borderTopWidth: 1 },
  years: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
