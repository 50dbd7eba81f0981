import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { OverrideMark } from '../../components/library/OverrideMark';
import { useAlbumPressProps } from '../../components/library/useAlbumPressProps';
import { Caption, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum } from '../../store/library/entitySelectors';
import { formatAlbumScore } from '../../utils/format';

export const DISCOVERY_COUNT = 3;

const GAP = 10;

function Discovery({ item, size }) {
  const pressProps = useAlbumPressProps(item.id);
  const album = useSelector(state => selectAlbum(state, item.id));
  return (
    album && (
      <Touchable {...pressProps} style={{ width: size }}>
        <Artwork
          artworkUri={album.artworkUri}
          title={album.title}
          size={size}
          isMissing={album.missing}
        />
        <Caption color="textPrimary" numberOfLines={1} style={styles.title}>
          {album.title}
        </Caption>
        <View style={styles.score}>
          <Text variant="rowValue">{formatAlbumScore(item)}</Text>
          {item.isOverridden && <OverrideMark album={album} />}
        </View>
      </Touchable>
    )
  );
}

export function Discoveries({ items }) {
  const { contentWidth } = usePageLayout();
  const size = Math.floor((contentWidth + GAP) / DISCOVERY_COUNT) - GAP;
  return (
    <View style={styles.row}>
      {items.slice(0, DISCOVERY_COUNT).map(item => (
        <Discovery key={item.id} item={item} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, marginTop: 4 },
  title: { marginTop: 6 },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 5,
  },
});
