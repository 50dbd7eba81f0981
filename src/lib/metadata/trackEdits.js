import { copyJoinedScore } from '../library/albumJoins';
import {
  getAlbumArtist,
  getAlbumTitle,
  getAlbumYear,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  getTrackDisc,
  getTrackNumber,
  getTrackTitle,
  isCompilationArtist,
  isTrackEdited,
  NO_TRACK_OVERRIDES,
} from '../library/overrides';
import { getRow } from '../tables/table';
import { UNKNOWN_ARTIST } from '../tags/names';
import { writeAlbumYear } from './albumEdits';
import {
  FieldError,
  formatIntegerField,
  parseChanges,
  writeOverride,
} from './fields';
import { findOrInsertArtist } from './lookup';
import {
  getDiscardedScore,
  getOriginalAlbum,
  joinEmptiedAlbum,
  joinRevertedAlbum,
  proposeJoin,
  returnTrack,
} from './membership';
import {
  findTargetAlbums,
  getDiscAfterMove,
  getOriginalArtist,
  insertAlbum,
} from './trackMoves';

/** Returns the text of a track's fields, now and originally. Its year is its album's. */
export function describeTrack(tables, trackId) {
  const track = getRow(tables.tracks, trackId);
  const album = getTrackAlbum(tables, track);
  const originalAlbum = getOriginalAlbum(tables, track);
  const year = getAlbumYear(album);
  const originalYear =
    album === originalAlbum ? album.year : getAlbumYear(originalAlbum);
  return {
    values: {
      title: getTrackTitle(track),
      artist: getArtistName(getTrackArtist(tables, track)),
      album: getAlbumTitle(album),
      year: formatIntegerField(year),
      disc: formatIntegerField(getTrackDisc(track)),
      number: formatIntegerField(getTrackNumber(track)),
      kind: track.kind,
    },
    originals: {
      title: track.title,
      artist: getArtistName(getOriginalArtist(tables, track)),
      album: getAlbumTitle(originalAlbum),
      year: formatIntegerField(originalYear),
      disc: formatIntegerField(track.disc),
      number: formatIntegerField(track.number),
      kind: NO_TRACK_OVERRIDES.kind,
    },
    discardedScore: getDiscardedScore(tables, album, [track]),
    isEdited: isTrackEdited(track),
  };
}

// A track without an artist of its own inherits that of the album it is on now.
function writeTrackArtist(transaction, trackId, artist) {
  const inheritedArtist = getTrackArtist(transaction.tables, {
    ...transaction.requireRow('tracks', trackId),
    overrideArtistId: null,
  });
  writeOverride(
    transaction,
    'tracks',
    trackId,
    'overrideArtistId',
    artist.id,
    inheritedArtist.id,
  );
}

function writeOwnFields(transaction, track, { title, disc, number, kind }) {
  const writeField = (field, value, originalValue) =>
    writeOverride(transaction, 'tracks', track.id, field, value, originalValue);
  writeField('overrideTitle', title, track.title);
  writeField('overrideDisc', disc, track.disc);
  writeField('overrideNumber', number, track.number);
  transaction.updateRow('tracks', track.id, { kind: kind ?? track.kind });
}

/** The artist of the edited track. Without one, it takes that of the album it moves to. */
function chooseArtist(transaction, track, name, target) {
  const { baseTables } = transaction;
  const artist = getTrackArtist(baseTables, track);
  if (name !== undefined) {
    return findOrInsertArtist(
      transaction,
      name,
      artist,
      getOriginalArtist(baseTables, track),
    );
  }
  const albumArtist = target && getAlbumArtist(baseTables, target);
  return albumArtist &&
    !isCompilationArtist(albumArtist) &&
    getArtistName(artist) === UNKNOWN_ARTIST
    ? albumArtist
    : artist;
}

/**
 * Saves `texts` and returns null. If they name an existing album other than the
 * track's original one, it writes nothing and returns the result of `proposeJoin`,
 * until `decision` answers that with `{ targetId, usesOwnScore }`. If the proposal
 * `isByOtherArtist`, a decision with `staysSeparate` starts a new album.
 */
export function applyTrackEdit(
  transaction,
  { trackId, texts, decision },
  { timestamp },
) {
  const { baseTables } = transaction;
  const track = transaction.requireRow('tracks', trackId);
  const album = getTrackAlbum(baseTables, track);
  const description = describeTrack(baseTables, trackId);
  const changes = parseChanges(texts, description);
  const { albums, isByOtherArtist } = findTargetAlbums(
    baseTables,
    track,
    description.values,
    changes,
  );
  const isMove = albums[0] !== album;
  const isReturn = isMove && albums[0] === getOriginalAlbum(baseTables, track);
  if (!isMove && changes.album !== undefined) {
    throw new FieldError(
      'album',
      'To change this spelling, edit the album itself.',
    );
  }
  const chosenAlbum =
    isMove && !isReturn
      ? albums.find(({ id }) => id === decision?.targetId)
      : albums[0];
  if (albums.length > 0 && chosenAlbum === undefined) {
    const movedTrack = {
      ...track,
      overrideDisc:
        changes.disc ?? getDiscAfterMove(baseTables, track, albums[0]),
      overrideNumber: changes.number ?? track.overrideNumber,
    };
    return {
      ...proposeJoin(baseTables, album, [movedTrack], albums),
      isByOtherArtist,
    };
  }

  const existingTarget =
    isByOtherArtist && decision?.staysSeparate ? undefined : chosenAlbum;
  const artist = chooseArtist(
    transaction,
    track,
    changes.artist,
    existingTarget,
  );
  const target =
    existingTarget ?? insertAlbum(transaction, album, artist, changes.album);
  if (isReturn) {
    returnTrack(transaction, track, timestamp);
  } else if (isMove) {
    transaction.updateRow('tracks', trackId, { overrideAlbumId: target.id });
    changes.disc ??= getDiscAfterMove(baseTables, track, target);
  }
  if (
    joinEmptiedAlbum(transaction, album) &&
    (existingTarget === undefined || decision?.usesOwnScore)
  ) {
    copyJoinedScore(transaction, album.id, timestamp);
  }

  if (isMove || changes.artist !== undefined) {
    writeTrackArtist(transaction, trackId, artist);
  }
  writeAlbumYear(transaction, target, changes.year);
  writeOwnFields(transaction, track, changes);
  return null;
}

/** Gives a track the `originals` of `describeTrack`, apart from the year, which is its album's. */
export function clearTrackEdits(transaction, trackId, { timestamp }) {
  const track = transaction.requireRow('tracks', trackId);
  const album = getTrackAlbum(transaction.baseTables, track);
  returnTrack(transaction, track, timestamp);
  transaction.updateRow('tracks', trackId, NO_TRACK_OVERRIDES);
  joinRevertedAlbum(transaction, album, timestamp);
}
