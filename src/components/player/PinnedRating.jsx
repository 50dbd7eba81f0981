import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTrack } from '../../store/library/entitySelectors';
import { TrackRating } from '../library/TrackRating';
import { Label } from '../ui/Text';
import { useActiveInput } from './useActiveInput';

/**
 * A `TrackRating` that playback cannot disturb: for the length of a touch it shows
 * the track that the touch began on, and defers the End of album sheet.
 */
export function PinnedRating({ trackId, ...sliderProps }) {
  const [pinnedTrackId, setPinnedTrackId] = useState(null);
  const pinnedTitle = useSelector(state =>
    pinnedTrackId === trackId
      ? undefined
      : selectTrack(state, pinnedTrackId)?.title,
  );
  useActiveInput(pinnedTrackId !== null);
  return (
    <TrackRating
      {...sliderProps}
      {...(pinnedTitle && {
        heading: <Label numberOfLines={1}>{`Rating ${pinnedTitle}`}</Label>,
      })}
      trackId={pinnedTrackId ?? trackId}
      onTouchChange={isTouched => setPinnedTrackId(isTouched ? trackId : null)}
    />
  );
}
