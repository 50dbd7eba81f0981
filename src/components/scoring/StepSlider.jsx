import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { SliderBase, snapValue } from '../ui/SliderBase';
import { Caption, Text } from '../ui/Text';

const THUMB_WIDTH = 6;

function Track({ fraction }) {
  const { colors } = useTheme();
  return (
    <>
      <View
        style={[
          styles.line,
          { flex: fraction, backgroundColor: colors.textPrimary },
        ]}
      />
      <View style={[styles.thumb, { backgroundColor: colors.textPrimary }]} />
      <View
        style={[
          styles.line,
          styles.remainder,
          { flex: 1 - fraction, backgroundColor: colors.control },
        ]}
      />
    </>
  );
}

/** A labelled slider from 0 to `maximum`, between buttons that move it by one `buttonStep`. */
export function StepSlider({
  detail,
  valueVariant = 'rowScore',
  onPreview,
  ...sliderProps
}) {
  const {
    label,
    value,
    maximum,
    step,
    buttonStep = step,
    formatValue,
    onChange,
  } = sliderProps;
  const [previewValue, setPreviewValue] = useState(null);

  function handlePreview(newValue) {
    setPreviewValue(newValue);
    onPreview?.(newValue);
  }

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
        <Text variant={valueVariant} aria-hidden>
          {formatValue(previewValue ?? value)}
        </Text>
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
            onPreview={handlePreview}
            style={styles.slider}
          >
            {displayedValue => (
              <Track fraction={Math.min(1, displayedValue / maximum)} />
            )}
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
  slider: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { height: 3 },
  remainder: { height: 1 },
  thumb: {
    width: THUMB_WIDTH,
    height: 26,
    marginHorizontal: -THUMB_WIDTH / 2,
    borderRadius: radii.capsule,
    zIndex: 1,
  },
});
