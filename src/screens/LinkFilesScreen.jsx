import { useSelector } from 'react-redux';
import { DetailScreen } from '../components/nav/Screen';
import { Spinner } from '../components/ui/Spinner';
import { selectMergedTrackId } from '../store/scan/scanSlice';
import { selectIsHydrated } from '../store/storage/storageSlice';
import { CandidatePicker } from './linkFiles/CandidatePicker';
import { PairReview } from './linkFiles/PairReview';

/**
 * Params: `{ albumId }` or `{ trackId }`, the missing music. Picking its replacement
 * pushes the route again with `newId`, the id of that album or track. Review changes
 * skips the picker, and sets `isSuggestion`.
 */
export function LinkFilesScreen({ navigation, route }) {
  const { albumId, newId, isSuggestion } = route.params;
  const trackId = useSelector(state =>
    selectMergedTrackId(state, route.params.trackId),
  );
  if (!useSelector(selectIsHydrated)) {
    return (
      <DetailScreen>
        <Spinner />
      </DetailScreen>
    );
  }
  return newId === undefined ? (
    <CandidatePicker
      albumId={albumId}
      trackId={trackId}
      onPick={id =>
        navigation.isFocused() &&
        navigation.push('LinkFiles', { ...route.params, newId: id })
      }
    />
  ) : (
    <PairReview
      albumId={albumId}
      trackId={trackId}
      newId={newId}
      routeCount={isSuggestion ? 1 : 2}
    />
  );
}
