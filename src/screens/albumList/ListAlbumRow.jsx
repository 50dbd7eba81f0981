import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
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
  formatAlbumScore,
  formatDuration,
  joinDetails,
} from '../../utils/format';

const COVER_WIDTH_FRACTION = 0.24;
const MAX_COVER_SIZE = 112;

/** Every row has three lines of text, because a drag needs equal heights. */
export function ListAlbumRow({ albumList, albumId, index, isMovable }) {
  const { contentWidth } = usePageLayout();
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
            artworkSize={Math.min(
              MAX_COVER_SIZE,
              Math.round(contentWidth * COVER_WIDTH_FRACTION),
            )}
            titleLineCount={1}
            detail={album.artistName}
            trailing={null}
          >
            {!album.isManual && (
              <Caption numberOfLines={1}>
                {joinDetails(
                  formatDuration(durationSec),
                  !isLocked && album.score !== null && formatAlbumScore(album),
                )}
              </Caption>
            )}
          </AlbumRow>
        </View>
        <IconButton
          icon="more"
          label={`Options for ${album.title}`}
          color="textSecondary"
          onPress={pressProps.onLongPress}
          style={styles.options}
        />
        {isMovable && <DragHandle index={index} title={album.title} />}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  album: { flex: 1 },
  options: { width: 44, alignSelf: 'center', alignItems: 'flex-end' },
});
