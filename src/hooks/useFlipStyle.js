import { useAnimatedStyle } from 'react-native-reanimated';
import { PERSPECTIVE } from '../theme/motion';

/** Rotates a view about its vertical axis by the shared value `angle`, in degrees. */
export const useFlipStyle = angle =>
  useAnimatedStyle(() => ({
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
