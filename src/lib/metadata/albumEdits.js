import {
  clearAlbumJoin,
  copyJoinedScore,
  joinAlbum,
} from '../library/albumJoins';
import { isAlbumHidden } from '../library/albumStatus';
import {
  getAlbumArtist,
  getAlbumArtistName,
  getAlbumGenreText,
  getAlbumTitle,
  getAlbumTracks,
  getAlbumYear,
  hasOverrides,
  isCompilationArtist,
  isTrackEdited,
  isTrackMoved,
  NO_ALBUM_OVERRIDES,
  NO_TRACK_OVERRIDES,
  resolveAlbum,
  resolveArtist,
} from '../library/overrides';
import { formatIntegerField, parseChanges, writeOverride } from './fields';
import { findAlbums, findOrInsertArtist } from './lookup';
import {
  getDiscardedScore,
  getJoinedAlbums,
  joinEmptiedAlbum,
  joinRevertedAlbum,
  proposeJoin,
  returnTrack,
} from './membership';

const getTexts = (tables, album) => ({
  title: getAlbumTitle(album),
  artist: getAlbumArtistName(tables, album),
  year: formatIntegerField(getAlbumYear(album)),
  genre: getAlbumGenreText(album),
});

const getMovedTracks = (tables, album) =>
  getAlbumTracks(tables, album).filter(isTrackMoved);

const getOwnEditedTracks = (tables, album) =>
  getAlbumTracks(tables, album).filter(
    track => !isTrackMoved(track) && isTrackEdited(track),
  );

/** The other albums with the same artist and title after `changes`, those of the same year first. */
function findJoinTargets(tables, album, changes = {}) {
  const { artist, title, year } = { ...getTexts(tables, album), ...changes };
  const hasSameYear = target => getAlbumYear(target) === Number(year);
  return findAlbums(tables, artist, title)
    .filter(
      target =>
        target.id !== album.id &&
        isAlbumHidden(target) === isAlbumHidden(album),
    )
    .sort(
      (left, right) =>
        hasSameYear(right) - hasSameYear(left) || left.id - right.id,
    );
}

/** Returns the text of an album's fields, now and originally, and what was joined or moved to it. */
export function describeAlbum(tables, albumId) {
  const album = resolveAlbum(tables, albumId);
  const joinedAlbums = getJoinedAlbums(tables, album).map(row => ({
    id: row.id,
    ...getTexts(tables, row),
  }));
  const movedTracks = getMovedTracks(tables, album);
  const movedTrackCount = movedTracks.length;
  return {
    values: getTexts(tables, album),
    originals: getTexts(tables, { ...album, ...NO_ALBUM_OVERRIDES }),
    joinedAlbums,
    movedTrackCount,
    discardedScore: getDiscardedScore(tables, album, movedTracks),
    editedTrackCount: getOwnEditedTracks(tables, album).length,
    hasJoinTarget: findJoinTargets(tables, album).length > 0,
    isEdited:
      hasOverrides(album, NO_ALBUM_OVERRIDES) ||
      joinedAlbums.length + movedTrackCount > 0,
  };
}

export function writeAlbumYear(transaction, album, year) {
  writeOverride(
    transaction,
    'albums',
    album.id,
    'overrideYear',
    year,
    album.year,
  );
}

function writeAlbumGenre(transaction, album, genre) {
  writeOverride(
    transaction,
    'albums',
    album.id,
    'overrideGenre',
    genre,
    album.genre ?? '',
  );
}

/** Copies `album.overrideArtistId` to its tracks before Various Artists replaces it. */
function keepEditedPerformer(transaction, album) {
  const { tables } = transaction;
  const { overrideArtistId } = album;
  if (
    overrideArtistId !== null &&
    !isCompilationArtist(getAlbumArtist(tables, album))
  ) {
    getAlbumTracks(tables, album)
      .filter(track => (track.overrideArtistId ?? track.artistId) === null)
      .forEach(({ id }) =>
        transaction.updateRow('tracks', id, { overrideArtistId }),
      );
  }
}

