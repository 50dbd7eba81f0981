import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { selectVisibleRating } from '../../store/ratings/listenSelectors';
import { getHeardTrackId } from '../../store/ratings/thunks';
import { useSelectorUnlessCovered } from '../overlay/CoveredRegion';
import { useActiveInput } from '../player/useActiveInput';
import { RatingSlider } from '../ui/RatingSlider';
import { Label } from '../ui/Text';
import { useRateTrack } from './useRateTrack';

function TouchedTrackLabel({ trackId }) {
  const title = useSelector(state => selectAbbreviatedTitle(state, trackId));
  return <Label numberOfLines={1}>{`Rating ${title}`}</Label>;
}

/**
 * A `RatingSlider` bound to a stored track. For the length of a touch it keeps the
 * track that the touch began on, and defers the End of album sheet. With
 * `followsPlayback`, a touch just after a track has finished rates that track.
 */
export function TrackRating({
  trackId,
  followsPlayback = false,
  heading,
  onTouchChange,
  ...sliderProps
}) {
  const store = useStore();
  const rateTrack = useRateTrack();
  const [touchedTrackId, setTouchedTrackId] = useState(null);
  // A quick tap is released before `touchedTrackId` has rendered.
  const lastTouchedIdRef = useRef(trackId);
  const displayedTrackId = touchedTrackId ?? trackId;
  const displayedRating = useSelectorUnlessCovered(
    selectVisibleRating,
    displayedTrackId,
  );
  useActiveInput(touchedTrackId !== null);

  const getTargetId = () =>
    followsPlayback ? store.dispatch(getHeardTrackId()) : trackId;

  const rateTarget = (targetId, rating) =>
    rateTrack({
      trackId: targetId,
      rating,
      isOffScreen:
        followsPlayback && targetId !== selectCurrentTrackId(store.getState()),
    });

  function handleTouchChange(isTouched) {
    if (isTouched) {
      lastTouchedIdRef.current = getTargetId();
    }
    setTouchedTrackId(isTouched ? lastTouchedIdRef.current : null);
    onTouchChange?.(isTouched);
  }

  return (
    <RatingSlider
      {...sliderProps}
      heading={
        displayedTrackId === trackId ? (
          heading
        ) : (
          <TouchedTrackLabel trackId={displayedTrackId} />
        )
      }
      value={displayedRating}
      onChange={rating => rateTarget(lastTouchedIdRef.current, rating)}
      onClear={() => rateTarget(getTargetId(), null)}
      onStep={rating =>
        rateTrack({ trackId: displayedTrackId, rating, isStep: true })
      }
      onTouchChange={handleTouchChange}
    />
  );
}
