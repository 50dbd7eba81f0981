import { useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { selectScoringConfig } from '../../store/ratings/selectors';
import { updateScoringConfig } from '../../store/ratings/thunks';

/**
 * Returns the stored `config` with the values being dragged or saved applied.
 * Rescoring a large library spans frames, so saves run one at a time and a
 * superseded one is skipped. `progress` is null between saves.
 */
export function useScoringConfig() {
  const runAction = useRunAction();
  const storedConfig = useSelector(selectScoringConfig);
  const [previewChanges, setPreviewChanges] = useState(null);
  const [pendingChanges, setPendingChanges] = useState(null);
  const [progress, setProgress] = useState(null);
  const queueRef = useRef({ changes: null, lastSave: Promise.resolve() });

  function saveValue(field, value) {
    const queue = queueRef.current;
    const changes = { ...queue.changes, [field]: value };
    queue.changes = changes;
    setPendingChanges(changes);
    queue.lastSave = queue.lastSave.then(async () => {
      if (queue.changes === changes) {
        await runAction(updateScoringConfig(changes, setProgress));
      }
      if (queue.changes === changes) {
        queue.changes = null;
        setPendingChanges(null);
        setProgress(null);
      }
    });
  }

  return {
    config: useMemo(
      () => ({ ...storedConfig, ...pendingChanges, ...previewChanges }),
      [pendingChanges, previewChanges, storedConfig],
    ),
    progress,
    saveValue,
    previewValue: (field, value) =>
      setPreviewChanges(value === null ? null : { [field]: value }),
  };
}
