import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useBottomClearance,
  useTabBarOffset,
} from '../../hooks/useBottomClearance';
import { useFadeInStyle } from '../../hooks/useFadeInStyle';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { ThemeProvider, useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii, sizes } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
const MIN_TOP_OFFSET = 6;

// A sheet and the player keep their main controls at the bottom, so the toast goes to the top.
function useToastPosition(isSheetOpen, isPlayerOpen) {
  const top = Math.max(useSafeAreaInsets().top, MIN_TOP_OFFSET);
  const bottom = Math.max(
    useBottomClearance(),
    useKeyboardHeight() + useTabBarOffset() + sizes.barMargin,
  );
  if (isSheetOpen) {
    return { top };
  }
  // The padding leaves the player's two header buttons uncovered.
  return isPlayerOpen
    ? { top, paddingHorizontal: sizes.touchTarget }
    : { bottom };
}

export function Toast({
  message,
  action,
  isSheetOpen,
  isPlayerOpen,
  onDismiss,
}) {
  const { colors, scheme } = useTheme();
  const position = useToastPosition(isSheetOpen, isPlayerOpen);
  const fadeStyle = useFadeInStyle();
  // A taller toast would cover the controls of the sheet or player.
  const maxFontScale =
    isSheetOpen || isPlayerOpen ? CONTROL_MAX_FONT_SCALE : undefined;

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
    <View style={[styles.frame, position]}>
      <Animated.View
        role="status"
        style={[
          styles.toast,
          {
            backgroundColor: colors.textPrimary,
            borderColor: colors.textSecondary,
          },
          fadeStyle,
        ]}
      >
        <ThemeProvider scheme={scheme === 'dark' ? 'light' : 'dark'}>
          <Text maxFontSizeMultiplier={maxFontScale} style={styles.message}>
            {message}
          </Text>
          {action && (
            <Button
              variant="plain"
              label={action.label}
              maxFontSizeMultiplier={maxFontScale}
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
    left: 0,
    right: 0,
    paddingHorizontal: sizes.barMargin,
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
