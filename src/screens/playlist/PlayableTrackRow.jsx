import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CurrentTrackIcon } from '../../components/library/CurrentTrackIcon';
import { TrackRow } from '../../components/library/MediaRows';
import { TrackOptionsButton } from '../../components/library/TrackOptionsButton';
import { useOverlay } from '../../hooks/useOverlay';
import { TrackSheet } from '../../overlays/TrackSheet';
import { selectTrack } from '../../store/library/entitySelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import { selectCurrentTrackId } from '../../store/playback/selectors';
import { sizes } from '../../theme/tokens';

/**
 * A track row outside its album's page. A tap calls `onPlay(track)`; the rating opens the
 * track's sheet, with `extraOptions`. `renderTrailing(track)` ends the row.
 */
export function PlayableTrackRow({
  trackId,
  extraOptions = [],
  renderTrailing,
  onPlay,
}) {
  const { openSheet } = useOverlay();
  const track = useSelector(state => selectTrack(state, trackId));
  const isCurrent = useSelector(
    state => selectCurrentTrackId(state) === trackId,
  );
  const isLocked = useSelector(selectIsLocked);
  if (track === null) {
    return null;
  }

  const openTrackSheet = () =>
    openSheet(TrackSheet, { trackId, hasAlbumLinks: true, extraOptions });

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <TrackRow
          trackId={trackId}
          trailing={isCurrent && <CurrentTrackIcon />}
          onPress={track.missing ? openTrackSheet : () => onPlay(track)}
          onLongPress={openTrackSheet}
        />
      </View>
      <TrackOptionsButton
        track={track}
        isDimmed={track.missing}
        isRatingHidden={track.rating === null}
        isRatingLocked={isLocked}
        onPress={openTrackSheet}
        style={styles.options}
      />
      {renderTrailing?.(track)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  main: { flex: 1 },
  options: {
    minWidth: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: 8,
    paddingLeft: 8,
  },
});
