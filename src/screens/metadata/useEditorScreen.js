import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { JoinSheet } from './JoinSheet';
import { RevertSheet } from './RevertSheet';
import { useMetadataForm } from './useMetadataForm';

/** The form of the album or track editor, which closes after Save or Revert. */
export function useEditorScreen({
  metadata,
  isTrack = false,
  createEditAction,
  revertAction,
}) {
  const navigation = useNavigation();
  const { dismissToast, openSheet, showToast } = useOverlay();
  const [resultMessage, setResultMessage] = useState(null);
  const metadataForm = useMetadataForm({
    values: metadata.values,
    createEditAction,
    requestDecision: proposal => openSheet(JoinSheet, { proposal, isTrack }),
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
    if (!metadata.isEdited) {
      form.reset(metadata.values, {
        keepDirtyValues: false,
        keepErrors: false,
      });
    } else if (
      (await openSheet(RevertSheet, { metadata })) &&
      (await runEdit(revertAction)).isSuccess
    ) {
      setResultMessage('Reverted to the original');
    }
  }

  return {
    ...metadataForm,
    metadata,
    revertEdits,
    canSave: isOpen && isDirty,
    canRevert: isOpen && (isDirty || metadata.isEdited),
  };
}
