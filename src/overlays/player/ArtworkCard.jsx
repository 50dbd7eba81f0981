import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { NoteEditor } from '../../components/notes/NoteEditor';
import { Button } from '../../components/ui/Button';
import { InertView } from '../../components/ui/InertView';
import { Label } from '../../components/ui/Text';
import { useGuardedPress } from '../../components/ui/Touchable';
import { useExitDelay } from '../../hooks/useExitDelay';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import { durations, PERSPECTIVE } from '../../theme/motion';
import { ThemeProvider } from '../../theme/ThemeContext';
import { palettes, radii } from '../../theme/tokens';

// The note is hidden, and unmounts, after half of this duration.
const FLIP_DURATION_MS = 2 * durations.exit;

function CardFace({ angle, angleOffset, isActive, children }) {
  const rotationStyle = useAnimatedStyle(() => {
    const faceAngle = angle.get() + angleOffset;
    return {
      opacity: Math.abs(faceAngle) < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${faceAngle}deg` }],
    };
  });
  return (
    <InertView
      isInert={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.inactiveFace]}
    >
      <Animated.View style={[styles.fill, rotationStyle]}>
        {children}
      </Animated.View>
    </InertView>
  );
}

function NoteCard({ trackId, scheme, onClose }) {
  const title = useSelector(state => selectAbbreviatedTitle(state, trackId));
  return (
    <ThemeProvider scheme={scheme}>
      <View
        style={[styles.note, { backgroundColor: palettes[scheme].surface }]}
      >
        <View style={styles.noteHeader}>
          <Label role="heading" numberOfLines={3} style={styles.fill}>
            {title}
          </Label>
          <Button
            variant="plain"
            label="Done"
            onPress={onClose}
            style={styles.doneButton}
          />
        </View>
        <NoteEditor key={trackId} isCompact trackId={trackId} />
      </View>
    </ThemeProvider>
  );
}

/** The cover of `trackId`, which flips to the note editor of `noteTrackId`. Fills its parent. */
export function ArtworkCard({
  trackId,
  artworkSize,
  noteTrackId,
  noteScheme,
  isNoteOpen,
  onNoteOpen,
  onNoteClose,
}) {
  const isNoteMounted = useExitDelay(isNoteOpen);
  const { artworkUri, albumTitle, artistName } = useTrackMetadata(trackId) ?? {
    albumTitle: '',
  };
  const handlePress = useGuardedPress(onNoteOpen);
  const angle = useDerivedValue(() =>
    withTiming(isNoteOpen ? 180 : 0, { duration: FLIP_DURATION_MS }),
  );

  return (
    <>
      <CardFace angle={angle} angleOffset={0} isActive={!isNoteOpen}>
        <Pressable
          role="button"
          aria-label="Flip artwork"
          accessibilityHint="Opens your note for this track"
          onPress={handlePress}
          style={styles.artwork}
        >
          <Artwork
            artworkUri={artworkUri}
            title={albumTitle}
            artistName={artistName}
            size={artworkSize}
          />
        </Pressable>
      </CardFace>
      <CardFace angle={angle} angleOffset={-180} isActive={isNoteOpen}>
        {isNoteMounted && (
          <NoteCard
            trackId={noteTrackId}
            scheme={noteScheme}
            onClose={onNoteClose}
          />
        )}
      </CardFace>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inactiveFace: { pointerEvents: 'none' },
  artwork: { alignSelf: 'center' },
  note: {
    flex: 1,
    paddingHorizontal: 20,
    paddingVertical: 5,
    borderRadius: radii.artwork,
    overflow: 'hidden',
  },
  noteHeader: { flexDirection: 'row', alignItems: 'center' },
  doneButton: { marginRight: -17 },
});
