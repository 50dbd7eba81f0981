import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { Label, Text } from '../../components/ui/Text';
import {
  selectQueueIndex,
  selectQueueName,
  selectQueueTrackIds,
} from '../../store/playback/selectors';
import { CONTROL_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { formatInteger } from '../../utils/format';
import { selectSleepTimerText, SleepTimerButton } from './SleepTimerButton';

export function PlayerHeader({ onMinimizePress, onFocusModePress }) {
  const name = useSelector(selectQueueName);
  const index = useSelector(selectQueueIndex);
  const trackCount = useSelector(state => selectQueueTrackIds(state).length);
  const timerText = useSelector(selectSleepTimerText);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevronDown"
        label="Minimise player"
        size={24}
        onPress={onMinimizePress}
      />
      <View style={styles.spacer} />
      <View accessible style={styles.texts}>
        <View style={styles.labels}>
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
        {Boolean(timerText) && (
          <Text
            variant="footnote"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            numberOfLines={1}
          >
            {timerText}
          </Text>
        )}
      </View>
      <SleepTimerButton />
      <IconButton icon="focus" label="Focus mode" onPress={onFocusModePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  // Centres the text as far as the unused width allows.
  spacer: { maxWidth: sizes.touchTarget, flexGrow: 100 },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  labels: { maxWidth: '100%', flexDirection: 'row' },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
});
