import { startTransition, useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { prepareHistory } from '../store/history/prepareHistory';
import { selectHasAlbums } from '../store/library/listSelectors';
import { preloadIndexes } from '../store/library/thunks';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

// Metro's inline requires would evaluate each of these during the first tap that needs it.
const MODULE_LOADERS = [
  () => require('react-hook-form'),
  () => require('valibot'),
  () => require('d3-scale'),
  () => require('d3-shape'),
  ...STACK_ROUTES.map(({ getComponent }) => getComponent),
];

const waitForIdle = () => new Promise(resolve => requestIdleCallback(resolve));

/**
 * Builds the indexes, then mounts the player, the tabs and a sheet and evaluates modules,
 * one per idle period, and prepares the history. Returns what the caller is to mount.
 */
export function usePreloading(tabControllerRef) {
  const store = useStore();
  const hasAlbums = useSelector(selectHasAlbums);
  const [isPlayerPreloaded, setIsPlayerPreloaded] = useState(false);
  const [isPreloadingSheet, setIsPreloadingSheet] = useState(false);

  useEffect(() => {
    async function preloadInterface() {
      await store.dispatch(preloadIndexes());
      await waitForIdle();
      startTransition(() => setIsPlayerPreloaded(true));
      for (const { name } of TAB_ROUTES) {
        await waitForIdle();
        tabControllerRef.current?.preloadTab(name);
      }
      await waitForIdle();
      setIsPreloadingSheet(true);
      for (const loadModule of MODULE_LOADERS) {
        await waitForIdle();
        loadModule();
      }
      setIsPreloadingSheet(false);
      await store.dispatch(prepareHistory());
    }
    if (hasAlbums) {
      preloadInterface();
    }
  }, [hasAlbums, store, tabControllerRef]);

  return { isPlayerPreloaded, isPreloadingSheet };
}
