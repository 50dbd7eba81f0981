import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ListenLaterButton } from '../components/albumLists/ListenLaterButton';
import { AlbumTrackList } from '../components/library/AlbumTrackList';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { Caption } from '../components/ui/Text';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../store/library/entitySelectors';
import { selectIsFreshListen } from '../store/ratings/listenSelectors';
import { sizes } from '../theme/tokens';
import { useArtworkSize } from './album/AlbumCover';
import { AlbumHeader } from './album/AlbumHeader';
import { AlbumHistory } from './album/AlbumHistory';
import { AlbumMenuButton } from './album/AlbumMenuButton';
import { AlbumNotes } from './album/AlbumNotes';
import { AlbumTrackRow } from './album/AlbumTrackRow';

// The toolbar, the titles and the buttons above the first track.
const MIN_CONTROLS_HEIGHT = 260;

const renderTrack = track => <AlbumTrackRow trackId={track.id} />;

// A rating changes none of these fields, so it does not render the list.
const selectTrackItems = (state, albumId) =>
  selectAlbumTracks(state, albumId).map(({ id, disc }) => ({ id, disc }));

const areItemsEqual = (leftItems, rightItems) =>
  leftItems.length === rightItems.length &&
  leftItems.every((item, index) => shallowEqual(item, rightItems[index]));

function AlbumFooter({ albumId, isFresh }) {
  return isFresh ? (
    <Caption style={styles.freshText}>
      Your earlier ratings, score and notes come back when the album ends.
    </Caption>
  ) : (
    <>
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
  const isFresh = useSelector(state => selectIsFreshListen(state, albumId));
  const artworkSize = useArtworkSize();
  const isLoading = tracks.length < trackCount;
  return (
    <DetailScreen
      title={title}
      titleOffset={artworkSize + sizes.header}
      toolbar={
        <View style={styles.toolbar}>
          <ListenLaterButton albumId={albumId} />
          <AlbumMenuButton albumId={albumId} />
        </View>
      }
    >
      <AlbumTrackList
        key={albumId}
        tracks={tracks}
        renderTrack={renderTrack}
        minHeaderHeight={artworkSize + MIN_CONTROLS_HEIGHT}
        ListHeaderComponent={
          <AlbumHeader albumId={albumId} isFresh={isFresh} />
        }
        ListFooterComponent={
          isLoading ? (
            <Spinner />
          ) : (
            <AlbumFooter albumId={albumId} isFresh={isFresh} />
          )
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  freshText: { marginTop: 10 },
});
