import { copyJoinedScore } from '../library/albumJoins';
import {
  getAlbumArtist,
  getAlbumTitle,
  getAlbumYear,
  getArtistName,
  getTrackAlbum,
  getTrackArtist,
  getTrackNumber,
  getTrackTitle,
  hasOverrides,
  NO_TRACK_OVERRIDES,
  resolveArtist,
} from '../library/overrides';
import { getRow } from '../tables/table';
import { removeFeaturedArtists, VARIOUS_ARTISTS } from '../tags/names';
import { writeAlbumYear } from './albumEdits';
import {
  FieldError,
  formatIntegerField,
  parseChanges,
  writeOverride,
} from './fields';
import {
  findAlbums,
  findOrInsertArtist,
  getAlbumArtistName,
  isSameName,
} from './lookup';
import {
  joinEmptiedAlbum,
  getOriginalAlbum,
  proposeJoin,
  returnTrack,
} from './membership';

export const isTrackEdited = track => hasOverrides(track, NO_TRACK_OVERRIDES);

const getOriginalArtist = (tables, track) =>
  resolveArtist(tables, track.artistId) ??
  getAlbumArtist(tables, getOriginalAlbum(tables, track));

/** Returns the text of a track's fields, now and after a revert. Its year is its album's. */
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
      number: formatIntegerField(getTrackNumber(track)),
      kind: track.kind,
    },
    originals: {
      title: track.title,
      artist: getArtistName(getOriginalArtist(tables, track)),
      album: getAlbumTitle(originalAlbum),
      year: formatIntegerField(originalYear),
      number: formatIntegerField(track.number),
      kind: NO_TRACK_OVERRIDES.kind,
    },
    isEdited: isTrackEdited(track) || year !== originalYear,
  };
}

/** The existing album that a track's changed artist and album fields name, or null. */
function findTargetAlbum(tables, track, values, changes) {
  const album = getTrackAlbum(tables, track);
  const originalAlbum = getOriginalAlbum(tables, track);
  const { artist, album: title } = { ...values, ...changes };
  const findByArtists = (...artistNames) => {
    const albums = artistNames.flatMap(name => findAlbums(tables, name, title));
    return (
      [album, originalAlbum].find(row => albums.includes(row)) ?? albums[0]
    );
  };
  const hasOriginalTitle = isSameName(title, getAlbumTitle(originalAlbum));
  const namedAlbum =
    hasOriginalTitle &&
    isSameName(artist, getArtistName(getOriginalArtist(tables, track)))
      ? originalAlbum
      : findByArtists(artist, removeFeaturedArtists(artist));

  if (changes.album === undefined) {
    return changes.artist === undefined ? album : (namedAlbum ?? album);
  }
  return (
    namedAlbum ??
    (hasOriginalTitle ? originalAlbum : undefined) ??
    findByArtists(getAlbumArtistName(tables, album), VARIOUS_ARTISTS) ??
    null
  );
}

function insertAlbum(transaction, previousAlbum, trackArtist, title) {
  const albumArtist = getAlbumArtist(transaction.tables, previousAlbum);
  const isAlbumArtistLead = isSameName(
    removeFeaturedArtists(getArtistName(trackArtist)),
    getArtistName(albumArtist),
  );
  return transaction.insertRow('albums', {
    artistId: (isAlbumArtistLead ? albumArtist : trackArtist).id,
    title,
    year: getAlbumYear(previousAlbum),
    artworkUri: previousAlbum.artworkUri,
  });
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

/**
 * Saves `texts` and returns null. If they name an existing album other than the
 * track's original one, it writes nothing and returns the result of `proposeJoin`,
 * until `decision` answers that with `{ targetId, usesOwnScore }`.
 */
export function applyTrackEdit(
  transaction,
  { trackId, texts, decision },
  { at },
) {
  const { baseTables } = transaction;
  const track = transaction.requireRow('tracks', trackId);
  const album = getTrackAlbum(baseTables, track);
  const description = describeTrack(baseTables, trackId);
  const changes = parseChanges(texts, description);
  const existingTarget = findTargetAlbum(
    baseTables,
    track,
    description.values,
    changes,
  );
  const isMove = existingTarget !== album;
  const isReturn =
    isMove && existingTarget === getOriginalAlbum(baseTables, track);
  if (!isMove && changes.album !== undefined) {
    throw new FieldError(
      'album',
      'To change this spelling, edit the album itself.',
    );
  }
  if (
    isMove &&
    !isReturn &&
    existingTarget !== null &&
    decision?.targetId !== existingTarget.id
  ) {
    const overrideNumber = changes.number ?? track.overrideNumber;
    return proposeJoin(
      baseTables,
      album,
      [{ ...track, overrideNumber }],
      existingTarget,
    );
  }

  const currentArtist = getTrackArtist(baseTables, track);
  const artist =
    changes.artist === undefined
      ? currentArtist
      : findOrInsertArtist(
          transaction,
          changes.artist,
          currentArtist,
          getOriginalArtist(baseTables, track),
        );
  const target =
    existingTarget ?? insertAlbum(transaction, album, artist, changes.album);
  if (isReturn) {
    returnTrack(transaction, track, at);
  } else if (isMove) {
    transaction.updateRow('tracks', trackId, { overrideAlbumId: target.id });
  }
  if (
    joinEmptiedAlbum(transaction, album) &&
    (existingTarget === null || decision?.usesOwnScore)
  ) {
    copyJoinedScore(transaction, album.id, at);
  }

  if (isMove || changes.artist !== undefined) {
    writeTrackArtist(transaction, trackId, artist);
  }
  writeAlbumYear(transaction, target, changes.year);
  writeOverride(
    transaction,
    'tracks',
    trackId,
    'overrideTitle',
    changes.title,
    track.title,
  );
  writeOverride(
    transaction,
    'tracks',
    trackId,
    'overrideNumber',
    changes.number,
    track.number,
  );
  transaction.updateRow('tracks', trackId, {
    kind: changes.kind ?? track.kind,
  });
  return null;
}

/** Gives a track the `originals` of `describeTrack`. */
export function clearTrackEdits(transaction, trackId, { at }) {
  const { baseTables } = transaction;
  const track = transaction.requireRow('tracks', trackId);
  const album = getTrackAlbum(baseTables, track);
  if (album === getOriginalAlbum(baseTables, track)) {
    writeAlbumYear(transaction, album, null);
  }
  returnTrack(transaction, track, at);
  transaction.updateRow('tracks', trackId, NO_TRACK_OVERRIDES);
  joinEmptiedAlbum(transaction, album);
}
