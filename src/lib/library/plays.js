import { getLatestTime } from '../../utils/times';
import { getRow } from '../tables/table';
import { getTrackAlbum, resolveAlbum } from './overrides';

/** Returns the id of the new play event. */
export function insertPlayEvent(transaction, trackId, at) {
  const track = transaction.updateRow('tracks', trackId, { lastPlayedAt: at });
  transaction.updateRow('albums', getTrackAlbum(transaction.tables, track).id, {
    lastPlayedAt: at,
  });
  return transaction.insertRow('playEvents', { trackId, startedAt: at }).id;
}

/** Only a track that reaches its end adds to its play count. */
export function applyPlayCompletion(
  transaction,
  { trackId, playEventId },
  { at },
) {
  const playEvent = getRow(transaction.tables.playEvents, playEventId);
  transaction.updateRow(
    'playEvents',
    playEvent?.id ?? insertPlayEvent(transaction, trackId, at),
    { completed: true },
  );
  const { playCount } = transaction.requireRow('tracks', trackId);
  transaction.updateRow('tracks', trackId, { playCount: playCount + 1 });
}

/** Records a listen to a whole album that Verso did not play. Returns the new row. */
export function insertLoggedPlay(transaction, { albumId, at }) {
  transaction.requireRow('albums', albumId);
  const album = resolveAlbum(transaction.tables, albumId);
  transaction.updateRow('albums', album.id, {
    lastPlayedAt: getLatestTime(album.lastPlayedAt, at),
  });
  return transaction.insertRow('loggedPlays', { albumId: album.id, at });
}
