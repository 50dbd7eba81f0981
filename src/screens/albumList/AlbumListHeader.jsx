import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ScoredTitle } from '../../components/library/ScoredTitle';
import { useRestartAlbum } from '../../components/player/useRestartAlbum';
import { Button } from '../../components/ui/Button';
import { Label } from '../../components/ui/Text';
import { isAlbumMissing } from '../../lib/library/albumStatus';
import { albumChosen } from '../../store/albumLists/listPlaybackSlice';
import { selectTotalDuration } from '../../store/library/filterSelectors';
import { formatCount, formatDuration, joinDetails } from '../../utils/format';

export function AlbumListHeader({ albumList, albums }) {
  const dispatch = useDispatch();
  const restartAlbum = useRestartAlbum();
  const durationSec = useSelector(state => selectTotalDuration(state, albums));
  const albumId = albums.find(album => !isAlbumMissing(album))?.id;

  function playFirstAlbum() {
    dispatch(albumChosen({ albumListId: albumList.id, albumId }));
    restartAlbum(albumId);
  }

  return (
    <View style={styles.header}>
      <Label>
        {joinDetails(
          formatCount(albums.length, 'album'),
          durationSec > 0 && formatDuration(durationSec),
        )}
      </Label>
      <ScoredTitle title={albumList.name} />
      {albumId !== undefined && (
        <Button
          variant="primary"
          icon="play"
          label="Play"
          accessibilityHint="Plays the first album, and stops after it"
          onPress={playFirstAlbum}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 12 },
});
