import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SheetContext } from './OverlayContext';

// The last points of a spring are too slow to move a control from under a finger.
const REST_DISTANCE = 2;
const UNASKED_DELAY = { duration: 500, reduceMotion: ReduceMotion.Never };

/**
 * Returns an animated style that refuses touches while the sheet moves, and for
 * `UNASKED_DELAY` after an unasked sheet appears. Such a touch was aimed elsewhere.
 */
export function useSheetTouchStyle() {
  const { isUnasked } = useContext(SheetContext);
  const { animatedAnimationState, animatedIndex, animatedPosition } =
    useBottomSheetInternal();
  const delayProgress = useSharedValue(isUnasked ? 0 : 1);

  useAnimatedReaction(
    () => animatedIndex.get() > -1,
    (isVisible, wasVisible) => {
      if (isUnasked && isVisible && !wasVisible) {
        delayProgress.set(withTiming(1, UNASKED_DELAY));
      }
    },
  );

  return useAnimatedStyle(() => {
    const position = animatedPosition.get();
    const restPosition = animatedAnimationState.get().nextPosition ?? position;
    const isMoving = Math.abs(restPosition - position) > REST_DISTANCE;
    const isDelayed = animatedIndex.get() > -1 && delayProgress.get() < 1;
    return { pointerEvents: isMoving || isDelayed ? 'none' : 'auto' };
  });
}
