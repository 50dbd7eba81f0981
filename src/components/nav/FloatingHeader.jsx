import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

const GUTTER_OVERLAP = sizes.gutter - sizes.barMargin;

export function FloatingHeader() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const marginHorizontal = usePageLayout().gutter - GUTTER_OVERLAP;
  return (
    <View
      style={[
        styles.header,
        {
          marginHorizontal,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      <Text variant="title" allowFontScaling={false} style={styles.wordmark}>
        verso
      </Text>
      <IconButton
        icon="search"
        label="Search"
        onPress={() => navigation.navigate('Search')}
      />
      <IconButton
        icon="settings"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 4,
    paddingLeft: 18,
    paddingRight: 5,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  wordmark: { flex: 1, fontSize: 24 },
});
