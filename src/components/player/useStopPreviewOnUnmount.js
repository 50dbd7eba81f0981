import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { stopPreview } from '../../store/playback/preview';

export function useStopPreviewOnUnmount() {
  const dispatch = useDispatch();
  useEffect(
    () => () => {
      dispatch(stopPreview());
    },
    [dispatch],
  );
}
