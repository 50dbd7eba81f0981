import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { Sheet } from '../../components/overlay/Sheet';
import { SheetButtons } from '../../components/overlay/SheetButtons';
import { SheetTextInput } from '../../components/overlay/SheetTextInput';
import { ChipGroup } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { ErrorText, TextField } from '../../components/ui/TextField';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { LISTEN_LATER } from '../../lib/albumLists/items';
import { parseListenDate } from '../../lib/manualAlbums/listenDate';
import { selectIsInList } from '../../store/albumLists/selectors';
import { logListen, removeListen } from '../../store/manualAlbums/thunks';
import { formatDate } from '../../utils/format';
import { LoggedListens } from './LoggedListens';

const FIELD_LABELS = { day: 'Day', month: 'Month', year: 'Year' };

function formatDateFields(time) {
  const [day, month, year] = dayjs(time).format('D M YYYY').split(' ');
  return { day, month, year };
}

export function LogListenSheet({ albumId, onClose }) {
  const store = useStore();
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  const isLargeText = useIsLargeText();
  const currentTime = useCurrentTime('day');
  const [texts, setTexts] = useState(() => formatDateFields(currentTime));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { dayTime, error } = parseListenDate(texts, currentTime);
  const dayOptions = ['Today', 'Yesterday'].map((label, dayCount) => ({
    label,
    value: dayjs(currentTime).subtract(dayCount, 'day').valueOf(),
  }));

  async function handleConfirm() {
    setIsSubmitted(true);
    if (error !== undefined) {
      return;
    }
    const isInListenLater = () =>
      selectIsInList(store.getState(), LISTEN_LATER.id, albumId);
    const wasInListenLater = isInListenLater();
    const { result: play } = await runAction(logListen({ albumId, dayTime }));
    if (play !== undefined) {
      onClose();
      const removalText =
        wasInListenLater && !isInListenLater()
          ? '. The album left Listen later'
          : '';
      showToast(`Listen logged for ${formatDate(play.at)}${removalText}`, {
        label: 'Undo',
        onPress: () => runAction(removeListen(play.id)),
      });
    }
  }

  return (
    <Sheet title="Log a listen">
      <Text color="textSecondary">
        When did you hear this album somewhere else?
      </Text>
      <ChipGroup
        label="Recent days"
        options={dayOptions}
        value={dayTime}
        onChange={time => setTexts(formatDateFields(time))}
      />
      <View style={styles.fields}>
        {Object.entries(FIELD_LABELS).map(([name, label]) => (
          <View
            key={name}
            style={isLargeText ? styles.wideField : styles.field}
          >
            <TextField
              component={SheetTextInput}
              label={label}
              inputMode="numeric"
              maxLength={name === 'year' ? 4 : 2}
              selectTextOnFocus
              value={texts[name]}
              onChangeText={text => setTexts({ ...texts, [name]: text })}
            />
          </View>
        ))}
      </View>
      {isSubmitted && error && <ErrorText>{error}</ErrorText>}
      <SheetButtons
        confirmLabel="Log listen"
        onConfirm={handleConfirm}
        onCancel={onClose}
      />
      <LoggedListens albumId={albumId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
    marginVertical: 6,
  },
  field: { flex: 1 },
  wideField: { flexGrow: 1, flexBasis: '40%' },
});
