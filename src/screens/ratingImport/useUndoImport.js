import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { undoImport } from '../../store/ratingImport/thunks';

export function useUndoImport() {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const [isUndoing, setIsUndoing] = useState(false);
  // Elsewhere the user could start a note on a track that `undoImport` is about to delete.
  usePreventRemove(isUndoing, () =>
    showToast('One moment: the import is being undone.'),
  );

  async function startUndo() {
    setIsUndoing(true);
    const { isSuccess } = await runAction(undoImport());
    setIsUndoing(false);
    if (isSuccess) {
      showToast('Import undone');
    }
  }
  return { isUndoing, startUndo };
}
