import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { SliderBase } from '../ui/SliderBase';
import { SliderText, useFillStyle } from '../ui/SliderParts';
import { Caption, Text } from '../ui/Text';
import { snapValue } from '../ui/useSliderGesture';

const THUMB_WIDTH = 6;

function Track({ dragValue, value, maximum }) {
  const { colors } = useTheme();
  const fillStyle = useFillStyle({ dragValue, value, maximum });
  const fillColor = { backgroundColor: colors.textPrimary };
  return (
    <>
      <View style={styles.line}>
        <View style={[styles.remainder, { backgroundColor: colors.control }]} />
        <Animated.View
          style={[StyleSheet.absoluteFill, fillColor, fillStyle]}
        />
      </View>
      <Animated.View style={[styles.thumbLayer, fillStyle]}>
        <View style={[styles.thumb, fillColor]} />
      </Animated.View>
    </>
  );
}

/** A labelled slider from 0 to `maximum`, between buttons that move it by one `buttonStep`. */
export function StepSlider({
  detail,
  valueVariant = 'rowScore',
  ...sliderProps
}) {
  const { label, value, maximum, step, formatValue, onChange } = sliderProps;
  const buttonStep = sliderProps.buttonStep ?? step;
  const dragValue = useSharedValue(null);

  const moveBySteps = stepCount =>
    onChange(
      snapValue(value + stepCount * buttonStep, { maximum, step: buttonStep }),
    );

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="rowTitle">{label}</Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </View>
        <SliderText
          aria-hidden
          variant={valueVariant}
          dragValue={dragValue}
          value={value}
          formatValue={formatValue}
        />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={`Decrease ${label.toLowerCase()}`}
          size={18}
          disabled={value <= 0}
          onPress={() => moveBySteps(-1)}
        />
        <View style={styles.fill}>
          <SliderBase
            {...sliderProps}
            dragValue={dragValue}
            style={styles.slider}
          >
            <Track dragValue={dragValue} value={value} maximum={maximum} />
          </SliderBase>
        </View>
        <IconButton
          icon="add"
          label={`Increase ${label.toLowerCase()}`}
          size={18}
          disabled={value >= maximum}
          onPress={() => moveBySteps(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 14 },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  // The icons, rather than their touch targets, align with the page gutter.
  controls: { flexDirection: 'row', marginHorizontal: -16 },
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  line: { height: 3, justifyContent: 'center', overflow: 'hidden' },
  remainder: { height: 1 },
  thumbLayer: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  thumb: {
    width: THUMB_WIDTH,
    height: 26,
    marginRight: -THUMB_WIDTH / 2,
    borderRadius: radii.capsule,
  },
});
