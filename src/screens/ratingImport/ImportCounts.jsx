import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Caption, Text } from '../../components/ui/Text';
import { formatCount, formatInteger } from '../../utils/format';

const NOUNS = {
  ratingCount: 'track rating',
  scoreCount: 'album score',
  noteCount: 'note',
  playedTrackCount: 'play count',
  newAlbumCount: 'new album',
  playlistTrackCount: 'track',
};

/** The non-zero counts of what an import writes. */
export function ImportCounts({ counts }) {
  const fields = Object.keys(NOUNS).filter(field => counts[field] > 0);
  return (
    <Card style={styles.card}>
      {fields.length === 0 && (
        <Text variant="rowTitle">Nothing new to import</Text>
      )}
      {fields.map(field => (
        <View
          key={field}
          accessible
          role="group"
          aria-label={formatCount(counts[field], NOUNS[field])}
          style={styles.figure}
        >
          <Text variant="title">{formatInteger(counts[field])}</Text>
          <Caption>{NOUNS[field] + (counts[field] === 1 ? '' : 's')}</Caption>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 10 },
  figure: { flexGrow: 1 },
});
