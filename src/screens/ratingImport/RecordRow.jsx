import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Icon } from '../../components/ui/Icon';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { cleanText, UNKNOWN_TITLE } from '../../lib/tags/names';
import { chooseCandidate } from '../../store/ratingImport/thunks';
import { formatInteger, formatRating, joinDetails } from '../../utils/format';
import { CandidateSheet } from './CandidateSheet';

const AMBIGUITY_MESSAGES = {
  several: 'Your library has this name more than once.',
  duration: 'The track in your library has another length.',
  position: 'The track in your library has another number.',
  year: 'The album in your library is from another year.',
  renamed: 'Your library has its file under other names.',
  untagged: 'It has too few tags to be sure.',
  contradiction: 'The file gives it different ratings.',
};

function RecordContent({ record: { entry, rating, error, ambiguityReason } }) {
  const message = error ?? AMBIGUITY_MESSAGES[ambiguityReason];
  return (
    <>
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {cleanText(entry.title || entry.album) || UNKNOWN_TITLE}
        </Text>
        <Caption numberOfLines={1}>
          {joinDetails(
            entry.rowNumber && `Row ${formatInteger(entry.rowNumber)}`,
            cleanText(entry.artists[0]),
            entry.title && cleanText(entry.album),
          )}
        </Caption>
        {message && <Caption color="textPrimary">{message}</Caption>}
      </View>
      <Text
        variant="rowValue"
        color="textSecondary"
        numberOfLines={1}
        style={styles.value}
      >
        {error === null && rating !== null
          ? formatRating(rating)
          : cleanText(entry.ratingText)}
      </Text>
    </>
  );
}

/** An entry of the file that the import leaves out. */
export function RecordRow({ record }) {
  return (
    <View accessible style={styles.row}>
      <RecordContent record={record} />
    </View>
  );
}

export function AmbiguousRow({ record }) {
  const dispatch = useDispatch();
  const { openSheet, showToast } = useOverlay();

  async function handlePress() {
    const entityId = await openSheet(CandidateSheet, { record });
    if (entityId !== undefined) {
      dispatch(chooseCandidate(record.id, entityId));
      showToast('Added to the import', {
        label: 'Undo',
        onPress: () => dispatch(chooseCandidate(record.id, null)),
      });
    }
  }

  return (
    <TouchableRow onPress={handlePress} style={styles.row}>
      <RecordContent record={record} />
      <Icon name="chevronRight" size={16} color="control" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '25%' },
});
