import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useTheme } from '../../theme/ThemeContext';

/** The secondary actions above the track list. Each truthy entry of `links` is `{ label, onPress }`. */
export function AlbumLinks({ links }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.links, { borderColor: colors.border }]}>
      {links.filter(Boolean).map(link => (
        <Button
          key={link.label}
          variant="plain"
          {...link}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', borderBottomWidth: 1 },
  link: { flexGrow: 1, paddingHorizontal: 6 },
});
