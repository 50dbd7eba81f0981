import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useOverlay } from '../../hooks/useOverlay';
import { JoinSheet } from './JoinSheet';
import { RevertSheet } from './RevertSheet';
import { useMetadataForm } from './useMetadataForm';

/** The form of the editor of `albumId`, or without one of a track. It closes after Save or Revert. */
export function useEditorScreen({
  metadata,
  albumId,
  createEditAction,
  createRevertAction,
}) {
  const isTrack = albumId === undefined;
  const hasEdits = metadata.isEdited || metadata.editedTrackCount > 0;
  const navigation = useNavigation();
  const { dismissToast, openSheet, showToast } = useOverlay();
  const [resultMessage, setResultMessage] = useState(null);
  const metadataForm = useMetadataForm({
    values: metadata.values,
    createEditAction,
    requestDecision: proposal =>
      openSheet(JoinSheet, { proposal, albumId, isTrack }),
    onSaved: () => setResultMessage('Changes saved'),
  });
  const { form, runEdit } = metadataForm;
  const { isDirty } = useFormState({ control: form.control });
  const isOpen = resultMessage === null;

  useConfirmDiscard(isDirty && isOpen, 'Your edits haven’t been saved.');
  // The previous edit's toast would cover this form.
  useEffect(dismissToast, [dismissToast]);
  useEffect(() => {
    if (resultMessage !== null) {
      showToast(resultMessage);
      navigation.goBack();
    }
  }, [navigation, resultMessage, showToast]);

  async function revertEdits() {
    if (!hasEdits) {
      form.reset(metadata.values, {
        keepDirtyValues: false,
        keepErrors: false,
      });
      return;
    }
    const choice = await openSheet(RevertSheet, { metadata, isTrack });
    if (choice && (await runEdit(createRevertAction(choice))).isSuccess) {
      setResultMessage('Reverted to the original');
    }
  }

  return {
    ...metadataForm,
    metadata,
    revertEdits,
    canSave: isOpen && isDirty,
    canRevert: isOpen && (isDirty || hasEdits),
  };
}
