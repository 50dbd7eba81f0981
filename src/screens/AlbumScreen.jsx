import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumTrackList } from '../components/library/AlbumTrackList';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { Caption } from '../components/ui/Text';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { sizes } from '../theme/tokens';
import { formatCount, formatDuration, joinDetails } from '../utils/format';
import { AlbumHeader, useArtworkSize } from './album/AlbumHeader';
import { AlbumHistory } from './album/AlbumHistory';
import { AlbumMenuButton } from './album/AlbumMenuButton';
import { AlbumNotes } from './album/AlbumNotes';
import { AlbumTrackRow } from './album/AlbumTrackRow';

const renderTrack = track => <AlbumTrackRow trackId={track.id} />;

function AlbumFooter({ albumId, tracks }) {
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  return (
    <>
      <Caption style={styles.length}>
        {joinDetails(
          formatCount(tracks.length, 'track'),
          formatDuration(durationSec),
        )}
      </Caption>
      <AlbumHistory albumId={albumId} />
      <AlbumNotes albumId={albumId} />
    </>
  );
}

export function AlbumScreen({ route }) {
  const album = useSelector(state => selectAlbum(state, route.params.albumId));
  const tracks = useSelector(state =>
    selectAlbumTracks(state, route.params.albumId),
  );
  const artworkSize = useArtworkSize();
  const isLoading = tracks.length < album.trackIds.length;
  return (
    <DetailScreen
      title={album.title}
      titleOffset={artworkSize + sizes.header}
      toolbar={<AlbumMenuButton album={album} />}
    >
      <AlbumTrackList
        key={album.id}
        tracks={tracks}
        renderTrack={renderTrack}
        ListHeaderComponent={<AlbumHeader album={album} />}
        ListFooterComponent={
          isLoading ? (
            <Spinner />
          ) : (
            <AlbumFooter albumId={album.id} tracks={tracks} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  length: { marginTop: 10 },
});
