import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Artwork } from '../../components/library/Artwork';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum } from '../../store/library/entitySelectors';
import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_MAX_FONT_SCALE, sizes } from '../../theme/tokens';
import { formatCount } from '../../utils/format';

const MAX_COVER_COUNT = 7;
const GAP = 3;
const RADIUS = 3;

function Cover({ albumId, size }) {
  const album = useSelector(state => selectAlbum(state, albumId));
  return (
    album && (
      <Artwork
        artworkUri={album.artworkUri}
        title={album.title}
        size={size}
        radius={RADIUS}
      />
    )
  );
}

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
              <Cover key={albumId} albumId={albumId} size={size} />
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
