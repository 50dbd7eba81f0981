import { Text } from '../ui/Text';

/** Marks an overridden score where a badge is too wide. */
export function OverrideMark() {
  return (
    <Text variant="footnote" color="textSecondary" numberOfLines={1}>
      overridden
    </Text>
  );
}
