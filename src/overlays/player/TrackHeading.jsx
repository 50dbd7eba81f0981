import { StyleSheet, View } from 'react-native';
import { Heading, Text } from '../../components/ui/Text';

// The average glyph width of `playerTitle`.
const CHARACTER_WIDTH = 13.5;

/** A long title gets smaller type in the same height, so the controls stay still. */
export function TrackHeading({ track, width }) {
  const isLongTitle = track.title.length * CHARACTER_WIDTH > width;
  return (
    <View style={styles.heading}>
      <Heading
        variant="playerTitle"
        numberOfLines={isLongTitle ? 2 : 1}
        style={isLongTitle && styles.longTitle}
      >
        {track.title}
      </Heading>
      <Text color="textSecondary" numberOfLines={1}>
        {track.artistName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 76, justifyContent: 'flex-end', paddingTop: 10 },
  longTitle: { fontSize: 19, lineHeight: 22, letterSpacing: -0.1 },
});
