import { UserError } from '../../lib/errors';
import { applyPlan } from '../../lib/import/applyPlan';
import { revertImport } from '../../lib/import/revertImport';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import { waitForHydration } from '../storage/thunks';
import {
  createSlicedWriteThunk,
  createWriteThunk,
} from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';
import {
  importApplied,
  importClosed,
  previewChanged,
  selectImportPreview,
  selectImportStep,
  selectImportUndoData,
  selectReplacesConflicts,
  stepFailed,
} from './ratingImportSlice';
import { runStep } from './runStep';

// The parsers and their libraries are evaluated on first use.
const loadPreviewModule = () => require('../../lib/import/createPreview');

/** Lets the user pick a file, and stores its preview or the reason why it has none. */
export const pickImportFile =
  () =>
  async (dispatch, getState, { clock, fileSystem }) => {
    await dispatch(waitForHydration());
    assertUnlocked(getState());
    const file = await fileSystem.pickFile();
    if (file === null) {
      return;
    }
    dispatch(importClosed());
    await dispatch(
      runStep('read', async onProgress => {
        const { createPreview } = loadPreviewModule();
        return previewChanged(
          await createPreview(
            getState().tables,
            file,
            clock.getTime(),
            onProgress,
          ),
        );
      }),
    );
  };

/** Plans the import again with changes to the preview's options. */
export const updateImportOptions =
  optionChanges =>
  async (dispatch, getState, { clock }) => {
    const preview = selectImportPreview(getState());
    if (preview === null || selectImportStep(getState())?.name === 'apply') {
      return;
    }
    const options = { ...preview.options, ...optionChanges };
    // Stores `options` first, so that the controls update before the plan.
    dispatch(previewChanged({ ...preview, options }));
    await dispatch(
      runStep('plan', async onProgress => {
        const task = loadPreviewModule().planPreview(
          getState().tables,
          { ...preview, options },
          clock.getTime(),
        );
        return previewChanged(await runInSlices(task, onProgress));
      }),
    );
  };

/** Assigns an ambiguous entry to one of its candidates, to `NEW_TARGET_ID`, or with null to none. */
export const chooseCandidate = (entryId, entityId) => (dispatch, getState) =>
  dispatch(
    updateImportOptions({
      chosenIds: {
        ...selectImportPreview(getState())?.options.chosenIds,
        [entryId]: entityId,
      },
    }),
  );

const writeImport = createSlicedWriteThunk(
  WriteCause.APPLY_IMPORT,
  function* generateChanges(transaction, preview, { timestamp }) {
    return {
      counts: yield* applyPlan(transaction, preview, timestamp),
      fileName: preview.fileName,
      oldTables: transaction.baseTables,
    };
  },
  { isProtected: true },
);

/** Writes the stored preview in one transaction. A stale preview is planned and shown again. */
export const applyImport = () => async (dispatch, getState) => {
  const state = getState();
  const preview = selectImportPreview(state);
  if (preview === null || selectImportStep(state) !== null) {
    return;
  }
  if (loadPreviewModule().isPreviewStale(state.tables, preview)) {
    await dispatch(updateImportOptions({}));
    if (
      selectImportPreview(getState()) !== null &&
      selectImportStep(getState()) === null
    ) {
      dispatch(
        stepFailed(
          'Your music has changed. Check the lists, then apply the import again.',
        ),
      );
    }
    return;
  }
  const replacesConflicts = selectReplacesConflicts(state);
  await dispatch(
    runStep('apply', async onProgress => {
      const { counts } = await dispatch(
        writeImport({ ...preview, replacesConflicts }, onProgress),
      );
      return importApplied(counts);
    }),
  );
};

export const undoImport = createSlicedWriteThunk(
  WriteCause.UNDO_IMPORT,
  function* generateChanges(transaction, _argument, { timestamp, state }) {
    const undoData = selectImportUndoData(state);
    if (undoData === null) {
      throw new UserError('There is no import to undo.');
    }
    yield* revertImport(transaction, undoData, timestamp);
  },
  { isProtected: true },
);

/** Makes an imported override the user's own, which ends the offer to clear it. */
export const keepImportedScore = createWriteThunk(
  'keepImportedScore',
  (transaction, albumId) => {
    transaction.updateRow('albums', albumId, { manualScoreImported: false });
  },
  { isProtected: true },
);
