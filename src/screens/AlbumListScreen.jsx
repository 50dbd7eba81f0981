import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MEDIA_ROW_MIN_HEIGHT } from '../components/library/MediaRows';
import { PinGate } from '../components/lock/PinGate';
import { DetailScreen } from '../components/nav/Screen';
import { ReorderableList } from '../components/reorder/ReorderableList';
import { ShareImageButton } from '../components/share/ShareImageButton';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Spinner } from '../components/ui/Spinner';
import { useBrowseAlbums } from '../hooks/useBrowseAlbums';
import { useRunAction } from '../hooks/useRunAction';
import { LISTEN_LATER } from '../lib/albumLists/items';
import {
  selectAlbumListById,
  selectVisibleListAlbums,
} from '../store/albumLists/selectors';
import { moveListAlbum } from '../store/albumLists/thunks';
import { LOCKED } from '../store/lock/guards';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { AlbumListHeader } from './albumList/AlbumListHeader';
import { AlbumListMenuButton } from './albumList/AlbumListMenuButton';
import { ListAlbumRow } from './albumList/ListAlbumRow';

// The toolbar and the titles.
const MIN_HEADER_HEIGHT = 130;

function EmptyAlbumList({ isListenLater }) {
  const browseAlbums = useBrowseAlbums();
  return (
    <EmptyState
      icon={isListenLater ? 'bookmark' : 'gridAdd'}
      title="Nothing here yet"
      message={
        isListenLater
          ? 'Tap the bookmark on an album. It stays here until you have heard it through.'
          : 'Press and hold any album, and choose “Add to list”.'
      }
    >
      <Button
        variant="primary"
        label="Choose an album"
        onPress={browseAlbums}
      />
    </EmptyState>
  );
}

export function AlbumListScreen({ route }) {
  const { albumListId } = route.params;
  const runAction = useRunAction();
  const isHydrated = useSelector(selectIsHydrated);
  // null during the exit transition after the list is deleted.
  const albumList = useSelector(state =>
    selectAlbumListById(state, albumListId),
  );
  const albums = useSelector(state =>
    selectVisibleListAlbums(state, albumListId),
  );
  if (!isHydrated || albumList === null) {
    return <DetailScreen>{!isHydrated && <Spinner />}</DetailScreen>;
  }
  if (albums === LOCKED) {
    return (
      <DetailScreen>
        <PinGate />
      </DetailScreen>
    );
  }

  return (
    <DetailScreen
      title={albumList.name}
      toolbar={
        <View style={styles.toolbar}>
          {albums.length > 0 && (
            <ShareImageButton
              heading={albumList.name}
              selectAlbums={() => albums}
              isNumbered={Boolean(albumList.numbered)}
            />
          )}
          {albumList !== LISTEN_LATER && (
            <AlbumListMenuButton albumList={albumList} />
          )}
        </View>
      }
    >
      <ReorderableList
        key={albumListId}
        data={albums}
        minHeaderHeight={MIN_HEADER_HEIGHT}
        minItemHeight={MEDIA_ROW_MIN_HEIGHT}
        renderItem={({ item, index }) => (
          <ListAlbumRow
            albumList={albumList}
            albumId={item.id}
            index={index}
            isMovable={albums.length > 1}
          />
        )}
        onMove={(album, toIndex) =>
          runAction(moveListAlbum({ albumListId, albumId: album.id, toIndex }))
        }
        ListHeaderComponent={
          <AlbumListHeader albumList={albumList} albums={albums} />
        }
        ListEmptyComponent={
          <EmptyAlbumList isListenLater={albumList === LISTEN_LATER} />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
