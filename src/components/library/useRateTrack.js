import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { replacesEarlierRating } from '../../lib/library/reversibleRatings';
import { truncateText } from '../../lib/text';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import { selectIsInFreshListen } from '../../store/ratings/listenSelectors';
import { selectIsChangeCurrent } from '../../store/ratings/selectors';
import {
  rateTrack,
  revertFreshRating,
  undoRating,
} from '../../store/ratings/thunks';
import { formatRating } from '../../utils/format';

const MAX_TITLE_LENGTH = 36;

const quoteTitle = title =>
  title.length > MAX_TITLE_LENGTH
    ? `“${truncateText(title, MAX_TITLE_LENGTH).trimEnd()}…”`
    : `“${title}”`;

function describeChange(oldRating, newRating) {
  const newText = newRating === null ? 'not rated' : formatRating(newRating);
  if (oldRating === null) {
    return `rated ${newText}`;
  }
  return oldRating === newRating
    ? `still ${newText}`
    : `${formatRating(oldRating)}\u00a0→\u00a0${newText}`;
}

/**
 * Returns a function that takes the argument of `rateTrack`. It offers Undo after
 * replacing or confirming an earlier listen's rating, after clearing one, and with
 * `isOffScreen`, for a track that the player has already left. A fresh listen
 * never shows or clears the earlier rating.
 */
export function useRateTrack() {
  const store = useStore();
  const runAction = useRunAction();
  const { showToast } = useOverlay();

  return async ({ isOffScreen = false, ...request }) => {
    const { trackId, rating } = request;
    const isFresh = selectIsInFreshListen(store.getState(), trackId);
    if (isFresh && rating === null) {
      await runAction(revertFreshRating(trackId));
      return;
    }
    const { isSuccess, result: change } = await runAction(
      rateTrack({ ...request, canConfirm: !request.isStep }),
    );
    const oldRating = change?.oldFields.rating;
    if (!isSuccess || (rating === oldRating && !change.isConfirmed)) {
      return;
    }
    const isRevision = rating === null || replacesEarlierRating(change);
    if (isOffScreen || (isRevision && !isFresh)) {
      const text = describeChange(isFresh ? null : oldRating, rating);
      const title = selectAbbreviatedTitle(store.getState(), trackId);
      showToast(`${quoteTitle(title)} ${text}`, {
        label: 'Undo',
        onPress: () => runAction(undoRating(change)),
        selectValue: state => selectIsChangeCurrent(state, change),
      });
    }
  };
}
