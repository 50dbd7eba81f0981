import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { RatingHistogram } from '../../components/charts/RatingHistogram';
import { ScoreBar } from '../../components/charts/ScoreBar';
import { AlbumRow } from '../../components/library/MediaRows';
import { Section } from '../../components/ui/Section';
import { Caption, Text } from '../../components/ui/Text';
import { usePageLayout } from '../../hooks/usePageLayout';
import { RATING_STEP } from '../../lib/scoring';
import { selectAlbum } from '../../store/library/entitySelectors';
import {
  describeOverride,
  formatAlbumScore,
  formatCount,
  formatRating,
  formatScore,
} from '../../utils/format';

function AverageScore({
  artist: { name, averageScore, ratedAlbumCount },
  width,
}) {
  const countText =
    ratedAlbumCount === 0
      ? 'No rated albums'
      : formatCount(ratedAlbumCount, 'rated album');
  return (
    <View style={styles.artist}>
      <View style={styles.row}>
        <View style={styles.name}>
          <Text variant="rowTitle">{name}</Text>
          <Caption>{countText}</Caption>
        </View>
        <Text variant="title">{formatScore(averageScore)}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${name}: ${averageScore === null ? 'no average yet' : `average ${formatScore(averageScore)}`}`}
      >
        <ScoreBar score={averageScore} width={width} />
      </View>
    </View>
  );
}

function RatingSpread({ artist: { name, ratingCounts }, width }) {
  const trackCount = ratingCounts.reduce((sum, count) => sum + count, 0);
  const countTexts = ratingCounts.flatMap((count, index) =>
    count === 0 ? [] : `${count} at ${formatRating(index * RATING_STEP)}`,
  );
  return (
    <View style={styles.artist}>
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.name}>
          {name}
        </Text>
        <Caption>
          {trackCount === 0 ? 'None rated' : formatCount(trackCount, 'track')}
        </Caption>
      </View>
      {trackCount > 0 && (
        <View
          accessible
          role="img"
          aria-label={`Track ratings of ${name}: ${countTexts.join(', ')}`}
        >
          <RatingHistogram counts={ratingCounts} width={width} />
        </View>
      )}
    </View>
  );
}

function BestAlbum({ artist: { name, bestAlbum } }) {
  const album = useSelector(state => selectAlbum(state, bestAlbum?.id));
  return (
    album && (
      <AlbumRow
        albumId={album.id}
        aria-label={`Best album by ${name}: ${album.title}, ${formatAlbumScore(album)}${album.isOverridden ? `, ${describeOverride(album)}` : ''}`}
        detail={name}
        detailLineCount={3}
      />
    )
  );
}

const SECTIONS = [
  { title: 'Average album score', Row: AverageScore },
  { title: 'Best album', Row: BestAlbum },
  { title: 'Track ratings', Row: RatingSpread },
];

/** Each of `artists` has a full-width row in each section, so that names stay whole. */
export function ComparisonSummary({ artists }) {
  const { contentWidth } = usePageLayout();
  return SECTIONS.map(({ title, Row }) => (
    <Section key={title} title={title}>
      {artists.map(artist => (
        <Row key={artist.id} artist={artist} width={contentWidth} />
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  artist: { gap: 6, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
