import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/ui/Section';
import { Caption, Text } from '../../components/ui/Text';
import { getTextError } from '../../lib/manualAlbums/form';
import { parseTrackList } from '../../lib/manualAlbums/trackList';
import { formatCount, formatPosition } from '../../utils/format';

function PreviewRow({ label, title, durationSec }) {
  return (
    <View accessible style={styles.row}>
      <Caption style={styles.number}>{label}</Caption>
      <Text numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {durationSec > 0 && <Caption>{formatPosition(durationSec)}</Caption>}
    </View>
  );
}

/** Shows how the form's track list will be read. */
export function TrackListPreview({ control }) {
  const text = useDeferredValue(useWatch({ control, name: 'trackList' }));
  const tracks = getTextError('trackList', text) ? [] : parseTrackList(text);
  const hasDiscs = tracks.some(({ disc }) => disc > 1);
  return (
    tracks.length > 0 && (
      <Section title={`Read as ${formatCount(tracks.length, 'track')}`}>
        {tracks.map(({ disc, number, title, durationSec }, index) => (
          <PreviewRow
            key={index}
            label={hasDiscs ? `${disc}-${number}` : number}
            title={title}
            durationSec={durationSec}
          />
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingVertical: 4,
  },
  number: { minWidth: 20 },
  title: { flex: 1 },
});
