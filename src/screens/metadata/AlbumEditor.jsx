import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { DetailScreen } from '../../components/nav/Screen';
import { ShortPageList } from '../../components/nav/ShortPageList';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { LIST_ROW_MIN_HEIGHT, ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { useOverlay } from '../../hooks/useOverlay';
import {
  selectAlbum,
  selectAlbumTracks,
} from '../../store/library/entitySelectors';
import { selectIsTrackEdited } from '../../store/metadata/selectors';
import {
  editAlbum,
  revertAlbum,
  revertAlbumAndTracks,
  separateAlbum,
} from '../../store/metadata/thunks';
import { joinDetails } from '../../utils/format';
import { EditorForm, SaveButton } from './EditorForm';
import { JoinedRow } from './JoinedRow';
import { MetadataField } from './MetadataField';
import { useEditorScreen } from './useEditorScreen';

const MIN_FORM_HEIGHT = 600;

function EditableTrackRow({ track }) {
  const navigation = useNavigation();
  const isEdited = useSelector(state => selectIsTrackEdited(state, track.id));
  return (
    <ListRow
      leading={<Caption style={styles.number}>{track.number || ''}</Caption>}
      title={track.title}
      detail={joinDetails(
        track.disc > 1 && `Disc ${track.disc}`,
        track.artistId !== track.albumArtistId && track.artistName,
      )}
      numberOfLines={1}
      trailing={isEdited && <Badge label="Edited" />}
      hasChevron
      onPress={() =>
        navigation.isFocused() &&
        navigation.push('MetadataEditor', { trackId: track.id })
      }
    />
  );
}

const renderTrack = ({ item }) => <EditableTrackRow track={item} />;

function JoinedAlbums({ editor }) {
  const { showToast } = useOverlay();

  async function handleSeparate({ id, title }) {
    if ((await editor.runEdit(separateAlbum(id))).isSuccess) {
      showToast(`“${title}” is its own album again`);
    }
  }

  return (
    <Section title="Joined to this album">
      {editor.metadata.joinedAlbums.map(album => (
        <JoinedRow
          key={album.id}
          title={album.title}
          detail={joinDetails(album.artist, album.year)}
          onSeparate={() => handleSeparate(album)}
        />
      ))}
    </Section>
  );
}

export function AlbumEditor({ albumId, metadata }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  const tracks = useSelector(state => selectAlbumTracks(state, albumId));
  const editor = useEditorScreen({
    metadata,
    albumId,
    createEditAction: edit => editAlbum({ albumId, ...edit }),
    createRevertAction: ({ includesTracks }) =>
      (includesTracks ? revertAlbumAndTracks : revertAlbum)(albumId),
  });
  const { dirtyFields } = useFormState({ control: editor.form.control });

  const header = (
    <>
      <EditorForm
        editor={editor}
        title="Edit album"
        artworkUri={album.artworkUri}
        albumTitle={album.title}
      >
        <MetadataField editor={editor} name="title" nextName="artist" />
        <MetadataField
          editor={editor}
          name="artist"
          nextName="year"
          hint={
            dirtyFields.artist && 'Only this album moves to the new artist.'
          }
        />
        <MetadataField
          editor={editor}
          name="year"
          nextName="genre"
          inputMode="numeric"
        />
        <MetadataField
          editor={editor}
          name="genre"
          hint={
            dirtyFields.genre && 'Separate genres with a semicolon: Folk; Rock.'
          }
        />
      </EditorForm>
      {metadata.hasJoinTarget && (
        <Notice
          icon="album"
          title="Another album has this artist and title"
          detail="If they are parts of one album, join them."
          style={styles.notice}
        >
          <Button label="Join" onPress={editor.requestJoin} />
        </Notice>
      )}
      {metadata.joinedAlbums.length > 0 && <JoinedAlbums editor={editor} />}
      <Section title="Tracks" />
    </>
  );
  return (
    <DetailScreen title="Edit album" toolbar={<SaveButton editor={editor} />}>
      <ShortPageList
        data={tracks}
        renderItem={renderTrack}
        minHeaderHeight={MIN_FORM_HEIGHT}
        minItemHeight={LIST_ROW_MIN_HEIGHT}
        ListHeaderComponent={header}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: 8 },
  number: { minWidth: 16 },
});
