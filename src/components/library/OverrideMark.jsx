import { describeOverride } from '../../utils/format';
import { Text } from '../ui/Text';

/** Marks an overridden score where a badge is too wide. */
export function OverrideMark({ album }) {
  return (
    <Text variant="footnote" color="textSecondary" numberOfLines={1}>
      {describeOverride(album)}
    </Text>
  );
}
