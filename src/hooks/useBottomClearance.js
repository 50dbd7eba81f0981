import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme/tokens';

/** The distance from the bottom of the window to the floating tab bar. */
export const useTabBarOffset = () =>
  Math.max(useSafeAreaInsets().bottom, sizes.gutter);

/** The bottom padding that keeps content clear of the floating tab bar. */
export const useBottomClearance = () =>
  useTabBarOffset() + sizes.tabBar + sizes.barMargin;
