import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

/** The `title` and `message` of an empty page; `children` are its controls. */
export function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  const isCompact = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        isLargeText && styles.wideContainer,
      ]}
    >
      <View
        style={[
          styles.iconFrame,
          isCompact && styles.compactIconFrame,
          { borderColor: colors.border },
        ]}
      >
        <Icon name={icon} size={28} />
      </View>
      <Heading style={styles.text}>{title}</Heading>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {Boolean(children) && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 48,
  },
  iconFrame: {
    marginBottom: 12,
    padding: 20,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  compactContainer: { paddingVertical: 16 },
  wideContainer: { paddingHorizontal: 0 },
  compactIconFrame: { marginBottom: 6, padding: 14 },
  text: { textAlign: 'center' },
  controls: { minWidth: 200, maxWidth: '100%', gap: 10, marginTop: 16 },
});
