import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../components/ui/Icon';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { getEntryTitle } from '../../lib/import/entries';
import { hasAlbumName, NEW_TARGET_ID } from '../../lib/import/newTargets';
import { cleanText, UNKNOWN_TITLE } from '../../lib/tags/names';
import { selectImportPreview } from '../../store/ratingImport/ratingImportSlice';
import { chooseCandidate } from '../../store/ratingImport/thunks';
import { formatInteger, formatRating, joinDetails } from '../../utils/format';
import { CandidateSheet } from './CandidateSheet';

const AMBIGUITY_MESSAGES = {
  several: 'Your library has this name more than once.',
  similar: 'Your library has a similar name.',
  duration: 'The track in your library has another length.',
  position: 'The track in your library has another number.',
  year: 'The album in your library is from another year.',
  renamed: 'Your library has its file under other names.',
  untagged: 'It has too few tags to be sure.',
  contradiction: 'The file gives it different ratings.',
};

function RecordContent({ record: { entry, rating, error, ambiguityReason } }) {
  const title = getEntryTitle(entry);
  const message = error ?? AMBIGUITY_MESSAGES[ambiguityReason];
  return (
    <>
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {cleanText(title || entry.album) || UNKNOWN_TITLE}
        </Text>
        <Caption numberOfLines={1}>
          {joinDetails(
            entry.rowNumber && `Row ${formatInteger(entry.rowNumber)}`,
            cleanText(entry.artists[0]),
            title && cleanText(entry.album),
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
  const keepsUnmatched = useSelector(
    state => selectImportPreview(state)?.options.keepsUnmatched,
  );
  const isInLibrary =
    record.ambiguityReason === 'several' || typeof record.entityId === 'number';

  async function handlePress() {
    const otherOption = keepsUnmatched &&
      !isInLibrary &&
      hasAlbumName(record.entry) && {
        icon: 'add',
        label: 'Keep it without files',
        detail: `Adds it as a separate ${record.entity}, not on this device`,
        value: NEW_TARGET_ID,
      };
    const entityId = await openSheet(CandidateSheet, { record, otherOption });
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
