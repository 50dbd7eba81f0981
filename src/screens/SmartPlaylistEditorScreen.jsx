import { useEffect, useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { PageScrollView } from '../components/nav/PageScroll';
import { DetailScreen, PageTitle } from '../components/nav/Screen';
import { ChipField } from '../components/ui/Chip';
import { TextField } from '../components/ui/TextField';
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';
import { useRunAction } from '../hooks/useRunAction';
import { useTextFieldProps } from '../hooks/useTextFieldProps';
import { getNameError } from '../lib/limits';
import {
  createRule,
  isValidRule,
  SMART_ORDERS,
} from '../lib/playlists/smartRules';
import { selectPlaylist } from '../store/playlists/selectors';
import { saveSmartPlaylist } from '../store/playlists/thunks';
import { RuleList } from './smartPlaylistEditor/RuleList';
import { SaveBar } from './smartPlaylistEditor/SaveBar';

const BLANK_TEMPLATE = {
  name: '',
  rules: [createRule('rating')],
  order: 'album',
};

const ORDER_LABELS = {
  album: 'Album order',
  rating: 'Rating',
  lastPlayed: 'Last played',
};
const ORDER_OPTIONS = SMART_ORDERS.map(value => ({
  value,
  label: ORDER_LABELS[value],
}));

const getFormValues = ({ name, rules, order }) => ({ name, rules, order });

function NameField({ control }) {
  const boundProps = useTextFieldProps({
    control,
    name: 'name',
    rules: { validate: name => getNameError(name) ?? true },
  });
  return <TextField label="Name" enterKeyHint="done" {...boundProps} />;
}

/** Edits the smart playlist `playlistId`, or creates one from an optional `template`. */
export function SmartPlaylistEditorScreen({ navigation, route }) {
  const { playlistId = null, template = BLANK_TEMPLATE } = route.params ?? {};
  const runAction = useRunAction();
  const playlist = useSelector(state => selectPlaylist(state, playlistId));
  const [savedId, setSavedId] = useState(null);

  const { control, handleSubmit } = useForm({
    defaultValues: getFormValues(playlist ?? template),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const { field: rules } = useController({
    control,
    name: 'rules',
    rules: { validate: value => value.every(isValidRule) },
  });
  const { field: order } = useController({ control, name: 'order' });

  useConfirmDiscard(
    isDirty && savedId === null,
    'Your changes to this playlist haven’t been saved.',
  );

  useEffect(() => {
    if (savedId !== null) {
      navigation.popTo('Playlist', { playlistId: savedId });
    }
  }, [navigation, savedId]);

  const handleSave = handleSubmit(async values => {
    const { result = null } = await runAction(
      saveSmartPlaylist({ playlistId, ...values }),
    );
    setSavedId(result);
  });

  return (
    <DetailScreen title="Smart playlist">
      <PageScrollView contentStyle={styles.content}>
        <PageTitle title="Smart playlist" />
        <NameField control={control} />
        <RuleList rules={rules.value} onChange={rules.onChange} />
        <ChipField
          label="Order by"
          options={ORDER_OPTIONS}
          value={order.value}
          onChange={order.onChange}
        />
      </PageScrollView>
      <SaveBar
        rules={rules.value}
        order={order.value}
        isSaving={isSubmitting || savedId !== null}
        onSave={handleSave}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingBottom: 18 },
});
