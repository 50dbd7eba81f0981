import { StyleSheet, View } from 'react-native';
import { ChipField } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { getTrackTitle } from '../../lib/library/overrides';
import { useTheme } from '../../theme/ThemeContext';
import { formatRating } from '../../utils/format';
import { formatTrackDetails } from './formatTrackDetails';

export const COLUMN_GAP = 12;

/** A choice between the value of the missing music and that of the new files. */
export function ConflictChoice({ oldValue, newValue, ...choiceProps }) {
  return (
    <ChipField
      options={[
        { value: oldValue, label: `${formatRating(oldValue)} from missing` },
        { value: newValue, label: `${formatRating(newValue)} from new` },
      ]}
      {...choiceProps}
      style={styles.choice}
    />
  );
}

function TrackCell({ track }) {
  return (
    <View style={styles.texts}>
      <Text
        variant="rowTitle"
        color={track ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
      >
        {track ? getTrackTitle(track) : 'Not linked'}
      </Text>
      <Caption>
        {track ? formatTrackDetails(track, '\n') : 'Stays missing'}
      </Caption>
    </View>
  );
}

/** A missing track beside its new file. `row` is one of the rows of `useLinkDraft`. */
export function PairRow({
  row: { track, newTrack, rating, hasConflict },
  onPress,
  onRatingChange,
}) {
  const { colors } = useTheme();
  const describeTrack = row =>
    `${getTrackTitle(row)}, ${formatTrackDetails(row)}`;
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <TouchableRow
        aria-label={`${describeTrack(track)}, ${newTrack ? `links to ${describeTrack(newTrack)}` : 'not linked'}`}
        onPress={onPress}
        style={styles.columns}
      >
        <View style={styles.column}>
          <TrackCell track={track} />
        </View>
        <View style={styles.column}>
          <TrackCell track={newTrack} />
          <Icon name="chevronDown" size={16} color="control" />
        </View>
      </TouchableRow>
      {hasConflict && (
        <ConflictChoice
          label="Rating to keep"
          subject={getTrackTitle(track)}
          oldValue={track.rating}
          newValue={newTrack.rating}
          value={rating}
          onChange={onRatingChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1 },
  columns: { alignItems: 'flex-start', gap: COLUMN_GAP, paddingVertical: 10 },
  column: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  texts: { flex: 1, gap: 1 },
  choice: { paddingTop: 4, paddingBottom: 6 },
});
