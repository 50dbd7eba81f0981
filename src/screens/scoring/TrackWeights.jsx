import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TRACK_KIND_LABELS } from '../../components/scoring/trackKinds';
import { TrackScoringFields } from '../../components/scoring/TrackScoringControls';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Caption, Text } from '../../components/ui/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  computeAlbumScore,
  getTrackWeightPercent,
  isShortTrack,
  sumWeightedRatings,
} from '../../lib/scoring';
import {
  describeTrackRating,
  formatRating,
  formatScore,
  joinDetails,
} from '../../utils/format';

/** Shows every decimal, and at least one: "1.0", "0.25". */
const formatHundredths = hundredths =>
  hundredths % 100 === 0
    ? (hundredths / 100).toFixed(1)
    : String(hundredths / 100);

/** A track's rating and weight under `config`. It expands to the track's kind and exclusion. */
export const TrackWeightRow = memo(function TrackWeightRow({
  track,
  config,
  isExpanded,
  onExpand,
}) {
  const isLargeText = useIsLargeText();
  const weightPercent = getTrackWeightPercent(track, config);
  const weightText = formatHundredths(weightPercent);
  const isCounted = track.rating !== null && weightPercent > 0;
  const detail = joinDetails(
    track.excluded && 'Excluded',
    track.kind !== 'normal' && TRACK_KIND_LABELS[track.kind],
    isShortTrack(track, config) && 'Short',
  );
  const ratingText = describeTrackRating(track);
  return (
    <View>
      <ListRow
        aria-label={[track.title, detail, ratingText, `weight ${weightText}`]
          .filter(Boolean)
          .join(', ')}
        aria-expanded={isExpanded}
        leading={<Caption style={styles.number}>{track.number || ''}</Caption>}
        title={track.title}
        detail={detail}
        numberOfLines={2}
        trailing={
          <>
            <View style={isLargeText ? styles.stackedFactors : styles.factors}>
              <Text
                variant="rowValue"
                color={isCounted ? 'textPrimary' : 'textSecondary'}
              >
                {formatRating(track.rating)}
              </Text>
              <Caption
                color={weightPercent === 100 ? 'textSecondary' : 'textPrimary'}
                style={styles.weight}
              >{`× ${weightText}`}</Caption>
            </View>
            <Icon
              name={isExpanded ? 'chevronDown' : 'chevronRight'}
              size={14}
              color="control"
            />
          </>
        }
        onPress={() => onExpand(isExpanded ? null : track.id)}
      />
      {isExpanded && (
        <Card style={styles.fields}>
          <TrackScoringFields trackId={track.id} />
        </Card>
      )}
    </View>
  );
});

function Term({ value, label }) {
  return (
    <View style={styles.term}>
      <Text variant="rowScore">{value}</Text>
      <Caption>{label}</Caption>
    </View>
  );
}

/** The division that gives the computed score of `tracks`. */
export function ScoreFormula({ tracks, config }) {
  const isLargeText = useIsLargeText();
  const { ratingSum, weightSum } = sumWeightedRatings(tracks, config);
  return (
    <Card
      accessible
      style={[styles.formula, isLargeText && styles.stackedFormula]}
    >
      {weightSum === 0 ? (
        <Caption style={styles.explanation}>
          No score yet. It takes one rated track with a weight above 0.
        </Caption>
      ) : (
        <>
          <Term value={formatHundredths(ratingSum)} label="Points" />
          <Text variant="note" color="textSecondary">
            ÷
          </Text>
          <Term value={formatHundredths(weightSum)} label="Rated weight" />
          <Text variant="note" color="textSecondary">
            =
          </Text>
          <Term
            value={formatScore(computeAlbumScore(tracks, config))}
            label="Score"
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 16 },
  factors: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: -6,
  },
  stackedFactors: { alignItems: 'flex-end' },
  weight: { minWidth: 40 },
  fields: { marginBottom: 6, paddingVertical: 6 },
  formula: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    gap: 8,
    marginTop: 8,
    marginBottom: 8,
  },
  stackedFormula: { flexDirection: 'column', alignItems: 'center' },
  explanation: { flexShrink: 1 },
  term: { flexShrink: 1, alignItems: 'center' },
});
