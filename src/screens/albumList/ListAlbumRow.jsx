import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useToggleListAlbum } from '../../components/albumLists/useListMembership';
import { AlbumRow } from '../../components/library/MediaRows';
import { RankNumber } from '../../components/library/RankNumber';
import { useAlbumPressProps } from '../../components/library/useAlbumPressProps';
import { DragHandle } from '../../components/reorder/DragHandle';
import { IconButton } from '../../components/ui/Button';
import { Caption } from '../../components/ui/Text';
import { usePageLayout } from '../../hooks/usePageLayout';
import { selectAlbum } from '../../store/library/entitySelectors';
import { selectAlbumDuration } from '../../store/library/filterSelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  describeOverride,
  formatAlbumScore,
  formatDuration,
  joinDetails,
} from '../../utils/format';

const COVER_WIDTH_FRACTION = 0.27;
const MAX_COVER_SIZE = 112;
const FOUR_LINE_HEIGHT = 84;

/** A drag needs equal row heights, so a title wraps only where the cover is taller than the text. */
export function ListAlbumRow({ albumList, albumId, index, isMovable }) {
  const { contentWidth } = usePageLayout();
  const { fontScale } = useWindowDimensions();
  const coverSize = Math.min(
    MAX_COVER_SIZE,
    Math.round(contentWidth * COVER_WIDTH_FRACTION),
  );
  const toggleListAlbum = useToggleListAlbum();
  const pressProps = useAlbumPressProps(albumId, albumList.id);
  const album = useSelector(state => selectAlbum(state, albumId));
  const durationSec = useSelector(state => selectAlbumDuration(state, albumId));
  const isLocked = useSelector(selectIsLocked);
  return (
    album && (
      <View style={styles.row}>
        <View style={styles.album}>
          <AlbumRow
            {...pressProps}
            albumId={albumId}
            leading={albumList.numbered && <RankNumber rank={index + 1} />}
            artworkSize={coverSize}
            titleLineCount={coverSize >= FOUR_LINE_HEIGHT * fontScale ? 2 : 1}
            detail={album.artistName}
            trailing={null}
          >
            {!album.isManual && (
              <Caption numberOfLines={1}>
                {joinDetails(
                  durationSec > 0 && formatDuration(durationSec),
                  !isLocked && album.score !== null && formatAlbumScore(album),
                  !isLocked && album.isOverridden && describeOverride(album),
                )}
              </Caption>
            )}
          </AlbumRow>
        </View>
        {isMovable ? (
          <DragHandle
            index={index}
            title={album.title}
            extraOptions={[
              {
                icon: 'remove',
                label: 'Remove from list',
                onPress: () => toggleListAlbum(albumList, albumId),
              },
            ]}
          />
        ) : (
          <IconButton
            icon="more"
            label={`Options for ${album.title}`}
            color="textSecondary"
            onPress={pressProps.onLongPress}
            style={styles.options}
          />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  album: { flex: 1 },
  options: { alignSelf: 'center', alignItems: 'flex-end' },
});
