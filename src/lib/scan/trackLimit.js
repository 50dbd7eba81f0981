import { formatInteger } from '../../utils/format';
import { UserError } from '../errors';
import { MAX_TRACK_COUNT } from '../limits';

export function assertTrackCount(trackCount) {
  if (trackCount > MAX_TRACK_COUNT) {
    throw new UserError(
      `Your library would have ${formatInteger(trackCount)} tracks, over the limit of ${formatInteger(MAX_TRACK_COUNT)}. Nothing was changed.`,
    );
  }
}
