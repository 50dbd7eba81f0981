import { addListener } from '@reduxjs/toolkit';
import { scanFinished } from '../../src/store/scan/scanSlice';
import { loadSampleData } from '../loadSampleData';

const LOADED_KEY = 'isLoaded';

/** Loads the sample history after the next scan, unless `storage` has it. */
export async function loadSampleHistoryOnce({ store, storage }) {
  const flags = storage.openMap('sampleHistory');
  if (flags.get(LOADED_KEY)) {
    return;
  }
  await new Promise(resolve =>
    store.dispatch(
      addListener({ actionCreator: scanFinished, effect: resolve }),
    ),
  );
  await store.dispatch(loadSampleData());
  flags.set(LOADED_KEY, true);
}
