import { createSlice, original } from '@reduxjs/toolkit';
import {
  tablesChanged,
  tablesReplaced,
  WriteCause,
} from '../tables/tablesSlice';

const CLOSED_STATE = {
  // `{ id, name, progress }` of the running step: 'read', 'plan' or 'apply'.
  step: null,
  // The user-facing message of the last failed step.
  failure: null,
  // `{ fileName, source, matches, options, plan }`
  preview: null,
  // Why the columns show in place of the preview: 'question', 'edit' or null.
  columnStep: null,
  replacesConflicts: false,
  // The counts of the import that the screen has just applied.
  appliedCounts: null,
};

const INITIAL_STATE = {
  ...CLOSED_STATE,
  // `{ fileName, oldTables, newTables }` of the last import that changed anything.
  undoData: null,
};

// Immer does not traverse a frozen object, which matters for large previews and tables.
export const ratingImportSlice = createSlice({
  name: 'ratingImport',
  initialState: INITIAL_STATE,
  reducers: {
    stepStarted(state, { payload: { id, name } }) {
      state.step = { id, name, progress: 0 };
      state.failure = null;
    },
    stepProgressed(state, { payload: progress }) {
      state.step.progress = progress;
    },
    stepFailed(state, { payload: message }) {
      state.step = null;
      state.failure = message;
      // The columns show the layout that the plan has.
      if (state.preview !== null) {
        const preview = original(state.preview);
        const options = { ...preview.options, layout: preview.source.layout };
        state.preview = Object.freeze({ ...preview, options });
      }
    },
    previewChanged(state, { payload: preview }) {
      state.step = null;
      if (state.preview === null && preview.source.columnQuestion) {
        state.columnStep = 'question';
      }
      state.preview = Object.freeze(preview);
    },
    columnStepChanged(state, { payload: columnStep }) {
      state.columnStep = columnStep;
    },
    conflictRuleChanged(state, { payload: replacesConflicts }) {
      state.replacesConflicts = replacesConflicts;
    },
    importApplied(state, { payload: appliedCounts }) {
      Object.assign(state, CLOSED_STATE, { appliedCounts });
    },
    importClosed(state) {
      Object.assign(state, CLOSED_STATE);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(tablesChanged, (state, { payload }) => {
        if (payload.cause === WriteCause.APPLY_IMPORT) {
          const { fileName, oldTables } = payload.result;
          const newTables = payload.tables;
          state.undoData = Object.freeze({ fileName, oldTables, newTables });
        } else if (payload.cause === WriteCause.UNDO_IMPORT) {
          state.undoData = null;
          state.appliedCounts = null;
        }
      })
      .addCase(tablesReplaced, () => INITIAL_STATE),
  selectors: {
    selectImportStep: state => state.step,
    selectImportFailure: state => state.failure,
    selectImportPreview: state => state.preview,
    /** A layout without entries has no preview to return to. */
    selectColumnStep: state =>
      state.preview?.source.entries.length === 0
        ? 'question'
        : state.columnStep,
    selectReplacesConflicts: state => state.replacesConflicts,
    selectAppliedCounts: state => state.appliedCounts,
    selectImportUndoData: state => state.undoData,
  },
});

export const {
  stepStarted,
  stepProgressed,
  stepFailed,
  previewChanged,
  columnStepChanged,
  conflictRuleChanged,
  importApplied,
  importClosed,
} = ratingImportSlice.actions;

export const {
  selectImportStep,
  selectImportFailure,
  selectImportPreview,
  selectColumnStep,
  selectReplacesConflicts,
  selectAppliedCounts,
  selectImportUndoData,
} = ratingImportSlice.selectors;
