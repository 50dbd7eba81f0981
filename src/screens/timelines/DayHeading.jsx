import dayjs from 'dayjs';
import { ListHeading } from '../../components/ui/ListHeading';

export function formatDay(time, currentTime) {
  const day = dayjs(time);
  if (day.isSame(currentTime, 'day')) {
    return 'Today';
  }
  return day.add(1, 'day').isSame(currentTime, 'day')
    ? 'Yesterday'
    : day.format('D MMMM YYYY');
}

export function DayHeading({ time, currentTime }) {
  return <ListHeading>{formatDay(time, currentTime)}</ListHeading>;
}
