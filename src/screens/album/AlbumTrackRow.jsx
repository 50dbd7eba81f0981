import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CurrentTrackIcon } from '../../components/library/CurrentTrackIcon';
import { TrackOptionsButton } from '../../components/library/TrackOptionsButton';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { Caption, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { TrackSheet } from '../../overlays/TrackSheet';
import {
  selectIsTrackUnavailable,
  selectTrack,
} from '../../store/library/entitySelectors';
import { selectTrackHasVisibleNote } from '../../store/notes/selectors';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { playAlbum } from '../../store/playback/thunks';
import { selectIsRatingHidden } from '../../store/ratings/listenSelectors';
import { sizes } from '../../theme/tokens';
import { describeAvailability, formatPosition } from '../../utils/format';

function NoteButton({ trackId, title }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="note"
      label={`Notes on ${title}`}
      size={15}
      onPress={() => navigation.navigate('Note', { trackId })}
      style={styles.noteButton}
    />
  );
}

/** A tap plays the album from this track; the rating opens the track's sheet. */
export const AlbumTrackRow = memo(function AlbumTrackRow({ trackId }) {
  const runAction = useRunAction();
  const { openSheet } = useOverlay();
  const track = useSelector(state => selectTrack(state, trackId));
  const hasNote = useSelector(state =>
    selectTrackHasVisibleNote(state, trackId),
  );
  const isRatingHidden = useSelector(state =>
    selectIsRatingHidden(state, trackId),
  );
  const isCurrent = useSelector(
    state => selectCurrentTrackId(state) === trackId,
  );
  const isLargeText = useIsLargeText();
  const isUnavailable = useSelector(state =>
    selectIsTrackUnavailable(state, track),
  );
  const color = isUnavailable ? 'textSecondary' : 'textPrimary';
  const openTrackSheet = () => openSheet(TrackSheet, { trackId });
  const playFromTrack = () =>
    runAction(playAlbum({ albumId: track.albumId, trackId }));
  const pressProps = {
    onPress: track.missing ? openTrackSheet : playFromTrack,
    onLongPress: openTrackSheet,
  };
  const badges = (
    <>
      {track.excluded && <Badge label="Excluded" />}
      {isUnavailable && <Badge label={describeAvailability(track)} />}
    </>
  );
  const duration = track.durationSec > 0 && (
    <Caption style={!isLargeText && styles.duration}>
      {formatPosition(track.durationSec)}
    </Caption>
  );

  return (
    <View style={styles.row}>
      <TouchableRow
        {...pressProps}
        style={[styles.main, !hasNote && styles.fill]}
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
          {isLargeText && (
            <View style={styles.details}>
              {duration}
              {badges}
            </View>
          )}
        </View>
        {!isLargeText && badges}
        {!isLargeText && !hasNote && duration}
      </TouchableRow>
      {hasNote && (
        <>
          <NoteButton trackId={trackId} title={track.title} />
          <TouchableRow
            {...pressProps}
            // It extends the row past the note button, and is no control of its own.
            accessible={false}
            role="none"
            tabIndex={-1}
            style={styles.fill}
          >
            {!isLargeText && duration}
          </TouchableRow>
        </>
      )}
      <TrackOptionsButton
        track={isRatingHidden ? { ...track, rating: null } : track}
        isDimmed={isUnavailable || track.excluded}
        isRatingHidden={
          track.excluded && (isRatingHidden || track.rating === null)
        }
        onPress={openTrackSheet}
        style={styles.options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  fill: { flexGrow: 1 },
  main: { flexShrink: 1, gap: 6, paddingVertical: 6 },
  noteButton: { width: 44, alignSelf: 'center' },
  duration: { flexShrink: 0, marginLeft: 'auto' },
  number: { minWidth: 20 },
  texts: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
  },
  options: { minWidth: 74, justifyContent: 'flex-end', paddingLeft: 12 },
});
