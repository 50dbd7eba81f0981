import { saveExport } from '../../../src/store/export/thunks';
import {
  conflictRuleChanged,
  selectImportFailure,
  selectImportPreview,
} from '../../../src/store/ratingImport/ratingImportSlice';
import {
  applyImport,
  pickImportFile,
} from '../../../src/store/ratingImport/thunks';
import { createTestStore } from '../../support/createTestStore';
import { createAlbumRecords, getTableRows } from '../../support/library';

const TRACK_HEADER = 'Artist,Album,Track,Rating,Note,Date';

export const createApp = (records = createAlbumRecords()) =>
  createTestStore({ records });

/** A spreadsheet for the default album. Each row starts at the Track column. */
export const formatSheet = (...rows) =>
  [TRACK_HEADER, ...rows.map(row => `Mara Venn,Tin Orchard,${row}`)].join('\n');

/** Resolves to the preview of `text`, or rejects with the failure that the user sees. */
export async function previewText({ store, services }, text, fileFields) {
  services.fileSystem.queuePickedFile({ name: 'ratings', text, ...fileFields });
  await store.dispatch(pickImportFile());
  const failure = selectImportFailure(store.getState());
  if (failure !== null) {
    throw new Error(failure);
  }
  return selectImportPreview(store.getState());
}

/** Previews and applies `text`, and resolves to its plan. */
export async function importText(
  app,
  text,
  { replacesConflicts = false } = {},
) {
  const { plan } = await previewText(app, text);
  app.store.dispatch(conflictRuleChanged(replacesConflicts));
  await app.store.dispatch(applyImport());
  expect(selectImportFailure(app.store.getState())).toBeNull();
  return plan;
}

export async function saveExportText({ store, services }, exportName) {
  await store.dispatch(saveExport(exportName));
  return services.fileSystem.getSavedFiles().at(-1).text;
}

export const getColumn = ({ store }, tableName, field) =>
  getTableRows(store, tableName).map(row => row[field]);

export const getPreview = ({ store }) => selectImportPreview(store.getState());

export const getScores = app => getColumn(app, 'albums', 'manualScore');

export const getRatings = app => getColumn(app, 'tracks', 'rating');

/** The records of an album inside `directory`, so that its tags can repeat another's. */
export const createEditionRecords = (directory, album) =>
  createAlbumRecords(album).map(record => {
    const path = `${directory}/${record.path}`;
    return { ...record, path, sourceId: path };
  });