function writeAlbumArtist(transaction, album, name) {
  const { tables } = transaction;
  const originalArtist = resolveArtist(tables, album.artistId);
  const artist = findOrInsertArtist(
    transaction,
    name,
    getAlbumArtist(tables, album),
    originalArtist,
  );
  if (isCompilationArtist(artist)) {
    keepEditedPerformer(transaction, album);
  }
  writeOverride(
    transaction,
    'albums',
    album.id,
    'overrideArtistId',
    artist.id,
    originalArtist.id,
  );
}

/**
 * Saves `texts` and returns null. If they name another album, it writes nothing and
 * returns the result of `proposeJoin`, until `decision` answers that with
 * `{ targetId, staysSeparate, usesOwnScore }`. A joined album keeps its previous
 * artist and title, which it shows again when separated. Unchanged names propose a
 * join only with an empty `decision`, since two editions can share them.
 */
export function applyAlbumEdit(
  transaction,
  { albumId, texts, decision },
  { timestamp },
) {
  const { tables } = transaction;
  const album = resolveAlbum(tables, albumId);
  const changes = parseChanges(texts, describeAlbum(tables, albumId));
  const mayJoin = (changes.artist ?? changes.title ?? decision) !== undefined;
  const targets = mayJoin ? findJoinTargets(tables, album, changes) : [];
  const target = targets.find(({ id }) => id === decision?.targetId);
  if (targets.length > 0 && target === undefined) {
    return proposeJoin(tables, album, getAlbumTracks(tables, album), targets);
  }

  if (target !== undefined && !decision.staysSeparate) {
    joinAlbum(transaction, album.id, target.id);
    writeAlbumYear(transaction, target, changes.year);
    writeAlbumGenre(transaction, target, changes.genre);
    if (decision.usesOwnScore) {
      copyJoinedScore(transaction, album.id, timestamp);
    }
    return null;
  }

  writeOverride(
    transaction,
    'albums',
    album.id,
    'overrideTitle',
    changes.title,
    album.title,
  );
  writeAlbumYear(transaction, album, changes.year);
  writeAlbumGenre(transaction, album, changes.genre);
  if (changes.artist !== undefined) {
    writeAlbumArtist(transaction, album, changes.artist);
  }
  return null;
}

/** Takes the id of one of the `joinedAlbums` of `describeAlbum`. */
export function applyAlbumSeparation(
  transaction,
  joinedAlbumId,
  { timestamp },
) {
  const album = resolveAlbum(transaction.tables, joinedAlbumId);
  clearAlbumJoin(transaction, joinedAlbumId, timestamp);
  joinEmptiedAlbum(transaction, album);
}

/** Clears an album's overrides, separates its joined albums and returns the tracks moved to it. */
export function clearAlbumEdits(transaction, albumId, { timestamp }) {
  const { baseTables } = transaction;
  const album = resolveAlbum(baseTables, albumId);
  const joinedAlbums = getJoinedAlbums(baseTables, album);
  joinedAlbums.forEach(({ id }) => clearAlbumJoin(transaction, id, timestamp));
  getMovedTracks(baseTables, album).forEach(track =>
    returnTrack(transaction, track, timestamp),
  );
  transaction.updateRow('albums', album.id, NO_ALBUM_OVERRIDES);
  joinRevertedAlbum(transaction, album, timestamp);
  joinedAlbums.forEach(row => joinEmptiedAlbum(transaction, row));
}

/** Like `clearAlbumEdits`, and clears the edits of each track that was not moved there. */
export function clearAlbumAndTrackEdits(transaction, albumId, context) {
  const { baseTables } = transaction;
  clearAlbumEdits(transaction, albumId, context);
  getOwnEditedTracks(baseTables, resolveAlbum(baseTables, albumId)).forEach(
    ({ id }) => transaction.updateRow('tracks', id, NO_TRACK_OVERRIDES),
  );
}
