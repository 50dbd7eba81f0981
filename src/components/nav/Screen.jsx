import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFadeInStyle } from '../../hooks/useFadeInStyle';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { Button, IconButton } from '../ui/Button';
import { KeyboardSafeView } from '../ui/KeyboardSafeView';
import { Heading, Text } from '../ui/Text';
import { FloatingHeader } from './FloatingHeader';
import { PageScrollContext } from './PageScroll';

const BACK_ICON_INSET = 16;

/** The floating header and the three rows of controls above a tab's list. */
export const MIN_TAB_HEADER_HEIGHT =
  sizes.barMargin + sizes.header + 3 * sizes.touchTarget;

/** A page that stays clear of the status bar, side cut-outs and keyboard. */
export function Screen({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, sizes.barMargin),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </KeyboardSafeView>
  );
}

/** The page of a tab, under the floating header. */
export function TabScreen({ children }) {
  return (
    <Screen>
      <FloatingHeader />
      {children}
    </Screen>
  );
}

// It repeats the page's heading, so screen readers skip it.
function ToolbarTitle({ title }) {
  const fadeStyle = useFadeInStyle();
  return (
    <Animated.View aria-hidden style={[styles.toolbarTitle, fadeStyle]}>
      <Text
        variant="rowTitle"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        numberOfLines={1}
      >
        {title}
      </Text>
    </Animated.View>
  );
}

/**
 * A pushed page with a Back button; `toolbar` fills the rest of that row.
 * `title` appears between them once the page has scrolled past `titleOffset`.
 * `onBack` replaces the button's navigation.
 */
export function DetailScreen({
  title,
  titleOffset = sizes.touchTarget,
  toolbar,
  onBack,
  children,
}) {
  const navigation = useNavigation();
  const paddingHorizontal = usePageLayout().gutter - BACK_ICON_INSET;
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const handleScroll = useCallback(
    ({ nativeEvent }) =>
      setIsTitleVisible(nativeEvent.contentOffset.y > titleOffset),
    [titleOffset],
  );
  const navigateBack = () => navigation.isFocused() && navigation.goBack();
  return (
    <Screen>
      <View style={[styles.toolbar, { paddingHorizontal }]}>
        <IconButton
          icon="chevronLeft"
          label="Back"
          onPress={onBack ?? navigateBack}
        />
        {isTitleVisible && Boolean(title) && <ToolbarTitle title={title} />}
        {toolbar}
      </View>
      <PageScrollContext value={handleScroll}>{children}</PageScrollContext>
    </Screen>
  );
}

/** A screen's main action. In the toolbar, the keyboard never covers it. */
export function ToolbarButton(buttonProps) {
  return (
    <Button variant="primary" {...buttonProps} style={styles.toolbarButton} />
  );
}

export function PageTitle({ title, description, action }) {
  return (
    <View style={styles.pageTitle}>
      <View style={styles.titleRow}>
        <Heading variant="pageTitle" style={styles.title}>
          {title}
        </Heading>
        {action}
      </View>
      {Boolean(description) && (
        <Text color="textSecondary" style={styles.description}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  toolbarTitle: { flex: 1, marginRight: 8 },
  toolbarButton: {
    minWidth: 92,
    flexShrink: 1,
    marginRight: 16,
  },
  pageTitle: { marginTop: 6, marginBottom: 6 },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: 12,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  description: { marginBottom: 6 },
});
