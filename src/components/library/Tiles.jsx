import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCatalog } from '../../store/library/artistSelectors';
import { selectAlbum, selectArtist } from '../../store/library/entitySelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  describeAvailability,
  formatAlbumScore,
  formatCount,
  formatRatedCount,
  formatScore,
  joinDetails,
} from '../../utils/format';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Artwork } from './Artwork';
import { OverrideMark } from './OverrideMark';

function Tile({
  title,
  detail,
  scoreText,
  countText,
  scoreMark,
  isMissing,
  isManual,
  onPress,
  ...artworkProps
}) {
  const isLocked = useSelector(selectIsLocked);
  const color = isMissing && !isManual ? 'textSecondary' : 'textPrimary';
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, { width: artworkProps.size }]}
    >
      <Artwork {...artworkProps} title={title} isMissing={isMissing} />
      <View style={styles.titleRow}>
        <Text
          variant="rowTitle"
          color={color}
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {scoreText && !isLocked && (
          <Text variant="rowValue" color={color}>
            {scoreText}
          </Text>
        )}
        {countText && <Caption>{countText}</Caption>}
      </View>
      <View style={styles.detailRow}>
        <Caption numberOfLines={1} style={styles.title}>
          {joinDetails(
            describeAvailability({ missing: isMissing, isManual }),
            detail,
          )}
        </Caption>
        {scoreMark}
      </View>
    </Touchable>
  );
}

/** With `showsRatedCount`, a partly rated album shows "7 of 12" in place of its score. */
export const AlbumTile = memo(function AlbumTile({
  id,
  size,
  showsRatedCount = false,
}) {
  const navigation = useNavigation();
  const album = useSelector(state => selectAlbum(state, id));
  const hasCount = showsRatedCount && album?.ratedTrackCount > 0;
  return (
    album && (
      <Tile
        artworkUri={album.artworkUri}
        size={size}
        title={album.title}
        artistName={album.artistName}
        detail={joinDetails(album.format, album.artistName)}
        scoreText={!hasCount && album.score !== null && formatAlbumScore(album)}
        countText={hasCount && formatRatedCount(album)}
        scoreMark={
          !hasCount && album.isOverridden && <OverrideMark album={album} />
        }
        isMissing={album.missing}
        isManual={album.isManual}
        onPress={() => navigation.navigate('Album', { albumId: id })}
      />
    )
  );
});

export const ArtistTile = memo(function ArtistTile({ id, size }) {
  const navigation = useNavigation();
  const artist = useSelector(state => selectArtist(state, id));
  const catalog = useSelector(state => selectCatalog(state, id));
  return (
    catalog && (
      <Tile
        artworkUri={catalog.artworkUri}
        size={size}
        radius={size / 2}
        title={artist.name}
        detail={formatCount(catalog.albums.length, 'album')}
        scoreText={
          catalog.averageScore !== null && formatScore(catalog.averageScore)
        }
        isMissing={catalog.missing}
        onPress={() => navigation.navigate('Artist', { artistId: id })}
      />
    )
  );
});

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', marginBottom: 16 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    marginTop: 7,
  },
  detailRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  title: { flex: 1 },
});
