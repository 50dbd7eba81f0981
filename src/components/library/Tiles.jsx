import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getRow } from '../../lib/tables/table';
import { selectCatalog } from '../../store/library/artistSelectors';
import { selectAlbum, selectArtist } from '../../store/library/entitySelectors';
import { selectSortValueText } from '../../store/library/sortValueSelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { fonts } from '../../theme/tokens';
import {
  describeAvailability,
  describeOverride,
  formatAlbumScore,
  formatCount,
  formatRatedCount,
  formatScore,
  joinDetails,
} from '../../utils/format';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Artwork } from './Artwork';
import { OverrideMark } from './OverrideMark';
import { useAlbumPressProps } from './useAlbumPressProps';

const MIN_WIDE_SIZE = 130;
// Below this size a date and a score do not fit on one line.
const MIN_TWO_VALUE_SIZE = 78;

/** The height that a tile of `size` takes in a grid, at the default text size. */
export const getTileHeight = size => size + (size < MIN_WIDE_SIZE ? 51 : 60);

/**
 * `valueText` is what the grid is sorted by. A narrow tile shows it in place of `detail`.
 * An asterisk replaces the mark of `overriddenAlbum` where its text does not fit.
 */
function Tile({
  title,
  detail,
  valueText,
  scoreText,
  countText,
  overriddenAlbum,
  isMissing,
  isManual,
  pressProps,
  ...artworkProps
}) {
  const { size } = artworkProps;
  const isLocked = useSelector(selectIsLocked);
  const isWide = size >= MIN_WIDE_SIZE;
  const color = isMissing && !isManual ? 'textSecondary' : 'textPrimary';
  const detailVariant = isWide ? 'caption' : 'footnote';
  const availability = describeAvailability({ missing: isMissing, isManual });
  const hasTrailingText = valueText === null || size >= MIN_TWO_VALUE_SIZE;
  const isMarkVisible = isWide && valueText === null;
  const hasAsterisk = overriddenAlbum && !isMarkVisible;
  return (
    <Touchable
      {...pressProps}
      style={[styles.tile, isWide && styles.wideTile, { width: size }]}
    >
      <Artwork {...artworkProps} title={title} isMissing={isMissing} />
      <Text
        variant={isWide ? 'rowTitle' : 'caption'}
        color={color}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.detailRow}>
        <Text
          variant={detailVariant}
          color="textSecondary"
          numberOfLines={1}
          style={styles.detail}
        >
          {isWide || valueText === null
            ? joinDetails(valueText, availability, detail)
            : valueText}
        </Text>
        {overriddenAlbum && isMarkVisible && !isLocked && (
          <OverrideMark album={overriddenAlbum} />
        )}
        {hasTrailingText && scoreText && !isLocked && (
          <Text
            variant={detailVariant}
            color={color}
            aria-label={
              hasAsterisk
                ? `${scoreText}, ${describeOverride(overriddenAlbum)}`
                : undefined
            }
            style={styles.score}
          >
            {hasAsterisk ? `${scoreText}*` : scoreText}
          </Text>
        )}
        {countText && <Text variant={detailVariant}>{countText}</Text>}
      </View>
    </Touchable>
  );
}

/** With `showsRatedCount`, a partly rated album shows "7 of 12" in place of its score. */
export const AlbumTile = memo(function AlbumTile({
  id,
  size,
  sort,
  showsRatedCount = false,
}) {
  const pressProps = useAlbumPressProps(id);
  const album = useSelector(state => selectAlbum(state, id));
  const valueText = useSelector(state =>
    selectSortValueText(state, getRow(state.tables.albums, id), sort),
  );
  const hasCount = showsRatedCount && album?.ratedTrackCount > 0;
  return (
    album && (
      <Tile
        artworkUri={album.artworkUri}
        size={size}
        title={album.title}
        artistName={album.artistName}
        detail={joinDetails(album.format, album.artistName)}
        valueText={valueText}
        scoreText={!hasCount && album.score !== null && formatAlbumScore(album)}
        countText={hasCount && formatRatedCount(album)}
        overriddenAlbum={!hasCount && album.isOverridden && album}
        isMissing={album.missing}
        isManual={album.isManual}
        pressProps={pressProps}
      />
    )
  );
});

export const ArtistTile = memo(function ArtistTile({ id, size, sort }) {
  const navigation = useNavigation();
  const artist = useSelector(state => selectArtist(state, id));
  const catalog = useSelector(state => selectCatalog(state, id));
  const valueText = useSelector(state =>
    selectSortValueText(state, catalog, sort),
  );
  return (
    catalog && (
      <Tile
        artworkUri={catalog.artworkUri}
        size={size}
        radius={size / 2}
        title={artist.name}
        detail={formatCount(catalog.albums.length, 'album')}
        valueText={valueText}
        scoreText={
          catalog.averageScore !== null && formatScore(catalog.averageScore)
        }
        isMissing={catalog.missing}
        pressProps={{
          onPress: () => navigation.navigate('Artist', { artistId: id }),
        }}
      />
    )
  );
});

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', marginBottom: 12 },
  wideTile: { marginBottom: 16 },
  title: { marginTop: 5, fontFamily: fonts.medium },
  detailRow: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  detail: { flex: 1 },
  score: { fontFamily: fonts.semibold },
});
