import { getLatestTime } from '../../utils/times';
import { getRow, getRows } from '../tables/table';
import { getAlbumTracks, getTrackAlbum, resolveAlbum } from './overrides';

/** Returns the id of the new play event. */
export function insertPlayEvent(transaction, trackId, timestamp) {
  const track = transaction.updateRow('tracks', trackId, {
    lastPlayedAt: timestamp,
  });
  transaction.updateRow('albums', getTrackAlbum(transaction.tables, track).id, {
    lastPlayedAt: timestamp,
  });
  return transaction.insertRow('playEvents', { trackId, startedAt: timestamp })
    .id;
}

/** Only a track that reaches its end adds to its play count. */
export function applyPlayCompletion(
  transaction,
  { trackId, playEventId },
  { timestamp },
) {
  const playEvent = getRow(transaction.tables.playEvents, playEventId);
  transaction.updateRow(
    'playEvents',
    playEvent?.id ?? insertPlayEvent(transaction, trackId, timestamp),
    { completed: true },
  );
  const { playCount } = transaction.requireRow('tracks', trackId);
  transaction.updateRow('tracks', trackId, { playCount: playCount + 1 });
}

/** Records a listen to a whole album that Verso did not play. Returns the new row. */
export function insertLoggedPlay(transaction, { albumId, timestamp }) {
  transaction.requireRow('albums', albumId);
  const album = resolveAlbum(transaction.tables, albumId);
  transaction.updateRow('albums', album.id, {
    lastPlayedAt: getLatestTime(album.lastPlayedAt, timestamp),
  });
  return transaction.insertRow('loggedPlays', {
    albumId: album.id,
    at: timestamp,
  });
}

export function getLoggedPlays(tables, albumId) {
  const album = resolveAlbum(tables, albumId);
  return getRows(
    tables.loggedPlays,
    play => resolveAlbum(tables, play.albumId) === album,
  );
}

/** The latest time among the album's tracks and its `loggedPlays`, or null. */
export const findLastPlayTime = (tables, album, loggedPlays) =>
  getAlbumTracks(tables, album)
    .map(track => track.lastPlayedAt)
    .concat(loggedPlays.map(loggedPlay => loggedPlay.at))
    .reduce(getLatestTime, null);

/** Returns the deleted row. */
export function deleteLoggedPlay(transaction, loggedPlayId) {
  const { tables } = transaction;
  const play = transaction.deleteRow('loggedPlays', loggedPlayId);
  const album = resolveAlbum(tables, play.albumId);
  if (album.lastPlayedAt === play.at) {
    transaction.updateRow('albums', album.id, {
      lastPlayedAt: findLastPlayTime(
        tables,
        album,
        getLoggedPlays(tables, album.id),
      ),
    });
  }
  return play;
}
