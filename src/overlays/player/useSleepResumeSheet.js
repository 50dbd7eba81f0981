import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useOverlay } from '../../hooks/useOverlay';
import { sleepOriginDiscarded } from '../../store/playback/playbackSlice';
import {
  selectEndedAlbumId,
  selectIsInputActive,
} from '../../store/playback/selectors';
import { selectSleepOrigin } from '../../store/playback/sleepTimer';
import { SleepResumeSheet } from './SleepResumeSheet';

const selectDueOrigin = state =>
  selectIsInputActive(state) || selectEndedAlbumId(state) !== null
    ? null
    : selectSleepOrigin(state);

/** Offers to resume after the sleep timer, once input and the End of album sheet are done. */
export function useSleepResumeSheet() {
  const dispatch = useDispatch();
  const { openSheet } = useOverlay();
  const origin = useSelector(selectDueOrigin);
  const isKeyboardVisible = useKeyboardHeight() > 0;
  useEffect(() => {
    if (origin !== null && !isKeyboardVisible) {
      openSheet(SleepResumeSheet, { origin }, { isAutomatic: true }).then(() =>
        dispatch(sleepOriginDiscarded()),
      );
    }
  }, [dispatch, isKeyboardVisible, openSheet, origin]);
}
