import { View } from 'react-native';
import { useExitDelay } from '../../hooks/useExitDelay';
import { durations } from '../../theme/motion';

/** While `isInert`, hides its content from screen readers and keyboard focus. */
export function InertView({ isInert, ...viewProps }) {
  // A browser restyles the content for `inert`, which would delay the view that covers it.
  const isFocusable = useExitDelay(!isInert, durations.reveal);
  // A flattened native view would re-parent its children when `isInert` changes.
  return (
    <View
      collapsable={false}
      aria-hidden={isInert}
      inert={!isFocusable}
      {...viewProps}
    />
  );
}
