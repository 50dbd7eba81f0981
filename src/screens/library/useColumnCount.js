import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { usePreference } from '../../hooks/usePreference';

const MIN_COLUMN_WIDTH = 156;

/** Returns `[columnCount, setColumnCount]`. Until the user chooses, the count follows the window. */
export function useColumnCount() {
  const [chosenCount, setChosenCount] = usePreference('columnCount');
  const { contentWidth } = usePageLayout();
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    contentWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale)),
  );
  const columnCount = useIsLargeText()
    ? Math.max(1, fittingCount)
    : (chosenCount ?? Math.max(2, fittingCount));
  return [columnCount, setChosenCount];
}
