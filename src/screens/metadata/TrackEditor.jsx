import { useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PageScrollView } from '../../components/nav/PageScroll';
import { DetailScreen } from '../../components/nav/Screen';
import { TRACK_KIND_OPTIONS } from '../../components/scoring/trackKinds';
import { ChipField } from '../../components/ui/Chip';
import { Caption } from '../../components/ui/Text';
import { selectTrack } from '../../store/library/entitySelectors';
import { editTrack, revertTrack } from '../../store/metadata/thunks';
import { EditorForm, SaveButton } from './EditorForm';
import {
  FIELD_LABELS,
  formatOriginalHint,
  MetadataField,
} from './MetadataField';
import { useEditorScreen } from './useEditorScreen';

function KindField({ editor: { form, metadata } }) {
  const { field } = useController({ control: form.control, name: 'kind' });
  const hint = formatOriginalHint('kind', field.value, metadata.originals.kind);
  return (
    <View>
      <ChipField
        label={FIELD_LABELS.kind}
        options={TRACK_KIND_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      {hint && <Caption>{hint}</Caption>}
    </View>
  );
}

export function TrackEditor({ trackId, metadata }) {
  const track = useSelector(state => selectTrack(state, trackId));
  const editor = useEditorScreen({
    metadata,
    createEditAction: edit => editTrack({ trackId, ...edit }),
    createRevertAction: () => revertTrack(trackId),
  });
  const { dirtyFields } = useFormState({ control: editor.form.control });

  return (
    <DetailScreen title="Edit track" toolbar={<SaveButton editor={editor} />}>
      <PageScrollView>
        <EditorForm
          editor={editor}
          title="Edit track"
          artworkUri={track.artworkUri}
          albumTitle={track.albumTitle}
        >
          <MetadataField editor={editor} name="title" nextName="artist" />
          <MetadataField
            editor={editor}
            name="artist"
            nextName={track.isManual ? 'year' : 'album'}
          />
          {!track.isManual && (
            <MetadataField
              editor={editor}
              name="album"
              nextName="year"
              hint={dirtyFields.album && 'Only this track moves to that album.'}
            />
          )}
          <MetadataField
            editor={editor}
            name="year"
            nextName="disc"
            inputMode="numeric"
            hint={dirtyFields.year && 'For the whole album.'}
          />
          <View style={styles.columns}>
            <View style={styles.column}>
              <MetadataField
                editor={editor}
                name="disc"
                nextName="number"
                inputMode="numeric"
              />
            </View>
            <View style={styles.column}>
              <MetadataField
                editor={editor}
                name="number"
                inputMode="numeric"
              />
            </View>
          </View>
          <KindField editor={editor} />
        </EditorForm>
      </PageScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 12 },
  column: { flex: 1 },
});
