import { useStore } from 'react-redux';
import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { replacesEarlierRating } from '../../lib/library/reversibleRatings';
import { truncateText } from '../../lib/text';
import { selectAbbreviatedTitle } from '../../store/library/titleSelectors';
import { selectIsChangeCurrent } from '../../store/ratings/selectors';
import { rateTrack, undoRating } from '../../store/ratings/thunks';
import { formatRating } from '../../utils/format';

const MAX_TITLE_LENGTH = 36;

const quoteTitle = title =>
  title.length > MAX_TITLE_LENGTH
    ? `“${truncateText(title, MAX_TITLE_LENGTH).trimEnd()}…”`
    : `“${title}”`;

function describeChange(oldRating, newRating) {
  const newText = newRating === null ? 'not rated' : formatRating(newRating);
  return oldRating === null
    ? `rated ${newText}`
    : `${formatRating(oldRating)} → ${newText}`;
}

/**
 * Returns a function that takes the argument of `rateTrack`. It offers Undo after
 * replacing an earlier listen's rating, after clearing one, and with `namesTrack`,
 * which suits a track that is no longer on screen.
 */
export function useRateTrack() {
  const store = useStore();
  const runAction = useRunAction();
  const { showToast } = useOverlay();

  return async ({ namesTrack = false, ...request }) => {
    const { isSuccess, result: change } = await runAction(rateTrack(request));
    const { trackId, rating } = request;
    if (!isSuccess || rating === change.oldFields.rating) {
      return;
    }
    if (namesTrack || rating === null || replacesEarlierRating(change)) {
      const text = describeChange(change.oldFields.rating, rating);
      const title = selectAbbreviatedTitle(store.getState(), trackId);
      showToast(namesTrack ? `${quoteTitle(title)} ${text}` : text, {
        label: 'Undo',
        onPress: () => runAction(undoRating(change)),
        selectValue: state => selectIsChangeCurrent(state, change),
      });
    }
  };
}
