import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { Label } from '../../components/ui/Text';
import {
  selectQueueIndex,
  selectQueueName,
  selectQueueTrackIds,
} from '../../store/playback/selectors';
import { CONTROL_MAX_FONT_SCALE } from '../../theme/tokens';
import { formatInteger } from '../../utils/format';

export function PlayerHeader({ onMinimizePress, onFocusModePress }) {
  const name = useSelector(selectQueueName);
  const index = useSelector(selectQueueIndex);
  const trackCount = useSelector(state => selectQueueTrackIds(state).length);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevronDown"
        label="Minimise player"
        size={24}
        onPress={onMinimizePress}
      />
      <View accessible style={styles.labels}>
        <Label
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </Label>
        <Label
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.count}
        >
          {` · ${formatInteger(index + 1)} of ${formatInteger(trackCount)}`}
        </Label>
      </View>
      <IconButton icon="focus" label="Focus mode" onPress={onFocusModePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  labels: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
