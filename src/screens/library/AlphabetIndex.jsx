import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SLIDER_ACCESSIBILITY_PROPS } from '../../components/ui/SliderBase';
import { Text } from '../../components/ui/Text';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { getAlphabetSections } from '../../lib/library/alphabet';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';

const MAX_LETTER_HEIGHT = 20;
const MIN_LETTER_HEIGHT = 12;
const INDICATOR_SIZE = 56;

/** Letters at the edge of a sorted list. A touch calls `onSelect(itemIndex)`. */
export function AlphabetIndex({ items, onSelect }) {
  const { colors } = useTheme();
  const bottom = useBottomClearance();
  const sections = useMemo(() => getAlphabetSections(items), [items]);
  const [availableHeight, setAvailableHeight] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  const clampIndex = index => clampNumber(index, 0, sections.length - 1);
  const sectionIndex = clampIndex(selectedIndex);
  const letterHeight = Math.min(
    MAX_LETTER_HEIGHT,
    availableHeight / sections.length,
  );
  // A short screen labels only every second or third section.
  const labelInterval = Math.ceil(MIN_LETTER_HEIGHT / letterHeight);

  function selectSection(index) {
    setSelectedIndex(index);
    onSelect(sections[index].itemIndex);
  }

  function handleTouch({ y }) {
    const index = clampIndex(Math.floor(y / letterHeight));
    if (!isDragging || index !== sectionIndex) {
      setIsDragging(true);
      selectSection(index);
    }
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch)
    .onFinalize(() => setIsDragging(false));

  return (
    <View
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, { bottom }]}
    >
      <GestureDetector gesture={gesture}>
        <View
          {...SLIDER_ACCESSIBILITY_PROPS}
          aria-label="Jump to letter"
          aria-valuemin={0}
          aria-valuemax={sections.length - 1}
          aria-valuenow={sectionIndex}
          aria-valuetext={sections[sectionIndex].label}
          onAccessibilityAction={({ nativeEvent }) =>
            selectSection(
              clampIndex(
                sectionIndex +
                  (nativeEvent.actionName === 'increment' ? 1 : -1),
              ),
            )
          }
          style={styles.letters}
        >
          {sections.map(({ label }, index) => (
            <View key={label} style={[styles.letter, { height: letterHeight }]}>
              {index % labelInterval === 0 && (
                <Text
                  variant="footnote"
                  color="textSecondary"
                  allowFontScaling={false}
                >
                  {label}
                </Text>
              )}
            </View>
          ))}
          {isDragging && (
            <View
              style={[
                styles.indicator,
                {
                  top: sectionIndex * letterHeight,
                  backgroundColor: colors.textPrimary,
                },
              ]}
            >
              <Text variant="title" color="background" allowFontScaling={false}>
                {sections[sectionIndex].label}
              </Text>
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  letters: { paddingLeft: 8 },
  letter: {
    width: sizes.gutter,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    right: sizes.touchTarget,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -INDICATOR_SIZE / 3,
    borderRadius: radii.capsule,
  },
});
