import { NOT_ON_DEVICE } from '../../utils/format';
import { Text } from '../ui/Text';

export function NotOnDeviceMark() {
  return (
    <Text variant="footnote" color="textSecondary" numberOfLines={1}>
      {NOT_ON_DEVICE}
    </Text>
  );
}
