import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScoredTitle } from '../../components/library/ScoredTitle';
import { Mosaic } from '../../components/playlists/Mosaic';
import { Button } from '../../components/ui/Button';
import { Label, Text } from '../../components/ui/Text';
import { describeRules } from '../../lib/playlists/ruleText';
import { describeSummary } from '../../lib/playlists/summary';
import { radii } from '../../theme/tokens';

const MOSAIC_WIDTH_FRACTION = 0.56;
const MOSAIC_HEIGHT_FRACTION = 0.26;

export function useMosaicSize() {
  const { width, height } = useWindowDimensions();
  return Math.min(
    width * MOSAIC_WIDTH_FRACTION,
    height * MOSAIC_HEIGHT_FRACTION,
  );
}

export function PlaylistHeader({ playlist, summary, onPlay }) {
  const navigation = useNavigation();
  const mosaicSize = useMosaicSize();
  const isSmart = playlist.type === 'smart';
  const hasTracks = summary.trackCount > 0;

  return (
    <View style={styles.header}>
      {hasTracks && (
        <View style={styles.mosaic}>
          <Mosaic
            albumIds={summary.albumIds}
            // An even size leaves no seam between the tiles.
            size={2 * Math.round(mosaicSize / 2)}
            radius={radii.artwork}
          />
        </View>
      )}
      <View style={styles.labels}>
        <Label>{isSmart ? 'Smart playlist' : 'Playlist'}</Label>
        <Label>{describeSummary(summary)}</Label>
      </View>
      <ScoredTitle title={playlist.name} />
      {isSmart && (
        <Text color="textSecondary" style={styles.rules}>
          {describeRules(playlist.rules)}
        </Text>
      )}
      <View style={styles.buttons}>
        {hasTracks && (
          <Button
            variant="primary"
            icon="play"
            label="Play"
            onPress={onPlay}
            style={styles.button}
          />
        )}
        {isSmart && (
          <Button
            label="Edit rules"
            onPress={() =>
              navigation.navigate('SmartPlaylistEditor', {
                playlistId: playlist.id,
              })
            }
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 10 },
  mosaic: { alignItems: 'center', marginBottom: 18 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  rules: { marginTop: -8, marginBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
