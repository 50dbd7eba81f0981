import { useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { sizes } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';

// The height at the default text size, used until the controls are measured.
const DEFAULT_CONTROLS_HEIGHT = 311;
const MIN_ARTWORK_SIZE = 150;
const MIN_EDGE_PADDING = 8;
const MAX_TOP_SPACING = 34;

export const CARD_MARGIN = 8;

/** Sizes the cover to the remaining height, up to `contentWidth`. */
export function usePlayerLayout(isNoteOpen) {
  const insets = useSafeAreaInsets();
  // Up to Android 14, the window's dimensions exclude the system bars.
  const { width, height } = useSafeAreaFrame();
  const [controlsHeight, setControlsHeight] = useState(DEFAULT_CONTROLS_HEIGHT);

  const contentWidth =
    Math.min(width, sizes.maxContentWidth) - 2 * sizes.gutter;
  const topInset = Math.max(insets.top, MIN_EDGE_PADDING);
  const paddingBottom = Math.max(insets.bottom, MIN_EDGE_PADDING);
  const availableHeight =
    height -
    topInset -
    sizes.touchTarget -
    CARD_MARGIN -
    controlsHeight -
    paddingBottom;
  const artworkSize = Math.floor(
    clampNumber(availableHeight, MIN_ARTWORK_SIZE, contentWidth),
  );
  const remainingHeight = Math.max(0, availableHeight - artworkSize);
  const cardHeight = isNoteOpen ? contentWidth : artworkSize;

  return {
    artworkSize,
    cardHeight,
    contentWidth,
    paddingBottom,
    paddingTop:
      topInset + Math.min(MAX_TOP_SPACING, Math.floor(remainingHeight / 3)),
    isOverflowing: cardHeight > availableHeight,
    handleControlsLayout: ({ nativeEvent }) =>
      setControlsHeight(nativeEvent.layout.height),
  };
}
