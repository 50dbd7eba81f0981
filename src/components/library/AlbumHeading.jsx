import { StyleSheet, View } from 'react-native';
import { useAlbumMetadata } from '../../hooks/useAlbumMetadata';
import { Heading, Label } from '../ui/Text';
import { Thumbnail } from './Artwork';

/** A small cover beside `label`, the album's title and `children`, then an optional `score` element. */
export function AlbumHeading({ albumId, label, score, children }) {
  const album = useAlbumMetadata(albumId);
  return (
    <View style={styles.row}>
      <Thumbnail artworkUri={album.artworkUri} title={album.title} size={60} />
      <View style={styles.texts}>
        <Label>{label}</Label>
        <Heading numberOfLines={2}>{album.title}</Heading>
        {children}
      </View>
      {Boolean(score) && <View style={styles.score}>{score}</View>}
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
  score: { minWidth: 68, alignItems: 'flex-end' },
});
