import { describeTrackRating, formatRating } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

/** The rating and menu icon that end a track's row. `isRatingLocked` also omits the rating from its label. */
export function TrackOptionsButton({
  track,
  isDimmed,
  isRatingHidden = false,
  isRatingLocked = false,
  ...touchableProps
}) {
  return (
    <TouchableRow
      {...touchableProps}
      aria-label={`Options for ${track.title}, ${isRatingLocked ? 'rating locked' : describeTrackRating(track)}`}
    >
      {!isRatingHidden && !isRatingLocked && (
        <Text
          variant="rowValue"
          color={isDimmed ? 'textSecondary' : 'textPrimary'}
        >
          {formatRating(track.rating)}
        </Text>
      )}
      <Icon name="more" size={18} color="textSecondary" />
    </TouchableRow>
  );
}
