import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetButtons } from '../../components/overlay/SheetButtons';
import { StepSlider } from '../../components/scoring/StepSlider';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { Caption } from '../../components/ui/Text';
import { MAX_RATING, OVERRIDE_STEP } from '../../lib/scoring';
import { selectIsChangeCurrent } from '../../store/ratings/selectors';
import { overrideAlbumScore, undoOverride } from '../../store/ratings/thunks';
import { formatRating, formatScore } from '../../utils/format';

const describeComputedScore = ({ computedScore }) =>
  computedScore === null
    ? 'The tracks give no score yet'
    : `The tracks give ${formatScore(computedScore)}`;

// The value is saved once, so that stepping to it writes one timeline event.
export function OverrideSheet({
  album,
  confirmLabel = 'Save override',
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
      <SheetButtons
        confirmLabel={confirmLabel}
        onConfirm={() => onClose(score)}
        onCancel={onClose}
      />
    </Sheet>
  );
}

export function OverrideSection({ album }) {
  const runProtectedAction = useRunProtectedAction();
  const { openSheet, showToast } = useOverlay();

  // The unlock can expire while the sheet or the Undo toast is open.
  const saveOverride = manualScore =>
    runProtectedAction(overrideAlbumScore({ albumId: album.id, manualScore }));

  async function editOverride() {
    const manualScore = await openSheet(OverrideSheet, { album });
    if (manualScore !== undefined) {
      saveOverride(manualScore);
    }
  }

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

  return (
    <Section title="Override">
      <Caption>
        {album.isOverridden
          ? `Your own score is used everywhere. ${describeComputedScore(album)}.`
          : 'When an album is more, or less, than its tracks, give it a score of your own.'}
      </Caption>
      <View style={styles.buttons}>
        <Button
          label={album.isOverridden ? 'Change override' : 'Override score'}
          onPress={editOverride}
          style={styles.button}
        />
        {album.isOverridden && (
          <Button
            label="Clear override"
            onPress={clearOverride}
            style={styles.button}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 12,
    marginBottom: 6,
  },
  button: { flexGrow: 1 },
});
