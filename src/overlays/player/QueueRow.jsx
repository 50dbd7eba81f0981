import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CurrentTrackIcon } from '../../components/library/CurrentTrackIcon';
import { TrackRating } from '../../components/library/TrackRating';
import { IconButton } from '../../components/ui/Button';
import { Caption, Label, Text } from '../../components/ui/Text';
import { TouchableRow } from '../../components/ui/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { selectTrack } from '../../store/library/entitySelectors';
import { selectIsLocked } from '../../store/lock/lockSlice';
import {
  selectIsDiscStart,
  selectQueuedPlaylist,
} from '../../store/playback/selectors';
import { selectVisibleRating } from '../../store/ratings/listenSelectors';
import { useTheme } from '../../theme/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { formatRating } from '../../utils/format';
import { TrackSheet } from '../TrackSheet';

export function QueueRow({
  trackId,
  index,
  isCurrent,
  isExpanded,
  onPress,
  onRatingPress,
}) {
  const { colors } = useTheme();
  const { openSheet } = useOverlay();
  const track = useSelector(state => selectTrack(state, trackId));
  const rating = useSelector(state => selectVisibleRating(state, trackId));
  const isPlaylist = useSelector(selectQueuedPlaylist) !== null;
  const isRatingLocked = useSelector(selectIsLocked) && isPlaylist;
  const isDiscStart = useSelector(state => selectIsDiscStart(state, index));
  if (track === null) {
    return null;
  }
  const ratingText =
    rating === null || isRatingLocked ? null : formatRating(rating);

  return (
    <View>
      {isDiscStart && (
        <Label
          role="heading"
          style={styles.discHeading}
        >{`Disc ${track.disc}`}</Label>
      )}
      <View style={styles.row}>
        <TouchableRow
          disabled={track.missing}
          onPress={onPress}
          style={styles.main}
        >
          {isCurrent ? (
            <CurrentTrackIcon style={styles.number} />
          ) : (
            <Caption style={styles.number}>
              {isPlaylist ? index + 1 : track.number || ''}
            </Caption>
          )}
          <View style={styles.texts}>
            <Text
              variant={isCurrent ? 'rowValue' : 'rowTitle'}
              numberOfLines={2}
            >
              {track.title}
            </Text>
            {(isPlaylist || track.artistId !== track.albumArtistId) && (
              <Caption numberOfLines={1}>{track.artistName}</Caption>
            )}
          </View>
        </TouchableRow>
        <TouchableRow
          aria-expanded={isExpanded}
          aria-label={`Rate ${track.title}, ${isRatingLocked ? 'rating locked' : (ratingText ?? 'not rated')}`}
          onPress={onRatingPress}
        >
          <View
            style={[
              styles.rating,
              { borderColor: isExpanded ? colors.textPrimary : colors.border },
            ]}
          >
            {ratingText === null ? (
              <Caption>Rate</Caption>
            ) : (
              <Text variant="rowValue">{ratingText}</Text>
            )}
          </View>
        </TouchableRow>
        <IconButton
          icon="more"
          label={`Options for ${track.title}`}
          size={18}
          color="textSecondary"
          onPress={() =>
            openSheet(TrackSheet, { trackId, hasAlbumLinks: true })
          }
          style={styles.options}
        />
      </View>
      {isExpanded && (
        <View style={styles.slider}>
          <TrackRating
            isCompact
            trackId={trackId}
            label={`Rating for ${track.title}`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  discHeading: { paddingTop: 14, paddingBottom: 4 },
  row: { minHeight: sizes.touchTarget, flexDirection: 'row' },
  main: { flex: 1, gap: 8, paddingVertical: 6, paddingRight: 12 },
  number: { minWidth: 20 },
  texts: { flex: 1 },
  rating: {
    minWidth: 54,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radii.capsule,
    borderWidth: 1,
  },
  // The icon, rather than its touch target, aligns with the gutter.
  options: { alignSelf: 'center', marginRight: -15 },
  slider: { paddingHorizontal: 2, paddingBottom: 16 },
});
