import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { Label } from './Text';

/** A labelled group of rows under a hairline, which the first section of a page omits. */
export function Section({ title, isFirst = false, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={
        isFirst
          ? styles.firstSection
          : [styles.section, { borderColor: colors.border }]
      }
    >
      <Label role="heading" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 14, paddingTop: 20, borderTopWidth: 1 },
  firstSection: { marginTop: 6 },
  title: { marginBottom: 4 },
});
