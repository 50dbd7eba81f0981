import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useBottomClearance,
  useTabBarOffset,
} from '../../hooks/useBottomClearance';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { durations } from '../../theme/motion';
import { ThemeProvider, useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

export function Toast({ message, action, onDismiss }) {
  const { colors, scheme } = useTheme();
  const bottom = Math.max(
    useBottomClearance(),
    useKeyboardHeight() + useTabBarOffset() + sizes.barMargin,
  );

  useAnnouncement(message);
  useEffect(() => {
    const timeoutId = setTimeout(
      onDismiss,
      action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [action, onDismiss]);

  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={[styles.frame, { bottom }]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(durations.fade)}
        style={[
          styles.toast,
          {
            backgroundColor: colors.textPrimary,
            borderColor: colors.textSecondary,
          },
        ]}
      >
        <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
          <Text style={styles.message}>{message}</Text>
          {action && (
            <Button
              variant="plain"
              label={action.label}
              onPress={handleActionPress}
              style={styles.action}
            />
          )}
        </ThemeProvider>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: sizes.barMargin,
    right: sizes.barMargin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 20,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
  action: { marginRight: -16 },
});
