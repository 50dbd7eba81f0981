import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { Caption, Label, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectBestTrack } from '../../store/rankings/ties';
import { fonts } from '../../theme/tokens';
import { formatRating, joinDetails } from '../../utils/format';

const COLUMN_GAP = 12;

function TieOption({ album, title, detail, width, onPress, children }) {
  return (
    <Touchable
      accessibilityHint="Ranks this one higher"
      onPress={onPress}
      style={{ width }}
    >
      <Artwork
        artworkUri={album.artworkUri}
        title={album.title}
        artistName={album.artistName}
        size={width}
      />
      <Text variant="rowScore" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      <Caption numberOfLines={2}>{detail}</Caption>
      <View style={styles.reminder}>{children}</View>
    </Touchable>
  );
}

function AlbumOption({ id, ...optionProps }) {
  const album = useSelector(state => selectAlbum(state, id));
  const bestTrack = useSelector(state => selectBestTrack(state, id));
  return (
    <TieOption
      album={album}
      title={album.title}
      detail={joinDetails(album.format, album.artistName, album.year)}
      {...optionProps}
    >
      {bestTrack !== null && (
        <>
          <Label>Best track</Label>
          <View style={styles.bestTrack}>
            <Text numberOfLines={2} style={styles.trackTitle}>
              {bestTrack.title}
            </Text>
            <Text variant="rowValue">{formatRating(bestTrack.rating)}</Text>
          </View>
        </>
      )}
    </TieOption>
  );
}

function TrackOption({ id, ...optionProps }) {
  const track = useSelector(state => selectTrack(state, id));
  const album = useSelector(state => selectAlbum(state, track.albumId));
  return (
    <TieOption
      album={album}
      title={track.title}
      detail={joinDetails(track.artistName, album.year)}
      {...optionProps}
    >
      <Label>From</Label>
      <Text numberOfLines={2}>{album.title}</Text>
    </TieOption>
  );
}

/** The two albums or songs of `question`, side by side. */
export function TieOptions({
  entity,
  question: { candidateId, pivotId },
  onChoose,
}) {
  const width = (usePageLayout().contentWidth - COLUMN_GAP) / 2;
  const Option = entity === 'album' ? AlbumOption : TrackOption;
  // Each question mounts new controls, which the second tap of a double tap cannot press.
  return (
    <View key={`${candidateId} ${pivotId}`} style={styles.options}>
      {[candidateId, pivotId].map(id => (
        <Option key={id} id={id} width={width} onPress={() => onChoose(id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: COLUMN_GAP },
  title: { marginTop: 10, marginBottom: 2, fontFamily: fonts.medium },
  reminder: { marginTop: 14 },
  bestTrack: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  trackTitle: { flexShrink: 1 },
});
