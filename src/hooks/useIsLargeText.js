import { useWindowDimensions } from 'react-native';

// The narrowest window, at a font scale of 1, that fits a cover, a title and a score in a row.
const MIN_ROW_WIDTH = 240;

/** Whether the system's text size is too large for the window to lay texts side by side. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
