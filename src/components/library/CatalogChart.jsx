import { StyleSheet } from 'react-native';
import { getAlbumScore, getAlbumYear } from '../../lib/library/overrides';
import { SeriesChart } from '../charts/SeriesChart';
import { Caption, Heading } from '../ui/Text';

export const isAlbumCharted = album =>
  getAlbumYear(album) !== null && getAlbumScore(album) !== null;

const createSeries = ({ id, name, albums }) => ({
  id,
  name,
  points: albums
    .filter(isAlbumCharted)
    .map(album => ({ year: getAlbumYear(album), score: getAlbumScore(album) })),
});

/** Each of `artists` is `{ id, name, albums }`, with its albums in year order. */
export function CatalogChart({ artists }) {
  const series = artists.map(createSeries);
  return (
    <>
      <Heading style={styles.title}>Scores by release year</Heading>
      {series.some(({ points }) => points.length > 0) ? (
        <SeriesChart
          label="Chart of album scores by release year. The album list gives each year and score."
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

const styles = StyleSheet.create({
  title: { marginTop: 32, marginBottom: 12 },
});
