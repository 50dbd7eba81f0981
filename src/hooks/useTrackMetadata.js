import { shallowEqual, useSelector } from 'react-redux';
import { selectTrack } from '../store/library/entitySelectors';

function selectTrackWithoutRating(state, trackId) {
  const track = selectTrack(state, trackId);
  return track && { ...track, rating: undefined };
}

/** The result of `selectTrack` without `rating`, so that a rating does not render the caller. */
export const useTrackMetadata = trackId =>
  useSelector(state => selectTrackWithoutRating(state, trackId), shallowEqual);
