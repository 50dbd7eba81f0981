import { createAction } from '@reduxjs/toolkit';
import { createEmptyTables } from '../../lib/tables/schema';

/** The values of `cause` that reducers match. */
export const WriteCause = Object.freeze({
  APPLY_IMPORT: 'applyImport',
  LINK_FILES: 'linkFiles',
  RATE_TRACK: 'rateTrack',
  RECORD_PLAY_COMPLETION: 'recordPlayCompletion',
  RECORD_PLAY_START: 'recordPlayStart',
  SCAN: 'scan',
  UNDO_IMPORT: 'undoImport',
});

/** Payload: `{ tables }`, the subset just read from storage. */
export const tablesLoaded = createAction('tables/loaded');

/** Payload: `{ tables, cause, timestamp, result }`, with the name and result of the write thunk. */
export const tablesChanged = createAction('tables/changed');

/**
 * Payload: `{ tables }`. Every id held outside the tables is invalid after it,
 * so each slice that holds ids or Undo data resets on this action.
 */
export const tablesReplaced = createAction('tables/replaced');

// Transactions already produce immutable tables, so this reducer avoids Immer,
// which would traverse and freeze every new row.
function reduceTables(tables = createEmptyTables(), action) {
  switch (action.type) {
    case tablesLoaded.type:
      return { ...tables, ...action.payload.tables };
    case tablesChanged.type:
    case tablesReplaced.type:
      return action.payload.tables;
    default:
      return tables;
  }
}

export const tablesSlice = { reducerPath: 'tables', reducer: reduceTables };

export const selectTables = state => state.tables;
