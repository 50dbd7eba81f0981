import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/ui/Button';
import { selectTrackHasVisibleNote } from '../../store/notes/selectors';
import { selectPlaybackStatus } from '../../store/playback/selectors';
import {
  skipToNext,
  skipToPrevious,
  togglePlayback,
} from '../../store/playback/thunks';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';

export function TransportControls({
  trackId,
  isNoteOpen,
  onNotePress,
  onQueuePress,
}) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const status = useSelector(selectPlaybackStatus);
  const isPlaying = status === 'playing';
  const hasNote = useSelector(state =>
    selectTrackHasVisibleNote(state, trackId),
  );

  return (
    <View style={styles.row}>
      <View>
        <IconButton
          icon="note"
          label={hasNote ? 'Open notes' : 'Write a note'}
          aria-expanded={isNoteOpen}
          color={isNoteOpen ? 'textPrimary' : 'textSecondary'}
          onPress={onNotePress}
        />
        {hasNote && (
          <View
            style={[styles.noteDot, { backgroundColor: colors.textPrimary }]}
          />
        )}
      </View>
      <IconButton
        icon="previous"
        label="Previous track"
        size={26}
        onPress={() => dispatch(skipToPrevious())}
      />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        size={28}
        color="background"
        onPress={() => dispatch(togglePlayback())}
        style={[styles.playButton, { backgroundColor: colors.textPrimary }]}
      />
      <IconButton
        icon="next"
        label="Next track"
        size={26}
        disabled={status === 'ended'}
        onPress={() => dispatch(skipToNext())}
      />
      <IconButton
        icon="list"
        label="Track list"
        color="textSecondary"
        onPress={onQueuePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -13,
  },
  playButton: { width: 72, height: 72 },
  noteDot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.capsule,
    pointerEvents: 'none',
  },
});
