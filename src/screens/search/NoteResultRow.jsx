import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MediaRow } from '../../components/library/MediaRows';
import { Caption } from '../../components/ui/Text';
import { createExcerpt } from '../../lib/search/excerpt';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { LOCKED } from '../../store/lock/guards';
import { selectNote } from '../../store/notes/selectors';
import { fonts } from '../../theme/tokens';
import { formatDate, joinDetails } from '../../utils/format';

function Excerpt({ body, query }) {
  return (
    <Caption numberOfLines={2}>
      {createExcerpt(body, query).map(({ text, isMatch }, index) =>
        isMatch ? (
          <Caption key={index} color="textPrimary" style={styles.match}>
            {text}
          </Caption>
        ) : (
          text
        ),
      )}
    </Caption>
  );
}

/** Opens the note. */
export const NoteResultRow = memo(function NoteResultRow({ noteId, query }) {
  const navigation = useNavigation();
  const note = useSelector(state => selectNote(state, noteId));
  const track = useSelector(state => selectTrack(state, note?.trackId));
  const album = useSelector(state =>
    selectAlbum(state, (track ?? note)?.albumId),
  );
  if (note === null || note === LOCKED) {
    return null;
  }

  const subject = track ? { trackId: track.id } : { albumId: album.id };
  return (
    <MediaRow
      artworkUri={album.artworkUri}
      artworkTitle={album.title}
      title={(track ?? album).title}
      detail={joinDetails(
        track ? track.artistName : 'Album note',
        formatDate(note.createdAt),
      )}
      onPress={() => navigation.navigate('Note', { ...subject, noteId })}
    >
      <Excerpt body={note.body} query={query} />
    </MediaRow>
  );
});

const styles = StyleSheet.create({
  match: { fontFamily: fonts.semibold },
});
