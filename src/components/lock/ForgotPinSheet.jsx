import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { loadProtectedCounts, wipeProtectedData } from '../../store/lock/wipe';
import { selectReadErrorCode } from '../../store/storage/storageSlice';
import { useTheme } from '../../theme/ThemeContext';
import { formatInteger } from '../../utils/format';
import { Sheet } from '../overlay/Sheet';
import { SheetButtons } from '../overlay/SheetButtons';
import { SheetTextInput } from '../overlay/SheetTextInput';
import { ProgressBar } from '../ui/ProgressBar';
import { Caption, Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { RecoverableBackups } from './RecoverableBackups';

const CONFIRMATION_WORD = 'ERASE';

const COUNT_LABELS = {
  noteCount: 'Notes',
  ratingCount: 'Ratings',
  overrideCount: 'Score overrides',
  manualAlbumCount: 'Albums not on this device',
  timelineEventCount: 'Timeline entries',
  metadataEditCount: 'Metadata edits',
};

function SummaryRow({ label, value }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Text style={styles.label}>{label}</Text>
      <Text variant="rowValue">{value}</Text>
    </View>
  );
}

function ProtectedCounts() {
  const runAction = useRunAction();
  const [counts, setCounts] = useState(null);
  useEffect(() => {
    runAction(loadProtectedCounts()).then(({ result = null }) =>
      setCounts(result),
    );
  }, [runAction]);
  return (
    <View>
      {Object.entries(COUNT_LABELS).map(([countName, label]) => (
        <SummaryRow
          key={countName}
          label={label}
          value={counts === null ? '…' : formatInteger(counts[countName])}
        />
      ))}
    </View>
  );
}

function WipeSummary() {
  const hasReadError = useSelector(selectReadErrorCode) !== null;
  return (
    <View style={styles.summary}>
      <Text color="textSecondary">
        The only way to remove a forgotten PIN is to erase what it protects.
        This can’t be undone.
      </Text>
      {!hasReadError && <ProtectedCounts />}
      <RecoverableBackups />
      <Caption>
        {hasReadError
          ? 'Your saved data can’t be read, so all of it is erased.'
          : 'Lists saved from Rankings go too. Your music, playlists and play counts stay.'}{' '}
        You’ll be signed out. No cloud backup or saved file is deleted.
      </Caption>
    </View>
  );
}

export function ForgotPinSheet({ onClose }) {
  const { showToast } = useOverlay();
  const runAction = useRunAction();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [progress, setProgress] = useState(null);
  const isConfirmed = text.trim().toUpperCase() === CONFIRMATION_WORD;

  async function handleErasePress() {
    setIsSubmitted(true);
    if (!isConfirmed) {
      return;
    }
    setProgress(0);
    // Replacing the tables closes this sheet.
    if ((await runAction(wipeProtectedData(setProgress))).isSuccess) {
      showToast('Protected data erased. The PIN lock is off.');
    } else {
      setProgress(null);
    }
  }

  return (
    <Sheet title="Forgot your PIN?">
      <WipeSummary />
      <TextField
        component={SheetTextInput}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        error={
          isSubmitted &&
          !isConfirmed &&
          `Type the word ${CONFIRMATION_WORD} first.`
        }
        value={text}
        onChangeText={setText}
      />
      {progress === null ? (
        <SheetButtons
          confirmLabel="Erase and remove PIN"
          onConfirm={handleErasePress}
          onCancel={onClose}
        />
      ) : (
        <ProgressBar
          label="Erasing"
          progress={progress}
          style={styles.progress}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 14, marginBottom: 20 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 7,
    borderBottomWidth: 1,
  },
  label: { flex: 1 },
  progress: { marginVertical: 62 },
});
