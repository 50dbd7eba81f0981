import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { KeyboardSafeView } from '../ui/KeyboardSafeView';
import { Heading, Text } from '../ui/Text';
import { FloatingHeader } from './FloatingHeader';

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

/** A pushed page with a Back button; `toolbar` fills the rest of that row. */
export function DetailScreen({ toolbar, children }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.toolbar}>
        <IconButton
          icon="chevronLeft"
          label="Back"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
        {toolbar}
      </View>
      {children}
    </Screen>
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
      {Boolean(description) && <Text color="textSecondary">{description}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  pageTitle: { marginTop: 6, marginBottom: 6 },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  title: { flex: 1 },
});
