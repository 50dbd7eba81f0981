import { UserError } from '../../lib/errors';
import { quarantineReplicas } from '../../storage/quarantine';
import { tablesReplaced } from '../tables/tablesSlice';
import { selectIsHydrated, selectReadErrorCode } from './storageSlice';

/** Resolves when every table is loaded; rejects when the stored data is unreadable. */
export const waitForHydration =
  () =>
  async (_dispatch, getState, { hydration }) => {
    await hydration;
    if (!selectIsHydrated(getState())) {
      throw new UserError('Your saved data can’t be read.');
    }
  };

export const retrySave =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.saveState({ dispatch, getState }, { isRetry: true });

/** Returns a task that serialises `tables` ahead of the action that stores them. */
export const prepareTables =
  tables =>
  (_dispatch, _getState, { persistence }) =>
    persistence.replicaSet.prepareCommit(tables);

/**
 * Replaces all tables atomically. `payload.tables` must have its derived fields;
 * other fields of `payload` reach the slices. Unreadable data is quarantined first.
 */
export const replaceTables =
  payload => async (dispatch, getState, services) => {
    await services.hydration;
    if (selectReadErrorCode(getState()) !== null && !payload.isWipe) {
      await quarantineReplicas(services);
    }
    dispatch(tablesReplaced(payload));
  };

/** Erases everything in storage that the current state does not hold. */
export const purgeStorage =
  () =>
  (_dispatch, _getState, { persistence }) =>
    persistence.replicaSet.purgeInactiveData();
