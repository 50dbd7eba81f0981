import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/library/Artwork';
import { Badge } from '../../components/ui/Badge';
import { Text } from '../../components/ui/Text';
import { computeAlbumScore } from '../../lib/scoring';
import { describeOverride, formatScore } from '../../utils/format';

/** The album and its score under `config`, for the toolbar, where it stays in view. */
export function LiveScore({ album, tracks, config }) {
  const score = album.isOverridden
    ? album.score
    : computeAlbumScore(tracks, config);
  return (
    <View accessible role="status" aria-live="polite" style={styles.row}>
      <Thumbnail artworkUri={album.artworkUri} title={album.title} size={32} />
      <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
        {album.title}
      </Text>
      {album.isOverridden && <Badge label={describeOverride(album)} />}
      <Text variant="title">{formatScore(score, album.isOverridden)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingRight: 16,
  },
  title: { flex: 1 },
});
