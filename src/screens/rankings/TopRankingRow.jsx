import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../../components/library/Artwork';
import { AlbumScore } from '../../components/library/MediaRows';
import { useAlbumPressProps } from '../../components/library/useAlbumPressProps';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { useTheme } from '../../theme/ThemeContext';
import { useFittedVariant } from '../../theme/useFittedVariant';
import {
  describeAvailability,
  formatRating,
  joinDetails,
} from '../../utils/format';

const MAX_ARTWORK_SIZE = 180;
const GAP = 16;
const TITLE_VARIANTS = ['sectionTitle', 'rowScore', 'rowValue'];

function Title({ title, width }) {
  const variant = useFittedVariant(title, TITLE_VARIANTS, {
    width,
    lineCount: 2,
  });
  return (
    <Text variant={variant} numberOfLines={3}>
      {title}
    </Text>
  );
}

/** The first row of a ranking, in the same reading order as the others. `trailing` replaces its score. */
export function TopRankingRow({ entity, id, trailing }) {
  const { colors } = useTheme();
  const { contentWidth } = usePageLayout();
  const track = useSelector(state =>
    entity === 'track' ? selectTrack(state, id) : null,
  );
  const album = useSelector(state =>
    selectAlbum(state, entity === 'track' ? track?.albumId : id),
  );
  const pressProps = useAlbumPressProps(album?.id);
  if (album === null) {
    return null;
  }
  const item = track ?? album;
  const artworkSize = Math.min(
    MAX_ARTWORK_SIZE,
    Math.round(contentWidth * 0.44),
  );
  const score = track ? (
    <Text variant="title">{formatRating(track.rating)}</Text>
  ) : (
    <AlbumScore album={album} variant="title" style={styles.albumScore} />
  );
  return (
    <TouchableRow
      {...(track ? { onPress: pressProps.onPress } : pressProps)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Thumbnail
        artworkUri={album.artworkUri}
        title={album.title}
        artistName={album.artistName}
        size={artworkSize}
        isMissing={item.missing}
      />
      <View style={styles.texts}>
        <Text variant="pageTitle" style={styles.rank}>
          1
        </Text>
        <Title title={item.title} width={contentWidth - artworkSize - GAP} />
        <Caption numberOfLines={2}>
          {joinDetails(
            describeAvailability(item),
            album.format,
            item.artistName,
            track ? album.title : album.year,
          )}
        </Caption>
        <View style={styles.score}>{trailing ?? score}</View>
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'stretch',
    gap: GAP,
    marginBottom: 8,
    paddingTop: 4,
    paddingBottom: 16,
    borderBottomWidth: 1,
  },
  texts: { flex: 1 },
  rank: { marginBottom: 'auto' },
  score: { maxWidth: '100%', alignSelf: 'flex-end', marginTop: 4 },
  albumScore: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
});
