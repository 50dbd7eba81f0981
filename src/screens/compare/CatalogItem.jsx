import { StyleSheet, View } from 'react-native';
import { SeriesKey } from '../../components/charts/SeriesChart';
import { isAlbumCharted } from '../../components/library/CatalogChart';
import { AlbumRow } from '../../components/library/MediaRows';
import { Label } from '../../components/ui/Text';
import { getAlbumScore, getAlbumYear } from '../../lib/library/overrides';
import { useTheme } from '../../theme/ThemeContext';
import { joinDetails } from '../../utils/format';

/** Returns the list items of every artist's heading and albums. */
export const createCatalogItems = artists =>
  artists.flatMap(({ id, name, albums }, seriesIndex) => [
    {
      id: `artist ${id}`,
      type: 'heading',
      name,
      seriesIndex,
      isCharted: albums.some(isAlbumCharted),
    },
    ...albums.map(album => ({ id: album.id, type: 'album', album })),
  ]);

export function CatalogItem({ item }) {
  const { colors } = useTheme();
  return item.type === 'heading' ? (
    <View style={[styles.heading, { borderColor: colors.border }]}>
      <Label role="heading" numberOfLines={2} style={styles.name}>
        {item.name}
      </Label>
      {item.isCharted && <SeriesKey seriesIndex={item.seriesIndex} />}
    </View>
  ) : (
    <AlbumRow
      albumId={item.id}
      artworkSize={44}
      detail={joinDetails(
        getAlbumYear(item.album) ?? 'No year',
        getAlbumScore(item.album) === null && 'Not rated',
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 18,
    paddingTop: 18,
    paddingBottom: 4,
    borderTopWidth: 1,
  },
  name: { flex: 1 },
});
