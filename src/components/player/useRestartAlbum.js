import { useOverlay } from '../../hooks/useOverlay';
import { useRunAction } from '../../hooks/useRunAction';
import { playAlbum, restartAlbum } from '../../store/playback/thunks';
import { freshListenEnded } from '../../store/ratings/ratingsSlice';

/** Returns a function that plays an album from its start, with Undo for a discarded position. */
export function useRestartAlbum() {
  const runAction = useRunAction();
  const { showToast } = useOverlay();
  return async (albumId, options) => {
    const { result: location } = await runAction(
      restartAlbum(albumId, options),
    );
    if (location) {
      showToast('Started over', {
        label: 'Undo',
        onPress() {
          if (options?.isFresh) {
            runAction(freshListenEnded(albumId));
          }
          runAction(playAlbum(location));
        },
        selectValue: state => state.playback.persisted.queueRevision,
      });
    }
  };
}
