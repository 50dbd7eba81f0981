import { useState } from 'react';
import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { MAX_RATING, OVERRIDE_STEP } from '../../lib/scoring';
import { selectAlbum } from '../../store/library/entitySelectors';
import { selectIsChangeCurrent } from '../../store/ratings/selectors';
import { overrideAlbumScore, undoOverride } from '../../store/ratings/thunks';
import { formatRating, formatScore } from '../../utils/format';
import { useRequestUnlock } from '../lock/useRequestUnlock';
import { useRunProtectedAction } from '../lock/useRunProtectedAction';
import { Sheet } from '../overlay/Sheet';
import { SheetActions } from '../overlay/SheetButtons';
import { Button } from '../ui/Button';
import { StepSlider } from './StepSlider';

export const describeComputedScore = ({ computedScore }) =>
  computedScore === null
    ? 'The tracks give no score yet'
    : `The tracks give ${formatScore(computedScore)}`;

// The value is saved once, so that stepping to it writes one timeline event.
function OverrideSheet({
  album,
  confirmLabel = 'Save override',
  offersClear = false,
  onClose,
}) {
  const [score, setScore] = useState(
    Math.round((album.score ?? MAX_RATING / 2) * 10) / 10,
  );
  return (
    <Sheet title={album.title}>
      <StepSlider
        label="Your score"
        detail={describeComputedScore(album)}
        value={score}
        valueVariant="pageTitle"
        maximum={MAX_RATING}
        step={OVERRIDE_STEP}
        formatValue={formatRating}
        onChange={setScore}
      />
      <SheetActions>
        <Button
          variant="primary"
          label={confirmLabel}
          onPress={() => onClose(score)}
        />
        {offersClear && album.isOverridden && (
          <Button label="Clear override" onPress={() => onClose(null)} />
        )}
        <Button label="Cancel" onPress={() => onClose()} />
      </SheetActions>
    </Sheet>
  );
}

/** Returns `{ editOverride(sheetProps), clearOverride() }` for `albumId`. */
export function useOverrideActions(albumId) {
  const store = useStore();
  const requestUnlock = useRequestUnlock();
  const runProtectedAction = useRunProtectedAction();
  const { openSheet, showToast } = useOverlay();

  // The unlock can expire while the sheet or the Undo toast is open.
  const saveOverride = manualScore =>
    runProtectedAction(overrideAlbumScore({ albumId, manualScore }));

  async function clearOverride() {
    const { isSuccess, result: change } = await saveOverride(null);
    if (isSuccess) {
      showToast('Override cleared', {
        label: 'Undo',
        onPress: () => runProtectedAction(undoOverride(change)),
        selectValue: state => selectIsChangeCurrent(state, change),
      });
    }
  }

  async function editOverride(sheetProps) {
    if (!(await requestUnlock())) {
      return;
    }
    const album = selectAlbum(store.getState(), albumId);
    const score = await openSheet(OverrideSheet, { album, ...sheetProps });
    if (score === null) {
      await clearOverride();
    } else if (score !== undefined) {
      await saveOverride(score);
    }
  }

  return { editOverride, clearOverride };
}
