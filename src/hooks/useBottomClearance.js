import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectCurrentTrackId } from '../store/playback/selectors';
import { sizes } from '../theme/tokens';

/** The distance from the bottom of the window to the floating tab bar. */
export const useTabBarOffset = () =>
  Math.max(useSafeAreaInsets().bottom, sizes.gutter);

/** The bottom padding that keeps content clear of the tab bar and the mini player. */
export function useBottomClearance() {
  const miniPlayerHeight = useSelector(state =>
    selectCurrentTrackId(state) === null ? 0 : sizes.miniPlayer + sizes.barGap,
  );
  return useTabBarOffset() + sizes.tabBar + miniPlayerHeight + sizes.barMargin;
}
