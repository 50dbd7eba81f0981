import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetButtons } from '../../components/overlay/SheetButtons';
import { SheetTextInput } from '../../components/overlay/SheetTextInput';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { useOverlay } from '../../hooks/useOverlay';
import { selectArtist } from '../../store/library/entitySelectors';
import { selectArtistMetadata } from '../../store/metadata/selectors';
import {
  editArtist,
  revertArtist,
  separateArtist,
} from '../../store/metadata/thunks';
import { JoinedRow } from './JoinedRow';
import { MetadataField } from './MetadataField';
import { useMetadataForm } from './useMetadataForm';

export function RenameArtistSheet({ artistId, onClose }) {
  const store = useStore();
  const { requestConfirmation, showToast } = useOverlay();
  const metadata = useSelector(state => selectArtistMetadata(state, artistId));

  async function requestDecision(proposal) {
    const { name } = selectArtist(store.getState(), proposal.targetId);
    const isConfirmed = await requestConfirmation({
      title: `Join ${name}?`,
      message:
        'An artist with this name is already in your library. All their albums will be listed together. You can separate them again with Rename.',
      confirmLabel: 'Join artists',
    });
    return isConfirmed ? proposal : undefined;
  }

  const { form, runEdit, submitForm } = useMetadataForm({
    values: metadata.values,
    createEditAction: edit => editArtist({ artistId, ...edit }),
    requestDecision,
    onSaved: onClose,
  });

  async function runAndClose(action, message) {
    if ((await runEdit(action)).isSuccess) {
      onClose();
      showToast(message);
    }
  }

  return (
    <Sheet title="Rename artist">
      <MetadataField
        editor={{ form, metadata }}
        name="artist"
        label="Name"
        hint="Changes the name on every album and track."
        component={SheetTextInput}
        autoFocus={!metadata.isEdited}
        onSubmitEditing={submitForm}
      />
      {metadata.joinedArtists.length > 0 && (
        <Section title="Joined to this artist">
          {metadata.joinedArtists.map(({ id, name }) => (
            <JoinedRow
              key={id}
              title={name}
              onSeparate={() =>
                runAndClose(
                  separateArtist(id),
                  `${name} is a separate artist again`,
                )
              }
            />
          ))}
        </Section>
      )}
      <SheetButtons
        confirmLabel="Save"
        onConfirm={submitForm}
        onCancel={onClose}
      />
      {metadata.isEdited && (
        <Button
          variant="plain"
          label="Revert to original"
          onPress={() =>
            runAndClose(revertArtist(artistId), 'Reverted to the original')
          }
          style={styles.revertButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  revertButton: { marginTop: 8 },
});
