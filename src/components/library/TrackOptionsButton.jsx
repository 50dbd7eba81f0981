import { describeTrackRating, formatRating } from '../../utils/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TouchableRow } from '../ui/Touchable';

/** The rating and menu icon that end a track's row. */
export function TrackOptionsButton({
  track,
  isDimmed,
  isRatingHidden = false,
  ...touchableProps
}) {
  return (
    <TouchableRow
      {...touchableProps}
      aria-label={`Options for ${track.title}, ${describeTrackRating(track)}`}
    >
      {!isRatingHidden && (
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
