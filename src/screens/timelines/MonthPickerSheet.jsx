import dayjs from 'dayjs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Sheet } from '../../components/overlay/Sheet';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { Label } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectTimelineMonths } from '../../store/timeline/selectors';
import { groupItems } from '../../utils/collections';

export const LATEST = { value: Infinity, label: 'Latest' };

const MONTH_COUNT = 12;
const MIN_SIX_COLUMN_WIDTH = 360;
const CELL_PADDING = 2;

/** The calendar of `year`. A month that is not among `months` is disabled. */
function MonthGrid({ year, months, selectedEndTime, onSelect }) {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_SIX_COLUMN_WIDTH ? '25%' : '16.66%';
  const endTimesByMonthIndex = new Map(
    months.map(({ endTime }) => [dayjs(endTime).month(), endTime]),
  );
  return (
    <View style={styles.year}>
      <Label aria-hidden>{year}</Label>
      <View role="radiogroup" aria-label={String(year)} style={styles.grid}>
        {Array.from({ length: MONTH_COUNT }, (_, monthIndex) => {
          const endTime = endTimesByMonthIndex.get(monthIndex);
          const isSelected = endTime === selectedEndTime;
          return (
            <View key={monthIndex} style={[styles.cell, { width: cellWidth }]}>
              <Chip
                role="radio"
                aria-checked={isSelected}
                isSelected={isSelected}
                disabled={endTime === undefined}
                label={dayjs(new Date(year, monthIndex)).format('MMM')}
                capsuleStyle={styles.capsule}
                onPress={() => onSelect(endTime)}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** Closes with the time at which a month ends, or with `LATEST.value`. */
export function MonthPickerSheet({ entity, selectedEndTime, onClose }) {
  const currentTime = useCurrentTime('day');
  const months = useSelector(state =>
    selectTimelineMonths(state, entity, currentTime),
  );
  const monthsByYear = groupItems(months, month => dayjs(month.endTime).year());
  return (
    <Sheet title="Jump to a month">
      <ChipGroup
        label={LATEST.label}
        options={[LATEST]}
        value={selectedEndTime}
        onChange={onClose}
      />
      {Array.from(monthsByYear, ([year, yearMonths]) => (
        <MonthGrid
          key={year}
          year={year}
          months={yearMonths}
          selectedEndTime={selectedEndTime}
          onSelect={onClose}
        />
      )).reverse()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { marginTop: 14 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  cell: { paddingHorizontal: CELL_PADDING },
  capsule: { paddingHorizontal: 0 },
});
