// The current and original album of a track, after joins and moves.
import { forEachInBatches } from '../../utils/tasks';
import {
  clearAlbumJoin,
  copyJoinedScore,
  getJoinChain,
  isJoinedByUser,
  joinAlbumIfEmptied,
} from '../library/albumJoins';
import { hasRepeatedPositions } from '../library/albumOrder';
import { hasTracks } from '../library/albumStatus';
import {
  getAlbumTracks,
  getTrackAlbum,
  isTrackMoved,
  resolveAlbum,
} from '../library/overrides';
import { getRow, getRows } from '../tables/table';

const getTrackJoinChain = (tables, track) =>
  getJoinChain(tables, track.overrideAlbumId ?? track.albumId);

/** The albums that the user joined to `album` and that add tracks to it. */
export function getJoinedAlbums(tables, album) {
  const albums = getAlbumTracks(tables, album).flatMap(track =>
    getTrackJoinChain(tables, track),
  );
  return Array.from(new Set(albums)).filter(isJoinedByUser);
}

/**
 * The album that a track returns to. An album that is joined only because all its
 * tracks moved away counts as separate.
 */
export function getOriginalAlbum(tables, track) {
  const chain = getJoinChain(tables, track.albumId);
  const isEmptied = album =>
    isJoinedByUser(album) &&
    !getJoinedAlbums(tables, chain.at(-1)).includes(album);
  return chain.find(isEmptied) ?? chain.at(-1);
}

export function returnTrack(transaction, track, timestamp) {
  const { id } = getOriginalAlbum(transaction.baseTables, track);
  clearAlbumJoin(transaction, id, timestamp);
  transaction.updateRow('tracks', track.id, {
    overrideAlbumId: null,
    overrideDisc: null,
  });
}

/** If every track has left `album`, joins it to the first one's album. Returns whether it did. */
export function joinEmptiedAlbum(transaction, album) {
  const { baseTables, tables } = transaction;
  // The tracks of a joined album are listed on its target.
  const formerTrack = getAlbumTracks(
    baseTables,
    resolveAlbum(baseTables, album.id),
  ).find(row =>
    getTrackJoinChain(baseTables, row).some(({ id }) => id === album.id),
  );
  const track = getRow(tables.tracks, formerTrack?.id);
  return (
    track !== null &&
    joinAlbumIfEmptied(transaction, album.id, getTrackAlbum(tables, track).id)
  );
}

/** Whether `tracks` all return to one album that has no other track. */
function isWholeAlbumReturn(tables, tracks) {
  const albums = tracks.map(track => getOriginalAlbum(tables, track));
  return albums.every(album => album === albums[0] && !hasTracks(album));
}

/** `joinEmptiedAlbum` after a revert. The override follows only to an album of the same tracks. */
export function joinRevertedAlbum(transaction, album, timestamp) {
  const { baseTables } = transaction;
  if (
    joinEmptiedAlbum(transaction, album) &&
    isWholeAlbumReturn(baseTables, getAlbumTracks(baseTables, album))
  ) {
    copyJoinedScore(transaction, album.id, timestamp);
  }
}

/** The override of `album` if no album would show it after `tracks` have returned, or null. */
export function getDiscardedScore(tables, album, tracks) {
  const isDiscarded =
    tracks.length === album.trackIds.length &&
    !isWholeAlbumReturn(tables, tracks) &&
    tracks.every(
      track =>
        getOriginalAlbum(tables, track).manualScore !== album.manualScore,
    );
  return isDiscarded ? album.manualScore : null;
}

/** Whether the album that `album` is joined to would keep any track without it. */
const hasOtherTracks = (tables, album) =>
  getRows(tables.tracks).some(track => {
    const albumIds = getTrackJoinChain(tables, track).map(({ id }) => id);
    return (
      albumIds.includes(album.joinedAlbumId) && !albumIds.includes(album.id)
    );
  });

/**
 * A task for the end of a scan, over the albums that the user moved tracks from. One
 * that has no other track left is joined, and an emptied one with new files is separated.
 */
export function* updateEmptiedAlbums(transaction, timestamp) {
  const { baseTables, tables } = transaction;
  const movedTracks = getRows(baseTables.tracks, isTrackMoved);
  if (movedTracks.length === 0) {
    return;
  }
  const nonEmptyAlbumIds = new Set();
  yield* forEachInBatches(
    getRows(tables.tracks, track => !isTrackMoved(track)),
    track => nonEmptyAlbumIds.add(track.albumId),
  );
  yield* forEachInBatches(movedTracks, track => {
    const originalAlbum = getOriginalAlbum(baseTables, track);
    if (
      isJoinedByUser(originalAlbum) &&
      nonEmptyAlbumIds.has(originalAlbum.id) &&
      hasOtherTracks(tables, originalAlbum)
    ) {
      clearAlbumJoin(transaction, originalAlbum.id, timestamp);
    }
    const { albumId } = transaction.requireRow('tracks', track.id);
    joinAlbumIfEmptied(
      transaction,
      resolveAlbum(tables, albumId).id,
      track.overrideAlbumId,
    );
  });
}

function describeJoin(tables, album, tracks, target) {
  return {
    targetId: target.id,
    // An album that keeps some tracks also keeps its override.
    ownScore:
      tracks.length === album.trackIds.length ? album.manualScore : null,
    targetScore: target.manualScore,
    hasNumberConflict: hasRepeatedPositions(
      tracks,
      getAlbumTracks(tables, target),
    ),
  };
}

/**
 * What the user must confirm before `tracks` of `album` go to the first of `targets`.
 * With several targets, `alternatives` holds the same for each of the others.
 */
export function proposeJoin(tables, album, tracks, targets) {
  const [proposal, ...alternatives] = targets.map(target =>
    describeJoin(tables, album, tracks, target),
  );
  return alternatives.length > 0 ? { ...proposal, alternatives } : proposal;
}
