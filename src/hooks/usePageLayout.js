import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme/tokens';

/** The width of a page's content and the gutter on each side, which grows on tablets. */
export function usePageLayout() {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const contentWidth = Math.min(
    pageWidth - 2 * sizes.gutter,
    sizes.maxContentWidth,
  );
  return { contentWidth, gutter: (pageWidth - contentWidth) / 2 };
}
