import { View } from 'react-native';

/** While `isInert`, hides its content from screen readers and keyboard focus. */
export function InertView({ isInert, ...viewProps }) {
  // A flattened native view would re-parent its children when `isInert` changes.
  return (
    <View
      collapsable={false}
      aria-hidden={isInert}
      inert={isInert}
      {...viewProps}
    />
  );
}
