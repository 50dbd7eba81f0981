import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { IconButton } from '../../components/ui/Button';
import { Heading, Text } from '../../components/ui/Text';
import { useTrackMetadata } from '../../hooks/useTrackMetadata';
import { sizes } from '../../theme/tokens';

// The average glyph width of `title`.
const CHARACTER_WIDTH = 13.5;
// Aligns the button's icon, rather than its touch target, with the gutter.
const BUTTON_MARGIN = -13;

/** A long title uses a smaller font in the same height, so the controls do not shift. */
export function TrackHeading({ trackId, width, dimStyle, onOptionsPress }) {
  const { title, artistName } = useTrackMetadata(trackId) ?? { title: '' };
  const titleWidth = width - sizes.touchTarget - BUTTON_MARGIN;
  const isLongTitle = title.length * CHARACTER_WIDTH > titleWidth;
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Heading
          variant="title"
          numberOfLines={isLongTitle ? 2 : 1}
          style={isLongTitle && styles.longTitle}
        >
          {title}
        </Heading>
        <Text color="textSecondary" numberOfLines={1}>
          {artistName}
        </Text>
      </View>
      <Animated.View style={[styles.options, dimStyle]}>
        <IconButton
          icon="more"
          label="Track options"
          color="textSecondary"
          onPress={onOptionsPress}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: 10,
  },
  texts: { flex: 1 },
  options: { marginRight: BUTTON_MARGIN, marginBottom: 4 },
  longTitle: { fontSize: 19, lineHeight: 22, letterSpacing: -0.1 },
});
