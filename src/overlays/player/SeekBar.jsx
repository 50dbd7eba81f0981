import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { useProgress } from '../../components/player/useProgress';
import { SliderBase } from '../../components/ui/SliderBase';
import { SliderText, useFillStyle } from '../../components/ui/SliderParts';
import { Text } from '../../components/ui/Text';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { seekToPosition } from '../../store/playback/thunks';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { formatPosition } from '../../utils/format';

const KEY_STEP_SEC = 10;

export function SeekBar({ trackId, ...sliderProps }) {
  const store = useStore();
  const { colors } = useTheme();
  const { positionSec, durationSec } = useProgress();
  const maximum = Math.floor(durationSec);
  const dragValue = useSharedValue(null);
  const fillStyle = useFillStyle({ dragValue, value: positionSec, maximum });

  // A drag that outlasts its track does not seek in the next one.
  function handleChange(newPositionSec) {
    if (selectCurrentTrackId(store.getState()) === trackId) {
      store.dispatch(seekToPosition(newPositionSec));
    }
  }

  return (
    <SliderBase
      {...sliderProps}
      label="Position"
      value={positionSec}
      dragValue={dragValue}
      maximum={maximum}
      step={1}
      keyStep={KEY_STEP_SEC}
      formatValue={value =>
        `${formatPosition(value)} of ${formatPosition(durationSec)}`
      }
      onChange={handleChange}
      style={styles.slider}
    >
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.textPrimary },
            fillStyle,
          ]}
        />
      </View>
      <View style={styles.times}>
        <SliderText
          variant="footnote"
          color="textSecondary"
          dragValue={dragValue}
          value={positionSec}
          formatValue={formatPosition}
        />
        <Text variant="footnote" color="textSecondary">
          {formatPosition(durationSec)}
        </Text>
      </View>
    </SliderBase>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: sizes.touchTarget, gap: 6, paddingTop: 18 },
  track: { height: 3, borderRadius: radii.capsule, overflow: 'hidden' },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
