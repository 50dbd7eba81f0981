import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { AlbumTrackList } from '../components/library/AlbumTrackList';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { Caption } from '../components/ui/Text';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { sizes } from '../theme/tokens';
import {
  describeTrackCount,
  formatDuration,
  joinDetails,
} from '../utils/format';
import { AlbumHeader, useArtworkSize } from './album/AlbumHeader';
import { AlbumHistory } from './album/AlbumHistory';
import { AlbumMenuButton } from './album/AlbumMenuButton';
import { AlbumNotes } from './album/AlbumNotes';
import { AlbumTrackRow } from './album/AlbumTrackRow';

const renderTrack = track => <AlbumTrackRow trackId={track.id} />;

// A rating changes none of these fields, so it does not render the list.
const selectTrackItems = (state, albumId) =>
  selectAlbumTracks(state, albumId).map(({ id, disc, durationSec }) => ({
    id,
    disc,
    durationSec,
  }));

const areItemsEqual = (leftItems, rightItems) =>
  leftItems.length === rightItems.length &&
  leftItems.every((item, index) => shallowEqual(item, rightItems[index]));

function AlbumFooter({ albumId, tracks }) {
  const durationSec = tracks.reduce((sum, track) => sum + track.durationSec, 0);
  return (
    <>
      <Caption style={styles.length}>
        {joinDetails(
          describeTrackCount(tracks.length),
          durationSec > 0 && formatDuration(durationSec),
        )}
      </Caption>
      <AlbumHistory albumId={albumId} />
      <AlbumNotes albumId={albumId} />
    </>
  );
}

export function AlbumScreen({ route }) {
  const { albumId, title, trackCount } = useSelector(state => {
    const album = selectAlbum(state, route.params.albumId);
    return {
      albumId: album.id,
      title: album.title,
      trackCount: album.trackIds.length,
    };
  }, shallowEqual);
  const tracks = useSelector(
    state => selectTrackItems(state, albumId),
    areItemsEqual,
  );
  const artworkSize = useArtworkSize();
  const isLoading = tracks.length < trackCount;
  return (
    <DetailScreen
      title={title}
      titleOffset={artworkSize + sizes.header}
      toolbar={<AlbumMenuButton albumId={albumId} />}
    >
      <AlbumTrackList
        key={albumId}
        tracks={tracks}
        renderTrack={renderTrack}
        ListHeaderComponent={<AlbumHeader albumId={albumId} />}
        ListFooterComponent={
          isLoading ? (
            <Spinner />
          ) : (
            <AlbumFooter albumId={albumId} tracks={tracks} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  length: { marginTop: 10 },
});
