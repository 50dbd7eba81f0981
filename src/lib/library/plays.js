import { getLatestTime } from '../../utils/times';
import { getRow, getRows } from '../tables/table';
import { getAlbumTracks, getTrackAlbum, resolveAlbum } from './overrides';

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

export function getLoggedPlays(tables, albumId) {
  const album = resolveAlbum(tables, albumId);
  return getRows(
    tables.loggedPlays,
    play => resolveAlbum(tables, play.albumId) === album,
  );
}

/** Returns the deleted row. */
export function deleteLoggedPlay(transaction, loggedPlayId) {
  const { tables } = transaction;
  const play = transaction.deleteRow('loggedPlays', loggedPlayId);
  const album = resolveAlbum(tables, play.albumId);
  if (album.lastPlayedAt === play.at) {
    transaction.updateRow('albums', album.id, {
      lastPlayedAt: [
        ...getAlbumTracks(tables, album).map(track => track.lastPlayedAt),
        ...getLoggedPlays(tables, album.id).map(({ at }) => at),
      ].reduce(getLatestTime, null),
    });
  }
  return play;
}
