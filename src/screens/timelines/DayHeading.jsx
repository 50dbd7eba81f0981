import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { Label } from '../../components/ui/Text';

function formatDay(time, currentTime) {
  const day = dayjs(time);
  if (day.isSame(currentTime, 'day')) {
    return 'Today';
  }
  return day.add(1, 'day').isSame(currentTime, 'day')
    ? 'Yesterday'
    : day.format('D MMMM YYYY');
}

export function DayHeading({ time, currentTime }) {
  return (
    <Label role="heading" style={styles.heading}>
      {formatDay(time, currentTime)}
    </Label>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 18, paddingBottom: 6 },
});
