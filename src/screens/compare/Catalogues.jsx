import { StyleSheet, View } from 'react-native';
import { SeriesChart, SeriesKey } from '../../components/charts/SeriesChart';
import { AlbumRow } from '../../components/library/MediaRows';
import { Caption, Heading, Label } from '../../components/ui/Text';
import { getAlbumScore, getAlbumYear } from '../../lib/library/overrides';
import { useTheme } from '../../theme/ThemeContext';
import { joinDetails } from '../../utils/format';

const createSeries = ({ id, name, albums }) => ({
  id,
  name,
  points: albums
    .map(album => ({ year: getAlbumYear(album), score: getAlbumScore(album) }))
    .filter(({ year, score }) => year !== null && score !== null),
});

export function CatalogueChart({ artists }) {
  const series = artists.map(createSeries);
  return (
    <>
      <Heading style={styles.title}>Scores by release year</Heading>
      {series.some(({ points }) => points.length > 0) ? (
        <SeriesChart
          label="Chart of album scores by release year. The albums are listed below."
          series={series}
        />
      ) : (
        <Caption>
          Rate an album that has a release year, and the chart starts here.
        </Caption>
      )}
    </>
  );
}

/** Returns the list items of every artist's heading and albums. */
export const createCatalogueItems = artists =>
  artists.flatMap(({ id, name, albums }, seriesIndex) => [
    { id: `artist ${id}`, type: 'heading', name, seriesIndex },
    ...albums.map(album => ({ id: album.id, type: 'album', album })),
  ]);

export function CatalogueItem({ item }) {
  const { colors } = useTheme();
  return item.type === 'heading' ? (
    <View style={[styles.heading, { borderColor: colors.border }]}>
      <Label role="heading" numberOfLines={2} style={styles.name}>
        {item.name}
      </Label>
      <SeriesKey seriesIndex={item.seriesIndex} />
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
  title: { marginTop: 32, marginBottom: 12 },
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
