import { StyleSheet, View } from 'react-native';
import { useAlbumMetadata } from '../../hooks/useAlbumMetadata';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useFittedVariant } from '../../theme/useFittedVariant';
import { Heading, Label } from '../ui/Text';
import { Thumbnail } from './Artwork';

const TITLE_VARIANTS = ['sectionTitle', 'rowScore'];
const ARTWORK_SIZE = 60;
const MIN_SCORE_WIDTH = 68;
const GAP = 12;

/** A small cover beside `label`, the album's title and `children`, then an optional `score` element. */
export function AlbumHeading({ albumId, label, score, children }) {
  const album = useAlbumMetadata(albumId);
  const { contentWidth } = usePageLayout();
  const artworkWidth = useIsLargeText() ? 0 : ARTWORK_SIZE + GAP;
  const titleVariant = useFittedVariant(album.title, TITLE_VARIANTS, {
    width: contentWidth - artworkWidth - (score ? MIN_SCORE_WIDTH + GAP : 0),
    lineCount: 1,
  });
  return (
    <View style={styles.row}>
      <Thumbnail
        artworkUri={album.artworkUri}
        title={album.title}
        size={ARTWORK_SIZE}
      />
      <View style={styles.texts}>
        <Label>{label}</Label>
        <Heading variant={titleVariant} numberOfLines={2}>
          {album.title}
        </Heading>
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
    gap: GAP,
    paddingBottom: 16,
  },
  texts: { flex: 1 },
  // The first score does not wrap the title, which would move the scales below it.
  score: { minWidth: MIN_SCORE_WIDTH, alignItems: 'flex-end' },
});
