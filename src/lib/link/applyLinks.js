import { runToCompletion } from '../../utils/tasks';
import { getLatestTime } from '../../utils/times';
import { UserError } from '../errors';
import {
  copyJoinedScore,
  joinAlbum,
  joinAlbumIfEmptied,
} from '../library/albumJoins';
import { isAlbumMissing } from '../library/albumStatus';
import { getTrackAlbum, NO_ALBUM_OVERRIDES } from '../library/overrides';
import { moveDependentRows } from '../tables/references';
import { TRACK_SOURCE_FIELDS } from '../tables/schema';
import { getRow, getRows } from '../tables/table';
import { mergeEdits, pickFields } from './mergeFields';
import { mergeTracks } from './mergeTracks';

const ALBUM_SOURCE_FIELDS = [
  'sourceId',
  'artistId',
  'title',
  'year',
  'artworkUri',
];

/** As in a scan, an album follows the majority of its tracks. */
const isReplacedBy = (album, newAlbum, pairCount) =>
  isAlbumMissing(album) &&
  pairCount * 2 >= Math.max(album.trackIds.length, newAlbum.trackIds.length);

const getManualScores = albums =>
  new Set(
    albums.map(album => album.manualScore).filter(score => score !== null),
  );

/** Whether linking `pairCount` tracks merges two albums with different overrides. */
export const hasScoreConflict = (album, newAlbum, pairCount) =>
  getManualScores([album, newAlbum]).size > 1 &&
  (pairCount === album.trackIds.length ||
    isReplacedBy(album, newAlbum, pairCount));

function readLinks(tables, pairs) {
  const links = pairs.map(({ trackId, newTrackId, rating }) => ({
    track: getRow(tables.tracks, trackId),
    newTrack: getRow(tables.tracks, newTrackId),
    rating,
  }));
  const trackIds = pairs.flatMap(pair => [pair.trackId, pair.newTrackId]);
  if (pairs.length === 0 || new Set(trackIds).size < trackIds.length) {
    throw new RangeError(
      `pairs must be non-empty and one to one, received track ids [${trackIds}]`,
    );
  }
  const isOneAlbum = side =>
    new Set(links.map(link => getTrackAlbum(tables, link[side]))).size === 1;
  if (
    !links.every(
      ({ track, newTrack }) => track?.missing && newTrack?.missing === false,
    ) ||
    !['track', 'newTrack'].every(isOneAlbum)
  ) {
    throw new UserError('Your music has changed. Check the pairs again.');
  }
  return links;
}

/** Gives `album` the files of `newAlbum`, so that it keeps its id and history. */
function replaceAlbumFiles(transaction, album, newAlbum) {
  const getFiles = ({ id }) =>
    getRows(transaction.tables.tracks, track => track.albumId === id);
  // Files that the user moved to other albums still carry the album's tags.
  if (getFiles(album).some(track => !track.missing)) {
    joinAlbum(transaction, album.id, newAlbum.id);
    return;
  }
  transaction.updateRow('albums', album.id, {
    ...pickFields(newAlbum, ALBUM_SOURCE_FIELDS),
    ...mergeEdits(album, newAlbum, NO_ALBUM_OVERRIDES),
    lastPlayedAt: getLatestTime(album.lastPlayedAt, newAlbum.lastPlayedAt),
  });
  getFiles(newAlbum).forEach(track =>
    transaction.updateRow('tracks', track.id, { albumId: album.id }),
  );
  joinAlbum(transaction, newAlbum.id, album.id, true);
}

/**
 * If one of the two `albums` is now joined to the other, moves its notes and
 * override there. A scan may later reuse the joined row for other files.
 */
function mergeAlbums(transaction, albums, manualScore, at) {
  const joinedAlbum = albums
    .map(({ id }) => transaction.requireRow('albums', id))
    .find(album => album.joinedAlbumId !== null);
  if (joinedAlbum === undefined) {
    return;
  }
  const scores = getManualScores(albums);
  if (scores.size > 1 && !scores.has(manualScore)) {
    throw new UserError('Choose which album score to keep.');
  }
  if (scores.size === 1 || manualScore === joinedAlbum.manualScore) {
    copyJoinedScore(transaction, joinedAlbum.id, at);
  }
  transaction.updateRow('albums', joinedAlbum.id, {
    manualScore: null,
    manualScoreCopied: false,
    manualScoreImported: false,
  });
  moveDependentRows(
    transaction,
    'albums',
    new Map([[joinedAlbum.id, joinedAlbum.joinedAlbumId]]),
  );
}

/**
 * Makes missing tracks of one album take over the files of tracks on another, or on
 * the same one. Each of `pairs` is `{ trackId, newTrackId, rating }`. `rating` and
 * `manualScore` name the value to keep, and are required only where two conflict.
 * Returns `{ replacedTrackIds }`, the result of `mergeTracks`.
 */
export function applyLinks(transaction, { pairs, manualScore }, { at }) {
  const { baseTables } = transaction;
  const links = readLinks(baseTables, pairs);
  const album = getTrackAlbum(baseTables, links[0].track);
  const newAlbum = getTrackAlbum(baseTables, links[0].newTrack);

  const replacedTrackIds = runToCompletion(mergeTracks(transaction, links, at));
  links.forEach(({ track, newTrack }) =>
    transaction.updateRow('tracks', track.id, {
      ...pickFields(newTrack, TRACK_SOURCE_FIELDS),
      // The track appears wherever its new file does.
      overrideAlbumId: newTrack.overrideAlbumId,
    }),
  );
  if (isReplacedBy(album, newAlbum, links.length)) {
    replaceAlbumFiles(transaction, album, newAlbum);
  } else {
    joinAlbumIfEmptied(transaction, album.id, newAlbum.id);
  }
  mergeAlbums(transaction, [album, newAlbum], manualScore, at);
  return { replacedTrackIds };
}
