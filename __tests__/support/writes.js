import { rateTrack } from '../../src/store/ratings/thunks';
import { createWriteThunk } from '../../src/store/tables/createWriteThunk';
import { findTrack } from './library';

/** A thunk that commits `applyChanges(transaction, timestamp)` without validation. */
export const runTransaction = createWriteThunk(
  'test',
  (transaction, applyChanges, { timestamp }) =>
    applyChanges(transaction, timestamp),
);

export const editRow = (tableName, id, changes) =>
  runTransaction(({ updateRow }) => updateRow(tableName, id, changes));

export const rateByTitle = (store, title, rating) =>
  store.dispatch(rateTrack({ trackId: findTrack(store, title).id, rating }));

/** A thunk that runs a metadata edit, confirms a proposed join with `choices`, and resolves to the proposal. */
export const editAndJoin = (createThunk, edit, choices) => async dispatch => {
  const proposal = await dispatch(createThunk(edit));
  if (proposal !== null) {
    const decision = { targetId: proposal.targetId, ...choices };
    await dispatch(createThunk({ ...edit, decision }));
  }
  return proposal;
};
