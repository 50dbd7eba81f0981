import { StyleSheet, Text, View } from 'react-native';
import { getInitials } from '../../lib/text';
import { fonts, palettes } from '../../theme/tokens';

const MIN_FONT_SIZE = 11;
const MIN_TITLED_SIZE = 80;
// From this size, the artist stays clear of a badge in the bottom corner.
const MIN_BADGED_SIZE = 150;
const PADDING_FRACTION = 0.09;
// The mean advance of a semibold letter, with a margin.
const LETTER_WIDTH_EM = 0.6;

const createTextSize = fontSize => ({ fontSize, lineHeight: fontSize * 1.2 });

/** A title shrinks until its longest word fits a line. */
function getTitleFontSize(title, size) {
  const lineWidth = size * (1 - 2 * PADDING_FRACTION);
  const wordLength = Math.max(...title.split(' ').map(word => word.length));
  return Math.max(
    MIN_FONT_SIZE,
    size * 0.08,
    Math.min(
      size * (title.length > 30 ? 0.11 : 0.145),
      lineWidth / (wordLength * LETTER_WIDTH_EM),
    ),
  );
}

/** The text of a cover without artwork. A small or round one has only initials. */
export function TypographicCover({ title, artistName, size, isRound }) {
  if (isRound || size < MIN_TITLED_SIZE) {
    return (
      <Text
        allowFontScaling={false}
        style={[styles.title, createTextSize(size * 0.3)]}
      >
        {getInitials(title)}
      </Text>
    );
  }
  const hasBadgeInset = size >= MIN_BADGED_SIZE;
  return (
    <View style={[styles.texts, { padding: size * PADDING_FRACTION }]}>
      <Text
        allowFontScaling={false}
        numberOfLines={3}
        style={[styles.title, createTextSize(getTitleFontSize(title, size))]}
      >
        {title}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={hasBadgeInset ? 2 : 1}
        style={[
          styles.artist,
          hasBadgeInset && styles.badgeInset,
          createTextSize(Math.max(MIN_FONT_SIZE, size * 0.075)),
        ]}
      >
        {artistName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  title: { fontFamily: fonts.semibold, color: palettes.dark.textPrimary },
  artist: { fontFamily: fonts.regular, color: palettes.dark.textSecondary },
  badgeInset: { marginRight: 44 },
});
