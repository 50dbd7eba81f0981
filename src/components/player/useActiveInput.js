import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  inputFinished,
  inputStarted,
} from '../../store/playback/playbackSlice';

/** Defers the End of album sheet while `isActive`. */
export function useActiveInput(isActive) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    dispatch(inputStarted());
    return () => {
      dispatch(inputFinished());
    };
  }, [dispatch, isActive]);
}
