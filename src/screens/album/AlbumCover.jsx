import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useGuardedPress } from '../../components/ui/Touchable';
import { useFlipStyle } from '../../hooks/useFlipStyle';
import { LOCKED } from '../../store/lock/guards';
import { selectLinerNoteCount } from '../../store/notes/linerNoteSelectors';
import { durations } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, radii } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/format';

const ARTWORK_WIDTH_FRACTION = 0.6;
const ARTWORK_HEIGHT_FRACTION = 0.28;

export function useArtworkSize() {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.min(width * ARTWORK_WIDTH_FRACTION, height * ARTWORK_HEIGHT_FRACTION),
  );
}

/** The cover, which flips to the liner notes. */
export function AlbumCover({ album, isFresh }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const size = useArtworkSize();
  const noteCount = useSelector(state => selectLinerNoteCount(state, album.id));
  const hasCount = !isFresh && noteCount !== LOCKED && noteCount > 0;
  const angle = useSharedValue(0);
  const flipStyle = useFlipStyle(angle);

  const openLinerNotes = () =>
    navigation.isFocused() &&
    navigation.navigate('LinerNotes', { albumId: album.id });

  const handlePress = useGuardedPress(() => {
    const easing = Easing.in(Easing.quad);
    angle.set(
      withSequence(
        withTiming(90, { duration: durations.press, easing }),
        // The rotation reverses beneath the new route.
        withDelay(durations.reveal, withTiming(0)),
      ),
    );
    setTimeout(openLinerNotes, durations.press);
  });

  return (
    <Pressable
      role="button"
      aria-label={
        hasCount
          ? `Liner notes, ${formatCount(noteCount, 'note')}`
          : 'Liner notes'
      }
      onPress={handlePress}
      style={styles.cover}
    >
      <Animated.View style={flipStyle}>
        <Artwork
          artworkUri={album.artworkUri}
          title={album.title}
          artistName={album.artistName}
          size={size}
          isMissing={album.missing}
        />
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Icon name="note" size={15} />
          {hasCount && (
            <Text
              variant="button"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {formatInteger(noteCount)}
            </Text>
          )}
        </View>
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', zIndex: 1 },
  badge: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.capsule,
  },
});
