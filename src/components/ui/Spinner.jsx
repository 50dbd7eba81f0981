import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

export function Spinner({ label = 'Loading' }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.control}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { marginVertical: 48 },
});
