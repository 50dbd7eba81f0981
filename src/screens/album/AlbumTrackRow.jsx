import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CurrentTrackIcon } from '../../components/library/CurrentTrackIcon';
import { TrackOptionsButton } from '../../components/library/TrackOptionsButton';
import { useOverlay } from '../../components/overlay/OverlayContext';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRunAction } from '../../hooks/useRunAction';
import { TrackSheet } from '../../overlays/TrackSheet';
import { selectAlbum, selectTrack } from '../../store/library/entitySelectors';
import { selectTrackHasNote } from '../../store/notes/selectors';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { playAlbum } from '../../store/playback/thunks';
import { sizes } from '../../theme/tokens';
import { describeAvailability } from '../../utils/format';

/** A tap plays the album from this track; the rating opens the track's sheet. */
export const AlbumTrackRow = memo(function AlbumTrackRow({ trackId }) {
  const runAction = useRunAction();
  const { openSheet } = useOverlay();
  const track = useSelector(state => selectTrack(state, trackId));
  const hasNote = useSelector(state => selectTrackHasNote(state, trackId));
  const isCurrent = useSelector(
    state => selectCurrentTrackId(state) === trackId,
  );
  const isLargeText = useIsLargeText();
  // The header of an album without files says so for all its tracks.
  const isUnavailable = useSelector(
    state => track.missing && !selectAlbum(state, track.albumId)?.isManual,
  );
  const color = isUnavailable ? 'textSecondary' : 'textPrimary';
  const openTrackSheet = () => openSheet(TrackSheet, { trackId });
  const playFromTrack = () =>
    runAction(playAlbum({ albumId: track.albumId, trackId }));
  const badges = (
    <>
      {track.excluded && <Badge label="Excluded" />}
      {isUnavailable && <Badge label={describeAvailability(track)} />}
    </>
  );

  return (
    <View style={styles.row}>
      <TouchableRow
        onPress={track.missing ? openTrackSheet : playFromTrack}
        onLongPress={openTrackSheet}
        style={styles.main}
      >
        {isCurrent ? (
          <CurrentTrackIcon style={styles.number} />
        ) : (
          <Caption style={styles.number}>{track.number || ''}</Caption>
        )}
        <View style={styles.texts}>
          <Text
            variant={isCurrent ? 'rowValue' : 'rowTitle'}
            color={color}
            numberOfLines={2}
          >
            {track.title}
          </Text>
          {track.artistId !== track.albumArtistId && (
            <Caption numberOfLines={1}>{track.artistName}</Caption>
          )}
          {isLargeText && <View style={styles.badges}>{badges}</View>}
        </View>
        {hasNote && (
          <View role="img" aria-label="Has a note">
            <Icon name="note" size={15} color="textSecondary" />
          </View>
        )}
        {!isLargeText && badges}
      </TouchableRow>
      <TrackOptionsButton
        track={track}
        isDimmed={isUnavailable || track.excluded}
        isRatingHidden={track.excluded && track.rating === null}
        onPress={openTrackSheet}
        style={styles.options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  main: { flex: 1, gap: 8, paddingVertical: 6 },
  number: { minWidth: 20 },
  texts: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  options: { minWidth: 68, justifyContent: 'flex-end', paddingLeft: 12 },
});
