import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { Thumbnail } from '../components/library/Artwork';
import { DetailScreen } from '../components/nav/Screen';
import { NoteEditor } from '../components/notes/NoteEditor';
import { useReturnToPlayer } from '../components/player/useReturnToPlayer';
import { Button } from '../components/ui/Button';
import { Caption, Heading } from '../components/ui/Text';
import { selectAlbum, selectTrack } from '../store/library/entitySelectors';
import { selectMergedTrackId } from '../store/scan/scanSlice';
import { sizes } from '../theme/tokens';
import { joinDetails } from '../utils/format';

/** Params: `{ trackId }` or `{ albumId }`, and an optional `noteId` to open. */
export function NoteScreen({ navigation, route }) {
  const { trackId, albumId, noteId } = route.params;
  const insets = useSafeAreaInsets();
  const owner = useSelector(
    state =>
      selectTrack(state, selectMergedTrackId(state, trackId)) ??
      selectAlbum(state, albumId),
  );
  useReturnToPlayer();
  if (owner === null) {
    return <DetailScreen />;
  }

  const toolbar = (
    <>
      <Thumbnail
        artworkUri={owner.artworkUri}
        title={owner.albumTitle ?? owner.title}
        size={40}
      />
      <View style={styles.texts}>
        <Heading variant="rowValue" numberOfLines={1}>
          {owner.title}
        </Heading>
        <Caption numberOfLines={1}>
          {joinDetails(owner.artistName, owner.albumTitle)}
        </Caption>
      </View>
      <Button
        variant="plain"
        label="Done"
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
    </>
  );
  return (
    <DetailScreen toolbar={toolbar}>
      <View style={[styles.page, { paddingBottom: insets.bottom }]}>
        <NoteEditor
          key={`${trackId} ${albumId} ${noteId}`}
          trackId={trackId}
          albumId={albumId}
          noteId={noteId}
        />
      </View>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, marginLeft: 10 },
  page: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * sizes.gutter,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
    paddingTop: 18,
  },
});
