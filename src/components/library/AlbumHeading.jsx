import { StyleSheet, View } from 'react-native';
import { Heading, Label, Text } from '../ui/Text';
import { Thumbnail } from './Artwork';

/** A small cover beside `label`, the album's title and `children`, then an optional `scoreText`. */
export function AlbumHeading({ album, label, scoreText, children }) {
  return (
    <View style={styles.row}>
      <Thumbnail artworkUri={album.artworkUri} title={album.title} size={60} />
      <View style={styles.texts}>
        <Label>{label}</Label>
        <Heading numberOfLines={2}>{album.title}</Heading>
        {children}
      </View>
      {Boolean(scoreText) && (
        <Text aria-live="polite" variant="pageTitle" style={styles.score}>
          {scoreText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingBottom: 16,
  },
  texts: { flex: 1 },
  // The first score does not wrap the title, which would move the scales below it.
  score: { minWidth: 68, textAlign: 'right' },
});
