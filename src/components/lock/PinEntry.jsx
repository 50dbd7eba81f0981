import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {
  isValidPin,
  MAX_PIN_LENGTH,
  MIN_PIN_LENGTH,
} from '../../lib/lock/policy';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { Caption, Heading } from '../ui/Text';
import { Keypad } from './Keypad';

const FULL_KEYPAD_MIN_WINDOW_HEIGHT = 760;
const SHAKE_OFFSETS = [-10, 8, -5, 3, 0];
const SHAKE_STEP_MS = 55;

// Outside the StyleSheet, so that it takes precedence over a browser page's CSS.
const NO_FOCUS_RING = { outlineWidth: 0 };

function DigitDots({ digitCount }) {
  const { colors } = useTheme();
  const filledStyle = {
    backgroundColor: colors.textPrimary,
    borderColor: colors.textPrimary,
  };
  return Array.from(
    { length: Math.max(digitCount, MIN_PIN_LENGTH) },
    (_, index) => (
      <View
        key={index}
        style={[
          styles.dot,
          index < digitCount ? filledStyle : { borderColor: colors.control },
        ]}
      />
    ),
  );
}

/**
 * Collects one PIN. `onSubmit(pin)` may resolve to a message, which replaces `hint`
 * until the next key press. `disabledReason` disables the keys and replaces both.
 */
export function PinEntry({
  title,
  hint,
  submitLabel,
  disabledReason,
  onSubmit,
}) {
  const isDense = useWindowDimensions().height < FULL_KEYPAD_MIN_WINDOW_HEIGHT;
  const containerRef = useRef(null);
  const [pin, setPin] = useState('');
  const [error, setError] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: shakeOffset.get() }],
  }));

  // The container takes the events of a hardware keyboard. It can mount in a hidden tab.
  const focusContainer = useCallback(() => {
    containerRef.current?.focus({ preventScroll: true });
  }, []);
  useFocusEffect(focusContainer);

  async function submitPin() {
    setIsBusy(true);
    const message = await onSubmit(pin);
    setIsBusy(false);
    setPin('');
    if (message) {
      setError(message);
      AccessibilityInfo.announceForAccessibility(message);
      shakeOffset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(offset =>
            withTiming(offset, { duration: SHAKE_STEP_MS }),
          ),
        ),
      );
    }
  }

  function handleKeyPress(key) {
    if (isBusy || disabledReason) {
      return;
    }
    if (/^\d$/.test(key)) {
      setError(null);
      setPin(digits => (digits + key).slice(0, MAX_PIN_LENGTH));
    } else if (key === 'Backspace') {
      setPin(digits => digits.slice(0, -1));
    } else if (key === 'Enter' && isValidPin(pin)) {
      submitPin();
    }
  }

  function handleKeyDown({ nativeEvent: { key } }) {
    if (/^\d$/.test(key)) {
      // Otherwise Enter would press the on-screen key that was tapped last.
      focusContainer();
    }
    handleKeyPress(key);
  }

  const message = disabledReason || error;
  return (
    <View
      ref={containerRef}
      tabIndex={-1}
      onKeyDown={handleKeyDown}
      style={[styles.container, NO_FOCUS_RING]}
    >
      <Heading style={styles.text}>{title}</Heading>
      <Caption
        role={disabledReason ? 'timer' : 'status'}
        color={message ? 'textPrimary' : 'textSecondary'}
        style={styles.text}
      >
        {message || hint}
      </Caption>
      <Animated.View
        accessible
        role="img"
        aria-label={`${formatCount(pin.length, 'digit')} entered`}
        aria-live="polite"
        style={[styles.dots, isDense && styles.denseDots, shakeStyle]}
      >
        <DigitDots digitCount={pin.length} />
      </Animated.View>
      <Keypad
        submitLabel={submitLabel}
        canDelete={pin !== ''}
        canSubmit={isValidPin(pin)}
        isBusy={isBusy}
        isDense={isDense}
        isDisabled={Boolean(disabledReason)}
        onKeyPress={handleKeyPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  text: { maxWidth: 300, textAlign: 'center' },
  dots: { flexDirection: 'row', gap: 14, marginVertical: 24 },
  denseDots: { marginTop: 10, marginBottom: 4 },
  dot: { width: 12, height: 12, borderRadius: radii.capsule, borderWidth: 1 },
});
