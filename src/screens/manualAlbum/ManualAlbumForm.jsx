import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { PageScrollView } from '../../components/nav/PageScroll';
import {
  DetailScreen,
  PageTitle,
  ToolbarButton,
} from '../../components/nav/Screen';
import { TextField } from '../../components/ui/TextField';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { resolveAlbum } from '../../lib/library/overrides';
import {
  EMPTY_TEXTS,
  getTextError,
  readTexts,
} from '../../lib/manualAlbums/form';
import { saveManualAlbum } from '../../store/manualAlbums/thunks';
import { useMetadataForm } from '../metadata/useMetadataForm';
import { TrackListPreview } from './TrackListPreview';

function FormField({ form, name, nextName, ...fieldProps }) {
  const boundProps = useTextFieldProps({
    control: form.control,
    name,
    rules: { validate: text => getTextError(name, text) ?? true },
  });
  return (
    <TextField
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      })}
      {...fieldProps}
      {...boundProps}
    />
  );
}

export function ManualAlbumForm({ albumId, artist = '' }) {
  const navigation = useNavigation();
  const store = useStore();
  const isNew = albumId === undefined;
  const title = isNew ? 'Add an album' : 'Edit album';
  const [savedAlbumId, setSavedAlbumId] = useState(null);
  const [values] = useState(() => {
    const { tables } = store.getState();
    return isNew
      ? { ...EMPTY_TEXTS, artist }
      : readTexts(tables, resolveAlbum(tables, albumId));
  });
  const { form, submitForm } = useMetadataForm({
    values,
    createEditAction:
      ({ texts }) =>
      async dispatch =>
        setSavedAlbumId(await dispatch(saveManualAlbum({ albumId, texts }))),
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const hasChanges = isDirty && savedAlbumId === null;

  useConfirmDiscard(hasChanges, 'This album hasn’t been saved.');
  useEffect(() => {
    if (savedAlbumId !== null && isNew) {
      navigation.replace('Album', { albumId: savedAlbumId });
    } else if (savedAlbumId !== null) {
      navigation.goBack();
    }
  }, [isNew, navigation, savedAlbumId]);

  return (
    <DetailScreen
      title={title}
      toolbar={
        <ToolbarButton
          label="Save"
          disabled={!hasChanges || isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PageScrollView>
        <PageTitle
          title={title}
          description={
            isNew &&
            'For a record that isn’t on this device. If its files arrive, the two become one.'
          }
        />
        <View style={styles.fields}>
          <FormField
            form={form}
            name="artist"
            label="Artist"
            nextName="title"
          />
          <FormField form={form} name="title" label="Title" nextName="year" />
          <FormField
            form={form}
            name="year"
            label="Year"
            placeholder="Optional"
            inputMode="numeric"
            nextName="trackList"
          />
          <FormField
            form={form}
            name="trackList"
            label="Track list"
            placeholder="Optional"
            hint="Paste or type one track per line, with or without numbers and lengths."
            multiline
          />
        </View>
        <TrackListPreview control={form.control} />
      </PageScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 18, paddingVertical: 10 },
});
