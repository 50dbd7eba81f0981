import { startTransition, useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectHasAlbums } from '../store/library/listSelectors';
import { preloadIndexes } from '../store/library/thunks';
import { selectIsLocked } from '../store/lock/lockSlice';
import { TAB_ROUTES } from './routes';

const waitForIdle = () => new Promise(resolve => requestIdleCallback(resolve));

/**
 * Builds the indexes, then mounts the player and each tab in an idle period of its
 * own. Returns whether the player is to be mounted.
 */
export function usePreloading(tabControllerRef) {
  const store = useStore();
  const hasAlbums = useSelector(selectHasAlbums);
  const [isPlayerPreloaded, setIsPlayerPreloaded] = useState(false);

  useEffect(() => {
    async function preloadInterface() {
      await store.dispatch(preloadIndexes());
      await waitForIdle();
      startTransition(() => setIsPlayerPreloaded(true));
      for (const { name } of TAB_ROUTES) {
        await waitForIdle();
        // A locked tab mounts the PIN entry, which takes the keyboard focus.
        if (!selectIsLocked(store.getState())) {
          tabControllerRef.current?.preloadTab(name);
        }
      }
    }
    if (hasAlbums) {
      preloadInterface();
    }
  }, [hasAlbums, store, tabControllerRef]);

  return isPlayerPreloaded;
}
