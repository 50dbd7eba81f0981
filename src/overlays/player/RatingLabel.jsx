import dayjs from 'dayjs';
import { useSelectorUnlessCovered } from '../../components/overlay/CoveredRegion';
import { Label } from '../../components/ui/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectIsInFreshListen } from '../../store/ratings/listenSelectors';
import { selectRatedTime } from '../../store/ratings/selectors';
import { formatDate } from '../../utils/format';

function selectLabelText(state, trackId, currentTime) {
  if (selectIsInFreshListen(state, trackId)) {
    return 'Listening fresh';
  }
  const ratedTime = selectRatedTime(state, trackId);
  if (ratedTime === null) {
    return 'Your rating';
  }
  const isToday = dayjs(ratedTime).isSame(currentTime, 'day');
  return `Rated ${isToday ? 'today' : formatDate(ratedTime)}`;
}

/** The heading of a track's scale, which dates the rating on it. */
export function RatingLabel({ trackId }) {
  const currentTime = useCurrentTime('day');
  const text = useSelectorUnlessCovered(
    state => selectLabelText(state, trackId, currentTime),
    trackId,
  );
  return <Label>{text}</Label>;
}
