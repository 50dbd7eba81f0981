import { applyPlayCompletion, insertPlayEvent } from '../../lib/library/plays';
import { createWriteThunk } from '../tables/createWriteThunk';
import { WriteCause } from '../tables/tablesSlice';

/** Resolves to the id of the new play event. */
export const recordPlayStart = createWriteThunk(
  WriteCause.RECORD_PLAY_START,
  (transaction, trackId, { timestamp }) =>
    insertPlayEvent(transaction, trackId, timestamp),
);

export const recordPlayCompletion = createWriteThunk(
  WriteCause.RECORD_PLAY_COMPLETION,
  applyPlayCompletion,
);
