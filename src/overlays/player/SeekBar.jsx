import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import {
  getProgressFraction,
  useProgress,
} from '../../components/player/useProgress';
import { SliderBase } from '../../components/ui/SliderBase';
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
      maximum={Math.floor(durationSec)}
      step={1}
      keyStep={KEY_STEP_SEC}
      formatValue={value =>
        `${formatPosition(value)} of ${formatPosition(durationSec)}`
      }
      onChange={handleChange}
      style={styles.slider}
    >
      {value => (
        <>
          <View style={[styles.track, { backgroundColor: colors.border }]}>
            <View
              style={{
                width: `${100 * getProgressFraction(value, durationSec)}%`,
                backgroundColor: colors.textPrimary,
              }}
            />
          </View>
          <View style={styles.times}>
            <Text variant="footnote" color="textSecondary">
              {formatPosition(value)}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {formatPosition(durationSec)}
            </Text>
          </View>
        </>
      )}
    </SliderBase>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: sizes.touchTarget, gap: 6, paddingTop: 18 },
  track: {
    height: 3,
    flexDirection: 'row',
    borderRadius: radii.capsule,
    overflow: 'hidden',
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
