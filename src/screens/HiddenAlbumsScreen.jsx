import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumRow } from '../components/library/MediaRows';
import { PageList } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { useRunAction } from '../hooks/useRunAction';
import { getAlbumTitle } from '../lib/library/overrides';
import { selectHiddenAlbums } from '../store/library/visibilitySelectors';
import { setAlbumHidden } from '../store/library/visibilityThunks';

function HiddenAlbumRow({ albumId, title }) {
  const runAction = useRunAction();
  return (
    <View style={styles.row}>
      <View style={styles.album}>
        <AlbumRow albumId={albumId} trailing={null} />
      </View>
      <Chip
        isSelected
        label="Show"
        aria-label={`Show ${title}`}
        onPress={() => runAction(setAlbumHidden({ albumId, hidden: false }))}
      />
    </View>
  );
}

const renderAlbum = ({ item }) => (
  <HiddenAlbumRow albumId={item.id} title={getAlbumTitle(item)} />
);

export function HiddenAlbumsScreen() {
  const albums = useSelector(selectHiddenAlbums);
  return (
    <DetailScreen title="Hidden albums">
      <PageList
        data={albums}
        renderItem={renderAlbum}
        ListHeaderComponent={
          <PageTitle
            title="Hidden albums"
            description="These stay out of Library and Search. Their ratings and notes are kept."
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="hide"
            title="Nothing is hidden"
            message="To hide an album, open it and choose “Hide album” from its options."
          />
        }
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  album: { flex: 1 },
});
