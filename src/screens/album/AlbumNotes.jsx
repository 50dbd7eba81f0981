import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useRequestUnlock } from '../../components/lock/useRequestUnlock';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Caption, Heading, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { LOCKED } from '../../store/lock/guards';
import { selectAlbumNotes } from '../../store/notes/selectors';
import { selectIsHydrated } from '../../store/storage/storageSlice';
import { formatDate, joinDetails } from '../../utils/format';

function NoteCard({ note, onPress }) {
  const createdDate = formatDate(note.createdAt);
  const updatedDate = formatDate(note.updatedAt);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Text numberOfLines={8}>{note.body}</Text>
        <Caption>
          {joinDetails(
            createdDate,
            updatedDate !== createdDate && `Edited ${updatedDate}`,
          )}
        </Caption>
      </Card>
    </Touchable>
  );
}

export function AlbumNotes({ albumId }) {
  const navigation = useNavigation();
  const requestUnlock = useRequestUnlock();
  const notes = useSelector(
    state => selectAlbumNotes(state, albumId),
    shallowEqual,
  );
  if (!useSelector(selectIsHydrated)) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Heading>{notes.length === 1 ? 'Album note' : 'Album notes'}</Heading>
      {notes === LOCKED ? (
        <Button
          icon="lock"
          label="Unlock notes"
          onPress={() => requestUnlock()}
        />
      ) : (
        <>
          {notes.map(note => (
            <NoteCard
              key={note.id}
              note={note}
              onPress={() =>
                navigation.navigate('Note', { albumId, noteId: note.id })
              }
            />
          ))}
          <Button
            icon="note"
            label="Write about this album"
            onPress={() => navigation.navigate('Note', { albumId })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 28 },
  card: { gap: 8 },
});
