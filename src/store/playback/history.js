import { getTrackAlbum } from '../../lib/library/overrides';
import { getRow } from '../../lib/tables/table';
import { createWriteThunk } from '../tables/createWriteThunk';

function insertPlayEvent(transaction, trackId, at) {
  const track = transaction.updateRow('tracks', trackId, { lastPlayedAt: at });
  transaction.updateRow('albums', getTrackAlbum(transaction.tables, track).id, {
    lastPlayedAt: at,
  });
  return transaction.insertRow('playEvents', { trackId, startedAt: at }).id;
}

/** Resolves to the id of the new play event. */
export const recordPlayStart = createWriteThunk(
  'recordPlayStart',
  (transaction, trackId, { at }) => insertPlayEvent(transaction, trackId, at),
);

/** Only a track that reaches its end adds to its play count. */
export const recordPlayCompletion = createWriteThunk(
  'recordPlayCompletion',
  (transaction, { trackId, playEventId }, { at }) => {
    const playEvent = getRow(transaction.tables.playEvents, playEventId);
    transaction.updateRow(
      'playEvents',
      playEvent?.id ?? insertPlayEvent(transaction, trackId, at),
      { completed: true },
    );
    const { playCount } = transaction.requireRow('tracks', trackId);
    transaction.updateRow('tracks', trackId, { playCount: playCount + 1 });
  },
);
