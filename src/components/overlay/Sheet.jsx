import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { usePageLayout } from '../../hooks/usePageLayout';
import { durations, springs } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Heading } from '../ui/Text';
import { useGuardedPress } from '../ui/Touchable';
import { SheetContext } from './SheetContext';
import { useSheetTouchStyle } from './useSheetTouchStyle';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function TouchGate({ style, children }) {
  const touchStyle = useSheetTouchStyle();
  return <Animated.View style={[style, touchStyle]}>{children}</Animated.View>;
}

function Backdrop({ animatedIndex }) {
  const { colors } = useTheme();
  const { onClose } = useContext(SheetContext);
  // The backdrop mounts before its sheet is measured and starts to move.
  const handlePress = useGuardedPress(
    () => animatedIndex.get() > -0.1 && onClose(),
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.backdrop },
        fadeStyle,
      ]}
    >
      <TouchGate style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={handlePress}
          style={styles.fill}
        />
      </TouchGate>
    </Animated.View>
  );
}

function Background({ style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

function Handle() {
  const { colors } = useTheme();
  return <View style={[styles.handle, { backgroundColor: colors.control }]} />;
}

/**
 * The frame of a component opened with `openSheet`. It fits its content and scrolls
 * when that is too tall. With `isFullHeight` it does neither, for content that
 * brings its own `SheetList`. `label` names a sheet that shows no `title`.
 */
export function Sheet({
  title,
  label = title,
  isFullHeight = false,
  children,
}) {
  const { isOpen, onClose } = useContext(SheetContext);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { gutter } = usePageLayout();
  const sheetRef = useRef(null);
  const dismissSheet = () => onClose();

  useBackButton(dismissSheet, isOpen);
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose({ duration: durations.exit });
    }
  }, [isOpen]);

  const content = (
    <View
      // A view with layout props alone is flattened, and would lose the escape action.
      collapsable={false}
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={dismissSheet}
      style={[
        styles.content,
        // Until the sheet is measured, a list without `maxHeight` mounts every row.
        isFullHeight
          ? [styles.fill, { maxHeight: height }]
          : { paddingBottom: insets.bottom + sizes.gutter },
      ]}
    >
      {Boolean(title) && (
        <Heading numberOfLines={3} style={styles.title}>
          {title}
        </Heading>
      )}
      {children}
    </View>
  );

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={springs.sheet}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose
      activeOffsetY={[-12, 12]}
      keyboardBlurBehavior="restore"
      topInset={insets.top + sizes.touchTarget}
      onClose={dismissSheet}
      style={{ marginHorizontal: gutter - sizes.gutter }}
    >
      {isFullHeight ? (
        <TouchGate style={styles.fill}>{content}</TouchGate>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <TouchGate>{content}</TouchGate>
        </BottomSheetScrollView>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: 8,
    marginBottom: 16,
    borderRadius: radii.capsule,
  },
  content: { paddingHorizontal: sizes.gutter },
  title: { marginBottom: 10 },
});
