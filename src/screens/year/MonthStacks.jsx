import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { AlbumArtwork } from '../../components/library/AlbumArtwork';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

const MAX_COVER_COUNT = 7;
const GAP = 3;
const RADIUS = 3;

/** One stack of each month's best albums. Its height is in proportion to the albums heard. */
export function MonthStacks({ months, onOpenMonth }) {
  const { colors } = useTheme();
  const { contentWidth } = usePageLayout();
  const size = Math.floor((contentWidth + GAP) / months.length) - GAP;
  const maxAlbumCount = Math.max(
    MAX_COVER_COUNT,
    ...months.map(month => month.albumIds.length),
  );
  return (
    <View style={styles.months}>
      {months.map(({ startTime, albumIds, playCount }, monthIndex) => {
        const name = dayjs(startTime).format('MMMM');
        const coverCount = Math.ceil(
          (albumIds.length * MAX_COVER_COUNT) / maxAlbumCount,
        );
        return (
          <Touchable
            key={name}
            aria-label={`${name}, ${formatCount(playCount, 'listen')}`}
            onPress={() => onOpenMonth(monthIndex)}
            style={styles.month}
          >
            <Text
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={styles.initial}
            >
              {name[0]}
            </Text>
            {coverCount === 0 && (
              <View
                style={[
                  styles.emptyStack,
                  { width: size, backgroundColor: colors.border },
                ]}
              />
            )}
            {albumIds.slice(0, coverCount).map(albumId => (
              <AlbumArtwork
                key={albumId}
                albumId={albumId}
                size={size}
                radius={RADIUS}
                isMissing={false}
              />
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', marginTop: 20, marginHorizontal: -GAP / 2 },
  month: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: GAP,
  },
  initial: { marginTop: 2 },
  emptyStack: { height: RADIUS, borderRadius: RADIUS },
});
