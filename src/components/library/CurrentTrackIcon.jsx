import { View } from 'react-native';
import { Icon } from '../ui/Icon';

export function CurrentTrackIcon({ style }) {
  return (
    <View role="img" aria-label="Current track" style={style}>
      <Icon name="play" size={13} />
    </View>
  );
}
