import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Sheet } from '../../components/overlay/Sheet';
import { ChipField, ChipGroup } from '../../components/ui/Chip';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectTimelineMonths } from '../../store/timeline/selectors';
import { groupItems } from '../../utils/collections';

export const LATEST = { value: Infinity, label: 'Latest' };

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
        <ChipField
          key={year}
          label={String(year)}
          options={yearMonths.map(({ endTime }) => ({
            value: endTime,
            label: dayjs(endTime).format('MMM'),
          }))}
          value={selectedEndTime}
          onChange={onClose}
          style={styles.year}
        />
      )).reverse()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  year: { marginTop: 14 },
});
