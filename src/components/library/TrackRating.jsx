import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { selectTrack } from '../../store/library/entitySelectors';
import { rateTrack } from '../../store/ratings/thunks';
import { useActiveInput } from '../player/useActiveInput';
import { RatingSlider } from '../ui/RatingSlider';
import { Label } from '../ui/Text';

/**
 * A `RatingSlider` bound to a stored track. For the length of a touch it keeps the
 * track that the touch began on, and defers the End of album sheet.
 */
export function TrackRating({ trackId, heading, ...sliderProps }) {
  const runAction = useRunAction();
  const [touchedTrackId, setTouchedTrackId] = useState(null);
  const ratedTrackId = touchedTrackId ?? trackId;
  const track = useSelector(state => selectTrack(state, ratedTrackId));
  useActiveInput(touchedTrackId !== null);
  return (
    <RatingSlider
      {...sliderProps}
      heading={
        ratedTrackId === trackId ? (
          heading
        ) : (
          <Label numberOfLines={1}>{`Rating ${track?.title}`}</Label>
        )
      }
      value={track?.rating ?? null}
      onChange={(rating, { isStep } = {}) =>
        runAction(rateTrack({ trackId: ratedTrackId, rating, isStep }))
      }
      onTouchChange={isTouched => setTouchedTrackId(isTouched ? trackId : null)}
    />
  );
}
