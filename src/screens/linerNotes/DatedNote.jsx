import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Label, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';

/** A note of `selectLinerNotes`, which a tap opens in the editor. */
export function DatedNote({ note, ...textProps }) {
  const navigation = useNavigation();
  const { id, trackId, albumId } = note;
  const owner = trackId === null ? { albumId } : { trackId };
  return (
    <TouchableRow
      accessibilityHint="Edits this note"
      onPress={() => navigation.navigate('Note', { ...owner, noteId: id })}
      style={styles.note}
    >
      <Label>{note.dayText}</Label>
      <Text {...textProps}>{note.body.trim()}</Text>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 1,
    paddingVertical: 5,
  },
});
