import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { sizes } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Label, Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

/** The notes beneath the editor. `onOpenNote` receives a note's id, or null for a new one. */
export function OtherNotes({ notes, isExpanded, offersNewNote, onOpenNote }) {
  const { colors } = useTheme();
  if (notes.length === 0 && !offersNewNote) {
    return null;
  }
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={[
        styles.list,
        !isExpanded && styles.shortList,
        { borderColor: colors.border },
      ]}
    >
      {offersNewNote && (
        <ListRow
          icon="add"
          title="Write today’s note"
          onPress={() => onOpenNote(null)}
        />
      )}
      {notes.map(note => (
        <TouchableRow
          key={note.id}
          accessibilityHint="Edits this note"
          onPress={() => onOpenNote(note.id)}
          style={styles.note}
        >
          <View style={styles.texts}>
            <Label>{formatDate(note.createdAt)}</Label>
            <Text>{note.body}</Text>
          </View>
          <Icon name="edit" size={16} color="textSecondary" />
        </TouchableRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1 },
  shortList: { flexGrow: 0, maxHeight: '42%' },
  note: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-start',
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 3 },
});
