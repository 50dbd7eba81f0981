import { memo, useContext, useId, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SLIDER_ACCESSIBILITY_PROPS } from '../../components/ui/SliderBase';
import { TapGuardContext } from '../../components/ui/TapGuardContext';
import { Text } from '../../components/ui/Text';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import { getAlphabetSections } from '../../lib/library/alphabet';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { clampNumber } from '../../utils/numbers';

const MAX_LETTER_HEIGHT = 20;
const MIN_LETTER_HEIGHT = 12;
const INDICATOR_SIZE = 56;

const Letter = memo(function Letter({ label, height }) {
  return (
    <View style={[styles.letter, { height }]}>
      {label && (
        <Text variant="footnote" color="textSecondary" allowFontScaling={false}>
          {label}
        </Text>
      )}
    </View>
  );
});

/** Letters at the edge of a sorted list. A touch calls `onSelect(itemIndex)`. */
export function AlphabetIndex({ items, onSelect }) {
  const { colors } = useTheme();
  const bottom = useBottomClearance();
  const tapGuard = useContext(TapGuardContext);
  const controlId = useId();
  const topPageYRef = useRef(0);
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

  function handleMove({ nativeEvent }) {
    const offsetY = nativeEvent.pageY - topPageYRef.current;
    const index = clampIndex(Math.floor(offsetY / letterHeight));
    if (!isDragging || index !== sectionIndex) {
      setIsDragging(true);
      selectSection(index);
    }
  }

  function handleGrant(event) {
    // On Android, a later `locationY` is relative to the view then under the finger.
    topPageYRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    handleMove(event);
  }

  return (
    <View
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, { bottom }]}
    >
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
              sectionIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
            ),
          )
        }
        onStartShouldSetResponder={() => tapGuard.claimTap(controlId)}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        onResponderTerminationRequest={() => false}
        style={styles.letters}
      >
        {sections.map(({ label }, index) => (
          <Letter
            key={label}
            label={index % labelInterval === 0 && label}
            height={letterHeight}
          />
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
  letters: {
    paddingLeft: 8,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  letter: {
    width: sizes.gutter,
    pointerEvents: 'none',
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
