import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumRow, TrackRow } from '../../components/library/MediaRows';
import { MenuRows } from '../../components/overlay/MenuSheet';
import { Sheet } from '../../components/overlay/Sheet';
import { Caption, Text } from '../../components/ui/Text';
import { cleanText } from '../../lib/tags/names';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import {
  formatCount,
  formatPosition,
  formatRating,
  joinDetails,
} from '../../utils/format';

const describeRecording = ({ disc, number, durationSec }, year) =>
  joinDetails(
    year,
    disc > 1 && `disc ${disc}`,
    number > 0 && `track ${number}`,
    durationSec > 0 && formatPosition(durationSec),
  );

function TrackCandidate({ id, onPress }) {
  const track = useSelector(state => selectTrack(state, id));
  const album = useSelector(state => selectAlbum(state, track?.albumId));
  return (
    track && (
      <TrackRow trackId={id} trailing={null} onPress={onPress}>
        <Caption>{describeRecording(track, album.year)}</Caption>
      </TrackRow>
    )
  );
}

function AlbumCandidate({ id, onPress }) {
  const album = useSelector(state => selectAlbum(state, id));
  return (
    album && (
      <AlbumRow albumId={id} trailing={null} onPress={onPress}>
        <Caption>{formatCount(album.trackIds.length, 'track')}</Caption>
      </AlbumRow>
    )
  );
}

/**
 * Closes with the id of the track or album that the user chooses for `record`, or with
 * the `value` of `otherOption`, an option of `MenuRows`.
 */
export function CandidateSheet({ record, otherOption, onClose }) {
  const { entry, entity, rating, candidateIds } = record;
  const Candidate = entity === 'track' ? TrackCandidate : AlbumCandidate;
  return (
    <Sheet title={`Choose the ${entity}`}>
      <Text color="textSecondary" style={styles.entry}>
        In the file:{' '}
        {joinDetails(
          cleanText(entry.title || entry.album),
          describeRecording(entry, entry.year),
          rating !== null && `rated ${formatRating(rating)}`,
        )}
      </Text>
      {candidateIds.map(id => (
        <Candidate key={id} id={id} onPress={() => onClose(id)} />
      ))}
      <MenuRows options={[otherOption]} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { marginBottom: 8 },
});
