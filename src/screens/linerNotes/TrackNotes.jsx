import { StyleSheet, View } from 'react-native';
import { Caption, Text } from '../../components/ui/Text';
import { useTheme } from '../../theme/ThemeContext';
import { formatRating, formatTrackNumber } from '../../utils/format';
import { DatedNote } from './DatedNote';

export function TrackNotes({ track, hasMultipleDiscs }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <Caption style={styles.number}>
        {formatTrackNumber(track, hasMultipleDiscs)}
      </Caption>
      <View style={styles.fill}>
        <View accessible style={styles.heading}>
          <Text variant="rowTitle" style={styles.fill}>
            {track.title}
          </Text>
          <Text variant="rowValue">{formatRating(track.rating)}</Text>
        </View>
        {track.notes.map(note => (
          <DatedNote key={note.id} note={note} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: 6, paddingVertical: 10, borderTopWidth: 1 },
  number: { minWidth: 20, paddingTop: 4 },
  heading: { flexDirection: 'row', gap: 12, paddingVertical: 3 },
});
