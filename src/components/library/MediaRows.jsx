import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { isAlbumUnrated } from '../../lib/library/albumStatus';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  describeOverride,
  formatAlbumScore,
  formatRatedCount,
  formatRating,
  joinDetails,
} from '../../utils/format';
import { Badge } from '../ui/Badge';
import { Caption, Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';
import { Thumbnail } from './Artwork';
import { NotOnDeviceMark } from './NotOnDeviceMark';
import { useAlbumPressProps } from './useAlbumPressProps';

export const MEDIA_ROW_MIN_HEIGHT = 64;

/** A cover with two lines of text. `children` go under the text. */
export function MediaRow({
  leading,
  artworkUri,
  artworkTitle,
  artworkSize = 48,
  title,
  titleLineCount = 1,
  detail,
  detailLineCount = 1,
  isMissing = false,
  isManual = false,
  trailing,
  children,
  ...touchableProps
}) {
  const hasMissingFiles = isMissing && !isManual;
  return (
    <TouchableRow {...touchableProps} style={styles.row}>
      {leading}
      <Thumbnail
        artworkUri={artworkUri}
        title={artworkTitle ?? title}
        size={artworkSize}
        isMissing={isMissing}
      />
      <View style={styles.texts}>
        <Text
          variant="rowTitle"
          color={hasMissingFiles ? 'textSecondary' : 'textPrimary'}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
        <Caption numberOfLines={detailLineCount}>
          {joinDetails(hasMissingFiles && 'Missing', detail)}
        </Caption>
        {isManual && <NotOnDeviceMark />}
        {children}
      </View>
      {trailing}
    </TouchableRow>
  );
}

/** The score of `album`, over its "overridden" badge or its rated count. The lock hides it. */
export function AlbumScore({ album, variant = 'rowScore', style }) {
  const isPartlyRated = album.ratedTrackCount > 0 && isAlbumUnrated(album);
  if (useSelector(selectIsLocked)) {
    return null;
  }
  return (
    <View style={[styles.score, style]}>
      <Text variant={variant}>{formatAlbumScore(album)}</Text>
      {album.isOverridden && <Badge label={describeOverride(album)} />}
      {!album.isOverridden && isPartlyRated && (
        <Caption>{formatRatedCount(album)}</Caption>
      )}
    </View>
  );
}

/** Opens the album. Any prop of `MediaRow` can be replaced. */
export const AlbumRow = memo(function AlbumRow({ albumId, ...rowProps }) {
  const pressProps = useAlbumPressProps(albumId);
  const album = useSelector(state => selectAlbum(state, albumId));
  return (
    album && (
      <MediaRow
        artworkUri={album.artworkUri}
        artworkSize={58}
        title={album.title}
        titleLineCount={2}
        detail={joinDetails(album.format, album.artistName, album.year)}
        isMissing={album.missing}
        isManual={album.isManual}
        trailing={<AlbumScore album={album} />}
        {...pressProps}
        {...rowProps}
      />
    )
  );
});

/** Opens the track's album. Any prop of `MediaRow` can be replaced. */
export const TrackRow = memo(function TrackRow({ trackId, ...rowProps }) {
  const navigation = useNavigation();
  const track = useSelector(state => selectTrack(state, trackId));
  const isLocked = useSelector(selectIsLocked);
  return (
    track && (
      <MediaRow
        artworkUri={track.artworkUri}
        artworkTitle={track.albumTitle}
        title={track.title}
        detail={joinDetails(track.artistName, track.albumTitle)}
        isMissing={track.missing}
        isManual={track.isManual}
        trailing={
          !isLocked && (
            <Text variant="rowScore">{formatRating(track.rating)}</Text>
          )
        }
        onPress={() => navigation.navigate('Album', { albumId: track.albumId })}
        {...rowProps}
      />
    )
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
  texts: { flex: 1, gap: 1 },
  score: { alignItems: 'flex-end' },
});
