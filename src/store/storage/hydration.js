import { TABLE_NAMES } from '../../lib/tables/schema';
import { readTable } from '../../storage/readContents';
import { UNLOADED_PAGE } from '../../storage/replica';
import { runInSlices, yieldToEventLoop } from '../../utils/tasks';
import { recordError } from '../errorLog/errorLog';
import { refreshSnapshots } from '../snapshots/snapshotFiles';
import { tablesLoaded } from '../tables/tablesSlice';
import { FIRST_PAINT_TABLE_NAMES } from './persistence';
import { recoverData } from './recovery';
import {
  hydrationFailed,
  hydrationFinished,
  writesEnabled,
} from './storageSlice';
import { prepareTables } from './thunks';

const DEFERRED_TABLE_NAMES = TABLE_NAMES.filter(
  name => ![...FIRST_PAINT_TABLE_NAMES, 'tracks'].includes(name),
);

/** Returns a table with only its last page read, which is enough to append rows. */
function readLastPage(reader, tableName) {
  const pages = new Array(reader.getPageCount(tableName)).fill(UNLOADED_PAGE);
  if (pages.length > 0) {
    pages[pages.length - 1] = reader.readPage(tableName, pages.length - 1);
  }
  return pages;
}

const loadEarlierPages = (reader, tableName) => async (dispatch, getState) => {
  const pageCount = reader.getPageCount(tableName) - 1;
  if (pageCount > 0) {
    const pages = await runInSlices(
      readTable({ ...reader, getPageCount: () => pageCount }, tableName),
    );
    const laterPages = getState().tables[tableName].slice(pageCount);
    dispatch(
      tablesLoaded({ tables: { [tableName]: pages.concat(laterPages) } }),
    );
  }
};

const loadDeferredTables =
  (reader, onWritable) =>
  async (dispatch, getState, { persistence: { replicaSet } }) => {
    const tables = { tracks: await runInSlices(readTable(reader, 'tracks')) };
    DEFERRED_TABLE_NAMES.forEach(name => {
      tables[name] = readLastPage(reader, name);
    });
    dispatch(tablesLoaded({ tables }));
    // A repair needs every page, and comes before any other write.
    if (!replicaSet.needsRepair()) {
      dispatch(writesEnabled());
      onWritable();
      await yieldToEventLoop();
    }
    for (const name of DEFERRED_TABLE_NAMES) {
      await dispatch(loadEarlierPages(reader, name));
    }
    if (replicaSet.needsRepair()) {
      await runInSlices(dispatch(prepareTables(getState().tables)));
    }
    dispatch(hydrationFinished());
  };

const openStoredData =
  onWritable =>
  async (dispatch, _getState, { persistence }) => {
    const { replicaSet } = persistence;
    const snapshots = await dispatch(refreshSnapshots());
    replicaSet.raiseCommitNumber(snapshots[0]?.commitNumber ?? 0);
    replicaSet.getReadErrors().forEach(error => {
      if (error.code === 'newer-version') {
        throw error;
      }
      dispatch(recordError('storage', error));
    });

    const reader = persistence.getInitialReader();
    if (reader?.commitNumber === replicaSet.getCommitNumber()) {
      try {
        return await dispatch(loadDeferredTables(reader, onWritable));
      } catch (error) {
        dispatch(recordError('storage', error));
      }
    }
    return dispatch(recoverData());
  };

/**
 * Loads the remaining tables. Returns two promises that never reject: `hydration`,
 * and `partialHydration`, which resolves as soon as a rating can be saved.
 */
export const hydrateStore = () => dispatch => {
  let hydration;
  const partialHydration = new Promise(resolve => {
    hydration = yieldToEventLoop()
      .then(() => dispatch(openStoredData(resolve)))
      .catch(error => {
        dispatch(recordError('storage', error));
        dispatch(hydrationFailed(error.code ?? 'corrupt'));
      })
      .then(resolve);
  });
  return { hydration, partialHydration };
};
