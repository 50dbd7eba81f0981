import { pickFields } from '../../utils/collections';
import { getEarliestTime, getLatestTime } from '../../utils/times';
import { UserError } from '../errors';
import { copyJoinedScore, joinAlbum } from '../library/albumJoins';
import { isAlbumMissing } from '../library/albumStatus';
import { deriveFields } from '../library/deriveFields';
import {
  getTrackAlbum,
  NO_ALBUM_OVERRIDES,
  resolveAlbum,
} from '../library/overrides';
import { getYearOverride } from '../manualAlbums/arrivingFiles';
import { moveDependentRows } from '../tables/references';
import { ALBUM_SOURCE_FIELDS, TRACK_SOURCE_FIELDS } from '../tables/schema';
import { getRow, getRowsInBatches } from '../tables/table';
import { recordLink } from './linkRecords';
import { mergeEdits } from './mergeFields';
import { mergeTracks } from './mergeTracks';

const coversHalf = (album, pairCount) => pairCount * 2 >= album.trackIds.length;

/**
 * As in a scan, an album follows the majority of its tracks. A manual album may list
 * only some of its tracks, so it follows only where the whole album is linked.
 */
export const mergesAlbums = (album, newAlbum, pairCount, isAlbum) =>
  album.manualAlbum
    ? isAlbum
    : isAlbumMissing(album) &&
      (pairCount * 2 > album.trackIds.length ||
        (coversHalf(album, pairCount) && coversHalf(newAlbum, pairCount)));

const getManualScores = albums =>
  new Set(
    albums.map(album => album.manualScore).filter(score => score !== null),
  );

/** Whether linking `pairCount` tracks merges two albums with different overrides. */
export const hasScoreConflict = (album, newAlbum, pairCount, isAlbum) =>
  getManualScores([album, newAlbum]).size > 1 &&
  mergesAlbums(album, newAlbum, pairCount, isAlbum);

function readLinks(tables, { pairs, albumId, newAlbumId }) {
  const links = pairs.map(({ trackId, newTrackId, rating }) => ({
    track: getRow(tables.tracks, trackId),
    newTrack: getRow(tables.tracks, newTrackId),
    rating,
  }));
  const trackIds = pairs.flatMap(pair => [pair.trackId, pair.newTrackId]);
  if (
    (pairs.length === 0 && albumId === undefined) ||
    new Set(trackIds).size < trackIds.length
  ) {
    throw new RangeError(
      `pairs must be non-empty and one to one, received track ids [${trackIds}]`,
    );
  }
  const findAlbum = track => track && getTrackAlbum(tables, track);
  const album = resolveAlbum(tables, albumId) ?? findAlbum(links[0]?.track);
  const newAlbum =
    resolveAlbum(tables, newAlbumId) ?? findAlbum(links[0]?.newTrack);
  const isCurrent = ({ track, newTrack }) =>
    track?.missing &&
    newTrack?.missing === false &&
    findAlbum(track) === album &&
    findAlbum(newTrack) === newAlbum;
  const canLink =
    links.length > 0
      ? links.every(isCurrent)
      : album?.manualAlbum && newAlbum && !isAlbumMissing(newAlbum);
  if (!canLink) {
    throw new UserError('Your music has changed. Check the pairs again.');
  }
  return { links, album, newAlbum };
}

/** Moves the files of `newAlbum` to `album`, so that it keeps its id and history. */
function* replaceAlbumFiles(transaction, album, newAlbum) {
  const getFiles = ({ id }) =>
    getRowsInBatches(transaction.tables.tracks, track => track.albumId === id);
  // Files that the user moved to other albums still carry the album's tags.
  if ((yield* getFiles(album)).some(track => !track.missing)) {
    joinAlbum(transaction, album.id, newAlbum.id);
    return;
  }
  transaction.updateRow('albums', album.id, {
    ...pickFields(newAlbum, ALBUM_SOURCE_FIELDS),
    ...mergeEdits(album, newAlbum, NO_ALBUM_OVERRIDES),
    ...(album.manualAlbum && {
      overrideYear: getYearOverride(album, newAlbum),
    }),
    addedAt: getEarliestTime(album.addedAt, newAlbum.addedAt),
    lastPlayedAt: getLatestTime(album.lastPlayedAt, newAlbum.lastPlayedAt),
  });
  (yield* getFiles(newAlbum)).forEach(track =>
    transaction.updateRow('tracks', track.id, { albumId: album.id }),
  );
  joinAlbum(transaction, newAlbum.id, album.id, true);
}

/** One of the two `albums` is now joined to the other. Moves its notes and override there. */
function* mergeAlbums(transaction, albums, manualScore, timestamp) {
  const joinedAlbum = albums
    .map(({ id }) => transaction.requireRow('albums', id))
    .find(album => album.joinedAlbumId !== null);
  const scores = getManualScores(albums);
  if (scores.size > 1 && !scores.has(manualScore)) {
    throw new UserError('Choose which album score to keep.');
  }
  if (scores.size === 1 || manualScore === joinedAlbum.manualScore) {
    copyJoinedScore(transaction, joinedAlbum.id, timestamp);
  }
  transaction.updateRow('albums', joinedAlbum.id, {
    manualScore: null,
    manualScoreCopied: false,
    manualScoreImported: false,
  });
  yield* moveDependentRows(
    transaction,
    'albums',
    new Map([[joinedAlbum.id, joinedAlbum.joinedAlbumId]]),
  );
}

/**
 * A task that makes missing tracks of one album take over the files of tracks on another,
 * or on the same one. Each of `pairs` is `{ trackId, newTrackId, rating }`. `rating`
 * and `manualScore` name the value to keep, and are required only where two conflict.
 * `albumId` and `newAlbumId` link whole albums, and a manual album then needs no pair.
 * Returns `linkId`, for `revertLink`, and `replacedTrackIds`, the result of `mergeTracks`.
 */
export function* applyLinks(transaction, request, { timestamp }) {
  const { albumId, manualScore } = request;
  const { links, album, newAlbum } = readLinks(transaction.baseTables, request);

  const replacedTrackIds = yield* mergeTracks(transaction, links, timestamp);
  links.forEach(({ track, newTrack }) =>
    transaction.updateRow('tracks', track.id, {
      ...pickFields(newTrack, TRACK_SOURCE_FIELDS),
      // The track appears wherever its new file does.
      overrideAlbumId: newTrack.overrideAlbumId,
    }),
  );
  if (mergesAlbums(album, newAlbum, links.length, albumId !== undefined)) {
    // The overrides of a much smaller `album` must not apply to `newAlbum`.
    if (album.manualAlbum || coversHalf(newAlbum, links.length)) {
      yield* replaceAlbumFiles(transaction, album, newAlbum);
    } else {
      joinAlbum(transaction, album.id, newAlbum.id, true);
    }
    yield* mergeAlbums(transaction, [album, newAlbum], manualScore, timestamp);
  }
  // The record must cover the score events of the link.
  yield* deriveFields(transaction, timestamp);
  const linkId = recordLink(transaction, {
    album,
    newAlbum,
    pairs: links,
    linkedAt: timestamp,
  });
  return { linkId, replacedTrackIds };
}
