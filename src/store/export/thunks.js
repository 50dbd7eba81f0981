import dayjs from 'dayjs';
import {
  FILE_SAVE_MESSAGE,
  rethrowWithMessage,
  UserError,
} from '../../lib/errors';
import { runInSlices } from '../../utils/tasks';
import { assertUnlocked } from '../lock/guards';
import {
  assertTablesGeneration,
  selectTablesGeneration,
} from '../storage/storageSlice';
import { waitForHydration } from '../storage/thunks';

// The writers and Papa Parse are evaluated on first use, not with Settings.
const EXPORTS = {
  'album-rankings': {
    extension: 'csv',
    mimeType: 'text/csv',
    emptyMessage: 'No album has a score yet.',
    loadWriter: () =>
      require('../../lib/export/csvExports').exportAlbumRankings,
  },
  'track-ratings': {
    extension: 'csv',
    mimeType: 'text/csv',
    emptyMessage: 'You haven’t rated a track yet.',
    loadWriter: () => require('../../lib/export/csvExports').exportTrackRatings,
  },
  notes: {
    extension: 'md',
    mimeType: 'text/markdown',
    emptyMessage: 'You haven’t written a note yet.',
    loadWriter: () => require('../../lib/export/notesMarkdown').exportNotes,
  },
};

/** `exportName` is a key of `EXPORTS`. Resolves to false when the user cancels. */
export const saveExport =
  (exportName, onProgress) =>
  async (dispatch, getState, { clock, fileSystem }) => {
    const { extension, mimeType, emptyMessage, loadWriter } =
      EXPORTS[exportName];
    await dispatch(waitForHydration());
    const state = getState();
    assertUnlocked(state);
    const chunks = await runInSlices(loadWriter()(state.tables), onProgress);
    assertTablesGeneration(getState(), selectTablesGeneration(state));
    if (chunks.length === 0) {
      throw new UserError(emptyMessage);
    }
    const date = dayjs(clock.getTime()).format('YYYY-MM-DD');
    const name = `verso-${exportName}-${date}.${extension}`;
    return fileSystem
      .saveFile({ name, mimeType, chunks })
      .catch(rethrowWithMessage(FILE_SAVE_MESSAGE));
  };
