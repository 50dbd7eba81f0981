import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import {
  ReduceMotion,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SheetContext } from './SheetContext';

// Within this many points of its final position, the sheet counts as at rest.
const REST_DISTANCE = 2;
const INPUT_DELAY = { duration: 500, reduceMotion: ReduceMotion.Never };

/**
 * Returns an animated style that refuses touches while the sheet moves, and for
 * `INPUT_DELAY` after a sheet with `isAutomatic` appears. Such a touch targets the view beneath.
 */
export function useSheetTouchStyle() {
  const { isAutomatic } = useContext(SheetContext);
  const { animatedAnimationState, animatedIndex, animatedPosition } =
    useBottomSheetInternal();
  const delayProgress = useSharedValue(isAutomatic ? 0 : 1);

  useAnimatedReaction(
    () => animatedIndex.get() > -1,
    (isVisible, wasVisible) => {
      if (isAutomatic && isVisible && !wasVisible) {
        delayProgress.set(withTiming(1, INPUT_DELAY));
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
