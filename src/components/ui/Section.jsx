import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { Label } from './Text';

/** A labelled group of rows under a hairline. */
export function Section({ title, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      <Label role="heading" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 14, paddingTop: 20, borderTopWidth: 1 },
  title: { marginBottom: 4 },
});
