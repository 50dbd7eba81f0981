import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { selectTrack } from '../../store/library/entitySelectors';
import { rateTrack } from '../../store/ratings/thunks';
import { RatingSlider } from '../ui/RatingSlider';

/** A `RatingSlider` bound to a stored track. */
export function TrackRating({ trackId, ...sliderProps }) {
  const runAction = useRunAction();
  const rating = useSelector(
    state => selectTrack(state, trackId)?.rating ?? null,
  );
  return (
    <RatingSlider
      {...sliderProps}
      value={rating}
      onChange={newRating =>
        runAction(rateTrack({ trackId, rating: newRating }))
      }
    />
  );
}
